import { getServices } from '@/services/services';
import { Directory, File } from 'expo-file-system';
import type { ExportedFile } from './exportFile';
import { findUnusedFileName } from './fileName';

/** On iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Copies the file into a directory that the user picks. Resolves to false if the user cancels. */
export async function saveFile({ path }: ExportedFile): Promise<boolean> {
    const directory = await Directory.pickDirectoryAsync().catch((error: { code: string }) => {
        if (CANCELLATION_CODES.includes(error.code)) return null;
        throw error;
    });
    if (!directory) return false;

    const file = new File(getServices().fileStore.resolveUri(path));
    const usedNames = directory.list().map((entry) => entry.name);
    const name = findUnusedFileName(file.name, usedNames);
    // A path cannot be joined to an Android content: URI, so the copy takes the source's name.
    if (name !== file.name) file.rename(name);
    await file.copy(directory);
    return true;
}
