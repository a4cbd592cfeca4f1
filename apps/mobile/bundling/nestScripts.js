// Expo makes a script of each `import()`, and puts whatever two of them share
// into the page, even if one is only ever imported by the other. Here a module
// goes into the last script that is sure to be loaded whenever it is needed.

/** Expo passes over a path that it does not know, and still writes its id. */
const ELSEWHERE = '?elsewhere';

/** @typedef {Map<string, import('metro').Module>} Modules by path */

/**
 * @param {string} entry
 * @param {Modules} modules
 * @returns {Map<string, string>} for each module, the first module of its script
 */
function assignScripts(entry, modules) {
    const loadedBefore = new Map([[entry, [entry]]]);
    const queue = [entry];
    for (const path of queue)
        for (const { absolutePath: target, data } of modules
            .get(path)
            .dependencies.values()) {
            if (!modules.has(target)) continue;
            const thisWay = loadedBefore
                .get(path)
                .concat(data.data.asyncType ? target : []);
            const before = loadedBefore.get(target);
            const everyWay =
                before?.filter((script) => thisWay.includes(script)) ?? thisWay;
            if (everyWay.length === before?.length) continue;
            loadedBefore.set(target, everyWay);
            queue.push(target);
        }
    return new Map(
        [...loadedBefore].map(([path, scripts]) => [path, scripts.at(-1)]),
    );
}

/**
 * @param {string} absolutePath
 * @returns {import('metro').Dependency}
 */
const plainImport = (absolutePath) => ({
    absolutePath,
    data: { name: absolutePath, data: { asyncType: null } },
});

/**
 * The modules, with imports from which Expo gathers exactly those scripts.
 * @param {string} entry
 * @param {Modules} modules
 * @returns {Modules}
 */
function nestScripts(entry, modules) {
    const scriptOf = assignScripts(entry, modules);
    const nested = new Map();

    function gather(path) {
        const dependencies = new Map(modules.get(path).dependencies);
        nested.set(path, { ...modules.get(path), dependencies });
        for (const [key, { absolutePath: target, data }] of dependencies) {
            const script = scriptOf.get(target);
            if (!script || (data.data.asyncType && script === target)) continue;
            const isHere = script === scriptOf.get(path);
            dependencies.set(
                key,
                plainImport(isHere ? target : target + ELSEWHERE),
            );
            if (isHere && !nested.has(target)) gather(target);
        }
    }

    for (const script of new Set(scriptOf.values())) gather(script);
    // What is left is shared by later scripts, and their parent carries it.
    for (const [path, script] of scriptOf) {
        if (nested.has(path)) continue;
        nested.get(script).dependencies.set(path, plainImport(path));
        gather(path);
    }
    return nested;
}

/**
 * @param {import('metro-config').SerializerConfigT['customSerializer']} serialize Expo's own
 * @returns {typeof serialize}
 */
function withNestedScripts(serialize) {
    return (entry, prelude, graph, options) =>
        options.serializerOptions?.splitChunks
            ? serialize(
                  entry,
                  prelude,
                  {
                      ...graph,
                      dependencies: nestScripts(entry, graph.dependencies),
                  },
                  {
                      ...options,
                      createModuleId: (path, ...rest) =>
                          options.createModuleId(
                              path.replace(ELSEWHERE, ''),
                              ...rest,
                          ),
                  },
              )
            : serialize(entry, prelude, graph, options);
}

module.exports = { nestScripts, withNestedScripts };
