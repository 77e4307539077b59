import type { Sample } from '@/music/sample';
import type { Scene } from '@/music/scene';
import { type SceneEdit, updatePad } from '@/music/sceneEdits';
import { applySampleEdit } from '@/music/slicer/slicePattern';
import { createTestHost } from '../support/testHost';
import { runWithTestAudio } from '../support/testScenes';
import { installTestServices } from '../support/testServices';

/** Runs `analyze` with services that find the audio of test samples. */
export function runAnalysis<Result>(analyze: () => Promise<Result>): Promise<Result> {
    return runWithTestAudio((resolveAudioUri) => {
        const resolveBundledAudioUri = async (hash: string) => resolveAudioUri(hash);
        installTestServices({ engineHost: createTestHost(), resolveBundledAudioUri });
        return analyze();
    });
}

export function getSample(scene: Scene, padIndex = 0): Sample {
    const { sample } = scene.pads[padIndex];
    if (!sample) throw new Error(`Expected a sample at padIndex ${padIndex}`);
    return sample;
}

/** Edits a pad's sample as the editor does. */
export function createSampleEdit(edit: (sample: Sample) => Sample, padIndex = 0): SceneEdit {
    return (scene) =>
        updatePad(scene, padIndex, (pad) => applySampleEdit(pad, edit(getSample(scene, padIndex))));
}

export function listSliceStarts({ slices }: Sample): number[] {
    return slices.map(({ startFrame }) => startFrame);
}
