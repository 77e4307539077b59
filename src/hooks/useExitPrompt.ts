import { requestChoice } from '@/stores/dialogStore';
import { getIsFullEdition } from '@/stores/editionStore';
import { syncDraft } from '@/stores/sceneDraft';
import { saveScene } from '@/stores/sceneSaving';
import { selectHasUnsavedEdits, useSceneStore } from '@/stores/sceneStore';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

async function confirmExit(): Promise<void> {
    const choice = await requestChoice({
        title: 'Close without saving?',
        message: getIsFullEdition()
            ? 'Your unsaved edits will be here when you come back.'
            : 'The demo loses your edits when it closes.',
        choices: [
            { value: 'save', label: 'Save', variant: 'primary' },
            { value: 'close', label: 'Close Beatslate', variant: 'destructive' },
        ],
    });
    if (choice === null || (choice === 'save' && !(await saveScene()))) return;
    await syncDraft();
    BackHandler.exitApp();
}

/** Asks before Android's Back action closes the app on unsaved edits. */
export function useExitPrompt(): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (router.canGoBack() || !selectHasUnsavedEdits(useSceneStore.getState()))
                return false;
            void confirmExit();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
