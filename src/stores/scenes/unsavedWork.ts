import { getIsFullEdition } from '@/stores/editions/editionStore';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { requestChoice } from '@/stores/overlays/dialogStore';
import { useRecordingListStore } from '@/stores/recording/recordingListStore';
import { useSessionStore } from '@/stores/recording/sessionStore';
import { syncDraft } from './sceneDraft';
import { saveScene } from './sceneSaving';
import { selectHasUnsavedEdits, useSceneStore } from './sceneStore';

function hasDemoRecordings(): boolean {
    if (getIsFullEdition()) return false;
    const { sounds } = useLibraryStore.getState();
    const { recordings } = useRecordingListStore.getState();
    const isRecording = useSessionStore.getState().phase !== 'idle';
    return isRecording || [...sounds, ...recordings].some((entry) => entry.isTemporary);
}

export function hasUnsavedWork(): boolean {
    return selectHasUnsavedEdits(useSceneStore.getState()) || hasDemoRecordings();
}

/** Resolves to whether the app may close. */
export async function confirmExit(): Promise<boolean> {
    const isBackedUp = getIsFullEdition() && (await syncDraft());
    const lostWork = hasDemoRecordings() ? 'edits and recordings' : 'edits';
    const choice = await requestChoice({
        title: 'Close without saving?',
        message: isBackedUp
            ? 'Your unsaved edits will be here when you come back.'
            : `Your ${lostWork} will be lost.`,
        choices: [
            { value: 'save', label: 'Save', variant: 'primary' },
            { value: 'close', label: 'Close Beatslate', variant: 'destructive' },
        ],
    });
    return choice === 'save' ? saveScene() : choice === 'close';
}
