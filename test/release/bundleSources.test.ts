import { expect, test } from '@jest/globals';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkBundleSources } from '../../scripts/support/bundleSources';
import { createTestDirectory } from '../support/testServices';

function checkSources(...sources: string[]): void {
    const directory = createTestDirectory();
    writeFileSync(path.join(directory, 'index.js.map'), JSON.stringify({ sources }));
    checkBundleSources(directory);
}

test("a package's own dev directory is allowed in a release", () => {
    expect(() => checkSources('/index.tsx', '/node_modules/a/dev/b.js')).not.toThrow();
});

test('a module from dev/ fails a release by name', () => {
    expect(() => checkSources('/index.tsx', '/dev/switches.ts')).toThrow('/dev/switches.ts');
});

test('source paths in an unknown form fail a release rather than pass unchecked', () => {
    expect(() => checkSources('app/index.tsx', 'app/dev/switches.ts')).toThrow('/index.tsx');
});
