/** Collects the licences of the app's dependencies for the Settings screen. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

interface PackageManifest {
    name: string;
    version: string;
    license?: string;
    dependencies?: Record<string, string>;
}

const OUTPUT_PATH = 'src/generated/licences.json';

/** Dependencies of Expo and React Native that run only on the developer's computer. */
const BUILD_TOOL_PATTERN =
    /^@types\/|babel(?!\/runtime)|^metro(?!-runtime)|jest|testing-library|codegen|gradle|^hermes-|^yargs$|devtools|cli(-plugin)?$|^expo-(dev-|modules-autolinking)|^@expo\/(config|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist)/;

/** Linked natively or compiled into the WebAssembly engine, so no package manifest lists them. */
const NATIVE_LIBRARIES = [
    { name: 'Oboe', licence: 'Apache-2.0', url: 'https://github.com/google/oboe' },
    { name: 'libc++', licence: 'Apache-2.0 WITH LLVM-exception', url: 'https://libcxx.llvm.org' },
    { name: 'wasi-libc', licence: 'MIT', url: 'https://github.com/WebAssembly/wasi-libc' },
];

function readManifest(directory: string): PackageManifest {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listDependencyDirectories(directory: string): string[] {
    const { resolve } = createRequire(path.resolve(directory, 'package.json'));
    return Object.keys(readManifest(directory).dependencies ?? {})
        .filter((name) => !BUILD_TOOL_PATTERN.test(name))
        .flatMap((name) => {
            const candidates = resolve
                .paths(name)
                ?.map((searchPath) => path.join(searchPath, name));
            return candidates?.find(existsSync) ?? [];
        });
}

function readLicence(directory: string) {
    const { name, version, license = 'See the text' } = readManifest(directory);
    const fileName = readdirSync(directory).find((candidate) => /^licen[sc]e/i.test(candidate));
    const text = fileName
        ? readFileSync(path.join(directory, fileName), 'utf8').trim()
        : `${name} is published under the ${license} licence.`;
    return { name: `${name} ${version}`, licence: license, text };
}

// A Set's iterator also visits what is added during the loop.
const packageDirectories = new Set(listDependencyDirectories('.'));
for (const directory of packageDirectories) {
    for (const dependency of listDependencyDirectories(directory))
        packageDirectories.add(dependency);
}

const licences = [
    ...[...packageDirectories].map(readLicence),
    ...NATIVE_LIBRARIES.map(({ name, licence, url }) => ({
        name,
        licence,
        text: `${name} is published under the ${licence} licence at ${url}.`,
    })),
];
const uniqueLicences = [...new Map(licences.map((entry) => [entry.name, entry])).values()];
uniqueLicences.sort((first, second) => first.name.localeCompare(second.name));

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify({ licences: uniqueLicences }));
