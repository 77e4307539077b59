import { create } from 'zustand';

/** While on, a tap opens the pad's settings and makes no sound. */
export const useIsEditingPads = create<boolean>(() => false);

export function setEditingPads(isEditing: boolean): void {
    useIsEditingPads.setState(isEditing);
}
