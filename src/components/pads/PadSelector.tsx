import { AppText } from '@/components/ui/AppText';
import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import type { Pad } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import { useIsPadSelected, useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TrackButton } from './TrackButton';

// In points.
const CHIP_WIDTH = 104;
const EDGE_PADDING = 8;

interface PadSelectorProps {
    onSelect?: (padIndex: number) => void;
    /** Pads for which this is true show a dot. */
    hasMarker?: (pad: Pad) => boolean;
    style?: StyleProp<ViewStyle>;
}

function getChipX(padIndex: number): number {
    return EDGE_PADDING + padIndex * CHIP_WIDTH;
}

/** The scroll offset that centres a chip in `viewWidth`, as far as the row's ends allow. */
function getScrollX(padIndex: number, viewWidth: number): number {
    const rowWidth = getChipX(PAD_INDEXES.length) + EDGE_PADDING;
    const centeredX = getChipX(padIndex) + (CHIP_WIDTH - viewWidth) / 2;
    return Math.max(0, Math.min(centeredX, rowWidth - viewWidth));
}

function PadChip({ padIndex, onSelect, hasMarker }: PadSelectorProps & { padIndex: number }) {
    const { tw, colors } = useTheme();
    const { name, palette, isEmpty } = usePadIdentity(padIndex);
    const isMarked = useScene((scene) => hasMarker?.(scene.pads[padIndex]));
    const isSelected = useIsPadSelected(padIndex);
    const [restingFill, restingColor] = isEmpty
        ? [colors.surface, colors.secondary]
        : [palette.tint, palette.text];
    const color = isSelected ? palette.onLit : restingColor;

    return (
        <TrackButton
            padIndex={padIndex}
            onSelect={onSelect}
            style={[tw`h-11 justify-center rounded-full px-0.5`, { width: CHIP_WIDTH }]}>
            <View
                style={[
                    tw`h-9 flex-row items-center justify-center gap-1 rounded-full px-2.5`,
                    { backgroundColor: isSelected ? palette.lit : restingFill },
                ]}>
                <AppText variant="caption" weight="regular" color={color} isCompact>
                    {padIndex + 1}
                </AppText>
                <AppText
                    variant="caption"
                    color={color}
                    numberOfLines={1}
                    isCompact
                    style={tw`shrink`}>
                    {name}
                </AppText>
                {isMarked && (
                    <View
                        style={[
                            tw`absolute bottom-1 h-1 w-1 rounded-full`,
                            { backgroundColor: color },
                        ]}
                    />
                )}
            </View>
        </TrackButton>
    );
}

/** Selects a pad without launching it. */
export function PadSelector({ style, ...chipProps }: PadSelectorProps) {
    const { tw } = useTheme();
    const selectedIndex = useSelectedPadIndex();
    const swipeGestures = useSwipeGestures();
    const { width, measureProps } = useMeasuredSize();
    const scrollViewRef = useRef<ScrollView>(null);
    const isFirstRender = useIsFirstRender();
    const windowWidth = useLayout().width;

    const centerSelectedChip = useCallback(() => {
        scrollViewRef.current?.scrollTo({ x: getScrollX(selectedIndex, width), animated: false });
    }, [selectedIndex, width]);
    useEffect(centerSelectedChip, [centerSelectedChip]);
    useTabListener('show', centerSelectedChip);

    const renderChip = (padIndex: number) => {
        const chipX = getChipX(padIndex) - getScrollX(selectedIndex, windowWidth);
        const isInView = chipX > -CHIP_WIDTH && chipX < windowWidth;
        if (isFirstRender && !isInView)
            return <View key={padIndex} style={{ width: CHIP_WIDTH }} />;
        return <PadChip key={padIndex} padIndex={padIndex} {...chipProps} />;
    };

    return (
        <View {...measureProps} style={[tw`h-11`, style]}>
            <GestureDetector
                gesture={Gesture.Native().blocksExternalGesture(...swipeGestures)}
                touchAction="pan-x">
                <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
                    <View
                        role="radiogroup"
                        aria-label="Track"
                        style={[tw`flex-row`, { paddingHorizontal: EDGE_PADDING }]}>
                        {PAD_INDEXES.map(renderChip)}
                    </View>
                </ScrollView>
            </GestureDetector>
        </View>
    );
}
