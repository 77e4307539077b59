import { type FileStore, StorageFullError } from '@/services/files/FileStore';

/**
 * A write that runs out of room leaves part of its bytes on a phone and none in a browser, and iOS
 * cannot read text that ends inside a UTF-8 sequence. On both, a move deletes and then renames.
 */
type FileSemantics = 'phone' | 'browser';

/**
 * `kill`: the faulty step and every later one do nothing. `fullDisk`: from the faulty step on, only
 * deletions succeed. `transient`: only the faulty step fails.
 */
type FaultType = 'kill' | 'fullDisk' | 'transient';

export interface Fault {
    semantics: FileSemantics;
    type: FaultType;
    /** Counts, from 0, the indivisible steps that change the disk. */
    stepIndex: number;
}

export const FAULT_CASES = (['phone', 'browser'] as const).flatMap((semantics) =>
    (['kill', 'fullDisk', 'transient'] as const).map((type) => ({ semantics, type })),
);

export interface FaultyFileStore extends FileStore {
    hasFaulted(): boolean;
    /** Counts a step taken outside the FileStore, such as a job's write, and throws if it fails. */
    beginStep(operation: 'write' | 'delete'): void;
}

export function injectFault(store: FileStore, fault: Fault): FaultyFileStore {
    let stepCount = 0;

    function beginStep(operation: 'write' | 'delete'): void {
        const stepIndex = stepCount++;
        if (stepIndex < fault.stepIndex) return;
        if (fault.type === 'kill') throw new Error(`Killed at step ${fault.stepIndex}`);
        if (fault.type === 'fullDisk' && operation === 'write') throw new StorageFullError();
        if (fault.type === 'transient' && stepIndex === fault.stepIndex) {
            throw new Error(`I/O error at step ${stepIndex}`);
        }
    }

    async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
        const splitIndex = fault.semantics === 'phone' ? Math.floor(bytes.length / 2) : 0;
        for (const part of [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)]) {
            beginStep('write');
            await store.appendBytes(path, part);
        }
    }

    async function deleteFile(path: string): Promise<void> {
        beginStep('delete');
        await store.deleteFile(path);
    }

    return {
        ...store,
        beginStep,
        hasFaulted: () => stepCount > fault.stepIndex,
        appendBytes,
        deleteFile,
        async readText(path) {
            const text = await store.readText(path);
            if (fault.semantics === 'phone' && text.endsWith('\ufffd')) {
                throw new Error(`${path} is not valid UTF-8`);
            }
            return text;
        },
        async createDirectory(path) {
            beginStep('write');
            await store.createDirectory(path);
        },
        async writeText(path, text) {
            beginStep('write');
            await store.writeText(path, '');
            await appendBytes(path, Buffer.from(text));
        },
        async moveFile(sourcePath, destinationPath) {
            await deleteFile(destinationPath);
            beginStep('write');
            await store.moveFile(sourcePath, destinationPath);
        },
        async deleteDirectory(path) {
            beginStep('delete');
            await store.deleteDirectory(path);
        },
    };
}

/**
 * Calls `runAttempt` with the fault at step 0, 1, 2 and so on, until an attempt ends before its
 * fault. Resolves to the number of attempts that faulted.
 */
export async function runWithEachFault(
    faultCase: Omit<Fault, 'stepIndex'>,
    runAttempt: (fault: Fault) => Promise<FaultyFileStore>,
): Promise<number> {
    let stepIndex = 0;
    while ((await runAttempt({ ...faultCase, stepIndex })).hasFaulted()) stepIndex++;
    return stepIndex;
}
