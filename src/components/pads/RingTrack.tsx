import type { ReactNode } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

export interface RingTrackProps {
    size: number;
    strokeWidth: number;
    color: string;
    /** SVG elements, rotated so that a circle starts at 12 o'clock. */
    children: ReactNode;
}

/** CircularProgress computes its own arc in render, so it draws only the track. */
export function RingTrack({ size, strokeWidth, color, children }: RingTrackProps) {
    return (
        <CircularProgress
            size={size}
            width={strokeWidth}
            fill={0}
            rotation={-90}
            backgroundColor={color}
            renderCap={() => children}
        />
    );
}
