import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
    // Each window would preload the address bar's pages, at a second of CPU time per test.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    // This list replaces Playwright's, so it repeats the features that use the network
    // or change how pages load.
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
    return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []) {
    return {
        executablePath: findChromium(),
        args: [
            '--disable-quic',
            `--disable-features=${DISABLED_FEATURES.join(',')}`,
            ...extraArguments,
        ],
    };
}
