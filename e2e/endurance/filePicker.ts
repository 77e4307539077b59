import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { createSine, encodeWav } from '../../test/support/signals';

/**
 * Writes a tone to `wavPath` and picks it in every file picker. Playwright's own 'filechooser'
 * event would keep each input element in memory.
 */
export async function answerFilePickers(page: Page, wavPath: string): Promise<void> {
    writeFileSync(wavPath, encodeWav([createSine({ frequency: 220, seconds: 2, amplitude: 0.3 })]));
    const session = await page.context().newCDPSession(page);
    session.on('Page.fileChooserOpened', async ({ backendNodeId }) => {
        // A directory picker has no input element, and Chromium cancels it.
        if (backendNodeId === undefined) return;
        await session.send('DOM.setFileInputFiles', { backendNodeId, files: [wavPath] });
    });
    await session.send('Page.enable');
    await session.send('Page.setInterceptFileChooserDialog', { enabled: true });
}
