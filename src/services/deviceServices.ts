import { createEngineHost } from '@engine/createEngineHost';
import { resolveBundledAudioUri } from './audio-files/bundledAudio';
import { createAudioSession } from './audio-session/createAudioSession';
import { createFileStore } from './files/createFileStore';

/** The services that reach nothing beyond the device, and so are the same for every entry. */
export function createDeviceServices() {
    return {
        engineHost: createEngineHost(),
        audioSession: createAudioSession(),
        fileStore: createFileStore(),
        resolveBundledAudioUri,
    };
}
