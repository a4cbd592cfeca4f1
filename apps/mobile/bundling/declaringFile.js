const { parse } = require('@babel/parser');
const { readFileSync } = require('node:fs');

/**
 * @typedef {object} Exports
 * @property {Map<string, string | undefined>} names each with the file that it is passed on from, unrenamed
 * @property {string[]} stars the sources of `export *`
 */

/** @type {Map<string, Exports>} */
const known = new Map();

/**
 * @param {string} file
 * @returns {Exports}
 */
function readExports(file) {
    const { body } = parse(readFileSync(file, 'utf8'), {
        sourceType: 'module',
        plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
    }).program;
    const found = { names: new Map(), stars: [] };
    const imported = new Map();
    for (const { type, exportKind, source, specifiers, declaration } of body) {
        if (exportKind === 'type') continue;
        if (type === 'ImportDeclaration')
            for (const each of specifiers)
                if (each.imported?.name === each.local.name)
                    imported.set(each.local.name, source.value);
        if (type === 'ExportAllDeclaration') found.stars.push(source.value);
        if (type !== 'ExportNamedDeclaration') continue;
        for (const {
            local,
            exported: { name },
        } of specifiers) {
            const from = source?.value ?? imported.get(name);
            found.names.set(name, local?.name === name ? from : undefined);
        }
        if (declaration)
            for (const { id } of declaration.declarations ?? [declaration])
                found.names.set(id.name, undefined);
    }
    return found;
}

/**
 * Follows re-exports from `file` to where `name` is declared.
 * @param {string} name
 * @param {string} file
 * @param {(request: string, importer: string) => string} resolve
 * @returns {string | undefined}
 */
function declaringFile(name, file, resolve) {
    if (!known.has(file)) known.set(file, readExports(file));
    const { names, stars } = known.get(file);
    const follow = (request) =>
        declaringFile(name, resolve(request, file), resolve);
    if (!names.has(name)) return stars.map(follow).find(Boolean);
    return (names.get(name) && follow(names.get(name))) ?? file;
}

module.exports = { declaringFile };
