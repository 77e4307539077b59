import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { useIsFullEdition } from '@/stores/editionStore';
import { openNewScene, openScene, renameScene } from '@/stores/sceneActions';
import { saveScene, saveSceneAs } from '@/stores/sceneSaving';
import { getScene, selectHasUnsavedEdits, useScene, useSceneStore } from '@/stores/sceneStore';
import { exportScene } from '@/stores/sceneTransfer';
import { navigateBack } from '@/utils/navigation';
import { type Href, router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { RoundAction } from './RoundAction';
import { SceneShortcuts } from './SceneShortcuts';
import { useExitAfterAction } from './useExitAfterAction';

const DESTINATION_ROWS: { label: string; icon: IconName; href: Href }[][] = [
    [
        { label: 'Library', icon: 'musical-notes-outline', href: '/library' },
        { label: 'Recorder', icon: 'mic-outline', href: '/recorder' },
        { label: 'Resample', icon: 'sync-outline', href: '/resample' },
        { label: 'Keyboard', icon: 'musical-note-outline', href: '/keyboard' },
    ],
    [
        { label: 'Song', icon: 'layers-outline', href: '/song' },
        { label: 'Recordings', icon: 'disc-outline', href: '/recordings' },
        { label: 'Export audio', icon: 'pulse-outline', href: '/export' },
        { label: 'Settings', icon: 'settings-outline', href: '/settings' },
    ],
];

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
    const name = useScene((scene) => scene.name);
    const isBuiltIn = useScene((scene) => scene.source === 'builtin');
    const hasUnsavedEdits = useSceneStore(selectHasUnsavedEdits);
    const isFull = useIsFullEdition();
    const closeAfter = useExitAfterAction(navigateBack);
    const isUnderUpgradeSheet = usePathname() === '/upgrade';
    const divider = <View style={tw`mx-4 my-2.5 h-px bg-raised`} />;

    if (isUnderUpgradeSheet) return null;
    return (
        <Sheet title={name}>
            {hasUnsavedEdits && <UnsavedNote isFull={isFull} />}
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
                <RoundAction label="New" icon="add" onPress={() => closeAfter(openNewScene)} />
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
            <SceneShortcuts onOpen={(id) => closeAfter(() => openScene(id))} />
            <View style={tw`flex-row gap-2 px-4 py-1`}>
                <Button
                    label="All scenes"
                    variant="outline"
                    style={tw`flex-1`}
                    onPress={() => router.replace('/scenes')}
                />
                <Button
                    label="Download more"
                    variant="outline"
                    style={tw`flex-1`}
                    onPress={() => router.replace('/catalogue')}
                />
            </View>
            {divider}
            {DESTINATION_ROWS.map((destinations, rowIndex) => (
                <View key={rowIndex} style={tw`flex-row px-2 pb-1`}>
                    {destinations.map(({ href, ...action }) => (
                        <RoundAction
                            key={action.label}
                            {...action}
                            onPress={() => router.replace(href)}
                        />
                    ))}
                </View>
            ))}
        </Sheet>
    );
}
