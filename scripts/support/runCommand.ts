import { execFile } from 'node:child_process';

/** Resolves to the standard output and error. Rejects with both if the command fails. */
export function runCommand(
    command: string,
    commandArguments: string[],
    { cwd, env }: { cwd?: string; env?: Record<string, string> } = {},
): Promise<{ stdout: string; stderr: string }> {
    const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
    return new Promise((resolve, reject) => {
        execFile(command, commandArguments, options, (error, stdout, stderr) => {
            if (!error) resolve({ stdout, stderr });
            else
                reject(
                    new Error(
                        `${command} failed (${error.code ?? error.signal})\n${stdout}${stderr}`,
                    ),
                );
        });
    });
}
