import { exportMix, exportStems } from '@/services/audio/exportAudio';
import type { RenderRange } from '@/services/audio/renderScene';
import { saveFile } from '@/services/sharing/saveFile';
import { shareFile } from '@/services/sharing/shareFile';
import { requireFullEdition } from '@/stores/editions/editionGate';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { runSceneAction } from '@/stores/scenes/sceneFailures';
import { getSceneSnapshot } from '@/stores/scenes/sceneSnapshot';

export type ExportContent = 'mix' | 'stems';

/** Resolves to whether the export completed. */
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
