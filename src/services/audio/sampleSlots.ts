/** The engine's sample slots, shared by hash among the scene, previews and recordings. */
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { getServices } from '@/services/services';
import type { FileUri } from '@engine/EngineHost';
import { JobError } from '@engine/jobs/JobError';
import { loadSample } from '@engine/jobs/wavJobs';
import { NONE } from '@engine/protocol/fields';
import { SAMPLE_SLOT_COUNT } from '@engine/protocol/limits';
import { sendCommands } from './engine';

type UriResolver = () => Promise<FileUri>;

export interface SampleLease {
    /** Commands may name the slot at once. It is silent until the sample has loaded. */
    slot: number;
    /** Resolves to null once the sample is playable, else to an error. Never rejects. */
    loadError: Promise<Error | null>;
    /** The last release cancels the load or unloads the sample. Further calls do nothing. */
    release(): void;
}

interface CachedSample {
    key: string;
    slot: number;
    leaseCount: number;
    loadError: Promise<Error | null> | null;
    /** The job that may still install into the slot. */
    job: Promise<void> | null;
    abortController: AbortController;
}

const cachedSamples = new Map<string, CachedSample>();
const freeSlots = Array.from({ length: SAMPLE_SLOT_COUNT }, (_, slot) => slot);

/**
 * Keeps an audio file loaded in the engine. `key` is its hash, or any other unique name if
 * `resolveUri` is given. Acquiring a file that failed to load tries it again.
 */
export function acquireSample(
    key: string,
    resolveUri: UriResolver = () => resolveAudioUri(key),
): SampleLease {
    const sample = cachedSamples.get(key) ?? createCachedSample(key);
    cachedSamples.set(key, sample);
    sample.leaseCount++;
    sample.loadError ??= loadCachedSample(sample, resolveUri);

    let isReleased = false;
    function release() {
        if (isReleased) return;
        isReleased = true;
        if (--sample.leaseCount === 0) void unloadCachedSample(sample);
    }
    return { slot: sample.slot, loadError: sample.loadError, release };
}

function createCachedSample(key: string): CachedSample {
    const slot = freeSlots.shift() ?? NONE;
    const abortController = new AbortController();
    return { key, slot, leaseCount: 0, loadError: null, job: null, abortController };
}

async function loadCachedSample(
    sample: CachedSample,
    resolveUri: UriResolver,
): Promise<Error | null> {
    const { signal } = sample.abortController;
    try {
        const uri = await resolveUri();
        if (signal.aborted) throw new JobError('cancelled');
        if (sample.slot === NONE) throw new JobError('outOfMemory');
        sample.job = loadSample(getServices().engineHost, uri, sample.slot, { signal });
        await sample.job;
        return null;
    } catch (error) {
        sample.loadError = null;
        return error instanceof Error ? error : new Error(String(error));
    } finally {
        sample.job = null;
    }
}

async function unloadCachedSample({ key, slot, job, abortController }: CachedSample) {
    cachedSamples.delete(key);
    abortController.abort();
    if (slot === NONE) return;
    // A job can finish before it sees the abort, and must not overwrite the slot's next sample.
    if (job) await Promise.allSettled([job]);
    sendCommands({ type: 'unloadSample', sampleSlot: slot });
    freeSlots.push(slot);
}
