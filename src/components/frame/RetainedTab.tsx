import { TabVisibilityContext } from '@/contexts/TabVisibilityContext';
import { createStatusValues, StatusValuesContext } from '@/hooks/useEngineStatus';
import { useLayout } from '@/hooks/useLayout';
import { useStatusPolling } from '@/hooks/useStatusPolling';
import { SelectionStoreContext } from '@/stores/editing/selectionStore';
import { SceneStoreContext } from '@/stores/scenes/sceneStore';
import { useSegments } from 'expo-router';
import { type ReactNode, use, useLayoutEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { cancelHiddenGestures } from './useGestureCleanup';

interface RetainedTabProps {
    isVisible: boolean;
    children: ReactNode;
}

/** A read-only copy of `source`, which keeps its last state while `isFollowing` is false. */
function useStoreCopy<State>(source: StoreApi<State>, isFollowing: boolean): StoreApi<State> {
    const [copy] = useState(() => createStore(source.getState));
    useLayoutEffect(() => {
        if (!isFollowing) return;
        const updateCopy = () => copy.setState(source.getState(), true);
        updateCopy();
        return source.subscribe(updateCopy);
    }, [copy, isFollowing, source]);
    return copy;
}

/** Keeps edits, pad selections and the engine's status from a hidden tab until it is shown. */
function TabStateProvider({ isVisible, children }: RetainedTabProps) {
    const sceneStore = useStoreCopy(use(SceneStoreContext), isVisible);
    const selectionStore = useStoreCopy(use(SelectionStoreContext), isVisible);
    const [statusValues] = useState(createStatusValues);
    const [routeGroup] = useSegments();
    const isUnderScreen = routeGroup !== '(tabs)' && routeGroup !== '(sheets)';
    useStatusPolling(statusValues, isVisible && !isUnderScreen);
    const [visibilityStore] = useState(() => createStore(() => isVisible));
    useLayoutEffect(() => {
        visibilityStore.setState(isVisible);
        if (!isVisible) cancelHiddenGestures();
    }, [isVisible, visibilityStore]);

    return (
        <TabVisibilityContext value={visibilityStore}>
            <SceneStoreContext value={sceneStore}>
                <SelectionStoreContext value={selectionStore}>
                    <StatusValuesContext value={statusValues}>{children}</StatusValuesContext>
                </SelectionStoreContext>
            </SceneStoreContext>
        </TabVisibilityContext>
    );
}

/**
 * Mounts a tab at its first visit and keeps it mounted while hidden. A new window width unmounts a
 * hidden tab, whose measured layout would be out of date.
 */
export function RetainedTab(props: RetainedTabProps) {
    const { width } = useLayout();
    const [lastVisibleWidth, setLastVisibleWidth] = useState<number | null>(null);
    const isRetained = props.isVisible || width === lastVisibleWidth;
    const retainedWidth = isRetained ? width : null;
    if (retainedWidth !== lastVisibleWidth) setLastVisibleWidth(retainedWidth);
    return isRetained ? <TabStateProvider {...props} /> : null;
}
