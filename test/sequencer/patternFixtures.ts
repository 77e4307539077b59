import { createStep, EMPTY_PATTERN, type Pattern } from '@/music/pattern';
import type { Scene } from '@/music/scene';
import { getStep } from '@/music/sequencer/patternEdits';
import type { PlayedNote } from '@/music/sequencer/stepRecording';
import { getSelectedPattern } from '@/music/sequencer/tracks';
import { createTestScene } from '../support/testScenes';

export const EMPTY_SCENE = createTestScene([]);

/** One character per step: `x` is on and `.` is off. */
export function parsePattern(text: string): Pattern {
    const steps = [...text].flatMap((symbol, index) => (symbol === 'x' ? [createStep(index)] : []));
    return { ...EMPTY_PATTERN, length: text.length, steps };
}

export function formatPattern(pattern: Pattern): string {
    return Array.from({ length: pattern.length }, (_, index) =>
        getStep(pattern, index).on ? 'x' : '.',
    ).join('');
}

export function formatTrack(scene: Scene, padIndex: number): string {
    return formatPattern(getSelectedPattern(scene.pads[padIndex]));
}

export function createPlayedNote(overrides: Partial<PlayedNote>): PlayedNote {
    return {
        padIndex: 0,
        note: 60,
        velocity: 100,
        isKey: false,
        isRepeat: false,
        timeSeconds: 0,
        isClockRunning: true,
        positionBeats: 0,
        variationIndex: 0,
        stepIndex: 0,
        stepOffset: 0,
        ...overrides,
    };
}
