/** Catalogue downloads. They carry on when the user leaves the catalogue. */
import type { CatalogueScene } from '@/services/catalogue/CatalogueClient';
import { StorageFullError } from '@/services/files/FileStore';
import { getParentPath } from '@/services/files/paths';
import { discardTemporaryDirectory } from '@/services/files/temporaryFiles';
import { SceneFileError } from '@/services/scenes/sceneDocument';
import { getDownloadedSceneId } from '@/services/scenes/sceneIdentity';
import { getServices } from '@/services/services';
import { create } from 'zustand';
import { addSceneFile } from './sceneTransfer';

type Download = { status: 'running'; percent: number } | { status: 'failed'; message: string };

const useDownloadStore = create<Partial<Record<string, Download>>>(() => ({}));
const controllersByKey = new Map<string, AbortController>();

// Keyed by scene id: a remote key such as "constructor" would read from Object.prototype.
function setDownload(remoteKey: string, download: Download | undefined): void {
    useDownloadStore.setState({ [getDownloadedSceneId(remoteKey)]: download });
}

export function useDownload(remoteKey: string): Download | undefined {
    return useDownloadStore((downloads) => downloads[getDownloadedSceneId(remoteKey)]);
}

async function fetchAndStoreScene({ remoteKey, sizeBytes }: CatalogueScene, signal: AbortSignal) {
    const { catalogueClient, fileStore } = getServices();
    let shownPercent = 0;
    const reportProgress = (receivedBytes: number) => {
        const percent = Math.min(100, Math.floor((100 * receivedBytes) / sizeBytes));
        if (percent !== shownPercent) setDownload(remoteKey, { status: 'running', percent });
        shownPercent = percent;
    };
    const path = await catalogueClient.download(remoteKey, reportProgress, signal);
    try {
        const id = getDownloadedSceneId(remoteKey);
        await addSceneFile(fileStore.resolveUri(path), { id, source: 'downloaded' }, { signal });
    } finally {
        await discardTemporaryDirectory(getParentPath(path));
    }
}

function describeDownloadFailure(error: unknown): string {
    return error instanceof StorageFullError || error instanceof SceneFileError
        ? error.message
        : 'Download failed. Check your connection.';
}

export async function downloadScene(scene: CatalogueScene): Promise<void> {
    const { remoteKey } = scene;
    if (controllersByKey.has(remoteKey)) return;
    const controller = new AbortController();
    controllersByKey.set(remoteKey, controller);
    setDownload(remoteKey, { status: 'running', percent: 0 });
    try {
        await fetchAndStoreScene(scene, controller.signal);
        setDownload(remoteKey, undefined);
    } catch (error) {
        const failure: Download = { status: 'failed', message: describeDownloadFailure(error) };
        setDownload(remoteKey, controller.signal.aborted ? undefined : failure);
    } finally {
        controllersByKey.delete(remoteKey);
    }
}

export function cancelDownload(remoteKey: string): void {
    controllersByKey.get(remoteKey)?.abort();
}
