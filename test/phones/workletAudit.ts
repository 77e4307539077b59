/**
 * Finds code that works in a browser or in Jest, where there is one JavaScript thread, and fails on
 * a phone's UI thread. Import it before the app, so that it sees each worklet being created.
 */
import { jest } from '@jest/globals';
import path from 'node:path';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import * as worklets from 'react-native-worklets';

/** What the worklets Babel plugin attaches to a function. */
interface Worklet {
    __closure: Record<string, unknown>;
    __workletHash: number;
    __initData: { code: string; location: string };
}

/** Their phone builds are worklets, but the builds that Jest loads need not be. */
const LIBRARY_EXPORTS: unknown[] = [...Object.values(reanimated), ...Object.values(worklets)];

const GESTURE_TYPES = ['Fling', 'LongPress', 'Manual', 'Native', 'Pan', 'Pinch', 'Tap'] as const;
const gestureFactories = GESTURE_TYPES.map((type) => jest.spyOn(Gesture, type));
const createdWorklets: Worklet[] = [];

// eslint-disable-next-line no-extend-native -- The plugin's assignment is the only hook there is.
Object.defineProperty(Function.prototype, '__closure', {
    set(this: Worklet, value) {
        Object.defineProperty(this, '__closure', { value, writable: true, enumerable: true });
        createdWorklets.push(this);
    },
});

function isCallableOnUiThread(value: unknown): boolean {
    return (
        worklets.isWorkletFunction(value) ||
        (value !== undefined && LIBRARY_EXPORTS.includes(value))
    );
}

/** Functions are copyable, as handles for scheduleOnRN. */
function isCopyable(value: unknown): boolean {
    if (typeof value !== 'object' || value === null || reanimated.isSharedValue(value)) return true;
    if (value instanceof Map || value instanceof Set || ArrayBuffer.isView(value)) return true;
    const isPlain = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    return isPlain && !('$$typeof' in value) && Object.values(value).every(isCopyable);
}

function describeCaptureFault(code: string, name: string, value: unknown): string | null {
    if (isCallableOnUiThread(value)) return null;
    if (!isCopyable(value)) return `captures ${name}, which cannot be copied to the UI thread`;
    const body = code.slice(code.indexOf('this.__closure'));
    for (const [, memberPath] of body.matchAll(
        new RegExp(`(?<![.\\w])${name}((?:\\.\\w+)*)\\(`, 'g'),
    )) {
        const members = memberPath.split('.').slice(1);
        const owner = members.slice(0, -1).reduce((object, key) => Object(object)[key], value);
        const methodName = members.at(-1);
        if (
            methodName &&
            (reanimated.isSharedValue(owner) || !Object.hasOwn(Object(owner), methodName))
        )
            continue;
        if (!isCallableOnUiThread(methodName ? Object(owner)[methodName] : owner)) {
            return `calls ${name}${memberPath}, which is not a worklet, or is declared after it`;
        }
    }
    const isPassedOn = new RegExp(`(?<!scheduleOnRN)[(,]${name}[,)]`).test(body);
    return typeof value === 'function' && isPassedOn
        ? `passes on ${name}, which is not a worklet`
        : null;
}

function listClosureFaults({ __closure, __initData: { code, location } }: Worklet): string[] {
    return Object.entries(__closure).flatMap(([name, value]) => {
        const fault = describeCaptureFault(code, name, value);
        return fault ? [`A worklet in ${location} ${fault}`] : [];
    });
}

/** One callback that is not a worklet moves the whole gesture to the JS thread. */
function listGestureFaults({ handlers }: GestureType): string[] {
    return Object.values(handlers)
        .filter((handler) => typeof handler === 'function' && !isCallableOnUiThread(handler))
        .map(
            (handler) =>
                `A gesture without runOnJS has a callback that is not a worklet: ${handler}`,
        );
}

/** Covers the worklets and gestures created since the last call. */
export function listUiThreadFaults(sourceDirectory: string): string[] {
    const gestures = gestureFactories.flatMap((factory) =>
        factory.mock.results.splice(0).map(({ value }) => value as GestureType),
    );
    // The plugin turns these into worklets too, but they never leave the JS thread.
    const jsThreadHashes = new Set(
        gestures
            .filter(({ config }) => config.runOnJS)
            .flatMap(({ handlers }) => Object.values(handlers))
            .map((handler) => (handler as Partial<Worklet>).__workletHash),
    );
    const faults = [
        ...createdWorklets
            .splice(0)
            .filter((worklet) =>
                worklet.__initData.location.startsWith(path.resolve(sourceDirectory)),
            )
            .filter((worklet) => !jsThreadHashes.has(worklet.__workletHash))
            .flatMap(listClosureFaults),
        ...gestures.filter(({ config }) => !config.runOnJS).flatMap(listGestureFaults),
    ];
    return [...new Set(faults)];
}
