import type { Sound } from '@/music/sample';
import { createImportDraft, getDraftTiming } from '@/music/samples/importDraft';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { acquireSample, type SampleLease } from '@/services/audio/sampleSlots';
import type { ExternalFile } from '@/services/directories/ExternalDirectory';
import { releasePickedFile } from '@/services/pickers/releasePickedFile';
import { getServices } from '@/services/services';
import { getScene } from '@/stores/scenes/sceneStore';
import { getErrorMessage } from '@/utils/errors';
import { readWavInfo } from '@engine/jobs/wavJobs';
import { create } from 'zustand';

interface PreviewState {
    /** Identifies the sound or file that was previewed last. */
    key: string | null;
    isLooping: boolean;
    errorMessage: string | null;
}

const NO_PREVIEW: PreviewState = { key: null, isLooping: false, errorMessage: null };

export const usePreviewStore = create(() => NO_PREVIEW);

let previewController = new AbortController();

export function stopPreview(): void {
    sendCommands({ type: 'stopPreview' });
    previewController.abort();
    previewController = new AbortController();
    usePreviewStore.setState(NO_PREVIEW);
}

function releaseOnAbort(signal: AbortSignal, release: () => void): void {
    if (signal.aborted) release();
    else signal.addEventListener('abort', release);
}

async function playLease(lease: SampleLease, sourceBpm: number | null, signal: AbortSignal) {
    releaseOnAbort(signal, lease.release);
    const loadError = await lease.loadError;
    if (signal.aborted) return;
    if (loadError) throw loadError;
    sendCommands({ type: 'startPreview', sampleSlot: lease.slot, sourceBpm: sourceBpm ?? 0 });
    usePreviewStore.setState({ isLooping: sourceBpm !== null });
}

/** Asking again for a looping preview stops it; a one-shot plays again. */
async function togglePreview(key: string, playAudio: (signal: AbortSignal) => Promise<void>) {
    const current = usePreviewStore.getState();
    const isSounding = current.key === key && readStatusValue('previewProgress') >= 0;
    stopPreview();
    if (isSounding && current.isLooping) return;

    const { signal } = previewController;
    usePreviewStore.setState({ key });
    try {
        await playAudio(signal);
    } catch (error) {
        if (!signal.aborted) usePreviewStore.setState({ errorMessage: getErrorMessage(error) });
    }
}

export function toggleSoundPreview({ hash, sourceBpm }: Sound): Promise<void> {
    return togglePreview(hash, (signal) => playLease(acquireSample(hash), sourceBpm, signal));
}

export function toggleFilePreview(key: string, file: ExternalFile): Promise<void> {
    return togglePreview(key, async (signal) => {
        const uri = await file.openUri();
        releaseOnAbort(signal, () => releasePickedFile(uri));
        const info = await readWavInfo(getServices().engineHost, uri);
        const { sourceBpm } = getDraftTiming(createImportDraft(file.name, info, getScene().bpm));
        const lease = acquireSample(uri, async () => uri);
        await playLease(lease, sourceBpm, signal);
    });
}
