import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../support/runCommand';

const ENGINE_DIRECTORY = 'modules/audio-engine';

/** Autolinking skips a misconfigured module without a message. */
export async function checkAutolinking(): Promise<void> {
    const expectations = [
        ['react-native-config', 'android', ['new AudioEnginePackage()']],
        ['react-native-config', 'ios', ['NitroAudioEngine.podspec']],
        [
            'resolve',
            'android',
            ['audiosession.AudioSessionModule', 'storebilling.StoreBillingModule'],
        ],
        ['resolve', 'apple', ['BeatslateAudioSession', 'BeatslateStoreBilling']],
    ] as const;
    for (const [command, platform, expectedNames] of expectations) {
        const commandArguments = [
            'expo-modules-autolinking',
            command,
            '--platform',
            platform,
            '--json',
        ];
        const { stdout } = await runCommand('npx', commandArguments);
        for (const name of expectedNames) {
            assert.ok(stdout.includes(name), `Autolinking for ${platform} did not find ${name}`);
        }
    }
}

export async function checkKotlinAndSwiftSyntax(): Promise<void> {
    const rules = ['kotlin', 'swift'].map((language) =>
        JSON.stringify({
            id: `${language}-syntax`,
            language,
            severity: 'error',
            rule: { kind: 'ERROR' },
        }),
    );
    await runCommand('npx', [
        'ast-grep',
        'scan',
        '--inline-rules',
        rules.join('\n---\n'),
        'modules',
    ]);
}

function listMatches(directory: string, pattern: RegExp): string[] {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((name) => /\.(ts|kt|swift)$/.test(name))
        .flatMap((name) => [...readFileSync(path.join(directory, name), 'utf8').matchAll(pattern)])
        .map((match) => match[1]);
}

/** Nothing generates an Expo module's declaration, so a misspelt name would fail only on a phone. */
export function checkExpoModuleFunctions(): void {
    for (const directory of ['modules/audio-session', 'modules/store-billing']) {
        const definition = /AsyncFunction(?:<\w+>)?\("(\w+)"/g;
        const kotlinNames = listMatches(`${directory}/android/src`, definition);
        const swiftNames = listMatches(`${directory}/ios`, definition);
        const requiredNames = listMatches(`${directory}/src`, /^ +(\w+)\(.*\): Promise<.*;$/gm);
        const singlePlatformNames = listMatches(`${directory}/src`, /^ +(\w+)\?\(/gm);
        assert.deepEqual(
            [...kotlinNames, ...swiftNames].sort(),
            [...requiredNames, ...requiredNames, ...singlePlatformNames].sort(),
        );
    }
}

export async function checkGeneratedBindings(): Promise<void> {
    const outputDirectory = path.resolve('build/nitrogen/generated');
    await runCommand('npx', ['nitrogen', '--out', outputDirectory], { cwd: ENGINE_DIRECTORY });
    await runCommand('diff', ['-ru', `${ENGINE_DIRECTORY}/nitrogen/generated`, outputDirectory]);
}
