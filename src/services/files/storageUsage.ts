import { getServices } from '@/services/services';

/** The total size of the files directly inside a directory, in bytes. */
export async function measureDirectoryBytes(directoryPath: string): Promise<number> {
    const files = await getServices().fileStore.listFiles(directoryPath);
    return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}
