import type { EngineHost } from '@engine/EngineHost';

/** What an entry point hands to the app. */
export interface Services {
    engineHost: EngineHost;
}

let installedServices: Services | null = null;

export function installServices(services: Services): void {
    installedServices = services;
}

export function getServices(): Services {
    if (!installedServices) throw new Error('getServices() was called before installServices()');
    return installedServices;
}
