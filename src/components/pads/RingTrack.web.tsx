import type { RingTrackProps } from './RingTrack';

/** In a browser, CircularProgress sets an SVG attribute that React reports as an error. */
export function RingTrack({ size, strokeWidth, color, children }: RingTrackProps) {
    const center = size / 2;
    return (
        <svg width={size} height={size}>
            <circle
                cx={center}
                cy={center}
                r={center - strokeWidth / 2}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
            />
            <g transform={`rotate(-90 ${center} ${center})`}>{children}</g>
        </svg>
    );
}
