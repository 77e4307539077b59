import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

interface ProcessOptions {
    cwd?: string;
    env?: Record<string, string>;
}

const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function spawnNode(nodeArguments: string[], { cwd, env }: ProcessOptions): ChildProcess {
    return spawn(process.execPath, nodeArguments, {
        cwd,
        env: { ...process.env, ...env },
        stdio: 'inherit',
    });
}

export function spawnExpo(expoArguments: string[], options: ProcessOptions = {}): ChildProcess {
    const env = { ...OFFLINE_EXPO_ENV, ...options.env };
    return spawnNode([require.resolve('expo/bin/cli'), ...expoArguments], { ...options, env });
}

export function spawnScript(scriptPath: string, options: ProcessOptions = {}): ChildProcess {
    return spawnNode(['--import', 'tsx', scriptPath], options);
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} exited with ${exitCode}`);
}
