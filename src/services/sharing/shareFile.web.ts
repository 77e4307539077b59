import { getFile } from '@/services/files/opfs/handles';
import type { ExportedFile } from './exportFile';

/** Safari resolves the URL only after the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Opens the share sheet on touch devices. Desktop share sheets cannot save, so those download. */
export async function shareFile({ path, mimeType }: ExportedFile): Promise<void> {
    const storedFile = await getFile(path);
    const file = new File([storedFile], storedFile.name, { type: mimeType });
    const isTouchDevice = matchMedia('(pointer: coarse)').matches;
    if (!isTouchDevice || !navigator.canShare?.({ files: [file] })) return downloadFile(file);
    try {
        await navigator.share({ files: [file] });
    } catch (error) {
        // Browsers refuse some file types, and any share long after the tap that asked for it.
        const isDismissed = error instanceof DOMException && error.name === 'AbortError';
        if (!isDismissed) downloadFile(file);
    }
}
