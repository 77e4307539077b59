import { listUiThreadFaults } from './workletAudit';

import { createAudioSession } from '@/services/audio-session/createAudioSession';
import { startApp } from '@/stores/startup';
import type { EngineHost } from '@engine/EngineHost';
import { createNodeHost } from '@engine/node/createNodeHost';
import { beforeAll, describe, expect, it, jest } from '@jest/globals';
import { createStoreEntitlements } from '@modules/store-billing/src/createStoreEntitlements';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { listRoutePaths } from '../../scripts/support/routes';
import { installTestServices } from '../support/testServices';
import { installNativeModules } from './nativeModules';

// The router's testing library installs a partial mock, which lacks hooks that the app uses.
jest.dontMock('react-native-reanimated');

/** Views that measure themselves nest this deep. */
const LAYOUT_PASS_COUNT = 3;

/** The wasm core, with the two methods that are worklets on a phone. */
function createWorkletHost(): EngineHost {
    const host = createNodeHost();
    return {
        ...host,
        sendCommand: (...numbers) => {
            'worklet';
            host.sendCommand(...numbers);
        },
        readStatus: () => {
            'worklet';
            return host.readStatus();
        },
    };
}

/** Jest has no layout engine, and many views draw nothing until they know their size. */
async function reportLayout() {
    const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 400 } };
    const views = screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.props.onLayout,
    );
    await act(async () => {
        for (const view of views) view.props.onLayout({ nativeEvent, persist() {} });
        await jest.advanceTimersByTimeAsync(50);
    });
}

beforeAll(async () => {
    jest.useFakeTimers();
    installNativeModules();
    installTestServices({
        engineHost: createWorkletHost(),
        audioSession: createAudioSession(),
        entitlements: createStoreEntitlements(),
        catalogueClient: {
            list: async () => [],
            download: () => Promise.reject(new Error('The catalogue is empty')),
        },
    });
    await startApp();
});

it('finds a worklet that calls a plain function', () => {
    const getPlainValue = () => 1;
    const callPlainFunction = () => {
        'worklet';
        return getPlainValue();
    };
    expect(callPlainFunction()).toBe(1);
    expect(listUiThreadFaults(__dirname)).toContainEqual(
        expect.stringContaining('calls getPlainValue'),
    );
});

describe.each([
    { width: 360, height: 640, routePaths: listRoutePaths() },
    { width: 800, height: 1280, routePaths: ['/'] },
])('at $width x $height', ({ width, height, routePaths }) => {
    it.each(routePaths)(
        'renders %s, with worklets that the UI thread can run',
        async (routePath) => {
            const logError = jest
                .spyOn(console, 'error')
                .mockClear()
                .mockImplementation(() => {});
            Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
            const app = renderRouter('src/app', { initialUrl: routePath });
            for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) await reportLayout();

            // Real files load after act() has returned.
            const errors = logError.mock.calls
                .map((call) => format(...call))
                .filter((text) => !text.includes('act('));
            expect(errors).toEqual([]);
            expect(app.getPathname()).toBe(routePath);
            // The tab frame, a screen or a sheet; the crash screen has none of these.
            expect(screen.queryAllByLabelText(/^(Scene menu|Back|Close)$/).length).toBeGreaterThan(
                0,
            );
            expect(listUiThreadFaults('src')).toEqual([]);
        },
    );
});
