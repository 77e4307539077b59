export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';
export { RootLayout as default } from '@/components/frame/RootLayout';

// A route that is opened by its address gets the tabs beneath it, so Back leads to the pads.
export const unstable_settings = { anchor: '(tabs)' };
