// Metro keeps or drops only whole files, and a few libraries come in large
// ones. The web build takes copies that hold just what our sources name.
const { buildSync } = require('esbuild');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const APP = join(__dirname, '..');
const SOURCES = [join(APP, 'src'), join(APP, '../../packages/core/src')];
const COPIES = join(APP, 'node_modules/.cache/trimmed');
const LIBRARIES = ['zod', 'uuid', 'zustand/middleware'];
const GLYPHS = 'vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

/** @returns {string} */
function readSources() {
    return SOURCES.flatMap((folder) =>
        readdirSync(folder, { recursive: true })
            .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
            .map((file) => readFileSync(join(folder, file), 'utf8')),
    ).join('\n');
}

/**
 * @param {string} text
 * @param {RegExp} pattern
 * @returns {string[]} the words in the first group of every match, once each
 */
function wordsIn(text, pattern) {
    const words = [...text.matchAll(pattern)].flatMap(
        ([, found]) => found.match(/[\w-]+/g) ?? [],
    );
    return [...new Set(words)].sort();
}

/**
 * @param {string} library
 * @param {string} sources
 * @returns {string} a module that passes on what `sources` use of it
 */
function usedExports(library, sources) {
    const whole = require(library);
    const used = (pattern) =>
        wordsIn(sources, pattern).filter((name) => name in whole);
    const names = used(RegExp(`import {([^}]+)} from '${library}'`, 'g'));
    const lines = [
        `export { ${names.filter((name) => name !== 'z')} } from '${library}';`,
    ];
    if (names.includes('z')) {
        // It would bring all of zod, and so would `z.core`, which gives only types.
        const members = used(/\bz\s*\.(?!core\b)(\w+)/g);
        lines.push(
            `import * as zod from 'zod';`,
            `export const z = { ${members.map((name) => `${name}: zod.${name}`)} };`,
        );
    }
    return lines.join('\n');
}

/** @returns {Map<string, string>} each copy's path, by the request that it answers */
function writeTrimmedCopies() {
    const sources = readSources();
    const copies = new Map();
    for (const library of LIBRARIES) {
        const outfile = join(COPIES, `${library}.js`);
        const contents = usedExports(library, sources);
        buildSync({
            stdin: { contents, resolveDir: APP },
            bundle: true,
            format: 'esm',
            outfile,
        });
        copies.set(library, outfile);
    }

    const glyphs = require(`@expo/vector-icons/build/${GLYPHS}`);
    const quoted = wordsIn(sources, /['"]([\w-]+)['"]/g);
    const glyphFile = join(COPIES, 'glyphs.json');
    writeFileSync(glyphFile, JSON.stringify(glyphs, quoted));
    return copies.set(`./${GLYPHS}`, glyphFile);
}

module.exports = { writeTrimmedCopies };
