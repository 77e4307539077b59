import { mkdirSync } from 'node:fs';
import {
    compileSources,
    CORE_DIRECTORY,
    CORE_FLAGS,
    listCppSources,
    runCompiler,
} from '../engine/compileCpp';
import { runCommand } from '../support/runCommand';

export const MODULE_DIRECTORY = 'modules/audio-engine';
export const TEST_DIRECTORY = `${MODULE_DIRECTORY}/test/native`;
export const OUTPUT_DIRECTORY = 'build/native';
export const BINDING_SOURCE = `${MODULE_DIRECTORY}/native/HybridAudioEngine.cpp`;

export const TEST_FLAGS = [
    ...CORE_FLAGS,
    `-I${MODULE_DIRECTORY}/native`,
    `-I${TEST_DIRECTORY}`,
    '-Wno-missing-designated-field-initializers',
];

const SANITIZER_FLAGS = [...TEST_FLAGS, '-O1', '-gline-tables-only'];

export const ADDRESS_SANITIZER_FLAGS = [
    ...SANITIZER_FLAGS,
    '-fsanitize=address,undefined',
    '-fno-sanitize-recover=all',
    // Bounds checks on arrays and spans, whose overruns inside one object ASan cannot see.
    '-D_GLIBCXX_ASSERTIONS',
    // Cheap edge counters, so that the fuzzers share this build of the core.
    '-fsanitize-coverage=inline-8bit-counters,pc-table',
];
export const THREAD_SANITIZER_FLAGS = [...SANITIZER_FLAGS, '-fsanitize=thread'];

/** RealTimeGuard.cpp counts calls to these. */
const LOCK_FUNCTIONS = [
    'pthread_mutex_lock',
    'pthread_rwlock_rdlock',
    'pthread_rwlock_wrlock',
    '__cxa_guard_acquire',
];

/** The phone host, less the one file that needs Nitro. */
export function listHostSources(): string[] {
    return listCppSources(`${MODULE_DIRECTORY}/native`).filter((name) => name !== BINDING_SOURCE);
}

export function listEngineSources(): string[] {
    return [
        ...listCppSources(CORE_DIRECTORY),
        ...listHostSources(),
        ...listCppSources(`${TEST_DIRECTORY}/support`),
    ];
}

export async function linkExecutable(name: string, linkerArguments: string[]): Promise<string> {
    const executablePath = `${OUTPUT_DIRECTORY}/${name}`;
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await runCompiler([...linkerArguments, '-fuse-ld=lld', '-o', executablePath]);
    return executablePath;
}

export async function runUnitTests(name: string, flags: string[]): Promise<void> {
    const sourcePaths = [...listCppSources(`${TEST_DIRECTORY}/unit`), ...listEngineSources()];
    const executablePath = await linkExecutable(name, [
        ...flags,
        ...(await compileSources(sourcePaths, flags)),
        ...LOCK_FUNCTIONS.map((lockFunction) => `-Wl,--wrap=${lockFunction}`),
    ]);
    const { stderr } = await runCommand(executablePath, []);
    process.stdout.write(stderr);
}
