import { getPadName } from '@/music/pad';
import type { Scene } from '@/music/scene';
import { assignResampledLoop, isolatePads } from '@/music/song/bounce';
import { renderLoopSound } from '@/services/audio/exportAudio';
import { editWithinLimit } from '@/stores/editing/padAssignment';
import { selectPad } from '@/stores/editing/selectionStore';
import { getIsFullEdition } from '@/stores/editions/editionStore';
import { addLibrarySounds, createSoundName } from '@/stores/library/libraryStore';
import { requestConfirmation } from '@/stores/overlays/dialogStore';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { runSceneAction } from '@/stores/scenes/sceneFailures';
import { getSceneSnapshot } from '@/stores/scenes/sceneSnapshot';
import { createOpenSceneCheck } from '@/stores/scenes/sceneStore';

interface ResampleRequest {
    /** Null is the master: whatever Play gives. */
    sourcePadIndexes: number[] | null;
    bars: number;
    targetPadIndex: number;
}

async function confirmTargetPad({ pads }: Scene, padIndex: number): Promise<boolean> {
    if (pads[padIndex].sample === null) return true;
    return requestConfirmation({
        title: `Replace “${getPadName(pads[padIndex])}”?`,
        message: `The new loop takes the place of the sound and the steps on pad ${padIndex + 1}.`,
        confirmLabel: 'Replace',
    });
}

/** Resolves to whether the loop is on its pad. */
export function resampleToPad({
    sourcePadIndexes,
    bars,
    targetPadIndex,
}: ResampleRequest): Promise<boolean> {
    return runSceneAction('Could not resample', async () => {
        const snapshot = getSceneSnapshot();
        const isSceneStillOpen = createOpenSceneCheck();
        if (!(await confirmTargetPad(snapshot, targetPadIndex))) return false;
        const source = sourcePadIndexes ? isolatePads(snapshot, sourcePadIndexes) : snapshot;
        const name = await createSoundName('Resample');
        const sound = await runWithProgress('Resampling', (options) =>
            renderLoopSound(source, { name, bars }, options),
        );
        if (!sound) return false;

        await addLibrarySounds([sound], { isTemporary: !getIsFullEdition() });
        if (!isSceneStillOpen()) {
            showNotice(`${sound.name} is in the library.`);
            return false;
        }
        const isAssigned = await editWithinLimit((scene) =>
            assignResampledLoop(scene, targetPadIndex, sound),
        );
        if (!isAssigned) return false;
        selectPad(targetPadIndex);
        showNotice(`“${sound.name}” is on pad ${targetPadIndex + 1}`);
        return true;
    });
}
