import { useLayout } from '@/hooks/useLayout';

/** With room for the pads beside the list, the library stays open while a kit is built. */
export function useHasPadPane(): boolean {
    const { isLandscape, isTablet } = useLayout();
    return isLandscape || isTablet;
}
