import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { root } from '../../../../scripts/lib/run.js';

/** As in a new terminal: without what npm and vitest have set for this run. */
export const shellEnv = Object.fromEntries(
    Object.entries(process.env).filter(
        ([name]) =>
            !/^(npm_(?!config_(registry|cache))|INIT_CWD|NODE_ENV|VITEST|MODE$|BASE_URL|DATABASE_URL|PORT)/.test(
                name,
            ),
    ),
) as Record<string, string>;

export async function run(cwd: string, command: string, ...args: string[]) {
    const options = { cwd, env: shellEnv, maxBuffer: 2 ** 26 };
    return (await promisify(execFile)(command, args, options)).stdout.trim();
}

export function emptyFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'install-'));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

export async function freshClone() {
    const folder = emptyFolder();
    await run(folder, 'git', 'clone', '--quiet', root, '.');
    return folder;
}
