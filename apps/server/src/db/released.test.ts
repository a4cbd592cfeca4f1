import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
    appendFileSync,
    cpSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { RELEASED, ROOT } from '../../scripts/released';

const root = fileURLToPath(ROOT);
const onServer = Object.keys(RELEASED).filter((path) =>
    path.startsWith('apps/server/'),
);
const hashOf = (folder: string, path: string) =>
    createHash('sha256')
        .update(readFileSync(join(folder, path)))
        .digest('hex');

test.each(Object.entries(RELEASED))(
    '%s is as it was released',
    (path, hash) => {
        expect(hashOf(root, path)).toBe(hash);
    },
);

/** The server's source with a changed function, and no migration after the released ones. */
function copyWithChangedSchema() {
    const copy = mkdtempSync(join(tmpdir(), 'released-'));
    onTestFinished(() => rmSync(copy, { recursive: true }));
    for (const path of [
        'apps/server',
        'docs/medical-wording.md',
        'released.json',
        'package.json',
        'tsconfig.base.json',
    ])
        cpSync(join(root, path), join(copy, path), {
            recursive: true,
            filter: (file) =>
                !/migrations[\\/]./.test(file) ||
                onServer.some((released) => join(root, released) === file),
        });
    symlinkSync(
        join(root, 'node_modules'),
        join(copy, 'node_modules'),
        'junction',
    );
    appendFileSync(join(copy, 'apps/server/src/db/functions.sql'), 'select 1;');
    return copy;
}

test.each([
    ['db:generate', 'apps/server/scripts/generateMigration.ts'],
    ['db:fixture', 'apps/server/src/backup/testing/saveDatabase.ts'],
])('%s refuses to rewrite what is released', (_command, script) => {
    const cwd = copyWithChangedSchema();
    const { status, stderr } = spawnSync(
        process.execPath,
        ['--import', 'tsx', script],
        { cwd, encoding: 'utf8' },
    );
    expect(stderr).toContain('is released, and never changes');
    expect(status).toBe(1);
    for (const path of onServer) expect(hashOf(cwd, path)).toBe(RELEASED[path]);
});
