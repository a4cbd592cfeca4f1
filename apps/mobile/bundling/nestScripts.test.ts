import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nestScripts } from './nestScripts';

/** What each module imports. A name after `~` is imported lazily. */
type Imports = Record<string, string[]>;

function modulesOf(imports: Imports) {
    const dependency = (name: string) => ({
        absolutePath: name.replace('~', ''),
        data: { data: { asyncType: name[0] === '~' ? 'async' : null } },
    });
    return new Map(
        Object.entries(imports).map(([path, names]) => [
            path,
            { dependencies: new Map(names.map((n) => [n, dependency(n)])) },
        ]),
    );
}

/** Each script's modules, gathered as Expo does: through every plain import that it knows. */
function scriptsOf(imports: Imports): Record<string, string[]> {
    const modules = nestScripts('page', modulesOf(imports));
    const scripts: Record<string, string[]> = {};
    const entries = new Set(['page']);
    for (const entry of entries) {
        const held = new Set([entry]);
        for (const path of held)
            for (const { absolutePath, data } of modules
                .get(path)
                .dependencies.values())
                if (data.data.asyncType) entries.add(absolutePath);
                else if (modules.has(absolutePath)) held.add(absolutePath);
        scripts[entry] = [...held].sort();
    }
    return scripts;
}

test('what lazy scripts share goes into their parent, and not into the page', () => {
    expect(
        scriptsOf({
            page: ['react', '~home'],
            home: ['react', 'doses', '~chart', '~report'],
            chart: ['doses', 'svg', 'axes'],
            report: ['react', 'svg'],
            ...{ react: [], doses: [], svg: [], axes: [] },
        }),
    ).toEqual({
        page: ['page', 'react'],
        home: ['doses', 'home', 'svg'],
        chart: ['axes', 'chart'],
        report: ['report'],
    });
});

test('in any order of lazy imports, what runs has been loaded, and only once', () => {
    const names = ['page', ...'abcdef'];
    const anImport = fc.constantFrom(
        ...names.slice(1).flatMap((name) => [name, `~${name}`]),
    );
    const graphs = fc.record(
        Object.fromEntries(
            names.map((name) => [
                name,
                fc.uniqueArray(anImport, { maxLength: 3 }),
            ]),
        ),
    );
    fc.assert(
        fc.property(graphs, fc.array(fc.nat()), (imports, choices) => {
            const scripts = scriptsOf(imports);
            const held = Object.values(scripts).flat();
            expect(held).toHaveLength(new Set(held).size);

            const loaded = new Set<string>();
            const lazy = ['page'];
            for (const choice of [0, ...choices]) {
                const entry = lazy[choice % lazy.length]!;
                scripts[entry]?.forEach((path) => loaded.add(path));
                const running = new Set([entry]);
                for (const path of running) {
                    expect(loaded).toContain(path);
                    for (const name of imports[path]!)
                        if (name[0] === '~') lazy.push(name.slice(1));
                        else running.add(name);
                }
            }
        }),
        { seed: 1, numRuns: 500 },
    );
});
