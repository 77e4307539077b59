import { encodeWav } from '@content/encodeWav';
import { createRandom } from '@content/random';
import { packContainer } from '@engine/jobs/containerJobs';
import { importWav } from '@engine/jobs/wavJobs';
import { createNodeHost } from '@engine/node/createNodeHost';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { compileSources, CORE_DIRECTORY, listCppSources } from '../engine/compileCpp';
import { runCommand } from '../support/runCommand';
import {
    ADDRESS_SANITIZER_FLAGS,
    linkExecutable,
    listEngineSources,
    OUTPUT_DIRECTORY,
    TEST_DIRECTORY,
} from './sanitizers';

const FUZZ_SECONDS = process.env.FUZZ_SECONDS ?? '20';

function createSeedWav(channelCount: number, bitDepth: number, sampleRate: number): Buffer {
    const noise = Float32Array.from({ length: 33 }, createRandom(1));
    return encodeWav(new Array(channelCount).fill(noise), { bitDepth, sampleRate });
}

function writeWavSeeds(directory: string) {
    writeFileSync(`${directory}/8-bit`, createSeedWav(1, 8, 22_050));
    writeFileSync(`${directory}/16-bit`, createSeedWav(2, 16, 48_000));
    writeFileSync(`${directory}/24-bit`, createSeedWav(2, 24, 96_000));
    writeFileSync(`${directory}/float`, createSeedWav(1, 32, 48_000));
}

async function writeContainerSeed(directory: string) {
    const host = createNodeHost();
    const uri = pathToFileURL(`${directory}/wav`).href;
    writeFileSync(new URL(uri), createSeedWav(1, 16, 48_000));
    const { hash } = await importWav(host, uri, null);
    await packContainer(
        host,
        '{"name":"Café ♪"}',
        [{ hash, uri }],
        pathToFileURL(`${directory}/container`).href,
    );
}

function writeCommandSeeds(directory: string) {
    const random = createRandom(1);
    for (let seedIndex = 0; seedIndex < 32; seedIndex++) {
        writeFileSync(
            `${directory}/${seedIndex}`,
            Uint8Array.from({ length: 1024 }, () => 256 * random()),
        );
    }
}

const SEED_WRITERS = {
    WavFuzzer: writeWavSeeds,
    ContainerFuzzer: writeContainerSeed,
    CommandFuzzer: writeCommandSeeds,
};

/** Only the parsers trace comparisons, which would slow the signal code many times over. */
async function compileEngineForFuzzing(): Promise<string[]> {
    const parserSources = listCppSources(`${CORE_DIRECTORY}/wav`);
    const otherSources = listEngineSources().filter((name) => !parserSources.includes(name));
    return [
        ...(await compileSources(parserSources, [
            ...ADDRESS_SANITIZER_FLAGS,
            '-fsanitize-coverage=trace-cmp',
        ])),
        ...(await compileSources(otherSources, ADDRESS_SANITIZER_FLAGS)),
    ];
}

/** A finding is saved in build/native. Pass that file to the fuzzer's executable to replay it. */
export async function runFuzzers(): Promise<void> {
    const engineObjects = await compileEngineForFuzzing();
    const runs = Object.entries(SEED_WRITERS).map(async ([name, writeSeeds]) => {
        const executablePath = await linkExecutable(name, [
            ...ADDRESS_SANITIZER_FLAGS,
            '-fsanitize=fuzzer',
            ...(await compileSources(
                [`${TEST_DIRECTORY}/fuzz/${name}.cpp`],
                ADDRESS_SANITIZER_FLAGS,
            )),
            ...engineObjects,
        ]);
        const corpusDirectory = `${executablePath}-corpus`;
        rmSync(corpusDirectory, { recursive: true, force: true });
        mkdirSync(corpusDirectory);
        await writeSeeds(corpusDirectory);
        const { stderr } = await runCommand(executablePath, [
            corpusDirectory,
            '-seed=1',
            '-timeout=30',
            `-max_total_time=${FUZZ_SECONDS}`,
            `-artifact_prefix=${OUTPUT_DIRECTORY}/`,
        ]);
        console.log(name, stderr.match(/^#\d+\s+DONE.*/m)?.[0]);
    });
    await Promise.all(runs);
}
