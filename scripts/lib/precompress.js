import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root } from './run.js';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf)$/;

/**
 * The top level takes twenty times as long, which only the scripts are worth.
 * @param {string} name
 * @returns {import('node:zlib').BrotliOptions}
 */
function brotliFor(name) {
    const level = name.endsWith('.js') ? 11 : 9;
    return { params: { [constants.BROTLI_PARAM_QUALITY]: level } };
}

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
        writeFileSync(
            `${file}.br`,
            brotliCompressSync(content, brotliFor(name)),
        );
        writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    }
}
