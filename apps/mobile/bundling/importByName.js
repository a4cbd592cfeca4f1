// Metro bundles every file that an index re-exports. This Babel plugin turns
// `import { a, b } from 'index'` into one import of `index?a` and one of
// `index?b`, and declaringFile.js resolves each to the file that declares it.
// The answer is left to the resolver, since Metro caches what Babel gives.
const { statSync } = require('node:fs');
const { dirname, join } = require('node:path');

const SOURCE = join(__dirname, '../src');
/** Packages whose index does nothing but re-export. */
const PACKAGES =
    /^(@medication-reminder\/core|@react-navigation\/[\w-]+|@tanstack\/[\w-]+|async-mutex|date-fns-tz|react-i18next)$/;

/**
 * @param {string} request
 * @param {string} importer
 * @returns {boolean}
 */
function isIndex(request, importer) {
    if (PACKAGES.test(request)) return true;
    if (importer.includes('node_modules')) return false;
    const path = request.startsWith('@/')
        ? join(SOURCE, request.slice(2))
        : join(dirname(importer), request);
    return !!statSync(path, { throwIfNoEntry: false })?.isDirectory();
}

/**
 * @param {{ types: typeof import('@babel/types') }} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = function importByName({ types }) {
    const split = (node, importer) =>
        types.isImportDeclaration(node) &&
        node.specifiers.length > 0 &&
        node.specifiers.every((each) => types.isImportSpecifier(each)) &&
        isIndex(node.source.value, importer)
            ? node.specifiers.map((each) =>
                  types.importDeclaration(
                      [each],
                      types.stringLiteral(
                          `${node.source.value}?${each.imported.name}`,
                      ),
                  ),
              )
            : [node];
    return {
        visitor: {
            Program: {
                // By now the imports of types are gone.
                exit({ node }, { filename }) {
                    node.body = node.body.flatMap((each) =>
                        split(each, filename),
                    );
                },
            },
        },
    };
};
