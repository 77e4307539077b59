import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_RACK_WIDTH = 720;
const MIN_REGULAR_HEIGHT = 500;

/** Size classes of the current window, in points. */
export function useLayout() {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    return {
        width,
        height,
        isLandscape,
        /** Tablets and desktop windows, in either orientation. */
        isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
        isRack: !isLandscape && width >= MIN_RACK_WIDTH,
        /** A phone in landscape. */
        isShort: height < MIN_REGULAR_HEIGHT,
    };
}
