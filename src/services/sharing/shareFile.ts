import { getServices } from '@/services/services';
import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from './exportFile';

/** Opens the system share sheet. Resolves also when the user dismisses it. */
export function shareFile({ path, mimeType, uti }: ExportedFile): Promise<void> {
    return shareAsync(getServices().fileStore.resolveUri(path), { mimeType, UTI: uti });
}
