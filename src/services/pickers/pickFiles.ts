import type { FileUri } from '@engine/EngineHost';
import { type DocumentPickerOptions, getDocumentAsync } from 'expo-document-picker';

/** Pass `uri` to releasePickedFile() after reading it. */
interface PickedFile {
    uri: FileUri;
    name: string;
}

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
    // Engine jobs cannot open Android's content: URIs, so phones read a copy in the cache.
    const result = await getDocumentAsync({
        ...options,
        copyToCacheDirectory: true,
        base64: false,
    });
    return (result.assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

/** Resolves to no files if the user cancels. */
export function pickWavFiles(): Promise<PickedFile[]> {
    const type = ['audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave'];
    return pickFiles({ type, multiple: true });
}

/** Resolves to null if the user cancels. */
export async function pickSceneFile(): Promise<PickedFile | null> {
    // Pickers filter by MIME type, and no system has one for scene files.
    const [file] = await pickFiles({ type: '*/*' });
    return file ?? null;
}
