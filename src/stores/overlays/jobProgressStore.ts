import type { JobOptions } from '@engine/EngineHost';
import { create } from 'zustand';

/** A job that ends sooner shows no dialog, which would only flicker. */
const DIALOG_DELAY_MS = 300;

interface RunningJob {
    title: string;
    fraction: number;
    isVisible: boolean;
    controller: AbortController;
}

const useJobProgressStore = create(() => ({ jobs: [] as RunningJob[] }));

function updateJobs(update: (jobs: RunningJob[]) => RunningJob[]): void {
    useJobProgressStore.setState(({ jobs }) => ({ jobs: update(jobs) }));
}

export function useVisibleJob(): RunningJob | undefined {
    return useJobProgressStore(({ jobs }) => jobs.find((job) => job.isVisible));
}

export function useIsJobVisible(): boolean {
    return useJobProgressStore(({ jobs }) => jobs.some((job) => job.isVisible));
}

/**
 * Runs `runJob` under a dialog with progress and Cancel. Resolves to null if it rejects after
 * Cancel; any other rejection propagates.
 */
export async function runWithProgress<Result>(
    title: string,
    runJob: (options: Required<JobOptions>) => Promise<Result>,
): Promise<Result | null> {
    const controller = new AbortController();
    const updateJob = (changes: Partial<RunningJob>) =>
        updateJobs((jobs) =>
            jobs.map((job) => (job.controller === controller ? { ...job, ...changes } : job)),
        );
    updateJobs((jobs) => [...jobs, { title, fraction: 0, isVisible: false, controller }]);
    const timer = setTimeout(() => updateJob({ isVisible: true }), DIALOG_DELAY_MS);
    // Cancel frees the screen at once, even if the job is slow to stop.
    controller.signal.addEventListener('abort', () => updateJob({ isVisible: false }));
    try {
        return await runJob({
            signal: controller.signal,
            onProgress: (fraction) => updateJob({ fraction }),
        });
    } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
    } finally {
        clearTimeout(timer);
        updateJobs((jobs) => jobs.filter((job) => job.controller !== controller));
    }
}
