import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { readStatusValue } from '@/services/audio/engine';
import { pointerStyles } from '@/components/ui/pointerStyles';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { clampValue } from '@/utils/valueRange';
import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector, type TouchData } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type Stroke, useStrokeGesture } from './useStrokeGesture';
import { useVisiblePage } from './useVisiblePage';

/** The part of a track's page that one row shows. */
export interface RowSpan {
    padIndex: number;
    firstColumn: number;
    columnCount: number;
}

export interface RowPoint {
    /** May lie past the end of the pattern. */
    stepIndex: number;
    /** In points from the top of the row. */
    y: number;
    /** 0 at the bottom of the row and 1 at its top; not clamped. */
    level: number;
}

interface PagedRowProps extends RowSpan {
    renderCell: (stepIndex: number) => ReactNode;
    beginStroke: (point: RowPoint, gestureId: GestureId) => Stroke<RowPoint>;
    /** The row draws no playhead without it. */
    playheadStyle?: StyleProp<ViewStyle>;
    style?: StyleProp<ViewStyle>;
}

interface PageProps {
    pageIndex: number;
    visiblePageIndex: SharedValue<number>;
    children: ReactNode;
}

function Page({ pageIndex, visiblePageIndex, children }: PageProps) {
    const { tw } = useTheme();
    // Unlike opacity, `display` also hides a page from screen readers and the tab order.
    const displayStyle = useAnimatedStyle(() => ({
        display: visiblePageIndex.get() === pageIndex ? 'flex' : 'none',
    }));
    return (
        <Animated.View style={[tw`absolute inset-0 flex-row`, displayStyle]}>
            {children}
        </Animated.View>
    );
}

/** A row of per-step cells. Every page is mounted, so the UI thread can turn pages by itself. */
export function PagedRow({
    padIndex,
    firstColumn,
    columnCount,
    renderCell,
    beginStroke,
    playheadStyle,
    style,
}: PagedRowProps) {
    const { tw } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const { pageCount, selectedPageIndex, visiblePageIndex, playheadIndex } =
        useVisiblePage(padIndex);
    const columnWidth = width / columnCount;

    // The first render has only the pages that may be visible. The rest follow in the background.
    const isFirstRender = useIsFirstRender();
    const [initialStepIndex] = useState(() => readStatusValue('padStepIndex', padIndex));
    const initialPageIndexes = [selectedPageIndex, Math.floor(initialStepIndex / STEPS_PER_PAGE)];

    const gesture = useStrokeGesture((firstTouch, gestureId) => {
        const firstStepIndex = visiblePageIndex.get() * STEPS_PER_PAGE + firstColumn;
        const locateTouch = ({ x, y }: TouchData) => ({
            stepIndex: firstStepIndex + clampValue(Math.floor(x / columnWidth), 0, columnCount - 1),
            y,
            level: 1 - y / height,
        });
        const stroke = beginStroke(locateTouch(firstTouch), gestureId);
        return { move: (touch) => stroke.move(locateTouch(touch)), end: stroke.end };
    });
    const playheadPositionStyle = useAnimatedStyle(() => {
        const column = playheadIndex.get() - visiblePageIndex.get() * STEPS_PER_PAGE - firstColumn;
        const isInRow = column >= 0 && column < columnCount;
        return {
            opacity: isInRow ? 1 : 0,
            transform: [{ translateX: isInRow ? column * columnWidth : 0 }],
        };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View {...measureProps} style={style}>
                {Array.from({ length: pageCount }, (_, pageIndex) => (
                    <Page key={pageIndex} pageIndex={pageIndex} visiblePageIndex={visiblePageIndex}>
                        {(!isFirstRender || initialPageIndexes.includes(pageIndex)) &&
                            Array.from({ length: columnCount }, (_, column) =>
                                renderCell(pageIndex * STEPS_PER_PAGE + firstColumn + column),
                            )}
                    </Page>
                ))}
                {playheadStyle && (
                    <Animated.View
                        style={[
                            tw`absolute inset-y-0 left-0 rounded-[10px]`,
                            { width: columnWidth },
                            pointerStyles.none,
                            playheadStyle,
                            playheadPositionStyle,
                        ]}
                    />
                )}
            </View>
        </GestureDetector>
    );
}
