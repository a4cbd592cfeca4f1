import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root } from './run.js';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf)$/;
// The two levels above this take twenty times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Puts `.br` and `.gz` copies beside each file, for the server to choose from.
 * @param {string} folder relative to the root
 * @returns {void}
 */
export function precompress(folder) {
    for (const name of readdirSync(join(root, folder), { recursive: true })) {
        if (!COMPRESSIBLE.test(name)) continue;
        const file = join(root, folder, name);
        const content = readFileSync(file);
        writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI));
        writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    }
}
