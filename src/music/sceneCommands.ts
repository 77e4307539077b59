/** Translates the scene document into engine commands. */
import { createEffectCommand } from '@/music/effects/effectParameters';
import { getEnvelopeValues } from '@/music/samples/envelopeValues';
import { getSampleGain, getTuneSemitones } from '@/music/samples/sampleEdits';
import { areDeepEqual } from '@/utils/equality';
import type { Command } from '@engine/protocol/commands';
import { ENUMS } from '@engine/protocol/enums';
import { NONE } from '@engine/protocol/fields';
import { ROOT_NOTE } from '@engine/protocol/limits';
import type { Pad } from './pad';
import { encodePadMask, PAD_INDEXES } from './padMask';
import { createStep, getStepsPerBar, type Step } from './pattern';
import type { Sample } from './sample';
import type { Scene } from './scene';

/** Gives the engine slot of an audio file. It must answer for the hashes of both scenes. */
type SlotLookup = (hash: string) => number;

/**
 * The commands that make an engine that holds `previous` hold `next`. A null `previous` is a new
 * engine. The active pads are left out, since they are performance state.
 */
export function createSceneCommands(
    previous: Scene | null,
    next: Scene,
    getSlot: SlotLookup,
): Command[] {
    return [
        ...diffPart(previous, next, listGlobalCommands),
        ...diffPart(previous?.effectSlots, next.effectSlots, listEffectCommands),
        ...(previous ? listSwapCommands(previous.pads, next.pads) : []),
        ...next.pads.flatMap((pad, index) => diffPad(previous?.pads[index], pad, index, getSlot)),
        ...diffPart(previous?.sections, next.sections, listSectionCommands),
        ...diffPart(previous?.song, next.song, listSongCommands),
    ];
}

export function createActivePadsCommand(scene: Scene): Command {
    return { type: 'setActivePads', padMask: encodePadMask(scene.activePadIndexes) };
}

/** The settings that the engine changes by itself when a section starts. */
export function createSectionStateCommands({ pads }: Scene): Command[] {
    return pads.flatMap(({ mute, variationIndex }, padIndex): Command[] => [
        { type: 'setPadMute', padIndex, mute },
        { type: 'selectVariation', padIndex, variationIndex },
    ]);
}

/** `listCommands` must put the command for one setting at the same index for any part. */
function diffPart<Part>(
    previous: Part | null | undefined,
    next: Part,
    listCommands: (part: Part) => Command[],
): Command[] {
    if (previous === next) return [];
    const previousCommands = previous ? listCommands(previous) : [];
    return listCommands(next).filter(
        (command, index) => !areDeepEqual(command, previousCommands[index]),
    );
}

function listGlobalCommands(scene: Scene): Command[] {
    const stepsPerBar = scene.noteRepeat ? getStepsPerBar(scene.noteRepeat) : 0;
    return [
        { type: 'setTempo', bpm: scene.bpm },
        { type: 'setSwing', percent: scene.swing },
        { type: 'setMasterVolume', volume: scene.masterVolume },
        { type: 'setChanceSeed', seed: scene.chanceSeed },
        { type: 'setNoteRepeat', stepsPerBar },
    ];
}

function listEffectCommands(effectSlots: Scene['effectSlots']): Command[] {
    return effectSlots.flatMap((effects, slotIndex) =>
        effects.map((effect, chainIndex) => createEffectCommand(slotIndex, chainIndex, effect)),
    );
}

function listSectionCommands(sections: Scene['sections']): Command[] {
    return sections.flatMap((section, sectionIndex): Command[] => [
        {
            type: 'setSection',
            sectionIndex,
            activePadMask: encodePadMask(section.activePadIndexes),
            mutedPadMask: encodePadMask(section.mutedPadIndexes),
        },
        ...section.variationIndexes.map((variationIndex, padIndex): Command => {
            return { type: 'setSectionVariation', sectionIndex, padIndex, variationIndex };
        }),
    ]);
}

function listSongCommands(song: Scene['song']): Command[] {
    return [
        { type: 'setSongLength', entryCount: song.length },
        ...song.map((entry, entryIndex): Command => ({
            type: 'setSongEntry',
            entryIndex,
            ...entry,
        })),
    ];
}

/** Ignores the mute and the variation, which a section amends throughout the undo history. */
function isSamePad(a: Pad, b: Pad): boolean {
    return a.sample === b.sample && a.patterns === b.patterns;
}

/** Recognizes a swap, or its undo, so that what was playing plays on from its new pad. */
function listSwapCommands(previous: Pad[], next: Pad[]): Command[] {
    const changedIndexes = PAD_INDEXES.filter((index) => !isSamePad(previous[index], next[index]));
    const [firstIndex, secondIndex] = changedIndexes;
    const isSwap =
        changedIndexes.length === 2 &&
        isSamePad(previous[firstIndex], next[secondIndex]) &&
        isSamePad(previous[secondIndex], next[firstIndex]);
    return isSwap ? [{ type: 'swapPads', firstIndex, secondIndex }] : [];
}

