import { useCurrentDialog } from '@/stores/overlays/dialogStore';
import { useIsJobVisible } from '@/stores/overlays/jobProgressStore';
import { useIsFocused } from 'expo-router';

export function useIsRouteCovered(): boolean {
    const isFocused = useIsFocused();
    const dialog = useCurrentDialog();
    const isJobVisible = useIsJobVisible();
    return !isFocused || dialog !== undefined || isJobVisible;
}
