import { getFileName, getParentPath } from '@/services/files/paths';

let rootDirectory: FileSystemDirectoryHandle | undefined;

export async function getDirectoryHandle(
    path: string,
    options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
    rootDirectory ??= await navigator.storage.getDirectory();
    let directory = rootDirectory;
    for (const name of path.split('/').filter(Boolean)) {
        directory = await directory.getDirectoryHandle(name, options);
    }
    return directory;
}

export async function getFileHandle(
    path: string,
    options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
    const directory = await getDirectoryHandle(getParentPath(path));
    return directory.getFileHandle(getFileName(path), options);
}

export async function getFile(path: string): Promise<File> {
    return (await getFileHandle(path)).getFile();
}
