import type { ExternalDirectory } from './ExternalDirectory';

const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Dot files include the "._Kick.wav" metadata that macOS leaves in sample packs. */
function sortVisibleEntries<Entry extends { name: string }>(entries: Entry[]): Entry[] {
    return entries
        .filter(({ name }) => !name.startsWith('.'))
        .sort((first, second) => nameCollator.compare(first.name, second.name));
}

export async function listWavEntries(directory: ExternalDirectory) {
    const { directories, files } = await directory.listEntries();
    return {
        directories: sortVisibleEntries(directories),
        files: sortVisibleEntries(files.filter(({ name }) => /\.wave?$/i.test(name))),
    };
}
