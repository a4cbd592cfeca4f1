import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { keepHouse } from '../housekeeping';
import { readSettings } from '../settings';
import {
    embeddedTestDatabase,
    PATIENT_PROFILE,
    startTestServer,
    succeeded,
} from '../testing';
import { openDatabase } from './open';

const database = await embeddedTestDatabase();
const { dataDir } = readSettings(database.env);
const server = await startTestServer({ database });
afterAll(async () => {
    await server.close();
    await database.remove();
});
const patient = await server.signUpPatient();
const rename = (displayName: string) =>
    succeeded(patient.put('/profile', { ...PATIENT_PROFILE, displayName }));

test('a write is in the log on disk, and synced, before it is acknowledged', async () => {
    const log = join(dataDir, 'postgres/pg_wal');
    const syncedWithTheWrite: string[] = [];
    const { fsyncSync } = fs;
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
        const { ino } = fs.fstatSync(descriptor);
        for (const file of fs.readdirSync(log).map((name) => join(log, name)))
            if (
                fs.statSync(file).ino === ino &&
                fs.readFileSync(file).includes('Synced Name')
            )
                syncedWithTheWrite.push(file);
        fsyncSync(descriptor);
    });
    await rename('Synced Name');
    spy.mockRestore();
    expect(syncedWithTheWrite).not.toEqual([]);
});

test('a second opener is refused, and the first is unharmed', async () => {
    await expect(openDatabase(readSettings(database.env))).rejects.toThrow(
        `Another process is using the database in ${dataDir}`,
    );
    expect((await rename('Still Here')).displayName).toBe('Still Here');
});

test('housekeeping vacuums and checkpoints', async () => {
    const owner = server.db.privileged('operate');
    const state = async () =>
        (
            await owner.run(sql`
                select pg_relation_size('churn') as bytes,
                    (pg_control_checkpoint()).redo_lsn - '0/0' as checkpoint`)
        )[0]![0]!;
    await owner.script(`
        create table churn as select generate_series(1, 5000);
        delete from churn`);
    const before = await state();
    await keepHouse(server.app);
    const after = await state();
    expect([before.bytes > 0, after.bytes]).toEqual([true, 0]);
    expect(Number(after.checkpoint)).toBeGreaterThan(Number(before.checkpoint));
});
