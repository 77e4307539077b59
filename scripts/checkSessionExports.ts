/** Records and exports sessions, and has ffprobe and sox read them. `.ci/run` installs both. */
import { listSceneHashes } from '@/music/scene';
import { createActivePadsCommand, createSceneCommands } from '@/music/sceneCommands';
import { BUILT_IN_SCENES } from '@content/factory';
import { getFactoryAudioPath } from '@content/paths';
import { exportRecording, recordStream } from '@engine/jobs/recordingJobs';
import { loadSample, measureWav } from '@engine/jobs/wavJobs';
import { createNodeHost, type ManualHost } from '@engine/node/createNodeHost';
import { encodeCommands } from '@engine/protocol/commands';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const SESSION_SECONDS = 3;

const convertToUri = (filePath: string) => pathToFileURL(filePath).href;

/** Fails on a warning too, since that is how both programs report a malformed header. */
function runProgram(program: string, ...programArguments: string[]): Buffer {
    const { error, status, stdout, stderr } = spawnSync(program, programArguments, {
        maxBuffer: 2 ** 24,
    });
    assert.ifError(error);
    assert.deepEqual(
        { program, status, stderr: String(stderr) },
        { program, status: 0, stderr: '' },
    );
    return stdout;
}

async function recordSession(host: ManualHost, sessionPath: string) {
    const [scene] = BUILT_IN_SCENES;
    const hashes = listSceneHashes(scene);
    await Promise.all(
        hashes.map((hash, slot) => loadSample(host, convertToUri(getFactoryAudioPath(hash)), slot)),
    );
    host.sendBatch(
        encodeCommands([
            ...createSceneCommands(null, scene, (hash) => hashes.indexOf(hash)),
            createActivePadsCommand(scene),
            { type: 'play', hasCountIn: false },
            { type: 'startSession', streamId: 1 },
        ]),
    );
    host.render(SESSION_SECONDS * host.getDeviceState().sampleRate);
    host.sendBatch(encodeCommands([{ type: 'finishSession', keepsTails: false }]));
    await recordStream(host, { type: 'recordSession', streamId: 1 }, convertToUri(sessionPath));
}

function checkWithFfprobe(wavPath: string, channels: number) {
    const fields = 'stream=codec_name,sample_rate,channels,duration_ts';
    const output = runProgram(
        'ffprobe',
        '-v',
        'warning',
        '-show_entries',
        fields,
        '-of',
        'json',
        wavPath,
    );
    assert.deepEqual(JSON.parse(String(output)).streams, [
        {
            codec_name: 'pcm_s24le',
            sample_rate: '48000',
            channels,
            duration_ts: SESSION_SECONDS * 48_000,
        },
    ]);
}

function checkWithSox(wavPath: string, channels: number, expectedPeak: number) {
    const format = ['-b', '-r', '-c', '-s'].map((flag) =>
        Number(String(runProgram('sox', '--info', flag, wavPath))),
    );
    assert.deepEqual(format, [24, 48_000, channels, SESSION_SECONDS * 48_000]);
    const samples = new Float32Array(
        Uint8Array.from(runProgram('sox', wavPath, '-t', 'f32', '-')).buffer,
    );
    assert.equal(
        samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0),
        expectedPeak,
    );
}

async function checkSessionExports(directory: string) {
    const sessionPath = path.join(directory, 'session.wav');
    const exportPath = path.join(directory, 'export.wav');
    const uri = convertToUri(exportPath);
    for (const sampleRate of [48_000, 44_100]) {
        const host = createNodeHost({ sampleRate });
        await recordSession(host, sessionPath);
        for (const channels of [1, 2]) {
            await exportRecording(host, convertToUri(sessionPath), { uri, isMono: channels === 1 });
            const { peak } = await measureWav(host, uri);
            assert.ok(peak > 0.1, `Expected an audible export, got peak ${peak}`);
            checkWithFfprobe(exportPath, channels);
            checkWithSox(exportPath, channels, peak);
            console.log(`ok: channels=${channels}, device rate ${sampleRate} Hz`);
        }
    }
}

const directory = mkdtempSync(path.join(tmpdir(), 'beatslate-exports-'));
void checkSessionExports(directory).finally(() => rmSync(directory, { recursive: true }));
