import type { Scene } from '@/music/scene';
import { createSceneDocument } from '@/services/scenes/sceneDocument';
import { expect, type Page } from '@playwright/test';
import type { Switches } from '../../dev/switches';
import { encodeSceneFile } from '../../test/support/sceneFiles';
import { listTestWavs } from '../../test/support/testScenes';
import type { AppDriver } from './AppDriver';
import { presetPreferences } from './preferences';

/** Makes the stand-in store report an earlier purchase. Call before the page loads. */
export async function startAsFullEdition(page: Page): Promise<void> {
    const devSwitches: Switches = { catalogue: 'server', store: 'purchased', isOwned: true };
    const entitlement = { full: true, checkedAt: new Date().toISOString() };
    await presetPreferences(page, { devSwitches, entitlement });
}

/** Starts the app, imports `scene` with its WAV files and opens it on the pad screen. */
export async function openSceneFile(app: AppDriver, scene: Scene, wavFiles: Buffer[]) {
    await app.page.goto('/scenes', { timeout: 100_000 });
    const buffer = encodeSceneFile(createSceneDocument(scene), wavFiles);
    await app.pickFiles('Import scene', { name: 'test.beatslate', buffer });
    await app.tap(`Open ${scene.name}`);
    await expect(app.page).toHaveURL('/');
    await app.waitForSounds();
}

/** As openSceneFile(), for a scene made with createTestScene(). */
export function openTestScene(app: AppDriver, scene: Scene): Promise<void> {
    return openSceneFile(app, scene, listTestWavs(scene));
}

/** The path of every file in the app's storage, sorted. */
export function listStoredFiles(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const paths: string[] = [];
        const directories = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
        for (const { prefix, handle } of directories) {
            for await (const entry of handle.values()) {
                if (entry.kind === 'file') paths.push(prefix + entry.name);
                else directories.push({ prefix: `${prefix}${entry.name}/`, handle: entry });
            }
        }
        return paths.sort();
    });
}
