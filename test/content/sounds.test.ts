import { soundSchema } from '@/music/sample';
import { mixToMono } from '@content/dsp/audio';
import { measureLoudnessDb } from '@content/dsp/level';
import { convertNoteToHz } from '@content/dsp/oscillator';
import { FACTORY_SOUNDS, SOUND_CATEGORIES } from '@content/factory';
import { CATEGORY_TARGETS } from '@content/pipeline/mastering';
import { renderSounds } from '@content/pipeline/renderSounds';
import { DRUM_MACHINE_SOUNDS } from '@content/sounds/drumMachine';
import { PITCHED_SOUNDS } from '@content/sounds/pitched';
import { describe, expect, test } from '@jest/globals';
import { createHash } from 'node:crypto';
import { convertToDecibels, measurePeak, measureToneAmplitude } from '../support/analysis';
import { createSine } from '../support/signals';
import { decodeFactoryWav, isSeamless, readFactoryWav } from './factoryAudio';

const FRAMES_PER_MS = 48;

const SOUNDS = FACTORY_SOUNDS.map((sound) => {
    const wav = readFactoryWav(sound);
    return { ...sound, wav, audio: decodeFactoryWav(wav) };
});
const ONE_SHOTS = SOUNDS.filter(({ kind }) => kind === 'oneShot');
const LOOPS = SOUNDS.filter(({ kind }) => kind === 'loop');

type DecodedSound = (typeof SOUNDS)[number];

function listFailingNames(sounds: DecodedSound[], isValid: (sound: DecodedSound) => boolean) {
    return sounds.filter((sound) => !isValid(sound)).map(({ name }) => name);
}

function getSound(name: string): DecodedSound {
    return SOUNDS.filter((sound) => sound.name === name)[0];
}

/** The offset, in steps of 2 cents, of the strongest tone within a quarter of a semitone. */
function measureTuningCents(samples: Float32Array, note: number): number {
    const offsets = Array.from({ length: 25 }, (_, index) => 2 * index - 24);
    const amplitudes = offsets.map((cents) =>
        measureToneAmplitude(samples, convertNoteToHz(note + cents / 100)),
    );
    return offsets[amplitudes.indexOf(Math.max(...amplitudes))];
}

describe('the library', () => {
    test('has at least 150 one-shots', () => {
        expect(ONE_SHOTS.length).toBeGreaterThanOrEqual(150);
    });

    test('lists every category, in order', () => {
        expect([...new Set(SOUNDS.map(({ category }) => category))]).toEqual(SOUND_CATEGORIES);
    });

    test.each(['name', 'hash'] as const)('has no duplicate %s', (key) => {
        expect(new Set(SOUNDS.map((sound) => sound[key])).size).toBe(SOUNDS.length);
    });

    test('is under 25 MB', () => {
        expect(SOUNDS.reduce((bytes, { wav }) => bytes + wav.length, 0)).toBeLessThan(25e6);
    });

    test('matches the sound schema', () => {
        expect(listFailingNames(SOUNDS, (sound) => soundSchema.safeParse(sound).success)).toEqual(
            [],
        );
    });

    test('names each file by its SHA-256', () => {
        const matchesHash = ({ wav, hash }: DecodedSound) =>
            createHash('sha256').update(wav).digest('hex') === hash;

        expect(listFailingNames(SOUNDS, matchesHash)).toEqual([]);
    });

    test('peaks under -0.9 dBFS', () => {
        const hasHeadroom = ({ audio }: DecodedSound) =>
            audio.every((channel) => convertToDecibels(measurePeak(channel)) < -0.9);

        expect(listFailingNames(SOUNDS, hasHeadroom)).toEqual([]);
    });

    test('renders its noise-based drums to the same hashes again', async () => {
        const rendered = await renderSounds(DRUM_MACHINE_SOUNDS, 'builtin');

        expect(rendered.map(({ sound }) => sound.hash)).toEqual(
            DRUM_MACHINE_SOUNDS.map(({ name }) => getSound(name).hash),
        );
    });
});

test('the loudness meter reads the BS.1770 reference tone', () => {
    const fullScaleTone = createSine({ frequency: 997, amplitude: 1 });

    // The standard's -3.01 LKFS, before its offset of -0.691 dB.
    expect(measureLoudnessDb([fullScaleTone])).toBeCloseTo(-3.01 + 0.691, 1);
});

describe('every one-shot', () => {
    test('is within 0.5 dB of the loudness of its category', () => {
        const isMatched = ({ audio, category }: DecodedSound) =>
            Math.abs(measureLoudnessDb(audio) - CATEGORY_TARGETS[category].loudnessDb) < 0.5;

        expect(listFailingNames(ONE_SHOTS, isMatched)).toEqual([]);
    });

    test('is audible within 2 ms', () => {
        const startsPromptly = ({ audio }: DecodedSound) =>
            audio.some((channel) => measurePeak(channel.subarray(0, 2 * FRAMES_PER_MS)) > 0.01);

        expect(listFailingNames(ONE_SHOTS, startsPromptly)).toEqual([]);
    });

    test('ends in silence', () => {
        const endsSilently = ({ audio }: DecodedSound) =>
            audio.every((channel) => measurePeak(channel.subarray(-4)) < 0.001);

        expect(listFailingNames(ONE_SHOTS, endsSilently)).toEqual([]);
    });

    test('has a DC offset under -80 dBFS', () => {
        const isCentred = (channel: Float32Array) =>
            Math.abs(channel.reduce((sum, value) => sum + value, 0) / channel.length) < 1e-4;

        expect(listFailingNames(ONE_SHOTS, ({ audio }) => audio.every(isCentred))).toEqual([]);
    });
});

describe('pitched sounds', () => {
    test('have C as their root', () => {
        expect(new Set(PITCHED_SOUNDS.map(({ notes = [] }) => notes[0] % 12))).toEqual(
            new Set([0]),
        );
    });

    test.each(PITCHED_SOUNDS)('$name is within 6 cents of its root', ({ name, notes = [] }) => {
        const body = mixToMono(getSound(name).audio)[0].subarray(0, 500 * FRAMES_PER_MS);

        expect(Math.abs(measureTuningCents(body, notes[0]))).toBeLessThanOrEqual(6);
    });
});

describe('every loop', () => {
    test('lasts its bars at its tempo, to the frame', () => {
        const hasExactLength = ({ frames, bars, sourceBpm, sampleRate }: DecodedSound) =>
            frames === (Number(bars) * 240 * sampleRate) / Number(sourceBpm);

        expect(listFailingNames(LOOPS, hasExactLength)).toEqual([]);
    });

    test('is seamless', () => {
        expect(listFailingNames(LOOPS, ({ audio }) => audio.every(isSeamless))).toEqual([]);
    });
});
