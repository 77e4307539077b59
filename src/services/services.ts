import type { EngineHost, FileUri } from '@engine/EngineHost';
import type { AudioSession } from './audio-session/AudioSession';
import type { CatalogueClient } from './catalogue/CatalogueClient';
import type { Entitlements } from './entitlements/Entitlements';
import type { FileStore } from './files/FileStore';

/** What an entry point hands to the app. */
export interface Services {
    engineHost: EngineHost;
    audioSession: AudioSession;
    fileStore: FileStore;
    /** Resolves to null if the app ships no sound with this hash. */
    resolveBundledAudioUri: (hash: string) => Promise<FileUri | null>;
    entitlements: Entitlements;
    catalogueClient: CatalogueClient;
}

let installedServices: Services | null = null;

export function installServices(services: Services): void {
    installedServices = services;
}

export function getServices(): Services {
    if (!installedServices) throw new Error('getServices() was called before installServices()');
    return installedServices;
}
