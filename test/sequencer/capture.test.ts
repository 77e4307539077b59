import { capturePhrase } from '@/music/sequencer/capture';
import type { PlayedNote } from '@/music/sequencer/stepRecording';
import { updateSelectedPattern } from '@/music/sequencer/tracks';
import { createRandom } from '@content/random';
import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { createPlayedNote, EMPTY_SCENE, formatTrack, parsePattern } from './patternFixtures';

/** One string per pad. */
const GROOVES = [
    ['x...x...x...x...', '....x.......x...', '..x...x...x...x.'],
    ['x......x..x.....', '....x.......x...', 'x.x.x.x.x.x.x.x.'],
    ['x.....x.x.......', '....x.......x...'],
    ['x..x..x...x.....', '....x..x.x..x...'],
    ['x.......x.x.....x.....x...x...x.', '....x.......x.......x.......x...'],
];
const BACKBEAT = GROOVES[2];

interface Performance {
    bpm: number;
    repeatCount?: number;
    /** The bound of a triangular distribution. */
    maxJitterSeconds?: number;
    /** The relative tempo change from the first note to the last. */
    drift?: number;
    seed?: number;
    /** The clock position of the first step, or undefined for a stopped clock. */
    startBeats?: number;
}

function performGroove(
    tracks: string[],
    { bpm, repeatCount = 1, maxJitterSeconds = 0, drift = 0, seed = 1, startBeats }: Performance,
): PlayedNote[] {
    const random = createRandom(seed);
    const totalBeats = (tracks[0].length * repeatCount) / 4;
    const notes = tracks.flatMap((track, padIndex) =>
        parsePattern(track.repeat(repeatCount)).steps.map(({ index }) => {
            const driftedBeats = (index / 4) * (1 + (drift / 2) * (1 - index / 4 / totalBeats));
            const seconds = (driftedBeats * 60) / bpm + (random() - random()) * maxJitterSeconds;
            return createPlayedNote({
                padIndex,
                timeSeconds: 100 + seconds,
                isClockRunning: startBeats !== undefined,
                positionBeats: startBeats === undefined ? 0 : startBeats + (seconds * bpm) / 60,
            });
        }),
    );
    return notes.sort((a, b) => a.timeSeconds - b.timeSeconds);
}

describe('Capture with the clock stopped', () => {
    it('recovers the tempo, length and steps of a groove played with jitter and drift', () => {
        const performanceArbitrary = fc.record({
            bpm: fc.integer({ min: 82, max: 156 }),
            repeatCount: fc.integer({ min: 2, max: 4 }),
            drift: fc.integer({ min: -3, max: 3 }).map((percent) => percent / 100),
            seed: fc.nat(),
        });
        fc.assert(
            fc.property(
                fc.constantFrom(...GROOVES),
                performanceArbitrary,
                (tracks, performance) => {
                    const { scene } = capturePhrase(
                        EMPTY_SCENE,
                        performGroove(tracks, { ...performance, maxJitterSeconds: 0.025 }),
                    );
                    expect(Math.abs(scene.bpm - performance.bpm)).toBeLessThanOrEqual(2);
                    expect(tracks.map((_, padIndex) => formatTrack(scene, padIndex))).toEqual(
                        tracks,
                    );
                },
            ),
            { seed: 1, numRuns: 200 },
        );
    });

    it('chooses a fast tempo when sixteenths need it', () => {
        expect(
            capturePhrase(EMPTY_SCENE, performGroove(GROOVES[3], { bpm: 172, repeatCount: 2 }))
                .scene.bpm,
        ).toBe(172);
    });

    it('adds no bar for a closing hit on the downbeat', () => {
        const notes = performGroove([`${BACKBEAT[0]}x`, BACKBEAT[1]], { bpm: 100 });
        expect(formatTrack(capturePhrase(EMPTY_SCENE, notes).scene, 0)).toBe(BACKBEAT[0]);
    });

    it('keeps a fill in the fourth bar', () => {
        const snare = `${BACKBEAT[1].repeat(3)}....x.......x.xx`;
        const notes = performGroove([BACKBEAT[0].repeat(4), snare], { bpm: 100 });
        expect(formatTrack(capturePhrase(EMPTY_SCENE, notes).scene, 1)).toBe(snare);
    });

    it('ignores what was played before a pause', () => {
        const earlierNote = createPlayedNote({
            padIndex: 5,
            timeSeconds: 96.3,
            isClockRunning: false,
        });
        const { scene } = capturePhrase(EMPTY_SCENE, [
            earlierNote,
            ...performGroove(BACKBEAT, { bpm: 100 }),
        ]);
        expect(scene.pads[5]).toBe(EMPTY_SCENE.pads[5]);
        expect(formatTrack(scene, 0)).toBe(BACKBEAT[0]);
    });

    it("keeps the scene's tempo for two hits", () => {
        expect(capturePhrase(EMPTY_SCENE, performGroove(['x...x'], { bpm: 93 })).scene.bpm).toBe(
            EMPTY_SCENE.bpm,
        );
    });
});

describe('Capture with the clock running', () => {
    it('keeps each hit at its position in the bar', () => {
        const notes = performGroove(['x..x'], {
            bpm: 120,
            startBeats: 11.5,
            maxJitterSeconds: 0.03,
        });
        expect(formatTrack(capturePhrase(EMPTY_SCENE, notes).scene, 0)).toBe('.x............x.');
    });

    it('repeats existing steps under a longer phrase', () => {
        const scene = updateSelectedPattern(EMPTY_SCENE, 0, () => parsePattern('x...............'));
        const notes = performGroove(['..x.........................x...'], {
            bpm: 120,
            startBeats: 8,
        });
        expect(formatTrack(capturePhrase(scene, notes).scene, 0)).toBe(
            'x.x.............x...........x...',
        );
    });

    it('ignores notes from before the clock restarted', () => {
        const earlierNote = createPlayedNote({ timeSeconds: 99, positionBeats: 31 });
        const notes = [earlierNote, ...performGroove(['x...x'], { bpm: 120, startBeats: 0 })];
        expect(formatTrack(capturePhrase(EMPTY_SCENE, notes).scene, 0)).toBe('x...x...........');
    });
});
