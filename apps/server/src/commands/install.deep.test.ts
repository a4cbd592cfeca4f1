import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { root } from '../../../../scripts/lib/run.js';
import { succeeded } from '../testing';
import { emptyFolder, freshClone, run, shellEnv } from '../testing/clones';
import { serving } from '../testing/process';

// Each starts from a clone, so it tests what is committed.

/** Every built file must be there: npm leaves some names out of a tarball. */
async function expectServing(command: string[], cwd: string, built: string) {
    const server = await serving(command, shellEnv, cwd);
    const patient = await server.signInAsSample();
    expect((await succeeded(patient.get('/vitals'))).items).not.toEqual([]);
    for (const page of ['/app/sign-in', '/admin/']) {
        const html = await succeeded(server.visitor.get(page));
        const script = /<script[^>]* src="([^"]+)"/.exec(html)![1]!;
        expect((await server.visitor.get(script)).status).toBe(200);
    }
    const web = join(built, 'dist/web');
    const fonts = readdirSync(web, {
        recursive: true,
        encoding: 'utf8',
    }).filter((name) => name.endsWith('.ttf'));
    expect(fonts).not.toEqual([]);
    for (const font of fonts)
        expect((await server.visitor.get(`/app/${font}`)).status).toBe(200);
    server.child.kill('SIGTERM');
    await server.exited;
}

async function install(source: string) {
    const project = emptyFolder();
    writeFileSync(join(project, 'package.json'), '{}');
    await run(project, 'npm', 'install', '--no-audit', source);
    return project;
}

const binIn = (project: string) => [
    join(project, 'node_modules/.bin/medication-reminder'),
];

test('a fresh clone serves with npm start, and its tarball installs elsewhere', async () => {
    const clone = await freshClone();
    await expectServing(['npm', 'start'], clone, clone);
    expect(await run(clone, 'git', 'status', '--porcelain')).toBe('');

    const tarball = await run(clone, 'npm', 'pack', '--silent');
    const project = await install(join(clone, tarball));
    await expectServing(binIn(project), project, clone);

    const [command] = binIn(project);
    expect(await run(project, command!, 'backup', 'copy.gz')).toContain(
        'Saved copy.gz',
    );
    rmSync(join(project, '.data'), { recursive: true });
    const restore = (...flags: string[]) =>
        run(project, command!, 'restore', 'copy.gz', ...flags);
    await expect(restore()).rejects.toThrow('Nothing was changed');
    expect(await restore('--accept-unknown-changes')).toContain('Restored');
    await expectServing(binIn(project), project, clone);
});

test('a git URL installs a command that serves the API and the app', async () => {
    const project = await install(`git+${pathToFileURL(root)}`);
    const installed = join(project, 'node_modules/medication-reminder');
    await expectServing(binIn(project), project, installed);
});
