import { jest } from '@jest/globals';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const createAsyncMock = <Result>(result: Result) =>
    jest.fn(async (..._arguments: unknown[]) => result);

function createModule<Functions extends object>(functions: Functions) {
    const emitter = new EventEmitter();
    return {
        ...functions,
        emit: (eventName: string, event?: object) => emitter.emit(eventName, event),
        addListener(eventName: string, listener: () => void) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
    };
}

/** Stands in for the Kotlin or Swift of the two local Expo modules. */
export function installNativeModules() {
    const isAndroid = Platform.OS === 'android';
    const modules = {
        AudioSession: createModule({
            getMicrophonePermission: createAsyncMock({ status: 'granted' }),
            requestMicrophonePermission: createAsyncMock({ status: 'granted' }),
            acquireFocus: createAsyncMock(true),
            releaseFocus: createAsyncMock(undefined),
            setKeepAwake: createAsyncMock(undefined),
            startRecordingService: isAndroid ? createAsyncMock(undefined) : undefined,
            stopRecordingService: isAndroid ? createAsyncMock(undefined) : undefined,
        }),
        StoreBilling: createModule({
            isOwned: createAsyncMock(false),
            getPrice: createAsyncMock('$4.99'),
            purchase: createAsyncMock('purchased'),
            syncPurchases: isAndroid ? undefined : createAsyncMock(undefined),
        }),
    };
    Object.assign(globalThis.expo.modules, modules);
    return modules;
}
