/** What an offline render contains, and how a resampled loop goes onto a pad. */
import { SLOT_INDEXES } from '@/music/effects/effects';
import { describeSlotEffects, formatSlotName } from '@/music/effects/effectText';
import { getPadName, isPadExcludedBySolo, type Pad } from '@/music/pad';
import { assignSound, clearPad } from '@/music/padEdits';
import { PAD_INDEXES } from '@/music/padMask';
import { hasSteps } from '@/music/pattern';
import type { Sound } from '@/music/sample';
import type { Scene } from '@/music/scene';
import { updatePad, updateSample } from '@/music/sceneEdits';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import { convertGainToDb } from '@/utils/decibels';
import { capturePadStates, isPadOnInSection, type PadStates } from './song';

const MAX_SAMPLE_GAIN_DB = 24;

/** The pads that can sound without a touch: Loop pads, and pads with steps. */
export function listClockedPads(pads: Pad[]): number[] {
    return PAD_INDEXES.filter((padIndex) => {
        const pad = pads[padIndex];
        return pad.sample !== null && (pad.playMode === 'loop' || hasTrackSteps(pad));
    });
}

/** The pads that a section plays. */
export function listSectionPads(pads: Pad[], section: PadStates): number[] {
    return listClockedPads(pads).filter((padIndex) => {
        const pad = pads[padIndex];
        const playsAudioLoop = !hasTrackSteps(pad);
        const playsSteps = hasSteps(pad.patterns[section.variationIndexes[padIndex]]);
        return isPadOnInSection(section, pad, padIndex) && (playsAudioLoop || playsSteps);
    });
}

function listAudiblePads({ pads }: Scene, sections: PadStates[]): number[] {
    const playedIndexes = sections.flatMap((section) => listSectionPads(pads, section));
    return PAD_INDEXES.filter(
        (index) => playedIndexes.includes(index) && !isPadExcludedBySolo(pads, index),
    );
}

/** The pads that sound when Play is pressed. */
export function listPlayingPads(scene: Scene): number[] {
    return listAudiblePads(scene, [capturePadStates(scene)]);
}

export function listSongPads(scene: Scene): number[] {
    return listAudiblePads(
        scene,
        scene.song.map((entry) => scene.sections[entry.sectionIndex]),
    );
}

/** The scene in which Play sounds these pads and no others. */
export function isolatePads(scene: Scene, padIndexes: number[]): Scene {
    return {
        ...scene,
        activePadIndexes: padIndexes.filter((padIndex) => scene.pads[padIndex].playMode === 'loop'),
        pads: scene.pads.map((pad, padIndex) => ({
            ...pad,
            mute: !padIndexes.includes(padIndex),
            solo: false,
        })),
    };
}

interface Stem {
    kind: 'pad' | 'send';
    index: number;
    name: string;
}

/** One stem for each of the pads, and for each effect slot that they feed. */
export function listStems({ pads, effectSlots }: Scene, padIndexes: number[]): Stem[] {
    const fedSlotIndexes = SLOT_INDEXES.filter(
        (slotIndex) =>
            effectSlots[slotIndex][0].type !== 'none' &&
            padIndexes.some((padIndex) => pads[padIndex].sends[slotIndex] > 0),
    );
    const createPadStem = (index: number): Stem => ({
        kind: 'pad',
        index,
        name: `${String(index + 1).padStart(2, '0')} ${getPadName(pads[index])}`,
    });
    const createSlotStem = (index: number): Stem => ({
        kind: 'send',
        index,
        name: `${formatSlotName(index)} ${describeSlotEffects(effectSlots[index])}`,
    });
    return [...padIndexes.map(createPadStem), ...fedSlotIndexes.map(createSlotStem)];
}

/**
 * Resets the pad so that it plays the loop as it was heard: its effects and the master volume
 * are already in the audio, and must not apply a second time.
 */
export function assignResampledLoop(scene: Scene, padIndex: number, sound: Sound): Scene {
    const assigned = assignSound(clearPad(scene, padIndex), padIndex, sound);
    const gainDb = Math.min(convertGainToDb(1 / scene.masterVolume), MAX_SAMPLE_GAIN_DB);
    return updateSample(updatePad(assigned, padIndex, { volume: 1 }), padIndex, { gainDb });
}
