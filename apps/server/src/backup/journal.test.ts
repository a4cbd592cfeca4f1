import { HOUR } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { cursorEpoch } from '../db/tables';
import { succeeded } from '../testing';
import { contentsOf } from '../testing/contents';
import { serverForFile, serverForTest } from '../testing/suite';
import { backUp, restore } from './commands';
import { SAVED } from './testing/savedDatabases';

vi.spyOn(console, 'log').mockImplementation(() => {});
vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
const folder = mkdtempSync(join(tmpdir(), 'journal-'));
afterAll(() => rmSync(folder, { recursive: true }));
const backup = join(folder, 'backup.gz');

const server = await serverForFile();
const unrelated = await serverForFile();
// Test databases are copies of one, so this one is given an identity of its own.
await unrelated.db
    .privileged('operate')
    .orm.update(cursorEpoch)
    .set({ epoch: sql`default` });
await unrelated.restart();
const leaver = await server.signUpPatient();
vi.advanceTimersByTime(1.01 * HOUR);
const earlier = server.logs.splice(0);
await backUp(server.db, [backup]);

vi.advanceTimersByTime(HOUR);
const firstRun = server.logs.splice(0);
await server.restart();
await succeeded(leaver.delete('/account', { password: leaver.password }));
vi.advanceTimersByTime(HOUR);
const secondRun = server.logs.splice(0);
await server.restart();
vi.advanceTimersByTime(HOUR);
const lastRun = server.logs.splice(0);

function asFiles(logs: string[][]) {
    return logs.map((lines, index) => {
        const file = join(folder, `${index}.log`);
        writeFileSync(file, lines.join('\n'));
        return file;
    });
}

test.each([
    ['end before the backup', [earlier]],
    ['begin long after it', [lastRun]],
    ['end long before the restore', [earlier, firstRun]],
    ['lack a run in between', [firstRun, lastRun]],
    [
        'have lost one line',
        [
            firstRun,
            secondRun.filter((line) => !line.includes('account deleted')),
            lastRun,
        ],
    ],
    ["are another database's", [[...unrelated.logs]]],
])('a restore into a new database refuses logs that %s', async (_, logs) => {
    const { db } = await serverForTest();
    await expect(restore(db, [backup, ...asFiles(logs)])).rejects.toThrow(
        /from \S+Z to \S+Z.*--accept-unknown-changes/,
    );
});

test('no log vouches for a backup that does not say when it was made', async () => {
    const logs = asFiles([earlier, firstRun, secondRun, lastRun]);
    await expect(
        restore(unrelated.db, [join(SAVED, '0000_first.gz'), ...logs]),
    ).rejects.toThrow('--accept-unknown-changes');
});

test('the logs since the backup are enough, in any order, through restarts and idle hours', async () => {
    const { db } = await serverForTest();
    await restore(db, [backup, ...asFiles([lastRun, firstRun, secondRun])]);
    expect((await contentsOf(db)).deleted_accounts).toHaveLength(1);
});
