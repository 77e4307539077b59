import { BEATS_PER_BAR, MAX_VELOCITY } from '@engine/protocol/limits';
import {
    applyEnvelope,
    type Audio,
    type Clip,
    countFrames,
    createSilence,
    fadeOut,
    mixClips,
    mixInto,
    sliceAudio,
} from '../dsp/audio';
import { addChorus, addEcho, type Echo } from '../dsp/delays';
import { applyFilter } from '../dsp/filter';
import { normalizeLoudness, saturateAudio } from '../dsp/level';
import { resampleAudio } from '../dsp/resample';
import { addReverb, type Reverb } from '../dsp/reverb';
import { createRandom } from '../random';
import type { AudioLookup, SoundSpec } from '../sounds/soundSpec';
import type { Instrument } from '../synths/instrument';
import { type Hit, parsePhrase, STEPS_PER_BAR } from './notation';

/** The largest random reduction of a hit's gain, which keeps repeats from sounding identical. */
const GAIN_VARIATION = 0.1;
const DUCK_ATTACK_BEATS = 0.02;
const DUCK_RELEASE_BEATS = 0.55;

interface Layer {
    /** An instrument, or the name of a library one-shot. */
    source: Instrument | string;
    /** Repeats to fill the loop. Chance and ratchets apply only to step patterns. */
    phrase: string;
    /** Loudness relative to the other layers. */
    levelDb: number;
    pan?: number;
    /** For a one-shot source: its transposition and its maximum duration. */
    tuneSemitones?: number;
    maxSeconds?: number;
    /** The delay between the notes of a chord. */
    strumSeconds?: number;
    highPassHz?: number;
    chorusGain?: number;
    echo?: Echo;
    reverb?: Reverb;
    /** 0 to 1: the gain reduction on each beat, which leaves room for the kick. */
    duckDepth?: number;
}

interface Loop {
    bpm: number;
    swing: number;
    bars: number;
    layers: Layer[];
    drive?: number;
}

function getStepSeconds(stepIndex: number, { bpm, swing }: Loop): number {
    const swungIndex = stepIndex + ((stepIndex % 2) * swing) / 100;
    return (swungIndex / STEPS_PER_BAR) * BEATS_PER_BAR * (60 / bpm);
}

/** Linear in velocity, as in the engine. */
function getHitGain({ articulation }: Hit): number {
    return articulation.accent ? 1 : articulation.velocity / MAX_VELOCITY;
}

function createHitRenderer(layer: Layer, loop: Loop, getAudio: AudioLookup): (hit: Hit) => Audio {
    const { source, tuneSemitones = 0, maxSeconds, strumSeconds = 0 } = layer;
    if (typeof source === 'string') {
        const tuned = resampleAudio(getAudio(source), 2 ** (tuneSemitones / 12));
        const shortened = maxSeconds ? fadeOut(tuned, maxSeconds / 2, maxSeconds) : tuned;
        return () => shortened;
    }
    const cache = new Map<string, Audio>();
    return (hit) => {
        const event = {
            gateSeconds: getStepSeconds(hit.stepCount, { ...loop, swing: 0 }),
            velocity: Math.sqrt(getHitGain(hit)),
        };
        const clips = hit.notes.map((note, noteIndex) => {
            const key = `${note} ${event.gateSeconds} ${event.velocity}`;
            const audio = cache.get(key) ?? source({ ...event, note });
            cache.set(key, audio);
            return { audio, startFrame: countFrames(noteIndex * strumSeconds) };
        });
        return mixClips(clips);
    };
}

function renderPhrase(layer: Layer, loop: Loop, getAudio: AudioLookup): Audio {
    const { hits, stepCount } = parsePhrase(layer.phrase);
    const loopStepCount = loop.bars * STEPS_PER_BAR;
    if (loopStepCount % stepCount !== 0) {
        throw new Error(`A phrase of ${stepCount} steps does not divide ${loop.bars} bars`);
    }
    const renderHit = createHitRenderer(layer, loop, getAudio);
    const getRandom = createRandom(hits.length);
    const clips: Clip[] = [];
    for (const hit of hits) {
        const audio = renderHit(hit);
        for (let stepIndex = hit.stepIndex; stepIndex < loopStepCount; stepIndex += stepCount) {
            const gain = getHitGain(hit) * (1 - GAIN_VARIATION * getRandom());
            clips.push({ audio, gain, startFrame: countFrames(getStepSeconds(stepIndex, loop)) });
        }
    }
    return mixClips(clips);
}

/** Adds everything past `frameCount` to the start, as the previous pass of the loop would. */
function wrapTail(audio: Audio, frameCount: number): Audio {
    const wrapped = createSilence(audio.length, frameCount);
    for (let startFrame = 0; startFrame < audio[0].length; startFrame += frameCount) {
        mixInto(wrapped, sliceAudio(audio, startFrame, startFrame + frameCount));
    }
    return wrapped;
}

function applyDucking(audio: Audio, depth: number, bpm: number): Audio {
    return applyEnvelope(audio, (seconds) => {
        const beatPhase = ((seconds * bpm) / 60) % 1;
        const recovery = Math.min(
            1,
            beatPhase / DUCK_RELEASE_BEATS,
            (1 - beatPhase) / DUCK_ATTACK_BEATS,
        );
        return 1 - depth * (0.5 + 0.5 * Math.cos(Math.PI * recovery));
    });
}

function renderLayer(layer: Layer, loop: Loop, getAudio: AudioLookup): Clip {
    let audio = renderPhrase(layer, loop, getAudio);
    if (layer.highPassHz) audio = applyFilter(audio, 'highPass', layer.highPassHz);
    if (layer.chorusGain) audio = addChorus(audio, layer.chorusGain);
    if (layer.echo) audio = addEcho(audio, layer.echo, loop.bpm);
    if (layer.reverb) audio = addReverb(audio, layer.reverb);
    audio = wrapTail(audio, countFrames(getStepSeconds(loop.bars * STEPS_PER_BAR, loop)));
    if (layer.duckDepth) audio = applyDucking(audio, layer.duckDepth, loop.bpm);
    return { audio: normalizeLoudness(audio, layer.levelDb), pan: layer.pan };
}

export function defineLoop(name: string, loop: Loop): SoundSpec {
    const render = (getAudio: AudioLookup) => {
        const mix = mixClips(loop.layers.map((layer) => renderLayer(layer, loop, getAudio)));
        return loop.drive ? saturateAudio(mix, loop.drive) : mix;
    };
    return { name, category: 'Loops', loop, render };
}
