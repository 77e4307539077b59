import { Chip } from '@/components/ui/Chip';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { hasStepsOnPage, MAX_PAGE_COUNT, STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { showPage, useSequencerStore } from '@/stores/editing/sequencerStore';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MarkedSegment } from './MarkedSegment';
import { usePatternValue } from './usePatternValue';
import { useVisiblePage } from './useVisiblePage';

function PageSegment({ padIndex, pageIndex }: { padIndex: number; pageIndex: number }) {
    const { tw, colors } = useTheme();
    const markerColor = usePadIdentity(padIndex).palette.text;
    const isFilled = usePatternValue(padIndex, (pattern) => hasStepsOnPage(pattern, pageIndex));
    const { pageCount, selectedPageIndex, visiblePageIndex, playheadIndex } =
        useVisiblePage(padIndex);
    const highlightStyle = useAnimatedStyle(() => {
        const hasPlayhead = Math.floor(playheadIndex.get() / STEPS_PER_PAGE) === pageIndex;
        return {
            backgroundColor: visiblePageIndex.get() === pageIndex ? colors.line : 'transparent',
            borderColor: hasPlayhead && pageCount > 1 ? colors.primary : 'transparent',
        };
    });
    const isInPattern = pageIndex < pageCount;
    const state = isFilled ? 'has steps' : 'empty';
    return (
        <MarkedSegment
            aria-label={`Page ${pageIndex + 1}, ${isInPattern ? state : 'add'}`}
            aria-checked={pageIndex === selectedPageIndex}
            text={isInPattern ? String(pageIndex + 1) : '+'}
            textColor={isInPattern ? colors.primary : colors.secondary}
            markerColor={isFilled ? markerColor : null}
            onPress={() => showPage(padIndex, pageIndex)}>
            <Animated.View style={[tw`absolute inset-1 rounded-full border-2`, highlightStyle]} />
        </MarkedSegment>
    );
}

export function PageSelector({ padIndex }: { padIndex: number }) {
    const { tw } = useTheme();
    const isFollowing = useSequencerStore((state) => state.isFollowing);
    const hasPages = usePatternValue(padIndex, ({ length }) => length > STEPS_PER_PAGE);
    return (
        <View style={tw`flex-row items-center`}>
            <View role="radiogroup" aria-label="Page" style={tw`flex-row rounded-full bg-surface`}>
                {Array.from({ length: MAX_PAGE_COUNT }, (_, pageIndex) => (
                    <PageSegment key={pageIndex} padIndex={padIndex} pageIndex={pageIndex} />
                ))}
            </View>
            {hasPages && (
                <Chip
                    label="Follow"
                    aria-label="Follow playhead"
                    isSelected={isFollowing}
                    style={tw`ml-1.5`}
                    onPress={() => useSequencerStore.setState({ isFollowing: !isFollowing })}
                />
            )}
        </View>
    );
}
