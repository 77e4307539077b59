import type { StepGrid } from '@/music/pattern';
import { getPassEndBeats, type PlayedNote, recordNote } from '@/music/sequencer/stepRecording';
import { describe, expect, it } from '@jest/globals';
import { createPlayedNote, EMPTY_SCENE } from './patternFixtures';

function recordIntoPad(note: Partial<PlayedNote>, noteRepeat: StepGrid | null = null) {
    return recordNote({ ...EMPTY_SCENE, noteRepeat }, createPlayedNote(note)).pads[0];
}

describe('recordNote', () => {
    it('quantizes a pad hit and keeps its velocity', () => {
        const pad = recordIntoPad({ stepIndex: 5, stepOffset: 0.3, velocity: 64 });
        expect(pad.patterns[0].steps).toMatchObject([
            { index: 5, on: true, velocity: 64, nudge: 0, note: null },
        ]);
    });

    it("stores a key's note and turns keyboard mode on", () => {
        const pad = recordIntoPad({ isKey: true, note: 67 });
        expect(pad.keyboardMode).toBe(true);
        expect(pad.patterns[0].steps).toMatchObject([{ note: 67 }]);
    });

    it('writes into the variation that was heard', () => {
        expect(
            recordIntoPad({ variationIndex: 2 }).patterns.map(({ steps }) => steps.length),
        ).toEqual([0, 0, 1, 0]);
    });

    it.each([
        { stepIndex: 15, stepOffset: 0.5 },
        { stepIndex: 0, stepOffset: -0.5 },
    ])('turns a 1/32 repeat at %j into a ratchet of the step that contains it', (position) => {
        const pad = recordIntoPad(
            { ...position, isRepeat: true },
            { stepLength: '1/32', triplet: false },
        );
        expect(pad.patterns[0].steps).toMatchObject([{ index: 15, ratchetCount: 2 }]);
    });

    it('keeps the timing of a triplet repeat as a nudge', () => {
        const pad = recordIntoPad(
            { stepIndex: 1, stepOffset: 1 / 3, isRepeat: true },
            { stepLength: '1/8', triplet: true },
        );
        expect(pad.patterns[0].steps).toMatchObject([{ index: 1, nudge: 1 / 3, ratchetCount: 1 }]);
    });
});

describe('getPassEndBeats', () => {
    it('counts a note played just before the wrap towards the next pass', () => {
        const note = createPlayedNote({ positionBeats: 3.95, stepIndex: 0, stepOffset: -0.2 });
        expect(getPassEndBeats(EMPTY_SCENE, note)).toBeCloseTo(7.875);
    });
});
