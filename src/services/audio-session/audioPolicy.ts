import { createTaskQueue } from '@/utils/taskQueue';
import type { EngineHost } from '@engine/EngineHost';
import { type Command, encodeCommands } from '@engine/protocol/commands';
import { STATUS_OFFSETS } from '@engine/protocol/status';
import type { AudioSession, AudioSessionEvent, BackgroundRecording } from './AudioSession';

interface AudioPolicyDependencies {
    engineHost: Pick<EngineHost, 'startOutput' | 'stopOutput' | 'sendBatch' | 'readStatus'>;
    audioSession: Pick<
        AudioSession,
        'acquireFocus' | 'releaseFocus' | 'setKeepAwake' | 'setBackgroundRecording'
    >;
    getActiveRecording(): BackgroundRecording;
    /** Ends every recording and keeps it. */
    finishActiveRecordings(): Promise<void>;
    reportError(error: unknown): void;
}

const SILENCE_COMMANDS: Command[] = [
    { type: 'releaseHeldNotes' },
    { type: 'stop' },
    { type: 'stopPreview' },
    // A tail left in an effect would sound when the output starts again.
    { type: 'cutEffectTails' },
];

/** Decides when the output runs: while the app is visible or records, unless it is interrupted. */
export function createAudioPolicy(dependencies: AudioPolicyDependencies) {
    const { engineHost, audioSession, getActiveRecording, finishActiveRecordings, reportError } =
        dependencies;
    const enqueueTask = createTaskQueue();
    let isVisible = true;
    let isInterrupted = false;
    let hasFocus = false;
    let isOutputStarted = false;
    let isKeptAwake = false;

    const sendCommands = (commands: Command[]) => engineHost.sendBatch(encodeCommands(commands));

    async function startOutput() {
        hasFocus = await audioSession.acquireFocus();
        if (!hasFocus) {
            isInterrupted = true;
            return;
        }
        await engineHost.startOutput();
        isOutputStarted = true;
    }

    async function stopOutput() {
        isOutputStarted = false;
        sendCommands(SILENCE_COMMANDS);
        await engineHost.stopOutput();
    }

    async function reconcileOutput() {
        const needsAudio = isVisible || getActiveRecording() !== 'none';
        const shouldRun = needsAudio && !isInterrupted;
        if (shouldRun && !isOutputStarted) await startOutput();
        if (!shouldRun && isOutputStarted) await stopOutput();
        // Focus is kept through an interruption, because only its holder hears of the end.
        if (!needsAudio && hasFocus) {
            hasFocus = false;
            await audioSession.releaseFocus();
        }
    }

    async function reopenOutput() {
        if (!isOutputStarted) return;
        await engineHost.stopOutput();
        await engineHost.startOutput();
    }

    function runInOrder(task: () => Promise<void>): void {
        enqueueTask(task).catch(reportError);
    }

    function handleSessionEvent(event: AudioSessionEvent): void {
        switch (event) {
            case 'enteredBackground':
                isVisible = false;
                sendCommands([{ type: 'releaseHeldNotes' }]);
                break;
            case 'enteredForeground':
                isVisible = true;
                isInterrupted = false;
                break;
            case 'interruptionBegan':
                isInterrupted = true;
                finishActiveRecordings().catch(reportError);
                // iOS has halted the stream, so it must close even if the end follows at once.
                runInOrder(stopOutput);
                break;
            case 'interruptionEnded':
                isInterrupted = false;
                break;
            case 'headphonesDisconnected':
                // The headset's microphone may have gone too. A session just records the pause.
                if (getActiveRecording() === 'microphone')
                    finishActiveRecordings().catch(reportError);
                sendCommands(SILENCE_COMMANDS);
                break;
            case 'outputInvalidated':
                runInOrder(reopenOutput);
                break;
        }
        runInOrder(reconcileOutput);
        updateKeepAwake();
    }

    function handleRecordingChange(): void {
        audioSession.setBackgroundRecording(getActiveRecording()).catch(reportError);
        runInOrder(reconcileOutput);
        updateKeepAwake();
    }

    /** The end of an interruption may never be reported, so a touch also ends it. */
    function handleTouch(): void {
        if (isInterrupted) handleSessionEvent('interruptionEnded');
    }

    function updateKeepAwake(): void {
        const isPlaying = engineHost.readStatus()[STATUS_OFFSETS.isPlaying] !== 0;
        const shouldKeepAwake = isVisible && (isPlaying || getActiveRecording() !== 'none');
        if (shouldKeepAwake === isKeptAwake) return;
        isKeptAwake = shouldKeepAwake;
        runInOrder(() => audioSession.setKeepAwake(shouldKeepAwake));
    }

    runInOrder(reconcileOutput);
    return { handleSessionEvent, handleRecordingChange, handleTouch, updateKeepAwake };
}
