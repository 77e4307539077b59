import { syncDraft } from '@/stores/sceneDraft';
import { selectHasUnsavedEdits, useSceneStore } from '@/stores/sceneStore';
import { useEffect } from 'react';

function handleBeforeUnload(event: BeforeUnloadEvent): void {
    if (!selectHasUnsavedEdits(useSceneStore.getState())) return;
    void syncDraft();
    event.preventDefault();
}

/** Has the browser ask before the tab closes on unsaved edits. */
export function useExitPrompt(): void {
    useEffect(() => {
        window.addEventListener('beforeunload', handleBeforeUnload);
        return () => window.removeEventListener('beforeunload', handleBeforeUnload);
    }, []);
}
