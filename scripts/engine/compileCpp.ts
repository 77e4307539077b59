import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const CORE_DIRECTORY = 'modules/audio-engine/cpp';
/** Contraction is off so that every target rounds alike and the hosts render the same samples. */
export const CORE_FLAGS = [
    '-std=c++20',
    '-ffp-contract=off',
    '-Wall',
    '-Wextra',
    `-I${CORE_DIRECTORY}`,
];

export const COMPILER = 'clang++-19';
const OBJECT_DIRECTORY = 'build/objects';

export function listCppSources(directory: string): string[] {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith('.cpp'))
        .map((name) => path.join(directory, name))
        .sort();
}

/** Returns the compiler's standard output. Exits the process with its diagnostics if it fails. */
export async function runCompiler(compilerArguments: string[]): Promise<string> {
    try {
        const { stdout, stderr } = await promisify(execFile)(COMPILER, compilerArguments);
        process.stderr.write(stderr);
        return stdout;
    } catch (error) {
        console.error((error as { stderr?: string }).stderr || error);
        process.exit(1);
    }
}

async function hashCompilation(sourcePath: string, flags: string[]): Promise<string> {
    const makeRule = await runCompiler([...flags, '-MM', sourcePath]);
    const dependencyPaths = makeRule
        .trim()
        .split(/[\s\\]+/)
        .slice(1);
    const hash = createHash('sha256').update([sourcePath, ...flags].join(' '));
    for (const dependencyPath of dependencyPaths) hash.update(readFileSync(dependencyPath));
    return hash.digest('hex');
}

async function compileSource(sourcePath: string, flags: string[]): Promise<string> {
    const objectPath = path.join(OBJECT_DIRECTORY, `${await hashCompilation(sourcePath, flags)}.o`);
    if (!existsSync(objectPath)) {
        const temporaryPath = `${objectPath}.${process.pid}`;
        await runCompiler([...flags, '-c', sourcePath, '-o', temporaryPath]);
        renameSync(temporaryPath, objectPath);
    }
    return objectPath;
}

/** Compiles in parallel, reusing unchanged objects. Returns object paths in source order. */
export async function compileSources(sourcePaths: string[], flags: string[]): Promise<string[]> {
    mkdirSync(OBJECT_DIRECTORY, { recursive: true });
    const objectPaths: string[] = [];
    const sharedQueue = sourcePaths.entries();
    async function drainQueue() {
        for (const [index, sourcePath] of sharedQueue) {
            objectPaths[index] = await compileSource(sourcePath, flags);
        }
    }
    await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
    return objectPaths;
}
