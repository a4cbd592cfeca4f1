import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a command line to its end, and exits with it if it fails.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run(command, options = {}) {
    const { status } = spawnSync(command, {
        cwd: root,
        stdio: 'inherit',
        shell: true,
        ...options,
    });
    if (status !== 0) process.exit(status ?? 1);
}
