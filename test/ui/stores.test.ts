import { beginGesture, endGesture } from '@/stores/editing/gestureIds';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { afterEach, describe, expect, it } from '@jest/globals';

describe('gesture ids', () => {
    afterEach(() => ['left', 'right'].forEach(endGesture));

    it('shares an id between overlapping gestures', () => {
        expect(beginGesture('left')).toBe(beginGesture('right'));
    });

    it('gives the next gesture a new id', () => {
        const firstId = beginGesture('left');
        endGesture('left');
        expect(beginGesture('left')).not.toBe(firstId);
    });
});

describe('runWithProgress', () => {
    it('propagates a failure that is not a cancellation', async () => {
        await expect(
            runWithProgress('Job', () => Promise.reject(new Error('ENOSPC'))),
        ).rejects.toThrow('ENOSPC');
    });
});
