import type { PointerEvent } from 'react';

export function createPressTimeProps(onPress: (timeMs: number) => void) {
    return { onPointerDown: (event: PointerEvent) => onPress(event.timeStamp) };
}
