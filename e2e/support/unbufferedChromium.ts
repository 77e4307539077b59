import {
    type Browser,
    chromium,
    type ConnectOverCDPTransport,
    type LaunchOptions,
} from '@playwright/test';
import { type ChildProcess, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';

const MESSAGE_TERMINATOR = '\0';

/** Playwright reveals its command line only through a browser that it has started. */
async function getCommandLine(launchOptions: LaunchOptions): Promise<string[]> {
    const server = await chromium.launchServer(launchOptions);
    await server.close();
    return server.process().spawnargs.filter((argument) => !argument.startsWith('--user-data-dir'));
}

/** Speaks the protocol of --remote-debugging-pipe, on file descriptors 3 and 4. */
function createTransport(browserProcess: ChildProcess): ConnectOverCDPTransport {
    const input = browserProcess.stdio[3] as Writable;
    const output = browserProcess.stdio[4] as Readable;
    const transport: ConnectOverCDPTransport = {
        send(message: { method: string; params?: object }) {
            if (message.method === 'Network.enable') message.params = { maxTotalBufferSize: 0 };
            input.write(JSON.stringify(message) + MESSAGE_TERMINATOR);
        },
        // Chromium exits at the end of its input.
        close: () => input.end(),
    };
    let partialMessage = '';
    output.setEncoding('utf8').on('data', (chunk: string) => {
        const messages = (partialMessage + chunk).split(MESSAGE_TERMINATOR);
        partialMessage = messages.pop() ?? '';
        for (const message of messages) {
            // Playwright needs the promises of one message to settle before it gets the next.
            setImmediate(() => transport.onmessage?.(JSON.parse(message)));
        }
    });
    browserProcess.on('exit', () => transport.onclose?.());
    return transport;
}

/**
 * Replaces chromium.launch() where memory is measured. Playwright makes each thread of the page keep
 * the body of every response, so each loaded sample would look like a leak. This browser keeps none.
 */
export async function launchUnbufferedChromium(launchOptions: LaunchOptions): Promise<Browser> {
    const [executablePath, ...launchArguments] = await getCommandLine(launchOptions);
    const profileDirectory = mkdtempSync(path.join(tmpdir(), 'beatslate-profile-'));
    const browserProcess = spawn(
        executablePath,
        [...launchArguments, `--user-data-dir=${profileDirectory}`],
        { stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'] },
    );
    browserProcess.on('exit', () => rmSync(profileDirectory, { recursive: true, maxRetries: 5 }));
    return chromium.connectOverCDP(createTransport(browserProcess), { isLocal: true });
}
