import type { IconName } from '@/components/ui/Icon';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useTheme } from '@/hooks/useTheme';
import { getPadName, type Pad } from '@/music/pad';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import { useSampleLoadStore } from '@/stores/playback/sampleLoadStore';
import type { PadState } from '@engine/protocol/enums';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { PadFace, type PadSize } from './PadFace';

/** The linear level from which a hit lights its pad fully. */
const FULL_GLOW_LEVEL = 0.12;
/** With reduced motion, hits glow dimly instead of flashing. */
const REDUCED_GLOW_OPACITY = 0.25;

interface LoadedPadFaceProps extends PadSize {
    padIndex: number;
    pad: Pad;
    state: PadState;
    isSilenced: boolean;
}

function chooseBadge(pad: Pad, isSilenced: boolean, hasLoadFailed: boolean): IconName | null {
    if (hasLoadFailed) return 'alert-circle';
    if (isSilenced) return 'volume-mute';
    if (pad.solo) return 'headset';
    return hasTrackSteps(pad) ? 'ellipsis-horizontal' : null;
}

/** A lit copy of the face fades in over the resting one, so playing animates only an opacity. */
export function LoadedPadFace({
    padIndex,
    pad,
    state,
    isSilenced,
    width,
    height,
}: LoadedPadFaceProps) {
    const { tw, colors, padColors } = useTheme();
    const isMotionReduced = useReducedMotion();
    const hasLoadFailed = useSampleLoadStore(
        ({ errorsByHash }) => pad.sample !== null && pad.sample.hash in errorsByHash,
    );
    const level = useStatusSharedValue('padLevel', padIndex);
    const progress = useStatusSharedValue('padProgress', padIndex);
    const positionBeats = useStatusSharedValue('positionBeats');

    const litStyle = useAnimatedStyle(() => {
        if (state === 'playing') return { opacity: 1 };
        if (state === 'stopped') {
            const glow = Math.min(1, level.get() / FULL_GLOW_LEVEL);
            return { opacity: isMotionReduced ? REDUCED_GLOW_OPACITY * glow : glow };
        }
        const beatPhase = positionBeats.get() - Math.floor(positionBeats.get());
        const pulse = isMotionReduced ? 0.5 : 1 - beatPhase;
        return { opacity: state === 'queued' ? 0.35 * pulse : 0.7 + 0.3 * pulse };
    });

    // The first render has only the face that shows. The other follows in the background.
    const isFirstRender = useIsFirstRender();
    const hasRestingFace = !isFirstRender || state !== 'playing';
    const hasLitFace = !isFirstRender || state !== 'stopped';

    const palette = isSilenced
        ? { tint: colors.surface, text: colors.secondary, lit: colors.line, onLit: colors.primary }
        : padColors[pad.color];
    const isPending = state === 'queued' || state === 'stopping';
    const faceProps = {
        width,
        height,
        padNumber: padIndex + 1,
        name: getPadName(pad),
        glyph: isPending ? state : pad.playMode,
        badge: chooseBadge(pad, isSilenced, hasLoadFailed),
    };
    return (
        <View style={[tw`flex-1`, { backgroundColor: palette.tint }]}>
            {hasRestingFace && <PadFace {...faceProps} color={palette.text} />}
            {hasLitFace && (
                <Animated.View
                    style={[tw`absolute inset-0`, { backgroundColor: palette.lit }, litStyle]}>
                    <PadFace {...faceProps} color={palette.onLit} progress={progress} />
                </Animated.View>
            )}
        </View>
    );
}
