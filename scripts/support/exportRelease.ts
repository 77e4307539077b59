import { rmSync } from 'node:fs';
import { checkBundleSources, listSourceMapPaths } from './bundleSources';
import { spawnExpo, waitForSuccess } from './processes';

/** Exports the release entry, and fails if a bundle holds anything from dev/ or the tests. */
export async function exportRelease(platforms: string[], outputDirectory: string): Promise<void> {
    rmSync(outputDirectory, { recursive: true, force: true });
    const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
    await waitForSuccess(
        spawnExpo(['export', ...platformFlags, '--source-maps', '--output-dir', outputDirectory]),
    );
    checkBundleSources(outputDirectory);
    // The maps hold the app's source, which is not for publishing.
    for (const mapPath of listSourceMapPaths(outputDirectory)) rmSync(mapPath);
}
