import { PAD_COUNT } from '@engine/protocol/limits';

export const PAD_INDEXES = Array.from({ length: PAD_COUNT }, (_, padIndex) => padIndex);

export function encodePadMask(padIndexes: readonly number[]): number {
    return padIndexes.reduce((mask, padIndex) => mask | (1 << padIndex), 0);
}

export function decodePadMask(padMask: number): number[] {
    return PAD_INDEXES.filter((padIndex) => (padMask & (1 << padIndex)) !== 0);
}
