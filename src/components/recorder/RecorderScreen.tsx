import { BeatIndicator } from '@/components/transport/BeatIndicator';
import { PlayButton } from '@/components/transport/PlayButton';
import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { PAD_INDEXES } from '@/music/padMask';
import { selectPad } from '@/stores/editing/selectionStore';
import { acquireMicrophone, useMicrophoneState } from '@/stores/recording/microphoneStore';
import {
    clearLastTake,
    finishTake,
    selectEmptyPad,
    useTakeStore,
} from '@/stores/recording/takeStore';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { MicrophoneDenied, MicrophoneMissing } from './MicrophoneProblem';
import { TakeControls } from './TakeControls';
import { TakeDisplay } from './TakeDisplay';
import { TakeOptions } from './TakeOptions';
import { TakeTarget } from './TakeTarget';

/** Leaving the screen ends the take, keeps it and releases the microphone. */
function openRecorder() {
    const microphone = acquireMicrophone();
    const unsubscribe = useTakeStore.subscribe(({ lastTake }, previous) => {
        if (lastTake && !previous.lastTake) selectEmptyPad();
    });
    clearLastTake();
    return () => {
        unsubscribe();
        finishTake();
        microphone.release();
    };
}

function RecorderPanels() {
    const { tw } = useTheme();
    const { isLandscape, isShort } = useLayout();
    if (!isLandscape) {
        return (
            <View style={tw`-mb-3 flex-1 gap-3 px-4 pt-2`}>
                <TakeDisplay />
                <TakeTarget />
                <TakeOptions />
                <TakeControls />
            </View>
        );
    }
    return (
        <View style={tw`-mb-3 flex-1 flex-row gap-5 px-4 pt-2`}>
            <TakeDisplay />
            <View style={[tw`max-w-110 flex-1 justify-center`, isShort ? tw`gap-2` : tw`gap-6`]}>
                <TakeTarget />
                <TakeOptions />
                <TakeControls />
            </View>
        </View>
    );
}

/** The optional `pad` parameter is the index of the pad to record to. */
export function RecorderScreen() {
    const { pad } = useLocalSearchParams<{ pad?: string }>();
    const microphoneState = useMicrophoneState();
    useFocusEffect(openRecorder);
    useEffect(() => {
        const padIndex = PAD_INDEXES.find((index) => String(index) === pad);
        if (padIndex === undefined) selectEmptyPad();
        else selectPad(padIndex);
    }, [pad]);

    const Content = {
        denied: MicrophoneDenied,
        unavailable: MicrophoneMissing,
        closed: RecorderPanels,
        open: RecorderPanels,
    }[microphoneState];
    return (
        <Screen title="Recorder" isFullWidth isScrollable headerRight={<PlayButton />}>
            <BeatIndicator />
            <Content />
        </Screen>
    );
}
