import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { root } from './run.js';

const WORKER = 'offline.js';

/**
 * Tells the service worker in a web build which files to keep.
 * @param {string} folder relative to the root
 * @returns {void}
 */
export function listOfflineFiles(folder) {
    const files = readdirSync(join(root, folder), { recursive: true })
        .filter(
            (name) => /\.(html|js|css|ttf|png)$/.test(name) && name !== WORKER,
        )
        .map((name) => `/app/${name.replaceAll(sep, '/')}`)
        .sort();
    // Every name but the page's holds a hash of its content.
    const version = createHash('sha256').update(files.join()).digest('hex');
    const worker = join(root, folder, WORKER);
    writeFileSync(
        worker,
        `self.BUILD = ${JSON.stringify({ version, files })};\n${readFileSync(worker)}`,
    );
}
