import { PAD_INDEXES } from '@/music/padMask';
import type { Sound } from '@/music/sample';
import { renameLibrarySound } from '@/stores/library/libraryStore';
import { stopPreview } from '@/stores/library/previewStore';
import { deleteLibrarySound } from '@/stores/library/soundDeletion';
import { requestChoice, requestConfirmation } from '@/stores/overlays/dialogStore';
import { requestName } from '@/stores/overlays/namePrompt';
import { showErrorNotice } from '@/stores/overlays/noticeStore';
import { listSoundUses } from '@/stores/scenes/sceneLibrary';
import { getScene } from '@/stores/scenes/sceneStore';

async function renameSound(sound: Sound): Promise<void> {
    const name = await requestName({
        title: 'Rename sample',
        label: 'Sample name',
        initialValue: sound.name,
    });
    if (name !== null) await renameLibrarySound(sound.hash, name);
}

async function describeUses(hash: string): Promise<string> {
    const { id, name, pads } = getScene();
    const storedUses = await listSoundUses(hash);
    const savedPadIndexes = storedUses.find((use) => use.sceneId === id)?.padIndexes;
    const openSceneUse = {
        sceneName: name,
        padIndexes: PAD_INDEXES.filter(
            (index) => pads[index].sample?.hash === hash || savedPadIndexes?.includes(index),
        ),
    };
    const uses = [openSceneUse, ...storedUses.filter((use) => use.sceneId !== id)];
    const lines = uses
        .filter((use) => use.padIndexes.length > 0)
        .map(({ sceneName, padIndexes }) => {
            const padNumbers = padIndexes.map((padIndex) => padIndex + 1).join(', ');
            return `${sceneName}: ${padIndexes.length > 1 ? 'pads' : 'pad'} ${padNumbers}`;
        });
    if (lines.length === 0) return 'No pad uses it. This cannot be undone.';
    return ['These pads use it and will be cleared:', ...lines, 'This cannot be undone.'].join(
        '\n',
    );
}

async function deleteSound({ hash, name }: Sound): Promise<void> {
    const isConfirmed = await requestConfirmation({
        title: `Delete “${name}”?`,
        message: await describeUses(hash),
        confirmLabel: 'Delete',
        isDestructive: true,
    });
    if (!isConfirmed) return;
    stopPreview();
    await deleteLibrarySound(hash);
}

export async function openSoundMenu(sound: Sound): Promise<void> {
    const choice = await requestChoice({
        title: sound.name,
        choices: [
            { value: 'rename', label: 'Rename', variant: 'secondary' },
            { value: 'delete', label: 'Delete sample', variant: 'destructive' },
        ],
    });
    try {
        if (choice === 'rename') await renameSound(sound);
        if (choice === 'delete') await deleteSound(sound);
    } catch (error) {
        showErrorNotice(error);
    }
}
