import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { root } from './run.js';

/** Browsers look for a new version at the address of the worker that they have. */
const WORKER = 'offline.js';
const KEPT = /\.(html|js|css|ttf|png|webmanifest)$/;
const HASHED = /^\/app\/(_expo|assets)\//;

/**
 * Writes a web build's service worker, with the list of files to keep.
 * @param {string} folder absolute, or relative to the root
 * @returns {Promise<void>}
 */
export async function listOfflineFiles(folder) {
    const { build } = await import('esbuild');
    const files = readdirSync(resolve(root, folder), { recursive: true })
        .filter((name) => KEPT.test(name) && name !== WORKER)
        .sort()
        .map((name) => {
            const url = `/app/${name.replaceAll(sep, '/')}`;
            const hash = createHash('sha256')
                .update(readFileSync(resolve(root, folder, name)))
                .digest('base64');
            return {
                url,
                revision: HASHED.test(url) ? null : hash,
                // Halfway through a deploy, the page may come from another version.
                integrity: `sha256-${hash}`,
            };
        });
    await build({
        entryPoints: [join(root, 'apps/mobile/worker/offline.js')],
        outfile: resolve(root, folder, WORKER),
        bundle: true,
        minify: true,
        define: { 'self.FILES': JSON.stringify(files) },
    });
}
