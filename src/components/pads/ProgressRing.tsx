import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { RingTrack } from './RingTrack';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
/** Appended to a `#RRGGBB` colour. */
const TRACK_ALPHA = '38';
/** In points. Each change redraws the whole SVG, so a slow ring skips the frames in between. */
const ARC_STEP = 0.5;

interface ProgressRingProps {
    size: number;
    color: string;
    /** From 0 to 1. */
    progress: SharedValue<number>;
}

/** The arc moves on the UI thread, without a React render. */
export function ProgressRing({ size, color, progress }: ProgressRingProps) {
    const strokeWidth = Math.max(2, Math.round(size / 12));
    const radius = (size - strokeWidth) / 2;
    const circumference = 2 * Math.PI * radius;
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset:
            circumference - ARC_STEP * Math.floor((circumference * progress.get()) / ARC_STEP),
    }));

    return (
        <RingTrack size={size} strokeWidth={strokeWidth} color={color + TRACK_ALPHA}>
            <AnimatedCircle
                cx={size / 2}
                cy={size / 2}
                r={radius}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeDasharray={[circumference, circumference]}
                animatedProps={arcProps}
            />
        </RingTrack>
    );
}
