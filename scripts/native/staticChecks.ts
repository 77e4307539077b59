import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { CORE_DIRECTORY, CORE_FLAGS, listCppSources } from '../engine/compileCpp';
import { runCommand } from '../support/runCommand';
import { listHostSources, MODULE_DIRECTORY } from './sanitizers';

export async function checkFormat(): Promise<void> {
    const sourcePaths = readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.(cpp|hpp|mm)$/.test(name) && !/(generated|build|\.cxx)\//.test(name))
        .map((name) => path.join(MODULE_DIRECTORY, name));
    await runCommand('clang-format-19', ['--dry-run', '--Werror', ...sourcePaths]);
}

export async function checkTidy(): Promise<void> {
    const sharedQueue = [...listCppSources(CORE_DIRECTORY), ...listHostSources()].values();
    const findings: string[] = [];
    async function drainQueue() {
        for (const sourcePath of sharedQueue) {
            await runCommand('clang-tidy-19', ['--quiet', sourcePath, '--', ...CORE_FLAGS]).catch(
                (error: Error) => findings.push(error.message),
            );
        }
    }
    await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
    if (findings.length > 0) throw new Error(findings.join('\n'));
}
