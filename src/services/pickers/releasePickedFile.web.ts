import type { FileUri } from '@engine/EngineHost';

export function releasePickedFile(uri: FileUri): void {
    URL.revokeObjectURL(uri);
}
