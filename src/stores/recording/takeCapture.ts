/** Starts a microphone take at once, and resolves to its file's path when its stream has ended. */
import { sendCommands } from '@/services/audio/engine';
import { createTakePath, type LoopTakeLength } from '@/services/recordings/takeFiles';
import { getServices } from '@/services/services';
import { showNotice } from '@/stores/overlays/noticeStore';
import { getSetting } from '@/stores/settingsStore';
import { getErrorMessage } from '@/utils/errors';
import { createStreamId, type RecordJobArguments, recordStream } from '@engine/jobs/recordingJobs';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { MAX_SAMPLE_SECONDS } from '@engine/protocol/limits';

interface TakeOptions {
    isTemporary: boolean;
}

function writeStream(job: RecordJobArguments, path: string) {
    const { engineHost, fileStore } = getServices();
    return recordStream(engineHost, job, fileStore.resolveUri(path));
}

/** Resolves to false if writing failed. The file then holds the audio up to there. */
async function writeTake(job: RecordJobArguments, path: string): Promise<boolean> {
    try {
        const { frames, hasGap } = await writeStream(job, path);
        if (frames === MAX_SAMPLE_SECONDS * FILE_LIMITS.RECORDING_SAMPLE_RATE) {
            showNotice(`The take reached the limit of ${MAX_SAMPLE_SECONDS / 60} minutes.`);
        }
        if (hasGap)
            showNotice('Storage was too slow, so part of the take is missing.', { isError: true });
        return true;
    } catch (error) {
        showNotice(`Recording stopped. ${getErrorMessage(error)}`, { isError: true });
        return false;
    }
}

/** A Free or Trigger take. */
export async function captureLinearTake({ isTemporary }: TakeOptions): Promise<string> {
    const streamId = createStreamId();
    const waitsForTrigger = getSetting('recordMode') === 'trigger';
    sendCommands({ type: 'startTake', streamId, waitsForTrigger });
    const path = await createTakePath(isTemporary);
    await writeTake({ type: 'recordTake', streamId }, path);
    return path;
}

/** An open loop is in the engine's memory, so it is also written as a take that a kill leaves. */
async function writeLoopBackup(streamId: number): Promise<string> {
    const path = await createTakePath(false);
    try {
        await writeStream({ type: 'recordTake', streamId }, path);
    } catch {
        // On full storage, the finished loop needs the backup's room.
        await getServices().fileStore.deleteFile(path);
    }
    return path;
}

/** A Loop-sync take. A temporary one is never recovered, so its backup stream is discarded. */
export async function captureLoopTake({
    bars,
    bpm,
    padIndex,
    isTemporary,
}: TakeOptions & LoopTakeLength & { padIndex: number }): Promise<string> {
    const [backupStreamId, streamId] = [createStreamId(), createStreamId()];
    sendCommands(
        { type: 'setLatencyOffset', offsetMs: getSetting('latencyOffsetMs') },
        { type: 'startLoopTake', backupStreamId, streamId, bars, padIndex },
        { type: 'play', hasCountIn: true },
    );
    const path = await createTakePath(isTemporary);
    const backupPath = isTemporary ? null : await writeLoopBackup(backupStreamId);
    const isWritten = await writeTake({ type: 'recordLoop', streamId, bars, bpm }, path);
    if (isWritten && backupPath) await getServices().fileStore.deleteFile(backupPath);
    return path;
}
