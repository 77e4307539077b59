import type { FrameRange } from '@/music/samples/sampleEdits';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { FrameAxis } from './viewport';

/** An axis that shows all of `bounds`, at first and whenever they or `contentId` change. */
export function useFrameAxis(
    { startFrame, endFrame }: FrameRange,
    width: number,
    isReversed: boolean,
    contentId?: string,
): FrameAxis {
    const frameCount = endFrame - startFrame;
    const viewport = useSharedValue({ startFrame, frameCount });
    useEffect(
        () => viewport.set({ startFrame, frameCount }),
        [viewport, startFrame, frameCount, contentId],
    );
    return { viewport, bounds: { startFrame, endFrame }, width, isReversed };
}
