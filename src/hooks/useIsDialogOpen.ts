import { useCurrentDialog } from '@/stores/dialogStore';
import { useIsJobVisible } from '@/stores/jobProgressStore';

/** Android has no `aria-modal`, so the routes under a dialog must hide from TalkBack. */
export function useIsDialogOpen(): boolean {
    const isJobVisible = useIsJobVisible();
    return useCurrentDialog() !== undefined || isJobVisible;
}
