import { expect, type Page } from '@playwright/test';
import { decodeWav24 } from '../../test/support/decodeWav24';
import { listStoredFiles } from './scenes';

/** Decodes the one WAV in a top-level directory of the app's storage, such as `audio/`. */
export async function readStoredWav(page: Page, directory: string) {
    const paths = (await listStoredFiles(page)).filter((path) => path.startsWith(directory));
    expect(paths).toHaveLength(1);
    const bytes = await page.evaluate(async ([directoryName, fileName]) => {
        const root = await navigator.storage.getDirectory();
        const handle = await (await root.getDirectoryHandle(directoryName)).getFileHandle(fileName);
        return new Uint8Array(await (await handle.getFile()).arrayBuffer());
    }, paths[0].split('/'));
    return decodeWav24(Buffer.from(bytes));
}
