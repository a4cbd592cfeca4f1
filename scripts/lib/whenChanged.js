import { createHash } from 'node:crypto';
import {
    existsSync,
    readdirSync,
    readFileSync,
    statSync,
    writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { root } from './run.js';

const NOT_SOURCE =
    /^(node_modules|android|ios|testing|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
    if (NOT_SOURCE.test(basename(path))) return [];
    if (!statSync(path).isDirectory()) return [path];
    return readdirSync(path)
        .sort()
        .flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * Runs `make` unless `stamp` shows that it last ran on these same inputs.
 * @param {{ inputs: string[], stamp: string }} paths relative to the root
 * @param {() => unknown} make
 * @returns {Promise<void>}
 */
export async function whenChanged({ inputs, stamp }, make) {
    const hash = createHash('sha256');
    for (const file of inputs.flatMap((input) =>
        sourceFiles(join(root, input)),
    )) {
        hash.update(file.slice(root.length)).update(readFileSync(file));
    }
    const digest = hash.digest('hex');
    const stampFile = join(root, stamp);
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest)
        return;
    await make();
    writeFileSync(stampFile, digest);
}
