import type { PeakRange } from '@engine/jobs/analysisJobs';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type FrameAxis, getFramesPerColumn } from './viewport';

const COLUMNS_PER_TILE = 256;

/** The viewport and a margin, in whole tiles, so that a gesture renders only now and then. */
export function useVisibleRange(axis: FrameAxis): PeakRange {
    const [range, setRange] = useState({ startFrame: 0, endFrame: 0, framesPerBucket: 1 });
    useAnimatedReaction(
        () => {
            const { startFrame, frameCount } = axis.viewport.get();
            const framesPerBucket = getFramesPerColumn(axis);
            const tileFrames = COLUMNS_PER_TILE * framesPerBucket;
            return {
                startFrame: Math.max(0, Math.floor(startFrame / tileFrames) - 1) * tileFrames,
                endFrame: (Math.ceil((startFrame + frameCount) / tileFrames) + 1) * tileFrames,
                framesPerBucket,
            };
        },
        (current, previous) => {
            const isUnchanged =
                current.startFrame === previous?.startFrame &&
                current.endFrame === previous.endFrame &&
                current.framesPerBucket === previous.framesPerBucket;
            if (!isUnchanged) scheduleOnRN(setRange, current);
        },
        [axis],
    );
    return { ...range, endFrame: Math.min(range.endFrame, axis.bounds.endFrame) };
}
