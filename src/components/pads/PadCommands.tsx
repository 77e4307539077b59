import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/hooks/useTheme';
import { clearPad, copyPad, swapPads } from '@/music/padEdits';
import { selectPad } from '@/stores/editing/selectionStore';
import { editScene } from '@/stores/scenes/sceneStore';
import { navigateBack } from '@/utils/navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { PadPicker } from './PadPicker';

const TARGETED_COMMANDS = {
    copy: { label: 'Copy to', applyEdit: copyPad },
    swap: { label: 'Swap with', applyEdit: swapPads },
};

export function PadCommands({ padIndex }: { padIndex: number }) {
    const { tw } = useTheme();
    const [commandName, setCommandName] = useState<keyof typeof TARGETED_COMMANDS | null>(null);

    if (commandName !== null) {
        const { label, applyEdit } = TARGETED_COMMANDS[commandName];
        const finishCommand = (targetIndex: number) => {
            editScene((scene) => applyEdit(scene, padIndex, targetIndex));
            navigateBack();
            selectPad(targetIndex);
        };
        return (
            <>
                <View style={tw`flex-row items-center justify-between`}>
                    <AppText weight="semibold" isCompact>
                        {label} which pad?
                    </AppText>
                    <Button
                        label="Cancel"
                        isCompact
                        variant="secondary"
                        onPress={() => setCommandName(null)}
                    />
                </View>
                <PadPicker
                    actionLabel={label}
                    disabledIndexes={[padIndex]}
                    onPick={finishCommand}
                />
            </>
        );
    }

    const clearAndClose = () => {
        editScene((scene) => clearPad(scene, padIndex));
        navigateBack();
    };
    return (
        <View style={tw`flex-row flex-wrap gap-2`}>
            <Button
                label="Copy"
                isCompact
                icon="copy-outline"
                variant="secondary"
                style={tw`grow`}
                onPress={() => setCommandName('copy')}
            />
            <Button
                label="Swap"
                isCompact
                icon="swap-horizontal"
                variant="secondary"
                style={tw`grow`}
                onPress={() => setCommandName('swap')}
            />
            <Button
                label="Clear"
                isCompact
                icon="trash-outline"
                variant="destructive"
                style={tw`grow`}
                onPress={clearAndClose}
            />
        </View>
    );
}
