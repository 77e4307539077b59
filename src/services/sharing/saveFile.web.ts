import { getFile } from '@/services/files/opfs/handles';
import type { ExportedFile } from './exportFile';

/** Safari resolves the URL only after the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Starts a download. */
export async function saveFile({ path, mimeType }: ExportedFile): Promise<boolean> {
    const file = await getFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return true;
}
