import { create } from 'zustand';

export type LibraryTab = 'builtin' | 'imported' | 'recorded' | 'companion' | 'device';

/** Where the user last browsed, so that building a kit resumes there for each pad. */
export const useLibraryTabStore = create(() => ({
    tab: 'builtin' as LibraryTab,
    category: null as string | null,
}));

export function selectLibraryTab(tab: LibraryTab): void {
    useLibraryTabStore.setState({ tab });
}

export function selectLibraryCategory(category: string | null): void {
    useLibraryTabStore.setState({ category });
}
