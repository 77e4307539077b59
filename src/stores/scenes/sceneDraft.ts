/** Keeps the full version's unsaved edits in the recovery draft. */
import { deleteDraft, writeDraft } from '@/services/scenes/draft';
import { getServices } from '@/services/services';
import { getIsFullEdition, subscribeToEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { describeFailure } from './sceneFailures';
import { getSceneSnapshot } from './sceneSnapshot';
import { selectHasUnsavedEdits, useSceneStore } from './sceneStore';

/** Leaves the write a second of the two seconds of edits that a kill may lose. */
const DRAFT_DELAY_MS = 1000;

let timer: ReturnType<typeof setTimeout> | undefined;
let hasReportedFailure = false;

/** Makes the draft match the open scene now. Resolves to false if storage fails. */
export async function syncDraft(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    try {
        if (!selectHasUnsavedEdits(useSceneStore.getState())) await deleteDraft();
        else if (getIsFullEdition()) await writeDraft(getSceneSnapshot());
        hasReportedFailure = false;
        return true;
    } catch (error) {
        const message = `Your edits are not being backed up. ${describeFailure(error)}`;
        if (!hasReportedFailure) showNotice(message, { isError: true });
        hasReportedFailure = true;
        return false;
    }
}

// Throttled rather than debounced, so that a long gesture is written while it lasts.
function scheduleSync(): void {
    timer ??= setTimeout(() => void syncDraft(), DRAFT_DELAY_MS);
}

export function startDraftSync(): void {
    useSceneStore.subscribe(scheduleSync);
    subscribeToEdition(scheduleSync);
    // Timers stop in the background, where the system may end the app without notice.
    getServices().audioSession.subscribeToEvents((event) => {
        if (event === 'enteredBackground' && timer !== undefined) void syncDraft();
    });
}
