/** Capture: the phrase that was just played, without recording, becomes steps. */
import { getStepsPerBar, hasSteps, type Pattern } from '@/music/pattern';
import { getBarsSeconds } from '@/music/samples/loops';
import type { Scene } from '@/music/scene';
import { detectBpm, quantizeToBeats } from '@/music/tempo/tempoDetection';
import { MAX_STEP_COUNT } from '@engine/protocol/limits';
import { repeatPattern } from './patternEdits';
import { detectPhraseBars, takeLastBars } from './phraseLength';
import { getStepsPerBeat, type PlayedNote, recordNote } from './stepRecording';
import { getSelectedPattern, updateSelectedPattern } from './tracks';

/** The silence that starts a new phrase, with the clock stopped and with it running. */
const PHRASE_GAP_SECONDS = 2.5;
const PHRASE_GAP_BARS = 2.25;

interface CaptureResult {
    scene: Scene;
    bars: number;
}

function findLastPhrase(notes: PlayedNote[], bpm: number): PlayedNote[] {
    const isPhraseStart = (note: PlayedNote, previous: PlayedNote) => {
        const gapSeconds = note.isClockRunning
            ? getBarsSeconds(PHRASE_GAP_BARS, bpm)
            : PHRASE_GAP_SECONDS;
        const hasClockRestarted =
            note.isClockRunning && note.positionBeats < previous.positionBeats - 1;
        return (
            hasClockRestarted ||
            note.isClockRunning !== previous.isClockRunning ||
            note.timeSeconds - previous.timeSeconds > gapSeconds
        );
    };
    let startIndex = notes.length - 1;
    while (startIndex > 0 && !isPhraseStart(notes[startIndex], notes[startIndex - 1])) startIndex--;
    return notes.slice(startIndex);
}

/** Gives notes played on a stopped clock a tempo and positions. The first is the downbeat. */
function alignFreePlaying(notes: PlayedNote[], sceneBpm: number) {
    const times = notes.map((note) => note.timeSeconds);
    // Note repeat ran at the scene's tempo, possibly between sixteenths.
    const hasRepeats = notes.some((note) => note.isRepeat);
    const bpm = hasRepeats ? sceneBpm : (detectBpm(times) ?? sceneBpm);
    const hits = notes.filter((note, index) => index === 0 || !note.isRepeat);
    const hitBeats = quantizeToBeats(
        hits.map((hit) => hit.timeSeconds),
        bpm,
    );
    const lastHitIndexByPad = new Map<number, number>();
    const alignedNotes = notes.map((note) => {
        if (hits.includes(note)) lastHitIndexByPad.set(note.padIndex, hits.indexOf(note));
        const hitIndex = lastHitIndexByPad.get(note.padIndex) ?? 0;
        const beatsAfterHit = ((note.timeSeconds - hits[hitIndex].timeSeconds) * bpm) / 60;
        return { ...note, positionBeats: hitBeats[hitIndex] + beatsAfterHit };
    });
    return { bpm, notes: alignedNotes };
}

/** Makes room for the phrase. A pattern with steps grows only by whole repeats of itself. */
function fitPattern(pattern: Pattern, bars: number): Pattern {
    const stepsPerBar = getStepsPerBar(pattern);
    const length = Math.min(bars, Math.floor(MAX_STEP_COUNT / stepsPerBar)) * stepsPerBar;
    return hasSteps(pattern) && length % pattern.length !== 0
        ? pattern
        : repeatPattern(pattern, length);
}

function writeNote(scene: Scene, note: PlayedNote): Scene {
    const pad = scene.pads[note.padIndex];
    const pattern = getSelectedPattern(pad);
    const positionSteps = note.positionBeats * getStepsPerBeat(pattern);
    const nearestStep = Math.round(positionSteps);
    return recordNote(scene, {
        ...note,
        variationIndex: pad.variationIndex,
        // Positions are negative during a count-in.
        stepIndex: ((nearestStep % pattern.length) + pattern.length) % pattern.length,
        stepOffset: positionSteps - nearestStep,
    });
}

/** Adds the last phrase of `playedNotes`, which must not be empty, to the selected variations. */
export function capturePhrase(scene: Scene, playedNotes: PlayedNote[]): CaptureResult {
    const phrase = findLastPhrase(playedNotes, scene.bpm);
    const { bpm, notes } = phrase[0].isClockRunning
        ? { bpm: scene.bpm, notes: phrase }
        : alignFreePlaying(phrase, scene.bpm);
    const bars = detectPhraseBars(notes);
    const loopNotes = takeLastBars(notes, bars);
    let fittedScene = { ...scene, bpm };
    for (const padIndex of new Set(loopNotes.map((note) => note.padIndex))) {
        fittedScene = updateSelectedPattern(fittedScene, padIndex, (pattern) =>
            fitPattern(pattern, bars),
        );
    }
    return { scene: loopNotes.reduce(writeNote, fittedScene), bars };
}
