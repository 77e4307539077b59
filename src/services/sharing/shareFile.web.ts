import { getFile } from '@/services/files/opfs/handles';
import type { ExportedFile } from './exportFile';
import { saveFile } from './saveFile';

/** Resolves to false if the browser does not open the sheet. */
async function openShareSheet({ path, mimeType }: ExportedFile): Promise<boolean> {
    const storedFile = await getFile(path);
    const files = [new File([storedFile], storedFile.name, { type: mimeType })];
    if (!navigator.canShare?.({ files })) return false;
    try {
        await navigator.share({ files });
        return true;
    } catch (error) {
        // Browsers refuse some file types, and any share long after the tap that asked for it.
        return error instanceof DOMException && error.name === 'AbortError';
    }
}

/** Opens the share sheet on touch devices. Desktop share sheets cannot save, so those download. */
export async function shareFile(file: ExportedFile): Promise<void> {
    const isShared = matchMedia('(pointer: coarse)').matches && (await openShareSheet(file));
    if (!isShared) await saveFile(file);
}
