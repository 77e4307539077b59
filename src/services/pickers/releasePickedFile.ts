import type { FileUri } from '@engine/EngineHost';
import { File } from 'expo-file-system';

/** Deletes the picker's copy in the cache. The user's own file is untouched. */
export function releasePickedFile(uri: FileUri): void {
    const file = new File(uri);
    if (file.exists) file.delete();
}
