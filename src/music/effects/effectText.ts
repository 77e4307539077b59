/** The names and values of effects, as the user reads them. */
import type { Effect, EffectSlot } from '@/music/scene';
import { formatPercent } from '@/utils/formatLevels';
import type { EffectType } from '@engine/protocol/enums';
import { MIXER_COMMANDS } from '@engine/protocol/mixer';
import { getDelayTime, getEffectParameters } from './effectParameters';

export const EFFECT_NAMES: Record<EffectType, string> = {
    none: 'None',
    reverb: 'Reverb',
    delay: 'Delay',
    phaser: 'Phaser',
    filter: 'Filter',
    distortion: 'Distortion',
};

export function formatSlotName(slotIndex: number): string {
    return `Send ${slotIndex + 1}`;
}

export function describeSlotEffects(slot: EffectSlot): string {
    const effects = slot.filter((effect) => effect.type !== 'none');
    return effects.map((effect) => EFFECT_NAMES[effect.type]).join(' + ') || 'Empty';
}

function formatFrequency(hertz: number): string {
    return hertz < 999.5 ? `${Math.round(hertz)} Hz` : `${(hertz / 1000).toFixed(1)} kHz`;
}

function formatCutoff({ lowPassHz, highPassHz }: { lowPassHz: number; highPassHz: number }) {
    const ranges = MIXER_COMMANDS.setFilter;
    if (lowPassHz < ranges.lowPassHz.max) return `Low-pass ${formatFrequency(lowPassHz)}`;
    if (highPassHz > ranges.highPassHz.min) return `High-pass ${formatFrequency(highPassHz)}`;
    return 'Open';
}

/** Each axis's name and current value. Null for an empty position. */
export function describeEffectAxes(effect: Effect) {
    const parameters = getEffectParameters(effect);
    switch (parameters.type) {
        case 'clearEffect':
            return null;
        case 'setReverb':
            return {
                x: { name: 'Size', valueText: `${parameters.decaySeconds.toFixed(1)} s` },
                y: { name: 'Level', valueText: formatPercent(parameters.level) },
            };
        case 'setDelay':
            return {
                x: { name: 'Time', valueText: getDelayTime(effect.x).label },
                y: { name: 'Feedback', valueText: formatPercent(parameters.feedback) },
            };
        case 'setPhaser':
            return {
                x: { name: 'Rate', valueText: `${parameters.rateHz.toFixed(2)} Hz` },
                y: { name: 'Depth', valueText: formatPercent(parameters.depth) },
            };
        case 'setFilter':
            return {
                x: { name: 'Cutoff', valueText: formatCutoff(parameters) },
                y: { name: 'Resonance', valueText: `${parameters.resonanceDb.toFixed(1)} dB` },
            };
        case 'setDistortion':
            return {
                x: { name: 'Drive', valueText: `${parameters.driveDb.toFixed(1)} dB` },
                y: { name: 'Tone', valueText: formatFrequency(parameters.toneHz) },
            };
    }
}
