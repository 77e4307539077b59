import { CrashScreen } from '@/components/frame/CrashScreen';

export { RetryScreen as ErrorBoundary } from '@/components/frame/CrashScreen';
export { RootLayout as default } from '@/components/frame/RootLayout';

export const unstable_settings = {
    // A route that is opened by its address gets the tabs beneath it, so Back leads to the pads.
    anchor: '(tabs)',
    screenErrorBoundary: CrashScreen,
};
