import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/lib/bundleServer.js';
import { root } from '../../../../scripts/lib/run.js';
import { httpClient, succeeded } from './http';
import { bearer } from './suite';

type Env = Record<string, string>;

/** The command line of a bundle made for this test file. */
export async function bundledCommand() {
    // Under node_modules, where the packages outside the bundle are found.
    const cache = join(root, 'node_modules/.cache');
    mkdirSync(cache, { recursive: true });
    const folder = mkdtempSync(join(cache, 'server-'));
    afterAll(() => rmSync(folder, { recursive: true }));
    await bundleServer(folder);
    writeFileSync(join(folder, 'package.json'), '{ "type": "module" }');
    return [process.execPath, join(folder, 'main.js')];
}

/** Starts a process with these settings and no others. */
export function launch([command, ...args]: string[], env: Env, cwd?: string) {
    const child = spawn(command!, args, {
        cwd,
        detached: true,
        env: { PATH: process.env.PATH, PORT: '0', ...env },
    });
    let ended = false;
    child.on('close', () => (ended = true));
    // Its whole group, since npm starts the server as a child of its own.
    onTestFinished(() => void (ended || process.kill(-child.pid!, 'SIGKILL')));
    let output = '';
    const exited = once(child, 'close').then(([code]) => ({ code, output }));
    const printed = (pattern: RegExp) =>
        new Promise<string>((resolve, reject) => {
            const look = () => {
                const match = pattern.exec(output);
                if (match) resolve(match[1] ?? match[0]);
            };
            look();
            child.stdout.on('data', look);
            exited.then(
                () => reject(new Error(`It ended with: ${output}`)),
                reject,
            );
        });
    for (const stream of [child.stdout, child.stderr])
        stream.setEncoding('utf8').on('data', (text) => (output += text));
    return { child, exited, printed };
}

/** A running server, reached by what it prints. */
export async function serving(command: string[], env: Env, cwd?: string) {
    const launched = launch(command, env, cwd);
    const url = await launched.printed(/(http:\S+)\/app\//);
    const identifier = await launched.printed(/patient +(\S+)\n/);
    const password = await launched.printed(/password +(\S+)\n/);
    const visitor = httpClient(url);
    return {
        ...launched,
        url,
        visitor,
        async signInAsSample() {
            const tokens = await succeeded(
                visitor.post('/auth/login', { identifier, password }),
            );
            return { ...httpClient(url, bearer(tokens)), tokens };
        },
    };
}
