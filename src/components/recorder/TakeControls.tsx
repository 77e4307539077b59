import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { sendCommands } from '@/services/audio/engine';
import { selectPad } from '@/stores/editing/selectionStore';
import { auditionPad } from '@/stores/playback/audition';
import { useMicrophoneState } from '@/stores/recording/microphoneStore';
import { finishTake, recordTake, useTakeStore } from '@/stores/recording/takeStore';
import { useSetting } from '@/stores/settingsStore';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

function SideButton(props: ComponentProps<typeof IconButton>) {
    const { tw } = useTheme();
    return (
        <View style={tw`mt-5 w-20 items-center gap-1`}>
            <IconButton variant="filled" {...props} />
            <AppText aria-hidden variant="caption" tone="secondary" numberOfLines={1} isCompact>
                {props.label}
            </AppText>
        </View>
    );
}

function RecordButton() {
    const { tw } = useTheme();
    const phase = useTakeStore((state) => state.phase);
    const isMicrophoneOpen = useMicrophoneState() === 'open';
    const isIdle = phase === 'idle';
    return (
        <Touchable
            aria-label={isIdle ? 'Record' : 'Stop recording'}
            disabled={isIdle ? !isMicrophoneOpen : phase === 'saving'}
            onPress={isIdle ? recordTake : finishTake}
            style={[
                tw`h-19 w-19 items-center justify-center rounded-full border-4`,
                isIdle ? tw`border-primary` : tw`border-accent`,
            ]}>
            <View
                style={[
                    tw`bg-accent`,
                    isIdle ? tw`h-15 w-15 rounded-full` : tw`h-7 w-7 rounded-md`,
                ]}
            />
        </Touchable>
    );
}

function UndoPassButton() {
    const canUndo = useStatusState('canUndoLoopPass') !== 0;
    return (
        <SideButton
            icon="arrow-undo"
            label="Undo pass"
            disabled={!canUndo}
            onPress={() => sendCommands({ type: 'undoLoopPass' })}
        />
    );
}

function OverdubButton() {
    const isEnabled = useStatusState('isOverdubEnabled') !== 0;
    const isRecording = useTakeStore((state) => state.phase === 'recording');
    return (
        <SideButton
            icon="layers"
            label="Overdub"
            variant={isEnabled ? 'accent' : 'filled'}
            isSelected={isEnabled}
            disabled={!isRecording}
            onPressIn={() => sendCommands({ type: 'setOverdub', isEnabled: !isEnabled })}
        />
    );
}

function auditionLastTake() {
    const { lastTake } = useTakeStore.getState();
    if (lastTake) auditionPad(lastTake.padIndex);
}

function editLastTake() {
    const { lastTake } = useTakeStore.getState();
    if (!lastTake) return;
    selectPad(lastTake.padIndex);
    router.dismissTo('/editor');
}

export function TakeControls() {
    const { tw } = useTheme();
    const hasTake = useTakeStore((state) => state.lastTake !== null);
    const hasLoopControls = useSetting('recordMode') === 'loopSync' && !hasTake;
    return (
        <View style={tw`flex-row items-center justify-center gap-6`}>
            {hasLoopControls ? (
                <UndoPassButton />
            ) : (
                <SideButton
                    icon="volume-high"
                    label="Listen"
                    disabled={!hasTake}
                    onPressIn={auditionLastTake}
                />
            )}
            <RecordButton />
            {hasLoopControls ? (
                <OverdubButton />
            ) : (
                <SideButton
                    icon="cut"
                    label="Edit take"
                    disabled={!hasTake}
                    onPress={editLastTake}
                />
            )}
        </View>
    );
}
