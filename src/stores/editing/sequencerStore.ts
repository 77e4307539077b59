/** The sequencer's view state, and its edits of the scene. */
import { PAD_INDEXES } from '@/music/padMask';
import { hasSteps, type Pattern, type Step } from '@/music/pattern';
import { SEMITONES_PER_OCTAVE, transposeInScale } from '@/music/sequencer/notes';
import {
    countPages,
    getStep,
    type PatternEdit,
    STEPS_PER_PAGE,
} from '@/music/sequencer/patternEdits';
import type { StepParameter, StepParameterId } from '@/music/sequencer/stepParameters';
import {
    copyPattern,
    getSelectedPattern,
    pastePattern,
    selectVariation,
    type StepAddress,
    updateSelectedPattern,
    updateTrackStep,
} from '@/music/sequencer/tracks';
import { readStatusValue } from '@/services/audio/engine';
import { auditionPad } from '@/stores/playback/audition';
import { editScene, type GestureId, getScene } from '@/stores/scenes/sceneStore';
import { quantizeValue } from '@/utils/valueRange';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { create } from 'zustand';

const MAX_AUDITION_SECONDS = 1.5;

interface SequencerState {
    laneId: StepParameterId;
    /** The page shown when the playhead is not followed. Shorter patterns wrap it. */
    pageIndex: number;
    isFollowing: boolean;
    /** Whether a variation is selected on all tracks at once. */
    areTracksLinked: boolean;
    copiedPattern: Pattern | null;
    lowestKeyNote: number;
}

export const useSequencerStore = create<SequencerState>(() => ({
    laneId: 'velocity',
    pageIndex: 0,
    isFollowing: true,
    areTracksLinked: false,
    copiedPattern: null,
    lowestKeyNote: ROOT_NOTE - SEMITONES_PER_OCTAVE,
}));

export function getPattern(padIndex: number): Pattern {
    return getSelectedPattern(getScene().pads[padIndex]);
}

function isPatternRunning(padIndex: number): boolean {
    return readStatusValue('padStepIndex', padIndex) >= 0;
}

export function editPattern(
    padIndex: number,
    edit: PatternEdit,
    gestureId: GestureId | null = null,
): void {
    editScene((scene) => updateSelectedPattern(scene, padIndex, edit), gestureId);
}

export function copySelectedPattern(padIndex: number): void {
    useSequencerStore.setState({ copiedPattern: copyPattern(getScene().pads[padIndex]) });
}

export function pasteCopiedPattern(padIndex: number): void {
    const { copiedPattern } = useSequencerStore.getState();
    if (copiedPattern) editScene((scene) => pastePattern(scene, padIndex, copiedPattern));
}

/** A page past the end lengthens the pattern. Choosing a page during playback ends following. */
export function showPage(padIndex: number, pageIndex: number): void {
    if (pageIndex >= countPages(getPattern(padIndex))) {
        editPattern(padIndex, (pattern) => ({
            ...pattern,
            length: (pageIndex + 1) * STEPS_PER_PAGE,
        }));
    }
    const canPageTurn = isPatternRunning(padIndex) && countPages(getPattern(padIndex)) > 1;
    useSequencerStore.setState(({ isFollowing }) => ({
        pageIndex,
        isFollowing: isFollowing && !canPageTurn,
    }));
}

export function switchVariation(padIndex: number, variationIndex: number): void {
    const padIndexes = useSequencerStore.getState().areTracksLinked ? PAD_INDEXES : [padIndex];
    editScene((scene) => selectVariation(scene, padIndexes, variationIndex));
}

/** Plays the start of a track's sound, or of one step's, unless its pattern is already heard. */
export function auditionTrack(padIndex: number, step?: Step): void {
    if (isPatternRunning(padIndex) && hasSteps(getPattern(padIndex))) return;
    auditionPad(padIndex, {
        range: getScene().pads[padIndex].sample?.slices.find(({ id }) => id === step?.sliceId),
        note: step?.note ?? ROOT_NOTE,
        maxSeconds: MAX_AUDITION_SECONDS,
    });
}

export function setStepValue(
    address: StepAddress,
    parameter: StepParameter,
    value: number,
    gestureId: GestureId | null = null,
): void {
    const readStep = () => getStep(getPattern(address.padIndex), address.stepIndex);
    if (parameter.getValue(readStep()) === value) return;
    editScene(
        (scene) => updateTrackStep(scene, address, parameter.createChanges(value)),
        gestureId,
    );
    if (parameter.kind === 'choice') auditionTrack(address.padIndex, readStep());
}

/** The value that lies a signed number of increments from `value`. Notes obey the scale lock. */
export function offsetStepValue(
    parameter: StepParameter,
    value: number,
    incrementCount: number,
): number {
    return parameter.id === 'note'
        ? transposeInScale(value, incrementCount, getScene().scaleLock)
        : quantizeValue(value + incrementCount * parameter.step, parameter);
}
