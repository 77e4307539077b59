/** Plays scenes through the real engine, frame by frame. */
import { listSceneHashes, type Scene } from '@/music/scene';
import { createActivePadsCommand, createSceneCommands } from '@/music/sceneCommands';
import type { SceneEdit } from '@/music/sceneEdits';
import { loadSample } from '@engine/jobs/wavJobs';
import type { StereoAudio } from '@engine/node/createNodeHost';
import { type Command, encodeCommands } from '@engine/protocol/commands';
import { ENUMS } from '@engine/protocol/enums';
import { decodeEvents, type EngineEvent } from '@engine/protocol/events';
import { MAX_VELOCITY } from '@engine/protocol/limits';
import { MIXER_LATENCY_FRAMES } from '@engine/protocol/mixer';
import { STATUS_OFFSETS, type StatusField } from '@engine/protocol/status';
import { DEFAULT_SAMPLE_RATE } from './signals';
import { createTestHost } from './testHost';
import { runWithTestAudio } from './testScenes';

/** An edit may use only the samples that the scene had at the start. */
export type Action = Command | SceneEdit;
/** A frame, then the actions to apply before it is rendered. */
export type TimedActions = [frame: number, ...actions: Action[]];

export const PLAY: Command = { type: 'play', hasCountIn: false };
export const STOP: Command = { type: 'stop' };

export function pressPad(padIndex: number, velocity = MAX_VELOCITY): Command {
    return { type: 'pressPad', padIndex, velocity };
}

export function releasePad(padIndex: number): Command {
    return { type: 'releasePad', padIndex };
}

export function tapPad(padIndex: number): Command[] {
    return [pressPad(padIndex), releasePad(padIndex)];
}

interface PlayerOptions {
    sampleRate?: number;
    blockSize?: number;
}

export async function createScenePlayer(
    initialScene: Scene,
    { sampleRate = DEFAULT_SAMPLE_RATE, blockSize = 4096 }: PlayerOptions = {},
) {
    const host = createTestHost({ sampleRate });
    const hashes = listSceneHashes(initialScene);
    await runWithTestAudio((resolveAudioUri) =>
        Promise.all(hashes.map((hash, slot) => loadSample(host, resolveAudioUri(hash), slot))),
    );
    const getSlot = (hash: string) => hashes.indexOf(hash);
    const events: EngineEvent[] = [];
    host.subscribeToEvents((numbers) => events.push(...decodeEvents(numbers)));

    let scene = initialScene;
    function listCommands(action: Action): Command[] {
        if (typeof action !== 'function') return [action];
        const previousScene = scene;
        scene = action(scene);
        return createSceneCommands(previousScene, scene, getSlot);
    }
    function apply(...actions: Action[]): void {
        host.sendBatch(encodeCommands(actions.flatMap(listCommands)));
    }
    function readStatus(field: StatusField, index = 0): number {
        return host.readStatus()[STATUS_OFFSETS[field] + index];
    }
    apply(...createSceneCommands(null, scene, getSlot), createActivePadsCommand(scene));

    return {
        host,
        events,
        apply,
        readStatus,
        readPadState: (padIndex: number) => ENUMS.PadState[readStatus('padState', padIndex)],
        /** The audio is late by MIXER_LATENCY_FRAMES. */
        render: (frameCount: number) => host.render(frameCount, blockSize),
    };
}

export type ScenePlayer = Awaited<ReturnType<typeof createScenePlayer>>;

/** Removes the mixer's latency, so that a hit at frame N of the timeline is at index N. */
export async function renderTimeline(
    scene: Scene,
    frameCount: number,
    timeline: TimedActions[],
    options?: PlayerOptions,
): Promise<StereoAudio & { player: ScenePlayer }> {
    const player = await createScenePlayer(scene, options);
    const end: TimedActions = [frameCount + MIXER_LATENCY_FRAMES];
    const left = new Float32Array(end[0]);
    const right = new Float32Array(end[0]);
    let renderedFrameCount = 0;
    for (const [frame, ...actions] of [...timeline, end]) {
        const audio = player.render(frame - renderedFrameCount);
        left.set(audio.left, renderedFrameCount);
        right.set(audio.right, renderedFrameCount);
        renderedFrameCount = frame;
        player.apply(...actions);
    }
    return {
        left: left.subarray(MIXER_LATENCY_FRAMES),
        right: right.subarray(MIXER_LATENCY_FRAMES),
        player,
    };
}
