/** Checks the Android and iOS builds as far as is possible without their SDKs. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportRelease } from '../support/exportRelease';
import { runSteps } from '../support/runSteps';
import { checkHermesApis } from './checkHermesApis';
import {
    checkAutolinking,
    checkExpoModuleFunctions,
    checkGeneratedBindings,
    checkKotlinAndSwiftSyntax,
} from './checkModules';
import { checkPrebuild } from './checkPrebuild';

const BUNDLE_DIRECTORY = 'build/phones';
const PLATFORMS = ['android', 'ios'];

async function checkHermesBundles() {
    await exportRelease(PLATFORMS, BUNDLE_DIRECTORY);
    const { fileMetadata } = JSON.parse(readFileSync(`${BUNDLE_DIRECTORY}/metadata.json`, 'utf8'));
    for (const platform of PLATFORMS) assert.match(fileMetadata[platform].bundle, /\.hbc$/);
}

void runSteps({
    syntax: checkKotlinAndSwiftSyntax,
    functions: checkExpoModuleFunctions,
    bindings: checkGeneratedBindings,
    autolinking: checkAutolinking,
    prebuild: checkPrebuild,
    hermes: checkHermesApis,
    bundles: checkHermesBundles,
});
