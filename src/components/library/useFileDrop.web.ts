import { selectPad } from '@/stores/editing/selectionStore';
import { type RefObject, useEffect, useState } from 'react';
import { openImportSheet } from './libraryActions';

// By default a drop that misses the pads opens the file in place of the app.
window.addEventListener('dragover', (event) => event.preventDefault());
window.addEventListener('drop', (event) => event.preventDefault());

export function useFileDrop(viewRef: RefObject<HTMLElement | null>, padIndex: number): boolean {
    const [isHovered, setIsHovered] = useState(false);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const importDroppedFiles = (event: DragEvent) => {
            const files = [...(event.dataTransfer?.files ?? [])].map((file) => ({
                name: file.name,
                openUri: async () => URL.createObjectURL(file),
            }));
            setIsHovered(false);
            selectPad(padIndex);
            void openImportSheet(files, 'imported');
        };
        viewRef.current?.addEventListener('dragenter', () => setIsHovered(true), { signal });
        viewRef.current?.addEventListener('dragleave', () => setIsHovered(false), { signal });
        viewRef.current?.addEventListener('drop', importDroppedFiles, { signal });
        return () => controller.abort();
    }, [viewRef, padIndex]);

    return isHovered;
}
