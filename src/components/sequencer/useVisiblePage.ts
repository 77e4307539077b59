import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { countPages, STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { useSequencerStore } from '@/stores/editing/sequencerStore';
import { useScene } from '@/stores/scenes/sceneStore';
import {
    makeMutable,
    useAnimatedReaction,
    useDerivedValue,
    useSharedValue,
} from 'react-native-reanimated';
import { usePatternValue } from './usePatternValue';

/** The number of fingers on steps and lanes. Pages never turn under a finger. */
export const strokeCount = makeMutable(0);

/** A track's playhead (-1 when hidden) and visible page. Both change without a React render. */
export function useVisiblePage(padIndex: number) {
    const pageCount = usePatternValue(padIndex, countPages);
    const variationIndex = useScene((scene) => scene.pads[padIndex].variationIndex);
    const selectedPageIndex = useSequencerStore((state) => state.pageIndex % pageCount);
    const isFollowing = useSequencerStore((state) => state.isFollowing);
    const playingStepIndex = useStatusSharedValue('padStepIndex', padIndex);
    const playingVariationIndex = useStatusSharedValue('padVariationIndex', padIndex);

    const playheadIndex = useDerivedValue(() =>
        playingVariationIndex.get() === variationIndex ? playingStepIndex.get() : -1,
    );
    const visiblePageIndex = useSharedValue(selectedPageIndex);
    useAnimatedReaction(
        () => {
            if (strokeCount.get() > 0) return null;
            if (!isFollowing || playheadIndex.get() < 0) return selectedPageIndex;
            return Math.floor(playheadIndex.get() / STEPS_PER_PAGE) % pageCount;
        },
        (pageIndex) => {
            if (pageIndex !== null) visiblePageIndex.set(pageIndex);
        },
    );
    return { pageCount, selectedPageIndex, visiblePageIndex, playheadIndex };
}
