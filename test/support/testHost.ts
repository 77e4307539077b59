import { createNodeHost, type ManualHost } from '@engine/node/createNodeHost';

/** The one source of hosts for the suites that every host must pass. */
export function createTestHost({ sampleRate = 48_000 } = {}): ManualHost {
    return createNodeHost({ sampleRate });
}
