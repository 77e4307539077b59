import { useDeferredValue } from 'react';

/** True until a background render after the first paint, in which to mount what is out of view. */
export function useIsFirstRender(): boolean {
    return useDeferredValue(false, true);
}
