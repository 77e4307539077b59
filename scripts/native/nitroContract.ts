import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileSources, listCppSources } from '../engine/compileCpp';
import { waitForSuccess } from '../support/processes';
import { runCommand } from '../support/runCommand';
import {
    BINDING_SOURCE,
    linkExecutable,
    listEngineSources,
    MODULE_DIRECTORY,
    OUTPUT_DIRECTORY,
    TEST_DIRECTORY,
    TEST_FLAGS,
} from './sanitizers';

const NITRO_DIRECTORY = 'node_modules/react-native-nitro-modules/cpp/core';
const REACT_COMMON_DIRECTORY = 'node_modules/react-native/ReactCommon';
const GENERATED_DIRECTORY = `${MODULE_DIRECTORY}/nitrogen/generated/shared/c++`;
const INCLUDE_DIRECTORY = `${OUTPUT_DIRECTORY}/include`;

async function getJavaScriptCoreFlags(kind: '--cflags' | '--libs'): Promise<string[]> {
    const { stdout } = await runCommand('pkg-config', [kind, 'javascriptcoregtk-4.1']);
    return stdout.trim().split(' ');
}

/** Gradle and CocoaPods publish Nitro's headers in one flat directory, and its sources expect it. */
function flattenNitroHeaders(): void {
    mkdirSync(`${INCLUDE_DIRECTORY}/NitroModules`, { recursive: true });
    for (const name of readdirSync(NITRO_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
        if (!name.endsWith('.hpp')) continue;
        const forwardingPath = `${INCLUDE_DIRECTORY}/NitroModules/${path.basename(name)}`;
        writeFileSync(forwardingPath, `#include "${path.resolve(NITRO_DIRECTORY, name)}"\n`);
    }
}

async function prepareBindingFlags(): Promise<string[]> {
    flattenNitroHeaders();
    return [
        ...TEST_FLAGS,
        `-I${GENERATED_DIRECTORY}`,
        `-isystem${INCLUDE_DIRECTORY}`,
        `-isystem${INCLUDE_DIRECTORY}/NitroModules`,
        `-isystem${REACT_COMMON_DIRECTORY}/jsi`,
        `-isystem${REACT_COMMON_DIRECTORY}/jsc`,
        ...(await getJavaScriptCoreFlags('--cflags')),
        // Nitro relies on libc++ including these headers from others.
        ...['-include', 'unordered_map', '-include', 'memory'],
    ];
}

async function buildNitroRuntime(): Promise<void> {
    const bindingFlags = await prepareBindingFlags();
    const bindingSources = [BINDING_SOURCE, ...listCppSources(`${TEST_DIRECTORY}/nitro`)];
    const librarySources = [
        `${REACT_COMMON_DIRECTORY}/jsi/jsi/jsi.cpp`,
        `${REACT_COMMON_DIRECTORY}/jsc/JSCRuntime.cpp`,
        ...listCppSources(NITRO_DIRECTORY),
        ...listCppSources(GENERATED_DIRECTORY),
    ];
    await linkExecutable('nitro-runtime', [
        // Optimised as on a phone, so that the comparison with the wasm covers what ships.
        ...(await compileSources(listEngineSources(), [...TEST_FLAGS, '-O3'])),
        ...(await compileSources(bindingSources, bindingFlags)),
        ...(await compileSources(librarySources, [...bindingFlags, '-w'])),
        ...(await getJavaScriptCoreFlags('--libs')),
    ]);
}

/** Every suite that `npm test` runs on the wasm through createTestHost() runs on Nitro here. */
export async function runNitroContract(): Promise<void> {
    await buildNitroRuntime();
    const jestArguments = [
        `--config=${TEST_DIRECTORY}/nitro/jest.config.js`,
        '--maxWorkers=2',
        '--findRelatedTests',
        `${TEST_DIRECTORY}/nitro/nitroTestHost.ts`,
    ];
    await waitForSuccess(spawn('npx', ['jest', ...jestArguments], { stdio: 'inherit' }));
}
