/** The stores that a test loads afresh after launchApp(). */
export * from '@/stores/audioLifecycle';
export * from '@/stores/latencyCalibration';
export * from '@/stores/libraryStore';
export * from '@/stores/microphoneStore';
export * from '@/stores/recordingListStore';
export * from '@/stores/sessionStore';
export * from '@/stores/settingsStore';
export * from '@/stores/takeStore';
export * from '@/stores/transportStore';
