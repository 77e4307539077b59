import { writeExportFile } from '@/services/sharing/exportFile';
import { createSafeFileName, findUnusedFileName } from '@/services/sharing/fileName';
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { writeFile } from 'node:fs/promises';
import { createNodeFileStore } from '../support/nodeFileStore';
import { createTestDirectory, installTestServices, listFilePaths } from '../support/testServices';

test.each([
    ['Late night', 'Late night.wav'],
    ['Café 夜 🥁', 'Café 夜 🥁.wav'],
    ['../../audio/kick', 'audio kick.wav'],
    ['A/B: 100% "live"?', 'A B 100 live.wav'],
    ['...', 'Untitled.wav'],
    ['NUL', 'NUL_.wav'],
])('the name %j gives the file name %j', (name, expectedFileName) => {
    expect(createSafeFileName(name, 'wav')).toBe(expectedFileName);
});

test('any text gives one visible path segment of at most 255 bytes', () => {
    const property = fc.property(fc.string({ unit: 'binary', size: 'large' }), (name) => {
        const fileName = createSafeFileName(name, 'beatslate');
        expect(fileName).toMatch(/^[^./\\][^/\\]*\.beatslate$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(property, { seed: 1 });
});

test('a failed export leaves no file', async () => {
    const rootDirectory = createTestDirectory();
    installTestServices({ fileStore: createNodeFileStore(rootDirectory) });
    const exportResult = writeExportFile('Set', 'wav', async (uri) => {
        await writeFile(new URL(uri), 'partial');
        throw new Error('Interrupted');
    });
    await expect(exportResult).rejects.toThrow('Interrupted');
    expect(listFilePaths(rootDirectory)).toEqual([]);
});

test('a file name that is in use gets the first free number', () => {
    expect(findUnusedFileName('Set 1.5.wav', ['set 1.5.WAV', 'Set 1.5 2.wav'])).toBe(
        'Set 1.5 3.wav',
    );
});
