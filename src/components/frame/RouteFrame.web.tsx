import { type FocusEvent, type ReactNode, useEffect, useRef } from 'react';
import { useIsRouteCovered } from './useIsRouteCovered';

const FRAME_STYLE = {
    display: 'flex',
    flex: 1,
    flexDirection: 'column',
    minHeight: 0,
    outline: 'none',
} as const;
const FOCUS_OPTIONS = { preventScroll: true };

/** Keeps the focus off a covered route, and restores it when the route is uncovered. */
export function RouteFrame({ children }: { children: ReactNode }) {
    const isCovered = useIsRouteCovered();
    const frameRef = useRef<HTMLDivElement>(null);
    const lastControlRef = useRef<HTMLElement>(null);

    useEffect(() => {
        const frame = frameRef.current;
        if (isCovered || !frame) return;
        if (lastControlRef.current?.isConnected) lastControlRef.current.focus(FOCUS_OPTIONS);
        else if (!frame.contains(document.activeElement)) frame.focus(FOCUS_OPTIONS);
    }, [isCovered]);

    const recordFocus = ({ target }: FocusEvent<HTMLElement>) => {
        // A sheet focuses its own panel each time it is uncovered.
        if (target.role !== 'dialog') lastControlRef.current = target;
    };

    return (
        <div
            ref={frameRef}
            inert={isCovered}
            tabIndex={-1}
            onFocus={recordFocus}
            style={FRAME_STYLE}>
            {children}
        </div>
    );
}
