import { VARIATION_NAMES } from '@/music/pattern';
import { createEmptyScene, type Scene, sceneSchema, type Section } from '@/music/scene';
import type { SceneSpec } from '../compose/sceneSpec';
import { compilePad } from './compilePad';
import { getRenderedSound, type RenderedSound } from './renderSounds';

/** Fixed, so that every build writes the same bytes. */
const CREATED_AT = '2027-01-01T00:00:00.000Z';

function findNameIndex(items: { name: string }[], name: string): number {
    const index = items.findIndex((item) => item.name === name);
    if (index < 0) throw new Error(`No pad or section is named "${name}"`);
    return index;
}

function compileSections({ sections, pads }: SceneSpec): Section[] {
    const findPadIndexes = (names: string[] = []) =>
        names.map((name) => findNameIndex(pads, name)).sort((first, second) => first - second);
    return Object.entries(sections).map(([name, { variation, loops, muted }]) => ({
        name,
        activePadIndexes: findPadIndexes(loops),
        mutedPadIndexes: findPadIndexes(muted),
        variationIndexes: pads.map(() => VARIATION_NAMES.indexOf(variation)),
    }));
}

export function compileScene(
    spec: SceneSpec,
    source: Scene['source'],
    sounds: RenderedSound[],
): Scene {
    const sections = compileSections(spec);
    const initialSection = sections[findNameIndex(sections, spec.initialSection)];
    return sceneSchema.parse({
        ...createEmptyScene({ id: spec.id, name: spec.name, createdAt: CREATED_AT }),
        source,
        bpm: spec.bpm,
        swing: spec.swing,
        pads: spec.pads.map((pad, padIndex) => ({
            ...compilePad(pad, getRenderedSound(sounds, pad.sound)),
            variationIndex: initialSection.variationIndexes[padIndex],
        })),
        activePadIndexes: initialSection.activePadIndexes,
        effectSlots: spec.effectSlots,
        sections,
        song: spec.song.map(([name, bars]) => ({
            sectionIndex: findNameIndex(sections, name),
            bars,
        })),
    } satisfies Scene);
}
