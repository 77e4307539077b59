/** The stores that a test loads afresh after launchApp(). */
export * from '@/stores/library/libraryStore';
export * from '@/stores/playback/audioLifecycle';
export * from '@/stores/playback/transportStore';
export * from '@/stores/recording/latencyCalibration';
export * from '@/stores/recording/microphoneStore';
export * from '@/stores/recording/recordingListStore';
export * from '@/stores/recording/sessionStore';
export * from '@/stores/recording/takePlacement';
export * from '@/stores/recording/takeStore';
export * from '@/stores/settingsStore';
