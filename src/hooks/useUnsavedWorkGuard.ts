import { getIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { selectHasUnsavedEdits, useSceneStore } from '@/stores/scenes/sceneStore';
import { useEffect } from 'react';
import { useExitPrompt } from './useExitPrompt';

/** Tells the demo's user, once a run, that edits are not kept. */
function useFirstEditNotice(): void {
    useEffect(() => {
        const unsubscribe = useSceneStore.subscribe((state) => {
            if (getIsFullEdition() || !selectHasUnsavedEdits(state)) return;
            unsubscribe();
            showNotice('In the demo, edits last until the app closes.');
        });
        return unsubscribe;
    }, []);
}

export function useUnsavedWorkGuard(): void {
    useFirstEditNotice();
    useExitPrompt();
}
