import type { Sound } from '@/music/sample';
import type { ExternalFile } from '@/services/directories/ExternalDirectory';
import { pickWavFiles } from '@/services/pickers/pickFiles';
import { type ImportSourceType, startImport } from '@/stores/importStore';
import { assignSoundToPad } from '@/stores/padAssignment';
import { stopPreview } from '@/stores/previewStore';
import { getSelectedPadIndex } from '@/stores/selectionStore';
import { router } from 'expo-router';

export function openImportSheet(files: ExternalFile[], sourceType: ImportSourceType): void {
    if (files.length === 0) return;
    stopPreview();
    void startImport(files, sourceType);
    router.navigate('/import');
}

export async function pickAndImportWavs(): Promise<void> {
    const pickedFiles = await pickWavFiles();
    const files = pickedFiles.map(({ name, uri }) => ({ name, openUri: async () => uri }));
    openImportSheet(files, 'imported');
}

export function assignToSelectedPad(sound: Sound): Promise<boolean> {
    stopPreview();
    return assignSoundToPad(getSelectedPadIndex(), sound);
}

export function openRecorder(): void {
    stopPreview();
    router.navigate({ pathname: '/recorder', params: { pad: getSelectedPadIndex() } });
}
