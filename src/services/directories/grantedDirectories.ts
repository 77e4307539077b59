import { readPreference, writePreference } from '@/services/preferences';
import { createId } from '@/utils/id';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { DirectoryPurpose, ExternalDirectory, ExternalFile } from './ExternalDirectory';

function wrapFile(file: File): ExternalFile {
    return {
        name: file.name,
        // Engine jobs cannot open Android's content: URIs, so they read a copy.
        async openUri() {
            const copy = new File(Paths.cache, `${createId()}.wav`);
            await file.copy(copy);
            return copy.uri;
        },
    };
}

function wrapDirectory(directory: Directory): ExternalDirectory {
    return {
        name: directory.name,
        async listEntries() {
            const entries = directory.list();
            return {
                directories: entries
                    .filter((entry) => entry instanceof Directory)
                    .map(wrapDirectory),
                files: entries.filter((entry) => entry instanceof File).map(wrapFile),
            };
        },
    };
}

/** Rejects if the user cancels or the system refuses. */
export async function pickDirectory(purpose: DirectoryPurpose): Promise<ExternalDirectory> {
    const directory = await Directory.pickDirectoryAsync();
    // iOS ends the grant when the app closes.
    if (Platform.OS === 'android') writePreference(`directory.${purpose}`, directory.uri);
    return wrapDirectory(directory);
}

export async function restoreDirectory(
    purpose: DirectoryPurpose,
): Promise<ExternalDirectory | null> {
    const uri = readPreference(`directory.${purpose}`, z.string());
    return uri ? wrapDirectory(new Directory(uri)) : null;
}
