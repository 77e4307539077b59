/** How long a scene goes on sounding after its last step. */
import { getEffectParameters } from '@/music/effects/effectParameters';
import type { Pad } from '@/music/pad';
import { getSelectionSeconds } from '@/music/samples/loops';
import type { Effect, Scene } from '@/music/scene';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { listPlayingPads } from './bounce';

/** -60 dB, the level at which a reverb's decay time ends. */
const END_LEVEL = 0.001;

function estimateEffectSeconds(effect: Effect, bpm: number): number {
    const parameters = getEffectParameters(effect);
    if (parameters.type === 'setReverb') return parameters.decaySeconds;
    if (parameters.type !== 'setDelay') return 0;
    const echoCount = 1 + Math.floor(Math.log(END_LEVEL) / Math.log(parameters.feedback));
    return (echoCount * parameters.beats * 60) / bpm;
}

function estimateNoteSeconds({ sample, patterns, variationIndex }: Pad, bpm: number): number {
    if (!sample) return 0;
    const tempoRate = bpm / (sample.sourceBpm ?? bpm);
    const noteSeconds = patterns[variationIndex].steps.map(({ note, sliceId }) => {
        const semitones =
            sample.tuneSemis +
            sample.tuneCents / 100 +
            Math.min((note ?? ROOT_NOTE) - ROOT_NOTE, 0);
        const slice = sample.slices.find(({ id }) => id === sliceId);
        return (
            getSelectionSeconds({ ...sample, ...slice }) /
            (tempoRate * 2 ** (Math.min(semitones, 0) / 12))
        );
    });
    const envelopeSeconds =
        sample.decayMs > 0 ? (sample.attackMs + sample.decayMs) / 1000 : Infinity;
    return Math.min(Math.max(0, ...noteSeconds), envelopeSeconds);
}

/** An upper estimate, for the pads that Play sounds. */
export function estimateTailSeconds(scene: Scene): number {
    const { bpm, pads, effectSlots } = scene;
    const slotSeconds = effectSlots.map((slot) =>
        slot.reduce((sum, effect) => sum + estimateEffectSeconds(effect, bpm), 0),
    );
    const padSeconds = listPlayingPads(scene).map((padIndex) => {
        const pad = pads[padIndex];
        const fedSlotSeconds = slotSeconds.filter((_, slotIndex) => pad.sends[slotIndex] > 0);
        return estimateNoteSeconds(pad, bpm) + Math.max(0, ...fedSlotSeconds);
    });
    return Math.max(0, ...padSeconds);
}
