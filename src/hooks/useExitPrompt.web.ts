import { syncDraft } from '@/stores/scenes/sceneDraft';
import { hasUnsavedWork } from '@/stores/scenes/unsavedWork';
import { useEffect } from 'react';

function handleBeforeUnload(event: BeforeUnloadEvent): void {
    if (!hasUnsavedWork()) return;
    void syncDraft();
    event.preventDefault();
}

/** Has the browser ask before the tab closes on unsaved work. */
export function useExitPrompt(): void {
    useEffect(() => {
        window.addEventListener('beforeunload', handleBeforeUnload);
        return () => window.removeEventListener('beforeunload', handleBeforeUnload);
    }, []);
}
