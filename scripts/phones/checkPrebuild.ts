import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnExpo, waitForSuccess } from '../support/processes';

async function checkAndroidManifest(projectDirectory: string) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
        `${projectDirectory}/android/app/src/main/AndroidManifest.xml`,
    );
    const listPermissions = (mergeRule: string | undefined) =>
        manifest['uses-permission']
            ?.filter(({ $ }) => $['tools:node'] === mergeRule)
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    assert.deepEqual(listPermissions(undefined), ['INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
    // Libraries declare these, and Gradle would merge them in.
    assert.deepEqual(listPermissions('remove'), [
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.equal(manifest.$['android:installLocation'], 'auto');
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
    assert.equal(activity.$['android:screenOrientation'], 'unspecified');
}

function checkInfoPlist(projectDirectory: string) {
    const info = plist.parse(readFileSync(`${projectDirectory}/ios/Beatslate/Info.plist`, 'utf8'));
    const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    // The development client adds the first.
    assert.deepEqual(permissionKeys, [
        'NSLocalNetworkUsageDescription',
        'NSMicrophoneUsageDescription',
    ]);
    assert.match(info.NSMicrophoneUsageDescription, /record samples/);
    assert.deepEqual(info.UIBackgroundModes, ['audio']);
    assert.equal(info.UISupportedInterfaceOrientations.length, 4);
    assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
}

/** Generates both native projects in a temporary copy, and checks what the stores will read. */
export async function checkPrebuild(): Promise<void> {
    const projectDirectory = mkdtempSync(path.join(tmpdir(), 'beatslate-prebuild-'));
    try {
        for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
            cpSync(name, path.join(projectDirectory, name), { recursive: true });
        }
        symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
        await waitForSuccess(
            spawnExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env: { CI: '1' } }),
        );
        await checkAndroidManifest(projectDirectory);
        checkInfoPlist(projectDirectory);
    } finally {
        rmSync(projectDirectory, { recursive: true });
    }
}
