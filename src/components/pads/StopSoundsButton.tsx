import { IconButton } from '@/components/ui/IconButton';
import { getStatusSharedValue } from '@/hooks/useEngineStatus';
import type { Pad } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import { getSelectionSeconds } from '@/music/samples/loops';
import { sendCommands } from '@/services/audio/engine';
import { useScene } from '@/stores/scenes/sceneStore';
import { ENUMS } from '@engine/protocol/enums';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';

/** Shorter sounds end before a finger reaches the button, which would only flicker. */
const MIN_LONG_SOUND_SECONDS = 3;
const PLAYING_STATE = ENUMS.PadState.indexOf('playing');

function isLongOneShot({ playMode, sample }: Pad): boolean {
    const seconds = sample ? getSelectionSeconds(sample) : 0;
    return playMode === 'oneShot' && seconds >= MIN_LONG_SOUND_SECONDS;
}

/** Shows while a long One Shot plays on a stopped clock, when the transport offers only Play. */
export function StopSoundsButton() {
    const [isVisible, setIsVisible] = useState(false);
    const padIndexes = useScene(
        useShallow(({ pads }) => PAD_INDEXES.filter((index) => isLongOneShot(pads[index]))),
    );
    const isClockRunning = getStatusSharedValue('isPlaying');
    const padStates = padIndexes.map((padIndex) => getStatusSharedValue('padState', padIndex));
    useAnimatedReaction(
        () => !isClockRunning.get() && padStates.some((state) => state.get() === PLAYING_STATE),
        (isSounding, wasSounding) => {
            if (isSounding !== wasSounding) scheduleOnRN(setIsVisible, isSounding);
        },
        [padStates],
    );

    if (!isVisible) return null;
    return (
        <IconButton
            icon="stop"
            iconSize={18}
            label="Stop sounds"
            variant="filled"
            onPressIn={() => sendCommands({ type: 'stop' })}
        />
    );
}
