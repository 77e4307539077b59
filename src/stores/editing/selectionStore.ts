import { create } from 'zustand';

const useSelectionStore = create(() => ({ padIndex: 0 }));

export function selectPad(padIndex: number): void {
    useSelectionStore.setState({ padIndex });
}

export function getSelectedPadIndex(): number {
    return useSelectionStore.getState().padIndex;
}

export function useSelectedPadIndex(): number {
    return useSelectionStore((state) => state.padIndex);
}

export function useIsPadSelected(padIndex: number): boolean {
    return useSelectionStore((state) => state.padIndex === padIndex);
}
