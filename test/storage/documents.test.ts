import {
    deleteDocument,
    listDocumentNames,
    readDocument,
    updateDocument,
    writeDocument,
} from '@/services/files/documents';
import type { FileStore } from '@/services/files/FileStore';
import { describe, expect, test } from '@jest/globals';
import { z } from 'zod';
import { type Fault, FAULT_CASES, injectFault, runWithEachFault } from '../support/faultyFileStore';
import { installTestServices } from '../support/testServices';

const PATH = 'notes/note.json';
const schema = z.object({ version: z.number(), text: z.string() });

// Multi-byte text, so that a partial write can end inside a character.
const createVersion = (version: number) => ({ version, text: '🥁'.repeat(20) });
const readVersion = async () => (await readDocument(PATH, schema))?.version ?? null;

async function runWithFault(fileStore: FileStore, fault: Fault, task: () => Promise<void>) {
    const faultyStore = injectFault(fileStore, fault);
    installTestServices({ fileStore: faultyStore });
    const [{ status }] = await Promise.allSettled([task()]);
    expect(status).toBe(faultyStore.hasFaulted() ? 'rejected' : 'fulfilled');
    installTestServices({ fileStore: injectFault(fileStore, { ...fault, stepIndex: Infinity }) });
    return faultyStore;
}

describe.each(FAULT_CASES)('a $type fault with $semantics semantics', (faultCase) => {
    test('in a first write leaves no document or the new one', async () => {
        const faultCount = await runWithEachFault(faultCase, async (fault) => {
            const { fileStore } = installTestServices();
            const write = () => writeDocument(PATH, createVersion(1));
            const faultyStore = await runWithFault(fileStore, fault, write);
            expect(faultyStore.hasFaulted() ? [null, 1] : [1]).toContain(await readVersion());
            return faultyStore;
        });
        expect(faultCount).toBeGreaterThan(4);
    });

    test('in each of two writes in a row never loses the last readable version', async () => {
        await runWithEachFault(faultCase, async (firstFault) => {
            const firstStores: ReturnType<typeof injectFault>[] = [];
            await runWithEachFault(faultCase, async (secondFault) => {
                const { fileStore } = installTestServices();
                const writeVersion = (version: number, fault: Fault) =>
                    runWithFault(fileStore, fault, () =>
                        writeDocument(PATH, createVersion(version)),
                    );
                await writeDocument(PATH, createVersion(1));

                firstStores.push(await writeVersion(2, firstFault));
                const survivingVersion = await readVersion();
                expect([1, 2]).toContain(survivingVersion);

                const secondStore = await writeVersion(3, secondFault);
                expect([survivingVersion, 3]).toContain(await readVersion());
                return secondStore;
            });
            return firstStores[0];
        });
    });

    test('in a deletion never brings back an abandoned write', async () => {
        await runWithEachFault(faultCase, async (fault) => {
            const { fileStore } = installTestServices();
            await writeDocument(PATH, createVersion(1));
            await fileStore.writeText(`${PATH}.new`, JSON.stringify(createVersion(2)));
            const faultyStore = injectFault(fileStore, fault);
            installTestServices({ fileStore: faultyStore });
            await Promise.allSettled([deleteDocument(PATH)]);
            expect([1, null]).toContain(await readVersion());
            return faultyStore;
        });
    });
});

test('concurrent writes apply in the order of their calls', async () => {
    installTestServices();
    await Promise.all([1, 2, 3].map((version) => writeDocument(PATH, createVersion(version))));
    expect(await readDocument(PATH, schema)).toEqual(createVersion(3));
});

test('concurrent updates each see the one before', async () => {
    installTestServices();
    const incrementVersion = () =>
        updateDocument(PATH, schema, (current) => createVersion((current?.version ?? 0) + 1));
    await Promise.all(Array.from({ length: 10 }, incrementVersion));
    expect(await readVersion()).toBe(10);
});

test('an update leaves an unreadable document as it is', async () => {
    const { fileStore } = installTestServices();
    await writeDocument(PATH, { isFromLaterRelease: true });
    await expect(updateDocument(PATH, schema, () => createVersion(1))).rejects.toThrow();
    expect(await fileStore.readText(PATH)).toBe('{"isFromLaterRelease":true}');
});

test('a document whose move was interrupted is listed under its own name', async () => {
    const { fileStore } = installTestServices();
    await writeDocument(PATH, createVersion(1));
    await fileStore.moveFile(PATH, `${PATH}.new`);
    expect(await listDocumentNames('notes')).toEqual(['note.json']);
});
