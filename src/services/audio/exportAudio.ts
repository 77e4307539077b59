/** Renders a scene into files for sharing, or into a new loop. */
import type { Sound } from '@/music/sample';
import { getBarsSeconds } from '@/music/samples/loops';
import type { Scene } from '@/music/scene';
import { listPlayingPads, listSongPads, listStems } from '@/music/song/bounce';
import { countSongBars } from '@/music/song/song';
import { adoptAudioFile, resolveAudioUri } from '@/services/audio-files/audioFiles';
import { runInTemporaryDirectory } from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import { type ExportedFile, writeExportFile } from '@/services/sharing/exportFile';
import { createSafeFileName } from '@/services/sharing/fileName';
import { formatByteCount } from '@/utils/format';
import type { JobOptions } from '@engine/EngineHost';
import { importWav } from '@engine/jobs/wavJobs';
import { packZip } from '@engine/jobs/zipJob';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { renderMix, type RenderRange, renderStems } from './renderScene';

/** Stereo at 24 bits. */
const BYTES_PER_SECOND = 2 * 3 * FILE_LIMITS.RECORDING_SAMPLE_RATE;
/** Leaves room for the tails within the 4 GB of a ZIP file. */
const MAX_STEM_BYTES = 3e9;
const RENDER_PROGRESS_SHARE = 0.8;
const SILENCE_MESSAGE = 'Nothing sounds in these bars. Check the steps and the volumes.';

export function getRangeSeconds(scene: Scene, range: RenderRange): number {
    return getBarsSeconds(
        range.kind === 'song' ? countSongBars(scene.song) : range.bars,
        scene.bpm,
    );
}

export function listRangePads(scene: Scene, range: RenderRange): number[] {
    return range.kind === 'song' ? listSongPads(scene) : listPlayingPads(scene);
}

/** The message is for the user. */
class RenderRefusedError extends Error {
    override name = 'RenderRefusedError';
}

function scaleProgress(options: JobOptions, start: number, end: number): JobOptions {
    return {
        ...options,
        onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
    };
}

export function exportMix(
    scene: Scene,
    range: RenderRange,
    options: JobOptions,
): Promise<ExportedFile> {
    const name = range.kind === 'song' ? scene.name : `${scene.name} ${scene.bpm} BPM`;
    return writeExportFile(name, 'wav', (uri) =>
        renderMix(getServices().engineHost, { scene, range, resolveAudioUri }, uri, options),
    );
}

/** One ZIP, because a share sheet or a download takes one file. Silent stems are left out. */
export async function exportStems(
    scene: Scene,
    range: RenderRange,
    options: JobOptions,
): Promise<ExportedFile> {
    const { engineHost, fileStore } = getServices();
    const stems = listStems(scene, listRangePads(scene, range));
    const byteCount = stems.length * getRangeSeconds(scene, range) * BYTES_PER_SECOND;
    if (byteCount > MAX_STEM_BYTES) {
        throw new RenderRefusedError(
            `Stems can total at most ${formatByteCount(MAX_STEM_BYTES)}. Shorten the song, or export the mix.`,
        );
    }

    return runInTemporaryDirectory(async (directory) => {
        const files = stems.map((stem, fileIndex) => ({
            ...stem,
            name: createSafeFileName(stem.name, 'wav'),
            uri: fileStore.resolveUri(`${directory}/${fileIndex}.wav`),
        }));
        const renderOptions = scaleProgress(options, 0, RENDER_PROGRESS_SHARE);
        const { audibleStems } = await renderStems(
            engineHost,
            { scene, range, resolveAudioUri },
            files,
            renderOptions,
        );
        if (audibleStems.length === 0) throw new RenderRefusedError(SILENCE_MESSAGE);
        return writeExportFile(`${scene.name} stems`, 'zip', (uri) =>
            packZip(
                engineHost,
                audibleStems,
                uri,
                scaleProgress(options, RENDER_PROGRESS_SHARE, 1),
            ),
        );
    });
}

/** Stores what Play gives as a seamless loop. */
export function renderLoopSound(
    scene: Scene,
    { name, bars }: { name: string; bars: number },
    options: JobOptions,
): Promise<Sound> {
    const { engineHost, fileStore } = getServices();
    return runInTemporaryDirectory(async (directory) => {
        const path = `${directory}/loop.wav`;
        const uri = fileStore.resolveUri(path);
        const range = { kind: 'loop', bars } as const;
        const { peak } = await renderMix(
            engineHost,
            { scene, range, resolveAudioUri },
            uri,
            options,
        );
        if (peak === 0) throw new RenderRefusedError(SILENCE_MESSAGE);
        const { hash, sampleRate, bitDepth, channels, frames } = await importWav(
            engineHost,
            uri,
            null,
            { signal: options.signal },
        );
        await adoptAudioFile(path, hash);
        const format = { sampleRate, bitDepth, channels, frames };
        return { hash, name, sourceType: 'recorded', ...format, ...range, sourceBpm: scene.bpm };
    });
}
