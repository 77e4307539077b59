import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

const selectionStore = createStore(() => ({ padIndex: 0 }));

/** What the hooks below read. Each tab provides a copy, which does not update while it is hidden. */
export const SelectionStoreContext = createContext(selectionStore);

export function selectPad(padIndex: number): void {
    selectionStore.setState({ padIndex });
}

export function getSelectedPadIndex(): number {
    return selectionStore.getState().padIndex;
}

export function useSelectedPadIndex(): number {
    return useStore(use(SelectionStoreContext), (state) => state.padIndex);
}

export function useIsPadSelected(padIndex: number): boolean {
    return useStore(use(SelectionStoreContext), (state) => state.padIndex === padIndex);
}
