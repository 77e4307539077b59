import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { DEFAULT_VELOCITY } from '@/music/pattern';
import { sendCommands } from '@/services/audio/engine';
import { useScene } from '@/stores/scenes/sceneStore';
import { ENUMS } from '@engine/protocol/enums';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PianoIcon } from './toolIcons';
import { usePatternValue } from './usePatternValue';

/** A Loop pad's pattern is heard only while the pad is on. */
function LaunchButton({ padIndex }: { padIndex: number }) {
    const state = ENUMS.PadState[useStatusState('padState', padIndex)];
    return (
        <IconButton
            variant="filled"
            icon={state === 'queued' || state === 'stopping' ? 'hourglass-outline' : 'power'}
            iconSize={20}
            label={`Launch track, ${state}`}
            isSelected={state !== 'stopped'}
            onPress={() =>
                sendCommands(
                    { type: 'pressPad', padIndex, velocity: DEFAULT_VELOCITY },
                    { type: 'releasePad', padIndex },
                )
            }
        />
    );
}

export function TrackButtons({ padIndex }: { padIndex: number }) {
    const { tw } = useTheme();
    const isLoopPad = useScene((scene) => scene.pads[padIndex].playMode === 'loop');
    return (
        <View style={tw`flex-row gap-1.5`}>
            {isLoopPad && <LaunchButton padIndex={padIndex} />}
            <IconButton
                variant="filled"
                icon={PianoIcon}
                iconSize={20}
                label="Keyboard"
                onPress={() => router.navigate('/keyboard')}
            />
        </View>
    );
}

export function PatternButton({ padIndex }: { padIndex: number }) {
    const length = usePatternValue(padIndex, (pattern) => pattern.length);
    const stepLength = usePatternValue(padIndex, (pattern) => pattern.stepLength);
    const triplet = usePatternValue(padIndex, (pattern) => pattern.triplet);
    return (
        <Chip
            icon="options-outline"
            label={triplet ? `${stepLength}T` : stepLength}
            aria-label={`Pattern, ${length} steps of ${stepLength}${triplet ? ' triplet' : ''}`}
            onPress={() => router.navigate('/pattern')}
        />
    );
}
