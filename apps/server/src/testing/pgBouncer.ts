import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort } from './freePort';
import { launch } from './process';

/** A real PgBouncer for one test. Gives the database's address through it. */
export async function pgBouncerTo(
    databaseUrl: string,
    mode: 'transaction' | 'statement',
) {
    const url = new URL(databaseUrl);
    const folder = mkdtempSync(join(tmpdir(), 'pgbouncer-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    chmodSync(folder, 0o755);
    const port = await freePort();
    const file = join(folder, 'pgbouncer.ini');
    writeFileSync(
        file,
        [
            '[databases]',
            `${url.pathname.slice(1)} = host=${url.hostname} port=${url.port || 5432} user=${url.username} password=${url.password}`,
            '[pgbouncer]',
            'listen_addr = 127.0.0.1',
            `listen_port = ${port}`,
            'unix_socket_dir =',
            'auth_type = any',
            `pool_mode = ${mode}`,
            'default_pool_size = 3',
            'server_round_robin = 1',
            // It refuses to run as root.
            process.getuid?.() === 0 ? 'user = nobody' : '',
        ].join('\n'),
    );
    // It logs to stderr, and Debian keeps it outside a user's PATH.
    const script = 'PATH="$PATH:/usr/sbin" exec pgbouncer "$0" 2>&1';
    await launch(['sh', '-c', script, file], {}).printed(/process up/);
    return Object.assign(url, { host: `127.0.0.1:${port}` }).href;
}
