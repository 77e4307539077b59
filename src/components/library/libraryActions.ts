import type { Sound } from '@/music/sample';
import type { ExternalFile } from '@/services/directories/ExternalDirectory';
import { pickWavFiles } from '@/services/pickers/pickFiles';
import { releasePickedFile } from '@/services/pickers/releasePickedFile';
import { assignSoundToPad } from '@/stores/editing/padAssignment';
import { getSelectedPadIndex } from '@/stores/editing/selectionStore';
import { type ImportSourceType, startImport } from '@/stores/library/importStore';
import { stopPreview } from '@/stores/library/previewStore';
import { showErrorNotice } from '@/stores/overlays/noticeStore';
import { router } from 'expo-router';

/** Resolves once the files have been read, or the import has been cancelled. */
export async function openImportSheet(
    files: ExternalFile[],
    sourceType: ImportSourceType,
): Promise<void> {
    if (files.length === 0) return;
    stopPreview();
    const pendingImport = startImport(files, sourceType);
    router.navigate('/import');
    await pendingImport;
}

export async function pickAndImportWavs(): Promise<void> {
    try {
        const pickedFiles = await pickWavFiles();
        const files = pickedFiles.map(({ name, uri }) => ({ name, openUri: async () => uri }));
        await openImportSheet(files, 'imported');
        // The picker has copied every file, also those that a cancelled import never opened.
        for (const { uri } of pickedFiles) releasePickedFile(uri);
    } catch (error) {
        showErrorNotice(error);
    }
}

export function assignToSelectedPad(sound: Sound): Promise<boolean> {
    stopPreview();
    return assignSoundToPad(getSelectedPadIndex(), sound);
}

export function openRecorder(): void {
    stopPreview();
    router.navigate({ pathname: '/recorder', params: { pad: getSelectedPadIndex() } });
}
