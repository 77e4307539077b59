/** Takes V8 heap snapshots, as JSON text. Each collects its thread's garbage first. */
import type { CDPSession } from '@playwright/test';

const SNAPSHOT_COMMAND = { id: 1, method: 'HeapProfiler.takeHeapSnapshot' } as const;
const CHUNK_EVENT = 'HeapProfiler.addHeapSnapshotChunk';

export interface ThreadSnapshot {
    /** 'page', 'worker' or 'worklet'. */
    threadType: string;
    json: string;
}

export async function takePageSnapshot(pageSession: CDPSession): Promise<string> {
    const chunks: string[] = [];
    pageSession.on(CHUNK_EVENT, ({ chunk }) => chunks.push(chunk));
    await pageSession.send(SNAPSHOT_COMMAND.method);
    return chunks.join('');
}

/**
 * Playwright has no session for a worker or a worklet, so the messages go through the page's.
 * Resolves to null if the thread ends first, as the worklet of a closed AudioContext may.
 */
function takeChildSnapshot(pageSession: CDPSession, sessionId: string): Promise<string | null> {
    const chunks: string[] = [];
    return new Promise((resolve, reject) => {
        pageSession.on('Target.receivedMessageFromTarget', (event) => {
            if (event.sessionId !== sessionId) return;
            const { id, error, method, params } = JSON.parse(event.message);
            if (method === CHUNK_EVENT) chunks.push(params.chunk);
            else if (error) reject(new Error(error.message));
            else if (id === SNAPSHOT_COMMAND.id) resolve(chunks.join(''));
        });
        pageSession.on('Target.detachedFromTarget', (event) => {
            if (event.sessionId === sessionId) resolve(null);
        });
        const message = JSON.stringify(SNAPSHOT_COMMAND);
        pageSession
            .send('Target.sendMessageToTarget', { sessionId, message })
            .catch(() => resolve(null));
    });
}

/** Covers the page, its workers and its audio worklets. Detach `pageSession` afterwards. */
export async function takeHeapSnapshots(pageSession: CDPSession): Promise<ThreadSnapshot[]> {
    const snapshots = [{ threadType: 'page', json: await takePageSnapshot(pageSession) }];
    const threadTypesBySessionId = new Map<string, string>();
    pageSession.on('Target.attachedToTarget', ({ sessionId, targetInfo }) =>
        threadTypesBySessionId.set(sessionId, targetInfo.type),
    );
    await pageSession.send('Target.setAutoAttach', {
        autoAttach: true,
        waitForDebuggerOnStart: false,
    });
    for (const [sessionId, threadType] of threadTypesBySessionId) {
        const json = await takeChildSnapshot(pageSession, sessionId);
        if (json) snapshots.push({ threadType, json });
    }
    return snapshots;
}
