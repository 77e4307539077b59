import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The address of every route in src/app, such as `/` and `/settings/licences`. */
export function listRoutePaths(): string[] {
    return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
        .filter((filePath) => /^[a-z].*\.tsx$/.test(path.basename(filePath)))
        .map((filePath) => {
            const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
            return `/${segments.filter((name) => name !== 'index' && name[0] !== '(').join('/')}`;
        })
        .sort();
}
