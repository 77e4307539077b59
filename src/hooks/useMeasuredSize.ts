import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives `onLayout`; 0 × 0 until its first layout. */
export function useMeasuredSize() {
    const [width, setWidth] = useState(0);
    const [height, setHeight] = useState(0);
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        setWidth(layout.width);
        setHeight(layout.height);
    };
    return { width, height, onLayout };
}
