/**
 * Renders a scene offline to 24-bit 48 kHz stereo WAVs, without disturbing playback. The host is a
 * parameter, so that scripts can call.
 */
import { getBarsSeconds } from '@/music/samples/loops';
import { listSceneHashes, type Scene } from '@/music/scene';
import { createActivePadsCommand, createSceneCommands } from '@/music/sceneCommands';
import { capturePadStates, countSongBars } from '@/music/song/song';
import { estimateTailSeconds } from '@/music/song/tails';
import type { FileUri, JobOptions } from '@engine/EngineHost';
import { type JobHost, runJob } from '@engine/jobs/runJob';
import { type Command, encodeCommands } from '@engine/protocol/commands';
import { FILE_LIMITS, MAX_OFFLINE_FRAMES } from '@engine/protocol/jobs';
import { PAD_COUNT } from '@engine/protocol/limits';

const SAMPLE_RATE = FILE_LIMITS.RECORDING_SAMPLE_RATE;
const MAX_SONG_TAIL_SECONDS = 60;
/** Passes before the one that is kept give it their tails, up to this length. */
const MAX_LOOP_TAIL_SECONDS = 16;
/** -0.1 dBFS. */
const MAX_STEM_PEAK = 0.988;
/** -120 dBFS: above the rounding residue that an open filter leaves in its stem. */
const MIN_STEM_PEAK = 1e-6;
/** The share of the progress bar that is left for a second pass over stems that clipped. */
const SECOND_PASS_SHARE = 0.2;

export type RenderRange =
    /** What Play gives, cut off at the last bar line. */
    | { kind: 'bars'; bars: number }
    /** What Play gives, as a seamless loop with its tail wrapped to the start and its tempo stated. */
    | { kind: 'loop'; bars: number }
    /** The whole song and its tail. It must have an entry. */
    | { kind: 'song' };

interface RenderRequest {
    scene: Scene;
    range: RenderRange;
    resolveAudioUri: (hash: string) => FileUri | Promise<FileUri>;
}

interface StemFile {
    /** A pad's whole post-fader signal, or what an effect slot changes. */
    kind: 'pad' | 'send';
    index: number;
    uri: FileUri;
}

/** The message is for the user. */
export class RenderTooLongError extends Error {
    override name = 'RenderTooLongError';

    constructor() {
        super(`An export can be at most ${FILE_LIMITS.MAX_SESSION_SECONDS / 3600} hours long.`);
    }
}

interface RenderPlan {
    scene: Scene;
    startCommands: Command[];
    frameCount: number;
    skippedFrameCount?: number;
    maxTailFrames?: number;
    loopBars?: number;
}

/** Writes the master, after the limiter. Mute pads in the scene to leave them out. */
export async function renderMix(
    host: JobHost,
    request: RenderRequest,
    outputUri: FileUri,
    options?: JobOptions,
): Promise<{ frames: number; peak: number }> {
    const output = { uris: [outputUri], stemMask: 0, gain: 1 };
    const { frames, peaks } = await runRenderJob(host, request, output, options);
    return { frames, peak: peaks[0] };
}

/**
 * Writes aligned stems of equal length. All 20 add up to the mix before the limiter times `gain`,
 * which is 1 unless a stem would clip.
 */
