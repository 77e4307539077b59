/** Export and Resample. Each resolves to whether it completed. */
import { assignResampledLoop, isolatePads } from '@/music/bounce';
import { getPadName } from '@/music/pad';
import type { Scene } from '@/music/scene';
import { exportMix, exportStems, renderLoopSound } from '@/services/audio/exportAudio';
import type { RenderRange } from '@/services/audio/renderScene';
import { saveFile } from '@/services/sharing/saveFile';
import { shareFile } from '@/services/sharing/shareFile';
import { requestConfirmation } from './dialogStore';
import { requireFullEdition } from './editionGate';
import { getIsFullEdition } from './editionStore';
import { runWithProgress } from './jobProgressStore';
import { addLibrarySounds, createSoundName } from './libraryStore';
import { showNotice } from './noticeStore';
import { editWithinLimit } from './padAssignment';
import { runSceneAction } from './sceneFailures';
import { getSceneSnapshot } from './sceneSnapshot';
import { createOpenSceneCheck } from './sceneStore';
import { selectPad } from './selectionStore';

export type ExportContent = 'mix' | 'stems';

export async function exportAudio(
    range: RenderRange,
    content: ExportContent,
    delivery: 'save' | 'share',
): Promise<boolean> {
    const scene = getSceneSnapshot();
    if (!(await requireFullEdition('exportAudio'))) return false;
    return runSceneAction('Audio could not be exported', async () => {
        const writeFile = content === 'mix' ? exportMix : exportStems;
        const file = await runWithProgress('Exporting audio', (options) =>
            writeFile(scene, range, options),
        );
        if (!file) return false;
        if (delivery === 'share') return shareFile(file).then(() => true);
        const isSaved = await saveFile(file);
        if (isSaved) showNotice(`Exported “${scene.name}”`);
        return isSaved;
    });
}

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
