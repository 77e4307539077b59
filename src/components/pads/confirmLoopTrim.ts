import type { Sample } from '@/music/sample';
import { requestConfirmation } from '@/stores/overlays/dialogStore';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';

export const TRIM_LOOP_LABEL = `Trim to ${MAX_LOOP_BARS} bars`;

/** Asks first if becoming a loop would move the sample's end handle. */
export async function confirmLoopTrim(
    sample: Sample | null,
    changedSample: Sample | null,
): Promise<boolean> {
    if (sample?.endFrame === changedSample?.endFrame) return true;
    return requestConfirmation({
        title: `Loops can be at most ${MAX_LOOP_BARS} bars`,
        message: 'This sample is longer. Trimming moves its end handle and keeps the file whole.',
        confirmLabel: TRIM_LOOP_LABEL,
    });
}
