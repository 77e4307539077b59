import { createHash } from 'node:crypto';
import { type Audio, SAMPLE_RATE } from '../dsp/audio';
import { measureLoudnessDb } from '../dsp/level';
import { encodeWav } from '../encodeWav';
import type { FactorySound } from '../factorySound';
import type { SoundSpec } from '../sounds/soundSpec';
import { masterLoop, masterOneShot } from './mastering';

const BIT_DEPTH = 16;

export interface RenderedSound {
    spec: SoundSpec;
    sound: FactorySound;
    audio: Audio;
    wav: Buffer;
    loudnessDb: number;
}

export function getRenderedSound(sounds: RenderedSound[], name: string): RenderedSound {
    const matches = sounds.filter(({ spec }) => spec.name === name);
    if (matches.length !== 1) {
        throw new Error(`Expected one sound named "${name}", found ${matches.length}`);
    }
    return matches[0];
}

/** Renders `specs` in order. Each can use the sounds of `library` and the ones before it. */
export async function renderSounds(
    specs: SoundSpec[],
    sourceType: FactorySound['sourceType'],
    library: RenderedSound[] = [],
): Promise<RenderedSound[]> {
    const rendered: RenderedSound[] = [];
    const getAudio = (name: string) => getRenderedSound([...library, ...rendered], name).audio;
    for (const spec of specs) {
        const rawAudio = await spec.render(getAudio);
        const audio = spec.loop ? masterLoop(rawAudio) : masterOneShot(rawAudio, spec.category);
        const wav = encodeWav(audio, { bitDepth: BIT_DEPTH });
        const sound: FactorySound = {
            hash: createHash('sha256').update(wav).digest('hex'),
            name: spec.name,
            category: spec.category,
            kind: spec.loop ? 'loop' : 'oneShot',
            sourceType,
            sampleRate: SAMPLE_RATE,
            bitDepth: BIT_DEPTH,
            channels: audio.length === 1 ? 1 : 2,
            frames: audio[0].length,
            bars: spec.loop?.bars ?? null,
            sourceBpm: spec.loop?.bpm ?? null,
        };
        rendered.push({ spec, sound, audio, wav, loudnessDb: measureLoudnessDb(audio) });
    }
    return rendered;
}
