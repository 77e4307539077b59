/** What a position on an X/Y field means. The engine only ever sees the real units made here. */
import type { Effect } from '@/music/scene';
import { clampValue } from '@/utils/valueRange';
import type { Command } from '@engine/protocol/commands';
import { MIXER_COMMANDS } from '@engine/protocol/mixer';

type Range = { min: number; max: number };

/** From left to right, in zones of equal width. */
export const DELAY_TIMES = [
    { label: '1/32', beats: 1 / 8 },
    { label: '1/16 triplet', beats: 1 / 6 },
    { label: '1/16', beats: 1 / 4 },
    { label: '1/8 triplet', beats: 1 / 3 },
    { label: '1/8', beats: 1 / 2 },
    { label: '1/8 dotted', beats: 3 / 4 },
    { label: '1/4', beats: 1 },
    { label: '1/4 dotted', beats: 3 / 2 },
    { label: '1/2', beats: 2 },
];

const { setReverb, setDelay, setPhaser, setFilter, setDistortion } = MIXER_COMMANDS;

/** The filter is open within this distance of the centre, so that a finger can find it. */
const FILTER_OPEN_DISTANCE = 0.03;
const CLOSED_LOW_PASS_HZ = 80;
const CLOSED_HIGH_PASS_HZ = 8000;

function mapLinearly(position: number, { min, max }: Range): number {
    return min + position * (max - min);
}

/** Clamps the result, since the engine rejects a value that rounding took out of range. */
function mapExponentially(position: number, { min, max }: Range): number {
    return clampValue(min * (max / min) ** position, min, max);
}

export function getDelayTime(x: number) {
    return DELAY_TIMES[Math.min(Math.floor(x * DELAY_TIMES.length), DELAY_TIMES.length - 1)];
}

function getFilterCutoffs(x: number) {
    const travel = 0.5 - FILTER_OPEN_DISTANCE;
    return {
        lowPassHz: mapExponentially(x / travel, {
            min: CLOSED_LOW_PASS_HZ,
            max: setFilter.lowPassHz.max,
        }),
        highPassHz: mapExponentially(1 - (1 - x) / travel, {
            min: setFilter.highPassHz.min,
            max: CLOSED_HIGH_PASS_HZ,
        }),
    };
}

export function getEffectParameters({ type, x, y }: Effect) {
    switch (type) {
        case 'none':
            return { type: 'clearEffect' } as const;
        case 'reverb':
            return {
                type: 'setReverb',
                decaySeconds: mapExponentially(x, setReverb.decaySeconds),
                level: y,
            } as const;
        case 'delay':
            return {
                type: 'setDelay',
                beats: getDelayTime(x).beats,
                feedback: mapLinearly(y, setDelay.feedback),
            } as const;
        case 'phaser':
            return {
                type: 'setPhaser',
                rateHz: mapExponentially(x, setPhaser.rateHz),
                depth: y,
            } as const;
        case 'filter':
            return {
                type: 'setFilter',
                ...getFilterCutoffs(x),
                resonanceDb: mapLinearly(y, setFilter.resonanceDb),
            } as const;
        case 'distortion':
            return {
                type: 'setDistortion',
                driveDb: mapLinearly(x, setDistortion.driveDb),
                toneHz: mapExponentially(y, setDistortion.toneHz),
            } as const;
    }
}

export function createEffectCommand(
    slotIndex: number,
    chainIndex: number,
    effect: Effect,
): Command {
    return { ...getEffectParameters(effect), slotIndex, chainIndex };
}
