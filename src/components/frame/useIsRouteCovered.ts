import { useCurrentDialog } from '@/stores/dialogStore';
import { useIsJobVisible } from '@/stores/jobProgressStore';
import { useIsFocused } from 'expo-router';

export function useIsRouteCovered(): boolean {
    const isFocused = useIsFocused();
    const dialog = useCurrentDialog();
    const isJobVisible = useIsJobVisible();
    return !isFocused || dialog !== undefined || isJobVisible;
}