export async function renderStems<Stem extends StemFile>(
    host: JobHost,
    request: RenderRequest,
    stems: Stem[],
    { signal, onProgress }: JobOptions = {},
): Promise<{ frames: number; gain: number; audibleStems: Stem[] }> {
    const getBit = ({ kind, index }: StemFile) => 1 << (kind === 'pad' ? index : PAD_COUNT + index);
    const sortedStems = [...stems].sort((a, b) => getBit(a) - getBit(b));
    const uris = sortedStems.map((stem) => stem.uri);
    const stemMask = stems.reduce((mask, stem) => mask | getBit(stem), 0);
    function renderPass(gain: number, progressStart: number, progressShare: number) {
        const reportProgress = (fraction: number) =>
            onProgress?.(progressStart + fraction * progressShare);
        const options = { signal, onProgress: reportProgress };
        return runRenderJob(host, request, { uris, stemMask, gain }, options);
    }

    const { frames, peaks } = await renderPass(1, 0, 1 - SECOND_PASS_SHARE);
    const highestPeak = Math.max(...peaks);
    const gain = highestPeak > 1 ? MAX_STEM_PEAK / highestPeak : 1;
    if (gain < 1) await renderPass(gain, 1 - SECOND_PASS_SHARE, SECOND_PASS_SHARE);
    return {
        frames,
        gain,
        audibleStems: sortedStems.filter((_, index) => peaks[index] > MIN_STEM_PEAK),
    };
}

async function runRenderJob(
    host: JobHost,
    { scene, range, resolveAudioUri }: RenderRequest,
    { uris, stemMask, gain }: { uris: FileUri[]; stemMask: number; gain: number },
    options?: JobOptions,
) {
    const plan = planRender(scene, range);
    const { frameCount, skippedFrameCount = 0, maxTailFrames = 0, loopBars = 0 } = plan;
    if (frameCount > MAX_OFFLINE_FRAMES) throw new RenderTooLongError();

    const hashes = listSceneHashes(scene);
    const inputUris = await Promise.all(hashes.map((hash) => resolveAudioUri(hash)));
    const sceneCommands = createSceneCommands(null, plan.scene, (hash) => hashes.indexOf(hash));
    const trailingNumbers = encodeCommands([...sceneCommands, ...plan.startCommands]);
    const lengths = { frameCount, skippedFrameCount, maxTailFrames, loopBars };
    const { numbers } = await runJob(
        host,
        { type: 'renderScene', stemMask, gain, bpm: scene.bpm, ...lengths },
        { inputUris, outputUris: uris, trailingNumbers },
        options,
    );
    const [frames, ...peaks] = numbers;
    return { frames, peaks };
}

function countFrames(bars: number, bpm: number): number {
    return Math.round(getBarsSeconds(bars, bpm) * SAMPLE_RATE);
}

function planRender(scene: Scene, range: RenderRange): RenderPlan {
    if (range.kind === 'loop') return planLoop(scene, range.bars);
    if (range.kind === 'bars') {
        return {
            scene,
            startCommands: [createActivePadsCommand(scene), { type: 'play', hasCountIn: false }],
            frameCount: countFrames(range.bars, scene.bpm),
        };
    }
    return {
        scene,
        startCommands: [{ type: 'playSong', entryIndex: 0 }],
        frameCount: countFrames(countSongBars(scene.song), scene.bpm),
        maxTailFrames: MAX_SONG_TAIL_SECONDS * SAMPLE_RATE,
    };
}

/** Plays the same bars again and again, as a song of one section, and keeps a late pass. */
function planLoop(scene: Scene, bars: number): RenderPlan {
    const frameCount = countFrames(bars, scene.bpm);
    const tailSeconds = Math.min(estimateTailSeconds(scene), MAX_LOOP_TAIL_SECONDS);
    const warmUpPassCount = Math.max(Math.ceil((tailSeconds * SAMPLE_RATE) / frameCount), 1);
    const section = { name: '', ...capturePadStates(scene) };
    // One more pass follows the kept one, because its first step may be nudged into it.
    const song = Array.from({ length: warmUpPassCount + 2 }, () => ({ sectionIndex: 0, bars }));
    // Within 0.002% of the scene's tempo, and makes each pass a whole number of frames.
    const bpm = (getBarsSeconds(bars, 1) * SAMPLE_RATE) / frameCount;
    return {
        scene: { ...scene, bpm, sections: [section], song },
        startCommands: [
            { type: 'setChancePeriod', bars },
            { type: 'playSong', entryIndex: 0 },
        ],
        frameCount,
        skippedFrameCount: warmUpPassCount * frameCount,
        loopBars: bars,
    };
}
