/** Sounds that are made from other library sounds. */
import { countFrames, fadeOut, mixClips, reverseAudio, sliceAudio } from '../dsp/audio';
import { applyFilter } from '../dsp/filter';
import { saturateAudio } from '../dsp/level';
import { addReverb } from '../dsp/reverb';
import { type AudioLookup, defineSounds } from './soundSpec';

/** `topName` is high-passed, so that it cannot cancel the low end of `bodyName`. */
function stackDrums(getAudio: AudioLookup, bodyName: string, topName: string) {
    const top = applyFilter(getAudio(topName), 'highPass', 220);
    return saturateAudio(mixClips([{ audio: getAudio(bodyName) }, { audio: top }]), 2.5);
}

export const LAYERED_SOUNDS = [
    ...defineSounds('Kicks', {
        'Knock Kick': (getAudio) => stackDrums(getAudio, 'Heavy Kick', 'Tight Kick'),
    }),
    ...defineSounds('Snares', {
        'Smack Snare': (getAudio) => stackDrums(getAudio, 'Studio Snare', 'Room Snare'),
        'Gated Snare': (getAudio) =>
            fadeOut(
                addReverb(getAudio('Fat Snare'), { decaySeconds: 2.5, levelDb: -5 }),
                0.08,
                0.34,
            ),
    }),
    ...defineSounds('Claps', {
        'Hall Clap': (getAudio) =>
            addReverb(getAudio('Machine Clap'), { decaySeconds: 0.9, levelDb: -9 }),
    }),
    ...defineSounds('FX', {
        'Reverse Crash': (getAudio) =>
            reverseAudio(sliceAudio(getAudio('Studio Crash'), 0, countFrames(1))),
    }),
];
