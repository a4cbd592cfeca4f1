import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { precompress } from './precompress.js';
import { root } from './run.js';

/** @returns {Promise<void>} */
export async function bundleAdmin() {
    const { build } = await import('esbuild');
    const folder = join(root, 'dist/admin');
    rmSync(folder, { recursive: true, force: true });
    await build({
        entryPoints: [join(root, 'apps/admin/src/main.tsx')],
        outdir: folder,
        bundle: true,
        minify: true,
        format: 'esm',
        target: 'es2022',
    });
    cpSync(join(root, 'apps/admin/index.html'), join(folder, 'index.html'));
    precompress('dist/admin');
}
