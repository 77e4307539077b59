import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import { openNewScene, openScene, renameScene } from '@/stores/scenes/sceneActions';
import { saveScene, saveSceneAs } from '@/stores/scenes/sceneSaving';
import {
    getScene,
    selectHasUnsavedEdits,
    useScene,
    useSceneStore,
} from '@/stores/scenes/sceneStore';
import { exportScene } from '@/stores/scenes/sceneTransfer';
import { navigateBack } from '@/utils/navigation';
import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { RoundAction } from './RoundAction';
import { SceneMenuDestinations } from './SceneMenuDestinations';
import { SceneShortcuts } from './SceneShortcuts';
import { useExitAfterAction } from './useExitAfterAction';

function UnsavedNote({ isFull }: { isFull: boolean }) {
    const { tw } = useTheme();
    return (
        <AppText variant="caption" tone="accentText" style={tw`px-5 pb-2 text-center`}>
            {isFull ? 'Unsaved edits' : 'In the demo, edits last until the app closes'}
        </AppText>
    );
}

export function SceneMenu() {
    const { tw } = useTheme();
    const { isShort } = useLayout();
    const name = useScene((scene) => scene.name);
    const isBuiltIn = useScene((scene) => scene.source === 'builtin');
    const hasUnsavedEdits = useSceneStore(selectHasUnsavedEdits);
    const isFull = useIsFullEdition();
    const closeAfter = useExitAfterAction(navigateBack);
    const isUnderUpgradeSheet = usePathname() === '/upgrade';
    const divider = <View style={tw`mx-4 my-2.5 h-px bg-raised`} />;
    const openShortcut = (id: string) => {
        // Opening an unchanged scene again would only stop its music.
        if (id === getScene().id && !hasUnsavedEdits) navigateBack();
        else void closeAfter(() => openScene(id));
    };

    if (isUnderUpgradeSheet) return null;
    return (
        <Sheet title={name}>
            {hasUnsavedEdits && <UnsavedNote isFull={isFull} />}
            <View style={isShort && tw`flex-row`}>
                <View style={isShort && tw`flex-1`}>
                    <View style={tw`flex-row px-2`}>
                        <RoundAction
                            label="Save"
                            icon="save-outline"
                            isAccent
                            isLocked={!isFull}
                            onPress={() => closeAfter(saveScene)}
                        />
                        <RoundAction
                            label="Save As"
                            icon="duplicate-outline"
                            isLocked={!isFull}
                            onPress={() => closeAfter(saveSceneAs)}
                        />
                        <RoundAction
                            label="New"
                            icon="add"
                            onPress={() => closeAfter(openNewScene)}
                        />
                        {!isBuiltIn && (
                            <RoundAction
                                label="Rename"
                                icon="pencil-outline"
                                onPress={() => renameScene(getScene())}
                            />
                        )}
                        <RoundAction
                            label="Export"
                            aria-label="Export scene"
                            icon="share-outline"
                            isLocked={!isFull}
                            onPress={() => closeAfter(() => exportScene(getScene()))}
                        />
                    </View>
                    {divider}
                    <SceneShortcuts onOpen={openShortcut} />
                    <View style={tw`flex-row flex-wrap gap-2 px-4 py-1`}>
                        <Button
                            label="All scenes"
                            variant="outline"
                            style={tw`min-w-[48%] grow`}
                            onPress={() => router.replace('/scenes')}
                        />
                        <Button
                            label="Download more"
                            variant="outline"
                            style={tw`min-w-[48%] grow`}
                            onPress={() => router.replace('/catalogue')}
                        />
                    </View>
                </View>
                {isShort ? <View style={tw`my-1 w-px bg-raised`} /> : divider}
                <SceneMenuDestinations style={isShort && tw`flex-1 justify-around`} />
            </View>
        </Sheet>
    );
}
