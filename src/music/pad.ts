import { ENUMS } from '@engine/protocol/enums';
import { CHOKE_GROUP_COUNT, EFFECT_SLOT_COUNT, VARIATION_COUNT } from '@engine/protocol/limits';
import { z } from 'zod';
import { nameSchema } from './name';
import { EMPTY_PATTERN, patternSchema } from './pattern';
import { sampleSchema } from './sample';

export const PAD_COLORS = [
    'red',
    'orange',
    'amber',
    'yellow',
    'lime',
    'green',
    'teal',
    'cyan',
    'blue',
    'indigo',
    'violet',
    'pink',
] as const;

export const DEFAULT_PAD_VOLUME = 0.8;

export const variationIndexSchema = z.int().min(0).lt(VARIATION_COUNT);

export const padSchema = z.object({
    /** Empty means that the pad shows its sample's name. */
    name: nameSchema,
    color: z.enum(PAD_COLORS),
    sample: sampleSchema.nullable(),
    playMode: z.enum(ENUMS.PlayMode),
    startMode: z.enum(ENUMS.StartMode),
    /** Linear gain. */
    volume: z.number().min(0).max(1),
    pan: z.number().min(-1).max(1),
    mute: z.boolean(),
    solo: z.boolean(),
    chokeGroup: z.int().min(1).max(CHOKE_GROUP_COUNT).nullable(),
    keyboardMode: z.boolean(),
    sends: z.array(z.number().min(0).max(1)).length(EFFECT_SLOT_COUNT),
    variationIndex: variationIndexSchema,
    patterns: z.array(patternSchema).length(VARIATION_COUNT),
});

export type Pad = z.infer<typeof padSchema>;
export type PadColor = Pad['color'];

export function createEmptyPad(padIndex: number): Pad {
    return {
        name: '',
        color: PAD_COLORS[padIndex % PAD_COLORS.length],
        sample: null,
        playMode: 'oneShot',
        startMode: 'instant',
        volume: DEFAULT_PAD_VOLUME,
        pan: 0,
        mute: false,
        solo: false,
        chokeGroup: null,
        keyboardMode: false,
        sends: Array.from({ length: EFFECT_SLOT_COUNT }, () => 0),
        variationIndex: 0,
        patterns: Array.from({ length: VARIATION_COUNT }, () => EMPTY_PATTERN),
    };
}

export function getPadName(pad: Pad): string {
    return pad.name || pad.sample?.name || 'Empty';
}

/** Whether another pad is soloed and this one is not. */
export function isPadExcludedBySolo(pads: Pad[], padIndex: number): boolean {
    return !pads[padIndex].solo && pads.some((pad) => pad.solo);
}

export function isPadSilenced(pads: Pad[], padIndex: number): boolean {
    return pads[padIndex].mute || isPadExcludedBySolo(pads, padIndex);
}
