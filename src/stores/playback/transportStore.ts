import { applyChanges } from '@/music/sceneEdits';
import { appendTap, calculateTappedBpm } from '@/music/tempo/tapTempo';
import { clampBpm } from '@/music/tempo/tempo';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { createGestureId } from '@/stores/editing/gestureIds';
import { editScene, type GestureId } from '@/stores/scenes/sceneStore';
import { create } from 'zustand';

const useTransportStore = create(() => ({ isTempoLocked: false, tapTimesMs: [] as number[] }));

let tapGestureId: GestureId | null = null;

export function useIsTempoLocked(): boolean {
    return useTransportStore((state) => state.isTempoLocked);
}

/** A Loop-sync take has a fixed length in frames, so the tempo must not move under it. */
export function setTempoLocked(isTempoLocked: boolean): void {
    useTransportStore.setState({ isTempoLocked });
}

export function setTempo(bpm: number, gestureId: GestureId | null = null): void {
    if (useTransportStore.getState().isTempoLocked) return;
    editScene((scene) => applyChanges(scene, { bpm: clampBpm(bpm) }), gestureId);
}

export function tapTempo(timeMs: number): void {
    const tapTimesMs = appendTap(useTransportStore.getState().tapTimesMs, timeMs);
    useTransportStore.setState({ tapTimesMs });
    const bpm = calculateTappedBpm(tapTimesMs);
    // A run of taps is one undo entry.
    if (bpm === null) tapGestureId = createGestureId();
    else setTempo(bpm, tapGestureId);
}

export function togglePlayback(): void {
    const isPlaying = readStatusValue('isPlaying') !== 0;
    sendCommands(isPlaying ? { type: 'stop' } : { type: 'play', hasCountIn: false });
}
