import { createEmptyPad, type Pad } from '@/music/pad';
import { createStep, EMPTY_PATTERN, type Pattern, VARIATION_NAMES } from '@/music/pattern';
import { createSample } from '@/music/sample';
import { sliceEqually } from '@/music/slicer/slices';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { parsePhrase } from '../compose/notation';
import { type PadSpec, ROLE_COLORS } from '../compose/sceneSpec';
import { convertDbToGain } from '../dsp/audio';
import type { RenderedSound } from './renderSounds';

/** The loudness of a pad at levelDb 0. It leaves the headroom that a full mix needs. */
const REFERENCE_LOUDNESS_DB = -16;

function compilePattern(phrase: string, rootNote: number): Pattern {
    const { hits, stepCount } = parsePhrase(phrase);
    const steps = hits.map(({ stepIndex, articulation, notes, sliceId }) => {
        if (notes.length > 1) throw new Error(`Expected one note per step in "${phrase}"`);
        const note = notes.length === 0 ? null : ROOT_NOTE + notes[0] - rootNote;
        return createStep(stepIndex, { ...articulation, note, sliceId });
    });
    return { ...EMPTY_PATTERN, length: stepCount, steps };
}

export function compilePad(padSpec: PadSpec, { sound, spec, loudnessDb }: RenderedSound): Pad {
    const { role, levelDb, edits, sliceCount = 0, patterns } = padSpec;
    const defaults = createEmptyPad(0);
    const rootNote = (spec.notes?.[0] ?? ROOT_NOTE) + (edits?.tuneSemis ?? 0);
    const totalGainDb = REFERENCE_LOUDNESS_DB + levelDb - loudnessDb;
    // The fader stops at unity, so the sample's gain knob supplies any boost.
    const gainDb = Math.max(0, Math.ceil(totalGainDb));
    return {
        ...defaults,
        name: padSpec.name,
        color: ROLE_COLORS[role],
        sample: {
            ...createSample(sound),
            ...edits,
            gainDb,
            slices: sliceEqually(createSample(sound), sliceCount).slices,
        },
        playMode: padSpec.playMode ?? defaults.playMode,
        startMode: padSpec.startMode ?? (padSpec.playMode === 'loop' ? 'nextBar' : 'instant'),
        volume: Number(convertDbToGain(totalGainDb - gainDb).toFixed(3)),
        pan: padSpec.pan ?? defaults.pan,
        chokeGroup: padSpec.chokeGroup ?? defaults.chokeGroup,
        keyboardMode: spec.notes !== undefined,
        sends: padSpec.sends ?? defaults.sends,
        patterns: patterns
            ? VARIATION_NAMES.map((name) => compilePattern(patterns[name] ?? patterns.A, rootNote))
            : defaults.patterns,
    };
}
