export interface IdleTimeout {
    signal: AbortSignal;
    /** Aborts `signal` if `operation` is still pending after the timeout. */
    waitFor<T>(operation: Promise<T>): Promise<T>;
}

/**
 * Times each wait for data, not the whole request, so a slow but steady download succeeds. The
 * signal also aborts with `callerSignal`, and when `request` fails, to close its connection.
 */
export async function runWithIdleTimeout<T>(
    timeoutMs: number,
    callerSignal: AbortSignal | undefined,
    request: (timeout: IdleTimeout) => Promise<T>,
): Promise<T> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    if (callerSignal?.aborted) abortRequest();
    callerSignal?.addEventListener('abort', abortRequest);
    try {
        return await request({
            signal: controller.signal,
            waitFor(operation) {
                const timer = setTimeout(abortRequest, timeoutMs);
                return operation.finally(() => clearTimeout(timer));
            },
        });
    } catch (error) {
        abortRequest();
        throw error;
    } finally {
        callerSignal?.removeEventListener('abort', abortRequest);
    }
}