function diffPad(previous: Pad | undefined, next: Pad, padIndex: number, getSlot: SlotLookup) {
    if (previous === next) return [];
    return [
        ...diffPart(previous, next, (pad) => listPadCommands(pad, padIndex, getSlot)),
        ...next.patterns.flatMap((_, index) => diffSteps(previous, next, padIndex, index)),
    ];
}

function listPadCommands(pad: Pad, padIndex: number, getSlot: SlotLookup): Command[] {
    const { playMode, startMode, keyboardMode } = pad;
    const chokeGroup = pad.chokeGroup ?? 0;
    return [
        { type: 'setPadMode', padIndex, playMode, startMode, chokeGroup, keyboardMode },
        createSampleCommand(pad.sample, padIndex, getSlot),
        ...listEnvelopeCommands(pad.sample, padIndex),
        { type: 'setPadLevel', padIndex, volume: pad.volume, pan: pad.pan },
        { type: 'setPadMute', padIndex, mute: pad.mute },
        { type: 'setPadSolo', padIndex, solo: pad.solo },
        ...pad.sends.map((level, slotIndex): Command => {
            return { type: 'setPadSend', padIndex, slotIndex, level };
        }),
        ...pad.patterns.map((pattern, variationIndex): Command => {
            const grid = { length: pattern.length, stepsPerBar: getStepsPerBar(pattern) };
            return { type: 'setPattern', padIndex, variationIndex, ...grid };
        }),
        { type: 'selectVariation', padIndex, variationIndex: pad.variationIndex },
    ];
}

const NO_SAMPLE = {
    sampleSlot: NONE,
    kind: 'oneShot',
    startFrame: 0,
    endFrame: 0,
    reversed: false,
    sourceBpm: 0,
    bars: 0,
    keepPitch: false,
    gain: 1,
    pan: 0,
    tuneSemitones: 0,
    attackMs: 0,
    decayMs: 0,
} as const;

function createSampleCommand(
    sample: Sample | null,
    padIndex: number,
    getSlot: SlotLookup,
): Command {
    if (!sample) return { type: 'setPadSample', padIndex, ...NO_SAMPLE };
    return {
        type: 'setPadSample',
        padIndex,
        sampleSlot: getSlot(sample.hash),
        kind: sample.kind,
        startFrame: sample.startFrame,
        endFrame: sample.endFrame,
        reversed: sample.reversed,
        sourceBpm: sample.sourceBpm ?? 0,
        bars: sample.bars ?? 0,
        keepPitch: sample.keepPitch,
        gain: getSampleGain(sample),
        pan: sample.pan,
        tuneSemitones: getTuneSemitones(sample),
        attackMs: sample.attackMs,
        decayMs: sample.decayMs,
    };
}

function listEnvelopeCommands(sample: Sample | null, padIndex: number): Command[] {
    return ENUMS.EnvelopeKind.flatMap((kind) => {
        // A one-shot keeps the lanes that it had as a loop, but doesn't show or play them.
        const points = sample?.kind === 'loop' ? sample.envelopes[kind] : [];
        return getEnvelopeValues(kind, points).map((value, stepIndex): Command => {
            return { type: 'setEnvelopeValue', padIndex, kind, stepIndex, value };
        });
    });
}

function diffSteps(previous: Pad | undefined, next: Pad, padIndex: number, variationIndex: number) {
    const getSteps = (pad?: Pad) => pad?.patterns[variationIndex].steps ?? [];
    const isUnchanged =
        getSteps(previous) === getSteps(next) &&
        previous?.keyboardMode === next.keyboardMode &&
        previous.sample?.slices === next.sample?.slices;
    if (isUnchanged) return [];

    const stepIndexes = new Set(
        [...getSteps(previous), ...getSteps(next)].map(({ index }) => index),
    );
    return diffPart(previous, next, (pad) => {
        const stepsByIndex = new Map(getSteps(pad).map((step) => [step.index, step]));
        return [...stepIndexes].map((index): Command => {
            const step = stepsByIndex.get(index) ?? createStep(index, { on: false });
            return { type: 'setStep', padIndex, variationIndex, ...getStepFields(step, pad) };
        });
    });
}

function getStepFields(step: Step, pad: Pad) {
    const slice = pad.sample?.slices.find(({ id }) => id === step.sliceId);
    return {
        stepIndex: step.index,
        isOn: step.on,
        velocity: step.velocity,
        accent: step.accent,
        note: pad.keyboardMode ? (step.note ?? ROOT_NOTE) : ROOT_NOTE,
        chancePercent: step.chancePercent,
        ratchetCount: step.ratchetCount,
        nudge: step.nudge,
        sliceStartFrame: slice?.startFrame ?? NONE,
        sliceEndFrame: slice?.endFrame ?? NONE,
    };
}
