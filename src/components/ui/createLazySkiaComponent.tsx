import { useTheme } from '@/hooks/useTheme';
import { type ComponentType, createElement, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { AppText } from './AppText';
import { loadSkia } from './loadSkia';
import { pointerStyles } from './pointerStyles';

function LoadFailure() {
    const { tw } = useTheme();
    return (
        <View style={[tw`absolute inset-0 justify-center px-10`, pointerStyles.none]}>
            <AppText
                role="alert"
                variant="detail"
                tone="secondary"
                isCompact
                style={tw`text-center`}>
                This display could not load, but its controls still work.
            </AppText>
        </View>
    );
}

/**
 * Wraps a component that draws with Skia; it renders nothing until Skia is ready. In a browser
 * the Skia package binds to CanvasKit when it is evaluated, so only the modules of skiaCanvases
 * may import it.
 */
export function createLazySkiaComponent<Props extends object>(
    selectComponent: (canvases: typeof import('./skiaCanvases')) => ComponentType<Props>,
): ComponentType<Props> {
    // Not React.lazy: Suspense holds back content until 300 ms after it has shown its fallback.
    const useLoadedComponent = create<{ component?: ComponentType<Props> }>(() => ({}));
    let pendingLoad: Promise<void> | undefined;

    function loadComponent() {
        pendingLoad ??= loadSkia()
            .then(() => import('./skiaCanvases'))
            .then(selectComponent)
            .catch((error) => {
                console.warn('A Skia component failed to load', error);
                return LoadFailure;
            })
            .then((component) => useLoadedComponent.setState({ component }));
    }

    return function LazySkiaComponent(props: Props) {
        const { component } = useLoadedComponent();
        useEffect(() => loadComponent(), []);
        return component ? createElement(component, props) : null;
    };
}
