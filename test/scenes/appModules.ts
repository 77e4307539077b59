/** What launchApp() loads afresh. */
export * from '@/services/audio-files/audioFiles';
export * from '@/services/audio-files/garbageCollection';
export * from '@/services/audio/engine';
export * from '@/services/scenes/draft';
export * from '@/services/services';
export * from '@/stores/editionGate';
export * from '@/stores/editionStore';
export * from '@/stores/engineSync';
export * from '@/stores/sampleLoadStore';
export * from '@/stores/sceneActions';
export * from '@/stores/sceneDraft';
export * from '@/stores/sceneLibrary';
export * from '@/stores/sceneSaving';
export * from '@/stores/sceneStartup';
export * from '@/stores/sceneStore';
export * from '@/stores/sceneTransfer';
