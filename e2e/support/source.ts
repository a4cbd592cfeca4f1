import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** The app's source files, without its tests, each by its name. */
export function appSource() {
    const folder = new URL('../../apps/mobile/src/', import.meta.url);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
        .map((path) => ({
            path,
            file: basename(path).split('.')[0],
            code: readFileSync(new URL(path, folder), 'utf8'),
        }));
}
