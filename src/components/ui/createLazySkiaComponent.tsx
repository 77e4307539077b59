import { useTheme } from '@/hooks/useTheme';
import { type ComponentType, lazy, Suspense } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { loadSkia } from './loadSkia';
import { pointerStyles } from './pointerStyles';

function LoadFailure() {
    const { tw } = useTheme();
    return (
        <View style={[tw`absolute inset-0 justify-end p-3`, pointerStyles.none]}>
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
 * the Skia package binds to CanvasKit when it is evaluated, so only modules behind
 * `importComponent` may import it.
 */
export function createLazySkiaComponent<Props extends object>(
    importComponent: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
    // A rejection would replace the whole screen, the rack's pads included, with CrashScreen.
    const Component = lazy<ComponentType<Props>>(() =>
        loadSkia()
            .then(importComponent)
            .catch((error) => {
                console.warn('A Skia component failed to load', error);
                return { default: LoadFailure };
            }),
    );
    return function LazySkiaComponent(props: Props) {
        return (
            <Suspense>
                <Component {...props} />
            </Suspense>
        );
    };
}
