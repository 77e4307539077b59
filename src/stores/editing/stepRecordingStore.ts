/** Sends played notes into steps while recording, and keeps the others for Capture. */
import { capturePhrase } from '@/music/sequencer/capture';
import { getPassEndBeats, type PlayedNote, recordNote } from '@/music/sequencer/stepRecording';
import { readStatusValue, sendCommands, subscribeToEngineEvent } from '@/services/audio/engine';
import { showNotice } from '@/stores/overlays/noticeStore';
import { editScene, type GestureId, getScene, useSceneStore } from '@/stores/scenes/sceneStore';
import { getSetting, useSettingsStore } from '@/stores/settingsStore';
import { formatCount } from '@/utils/format';
import { NONE } from '@engine/protocol/fields';
import { create } from 'zustand';
import { createGestureId } from './gestureIds';

const MAX_CAPTURE_NOTE_COUNT = 512;

const useStepRecordingStore = create(() => ({ isRecording: false, isRecordingLoop: false }));

/** One cycle of a pattern, which is one undo entry. */
let currentPass: { gestureId: GestureId; endBeats: number } | null = null;
let unrecordedNotes: PlayedNote[] = [];

export function useIsRecordingSteps(): boolean {
    return useStepRecordingStore((state) => state.isRecording);
}

function syncEngine(): void {
    const { isRecording, isRecordingLoop } = useStepRecordingStore.getState();
    const mode = getSetting('metronomeMode');
    sendCommands(
        { type: 'setStepRecording', isEnabled: isRecording },
        {
            type: 'setMetronome',
            isEnabled:
                mode === 'always' || (mode === 'recording' && (isRecording || isRecordingLoop)),
            level: getSetting('metronomeLevel'),
        },
    );
}

function setIsRecording(isRecording: boolean): void {
    currentPass = null;
    useStepRecordingStore.setState({ isRecording });
    syncEngine();
}

/** A Loop-sync microphone take counts as recording for the metronome. */
export function setIsRecordingLoop(isRecordingLoop: boolean): void {
    useStepRecordingStore.setState({ isRecordingLoop });
    syncEngine();
}

function startClockIfStopped(hasCountIn: boolean): void {
    if (readStatusValue('isPlaying') === 0) sendCommands({ type: 'play', hasCountIn });
}

function handlePlayedNote(note: PlayedNote): void {
    if (!useStepRecordingStore.getState().isRecording) {
        unrecordedNotes = [...unrecordedNotes, note].slice(-MAX_CAPTURE_NOTE_COUNT);
        return;
    }
    if (note.stepIndex === NONE) return;
    if (!currentPass || note.positionBeats >= currentPass.endBeats) {
        currentPass = { gestureId: createGestureId(), endBeats: getPassEndBeats(getScene(), note) };
    }
    editScene((scene) => recordNote(scene, note), currentPass.gestureId);
}

export function toggleStepRecording(): void {
    const isRecording = !useStepRecordingStore.getState().isRecording;
    setIsRecording(isRecording);
    if (isRecording) startClockIfStopped(getSetting('isCountInEnabled'));
}

export function captureLastPhrase(): void {
    if (unrecordedNotes.length === 0) {
        showNotice('Play some hits or keys first. Capture turns them into steps.');
        return;
    }
    const { scene, bars } = capturePhrase(getScene(), unrecordedNotes);
    unrecordedNotes = [];
    editScene(() => scene);
    startClockIfStopped(false);
    showNotice(`Captured ${formatCount(bars, 'bar')} at ${Math.round(scene.bpm)} BPM`);
}

/** Call once at start-up. */
export function startStepRecording(): void {
    subscribeToEngineEvent('notePlayed', handlePlayedNote);
    subscribeToEngineEvent('clockStopped', () => setIsRecording(false));
    useSettingsStore.subscribe(syncEngine);
    useSceneStore.subscribe(({ openCount }, previous) => {
        if (openCount !== previous.openCount) unrecordedNotes = [];
    });
    syncEngine();
}
