import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** The size, in whole points, of the view that receives `measureProps`; 0 × 0 in the first render. */
export function useMeasuredSize() {
    const ref = useRef<View>(null);
    const [width, setWidth] = useState(0);
    const [height, setHeight] = useState(0);

    // onLayout arrives after the first paint, which would show the view without its content.
    useLayoutEffect(() => {
        setWidth(ref.current?.offsetWidth ?? 0);
        setHeight(ref.current?.offsetHeight ?? 0);
    }, []);

    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A browser reports 0 × 0 while another route covers the view, which keeps its content.
        if (layout.width === 0) return;
        setWidth(Math.round(layout.width));
        setHeight(Math.round(layout.height));
    };
    return { width, height, measureProps: { ref, onLayout } };
}
