import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Names the browser's tab and history entry after the focused route. */
export function useDocumentTitle(title: string): void {
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) document.title = `${title} – Beatslate`;
    }, [isFocused, title]);
}
