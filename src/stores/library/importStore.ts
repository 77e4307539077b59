import type { Sound } from '@/music/sample';
import {
    createImportDraft,
    createImportedSound,
    type ImportDraft,
} from '@/music/samples/importDraft';
import { replaceItem } from '@/music/sceneEdits';
import { addAudioFile } from '@/services/audio-files/audioFiles';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import type { ExternalFile } from '@/services/directories/ExternalDirectory';
import { releasePickedFile } from '@/services/pickers/releasePickedFile';
import { getScene } from '@/stores/scenes/sceneStore';
import { getErrorMessage } from '@/utils/errors';
import type { JobOptions } from '@engine/EngineHost';
import type { HashedWavInfo } from '@engine/jobs/wavJobs';
import { create } from 'zustand';
import { addLibrarySounds } from './libraryStore';

export type ImportSourceType = Extract<Sound['sourceType'], 'imported' | 'companion'>;

export type ImportItem = { fileName: string } & (
    | { state: 'reading'; fraction: number }
    | { state: 'failed'; message: string }
    | { state: 'ready'; info: HashedWavInfo; draft: ImportDraft }
);

interface ImportState {
    items: ImportItem[];
    sourceType: ImportSourceType;
}

export const useImportStore = create<ImportState>(() => ({ items: [], sourceType: 'imported' }));

let importController = new AbortController();

function setItem(index: number, item: ImportItem): void {
    useImportStore.setState(({ items }) => ({ items: replaceItem(items, index, item) }));
}

export function listReadyItems(items: ImportItem[]) {
    return items.filter((item) => item.state === 'ready');
}

async function readFile(file: ExternalFile, options: JobOptions): Promise<ImportItem> {
    const fileName = file.name;
    try {
        const uri = await file.openUri();
        const info = await addAudioFile(uri, options).finally(() => releasePickedFile(uri));
        const draft = createImportDraft(fileName, info, getScene().bpm);
        return { fileName, state: 'ready', info, draft };
    } catch (error) {
        return { fileName, state: 'failed', message: getErrorMessage(error) };
    }
}

/** Validates and copies the files in turn. The library changes only at confirmImport(). */
export async function startImport(files: ExternalFile[], sourceType: ImportSourceType) {
    endImport();
    const { signal } = importController;
    const items = files.map(({ name }): ImportItem => ({
        fileName: name,
        state: 'reading',
        fraction: 0,
    }));
    useImportStore.setState({ items, sourceType });

    for (const [index, file] of files.entries()) {
        const onProgress = (fraction: number) => {
            if (!signal.aborted)
                setItem(index, { fileName: file.name, state: 'reading', fraction });
        };
        const item = await readFile(file, { signal, onProgress });
        if (signal.aborted) return;
        setItem(index, item);
    }
}

export function setImportDraft(index: number, draft: ImportDraft): void {
    const item = useImportStore.getState().items[index];
    if (item.state === 'ready') setItem(index, { ...item, draft });
}

export async function confirmImport(): Promise<Sound[]> {
    const { items, sourceType } = useImportStore.getState();
    const sounds = listReadyItems(items).map(({ draft, info }) =>
        createImportedSound(draft, info, sourceType),
    );
    await addLibrarySounds(sounds);
    return sounds;
}

/** Stops reading and discards the copies that did not enter the library. */
export function endImport(): void {
    importController.abort();
    importController = new AbortController();
    const hashes = listReadyItems(useImportStore.getState().items).map(({ info }) => info.hash);
    useImportStore.setState({ items: [] });
    if (hashes.length > 0) void collectAudioGarbage(hashes);
}
