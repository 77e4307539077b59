import { sendCommands } from '@/services/audio/engine';
import { getServices } from '@/services/services';
import { registerActiveRecording } from '@/stores/playback/audioLifecycle';
import { updateSettings } from '@/stores/settingsStore';
import { clampValue } from '@/utils/valueRange';
import type { JobOptions } from '@engine/EngineHost';
import { createStreamId, measureRoundTrip } from '@engine/jobs/recordingJobs';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { acquireMicrophone } from './microphoneStore';

export type CalibrationResult =
    | { outcome: 'measured'; roundTripMs: number; offsetMs: number }
    | { outcome: 'notHeard' | 'denied' | 'unavailable' };

const { MAX_LATENCY_OFFSET_MS } = RECORDER_CONSTANTS;

async function measureClicks(options: JobOptions): Promise<CalibrationResult> {
    const { engineHost } = getServices();
    const streamId = createStreamId();
    const finish = () => sendCommands({ type: 'finishTake' });
    const unregister = registerActiveRecording({ kind: 'microphone', finish });
    sendCommands(
        { type: 'stop' },
        { type: 'cutEffectTails' },
        { type: 'startCalibration', streamId },
    );
    const seconds = await measureRoundTrip(engineHost, streamId, options).finally(() => {
        finish();
        unregister();
    });
    if (seconds === null) return { outcome: 'notHeard' };

    const { outputLatencySeconds, inputLatencySeconds } = engineHost.getDeviceState();
    const unreportedMs = Math.round((seconds - outputLatencySeconds - inputLatencySeconds) * 1000);
    const offsetMs = clampValue(unreportedMs, -MAX_LATENCY_OFFSET_MS, MAX_LATENCY_OFFSET_MS);
    updateSettings({ latencyOffsetMs: offsetMs });
    return { outcome: 'measured', roundTripMs: Math.round(seconds * 1000), offsetMs };
}

/** Plays clicks, times them at the microphone and sets the offset to what the device leaves out. */
export async function calibrateLatency(options: JobOptions): Promise<CalibrationResult> {
    const microphone = acquireMicrophone();
    try {
        const state = await microphone.pendingState;
        if (state === 'open') return await measureClicks(options);
        return { outcome: state === 'denied' ? 'denied' : 'unavailable' };
    } finally {
        microphone.release();
    }
}
