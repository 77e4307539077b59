import { createAudioPolicy } from '@/services/audio-session/audioPolicy';
import type { AudioSessionEvent, BackgroundRecording } from '@/services/audio-session/AudioSession';
import { OPCODES } from '@engine/protocol/commands';
import { STATUS_LENGTH, STATUS_OFFSETS } from '@engine/protocol/status';
import { describe, expect, it } from '@jest/globals';
import { setImmediate as flushPromises } from 'node:timers/promises';

/** Starts the policy on a stand-in phone that is playing with a note held. */
async function startPolicy({ grantsFocus = true } = {}) {
    const phone = {
        grantsFocus,
        hasFocus: false,
        isOutputRunning: false,
        outputStartCount: 0,
        isPlaying: true,
        isNoteHeld: true,
        isKeptAwake: false,
        recording: 'none' as BackgroundRecording,
        backgroundRecording: 'none' as BackgroundRecording,
    };
    const policy = createAudioPolicy({
        engineHost: {
            async startOutput() {
                phone.isOutputRunning = true;
                phone.outputStartCount++;
            },
            async stopOutput() {
                phone.isOutputRunning = false;
            },
            sendBatch(opcodes) {
                if (opcodes.includes(OPCODES.stop)) phone.isPlaying = false;
                if (opcodes.includes(OPCODES.releaseHeldNotes)) phone.isNoteHeld = false;
            },
            readStatus() {
                const status = new Array<number>(STATUS_LENGTH).fill(0);
                status[STATUS_OFFSETS.isPlaying] = Number(phone.isPlaying);
                return status;
            },
        },
        audioSession: {
            async acquireFocus() {
                phone.hasFocus = phone.grantsFocus;
                return phone.hasFocus;
            },
            async releaseFocus() {
                phone.hasFocus = false;
            },
            async setKeepAwake(isEnabled) {
                phone.isKeptAwake = isEnabled;
            },
            async setBackgroundRecording(recording) {
                phone.backgroundRecording = recording;
            },
        },
        getActiveRecording: () => phone.recording,
        finishActiveRecordings: () => setRecording('none'),
        reportError(error) {
            throw error;
        },
    });

    async function setRecording(recording: BackgroundRecording) {
        phone.recording = recording;
        policy.handleRecordingChange();
        await flushPromises();
    }

    async function emitEvents(...events: AudioSessionEvent[]) {
        events.forEach(policy.handleSessionEvent);
        await flushPromises();
    }

    async function touchScreen() {
        policy.handleTouch();
        await flushPromises();
    }

    await flushPromises();
    return { phone, policy, setRecording, emitEvents, touchScreen };
}

describe('start-up', () => {
    it('takes focus and starts the output', async () => {
        const { phone } = await startPolicy();
        expect(phone).toMatchObject({ hasFocus: true, isOutputRunning: true });
    });

    it('stays silent while focus is refused, and retries at a touch', async () => {
        const { phone, touchScreen } = await startPolicy({ grantsFocus: false });
        expect(phone.isOutputRunning).toBe(false);
        phone.grantsFocus = true;
        await touchScreen();
        expect(phone.isOutputRunning).toBe(true);
    });
});

describe('the background', () => {
    it('stops playback and gives up the output and focus', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('enteredBackground');
        expect(phone).toMatchObject({ isPlaying: false, isOutputRunning: false, hasFocus: false });
    });

    it('restarts the output, but not playback, on return', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('enteredBackground');
        await emitEvents('enteredForeground');
        expect(phone).toMatchObject({ isPlaying: false, isOutputRunning: true });
    });

    it.each(['session', 'microphone'] as const)(
        'releases held notes but plays on during a %s recording',
        async (recording) => {
            const { phone, setRecording, emitEvents } = await startPolicy();
            await setRecording(recording);
            await emitEvents('enteredBackground');
            expect(phone).toMatchObject({
                isNoteHeld: false,
                isPlaying: true,
                isOutputRunning: true,
                backgroundRecording: recording,
            });
        },
    );

    it('stops when the recording ends', async () => {
        const { phone, setRecording, emitEvents } = await startPolicy();
        await setRecording('session');
        await emitEvents('enteredBackground');
        await setRecording('none');
        expect(phone).toMatchObject({ isOutputRunning: false, backgroundRecording: 'none' });
    });
});

describe('an interruption', () => {
    it('ends the recording and stops the output, but keeps focus', async () => {
        const { phone, setRecording, emitEvents } = await startPolicy();
        await setRecording('microphone');
        await emitEvents('interruptionBegan');
        expect(phone).toMatchObject({ recording: 'none', isOutputRunning: false, hasFocus: true });
    });

    it('reopens the output even if it ends at once', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('interruptionBegan', 'interruptionEnded');
        expect(phone).toMatchObject({ isOutputRunning: true, outputStartCount: 2 });
    });

    it('ends at a touch if its end is never reported', async () => {
        const { phone, emitEvents, touchScreen } = await startPolicy();
        await emitEvents('interruptionBegan');
        await touchScreen();
        expect(phone.isOutputRunning).toBe(true);
    });

    it('does not restart the output by ending in the background', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('interruptionBegan', 'enteredBackground');
        await emitEvents('interruptionEnded');
        expect(phone.isOutputRunning).toBe(false);
    });
});

describe('route changes', () => {
    it('stops playback but leaves the pads playable when headphones leave', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('headphonesDisconnected');
        expect(phone).toMatchObject({ isPlaying: false, isOutputRunning: true });
    });

    it.each<[BackgroundRecording, BackgroundRecording]>([
        ['microphone', 'none'],
        ['session', 'session'],
    ])('turns a %s recording into %s when headphones leave', async (before, expected) => {
        const { phone, setRecording, emitEvents } = await startPolicy();
        await setRecording(before);
        await emitEvents('headphonesDisconnected');
        expect(phone.recording).toBe(expected);
    });

    it('reopens an invalidated output without stopping playback', async () => {
        const { phone, emitEvents } = await startPolicy();
        await emitEvents('outputInvalidated');
        expect(phone).toMatchObject({ isPlaying: true, outputStartCount: 2 });
    });
});

describe('the screen', () => {
    it('stays awake only while playing', async () => {
        const { phone, policy } = await startPolicy();
        for (const isPlaying of [true, false]) {
            phone.isPlaying = isPlaying;
            policy.updateKeepAwake();
            await flushPromises();
            expect(phone.isKeptAwake).toBe(isPlaying);
        }
    });

    it('stays awake during a recording with the clock stopped', async () => {
        const { phone, setRecording } = await startPolicy();
        phone.isPlaying = false;
        await setRecording('microphone');
        expect(phone.isKeptAwake).toBe(true);
    });
});
