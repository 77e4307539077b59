export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A failed task does not stop the next. */
export function createTaskQueue(): EnqueueTask {
    let lastTask: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = lastTask.then(task);
        // Dropping the value lets it be garbage collected.
        lastTask = Promise.allSettled([result]).then(() => undefined);
        return result;
    };
}
