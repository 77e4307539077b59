import { type ComponentType, lazy, Suspense } from 'react';
import { loadSkia } from './loadSkia';

/**
 * Wraps a component that draws with Skia; it renders nothing until Skia is ready. In a browser
 * the Skia package binds to CanvasKit when it is evaluated, so only modules behind
 * `importComponent` may import it.
 */
export function createLazySkiaComponent<Props extends object>(
    importComponent: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
    const Component = lazy(() => loadSkia().then(importComponent));
    return function LazySkiaComponent(props: Props) {
        return (
            <Suspense>
                <Component {...props} />
            </Suspense>
        );
    };
}
