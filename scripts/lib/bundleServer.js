import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';

/**
 * Bundles the server into one file. Only the root package's dependencies stay
 * outside it, since they load binaries from their own folders.
 * @param {string} [folder]
 * @returns {Promise<void>}
 */
export async function bundleServer(folder = join(root, 'dist/server')) {
    // Imported late: on a fresh clone it has only just been installed.
    const { build, stop } = await import('esbuild');
    const manifest = JSON.parse(
        readFileSync(join(root, 'package.json'), 'utf8'),
    );
    rmSync(folder, { recursive: true, force: true });
    await build({
        entryPoints: [join(root, 'apps/server/src/main.ts')],
        outdir: folder,
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // Trusting the core's `sideEffects: false`, esbuild never runs a module
        // that an unused import() also reaches, and its constants stay undefined.
        ignoreAnnotations: true,
        external: [...Object.keys(manifest.dependencies), 'pg-native'],
        banner: {
            // The bundled CommonJS packages expect `require`.
            js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
        },
    });
    await stop();
    cpSync(
        join(root, 'apps/server/src/db/migrations'),
        join(folder, 'migrations'),
        { recursive: true, filter: (path) => !path.endsWith('.json') },
    );
}
