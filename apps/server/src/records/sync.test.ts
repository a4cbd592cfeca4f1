import { HOUR, type Change } from '@medication-reminder/core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer, succeeded, type Person } from '../testing';
import { POSTGRES_URL } from '../testing/database';
import { rowFor } from './testing/rows';
import { writeRecords } from './write';

const NOW = '2027-03-10T04:00:00.000Z';
const EARLIER = '2027-03-08T04:00:00.000Z';

const server = await startTestServer();
afterAll(() => server.close());

let patient: Person;
beforeEach(async () => {
    server.clock.freeze(NOW);
    patient = await server.signUpPatient();
});

const sync = (
    cursor: string | null,
    changes: Change[] = [],
    holdsMore = false,
) => succeeded(patient.post('/sync', { cursor, changes, holdsMore }));
const reading = (at = NOW, fields = {}) => ({
    table: 'vitals' as const,
    row: rowFor('vitals', at, fields),
});
const idsOf = (changes: Change[]) => changes.map(({ row }) => row.id);

test("Monday's reading, uploaded later, reaches a device that synced in between", async () => {
    const { cursor } = await sync(null, [reading()]);
    const mondays = reading(EARLIER);
    await sync(cursor, [mondays]);
    expect(idsOf((await sync(cursor)).changes)).toEqual([mondays.row.id]);
});

test('a resent batch changes nothing', async () => {
    const batch = [reading(), reading()];
    const { cursor } = await sync(null, batch);
    expect((await sync(cursor, batch)).changes).toEqual([]);
});

test('a refused row blocks no other', async () => {
    const good = reading();
    const revision = rowFor('plan-revisions', NOW);
    const answer = await sync(null, [
        reading(NOW, { v1: 999 }),
        { table: 'constructor', row: good.row },
        good,
        reading(NOW, { note: 'a\0' }),
        reading('2030-01-01T00:00:00Z'),
        { table: 'plan-revisions', row: revision, deleted: true },
    ]);
    expect(answer.refused).toEqual([
        { index: 0, reason: 'out_of_range' },
        { index: 1, reason: 'unknown_table' },
        { index: 3, reason: 'invalid_text' },
        { index: 4, reason: 'in_future' },
        { index: 5, reason: 'immutable' },
    ]);
    expect(idsOf(answer.changes)).toEqual([good.row.id]);
});

test('of several writes of a row in one batch the last wins, and a marker has no values', async () => {
    const { table, row } = reading(EARLIER);
    const marker = { table, row: { ...row, updatedAt: NOW }, deleted: true };
    const { changes } = await sync(null, [marker, { table, row }]);
    expect(changes).toEqual([
        {
            ...marker,
            row: {
                id: row.id,
                updatedAt: NOW,
                profileId: patient.id,
                deleted: true,
            },
        },
    ]);
});

test('a revision cannot be rewritten', async () => {
    const table = 'plan-revisions';
    const row = rowFor(table, EARLIER);
    const { cursor } = await sync(null, [{ table, row }]);
    const rewritten = { ...row, updatedAt: NOW, changes: { active: false } };
    expect((await sync(cursor, [{ table, row: rewritten }])).changes).toEqual(
        [],
    );
});

test('a long history is left to the lists on a first sync, and paged on a later one', async () => {
    const { cursor } = await sync(null);
    for (let batch = 0; batch < 3; batch++)
        await sync(
            cursor,
            Array.from({ length: 400 }, () => reading()),
        );
    expect(await sync(null)).toMatchObject({
        reload: 'long_history',
        changes: [],
    });
    const first = await sync(cursor);
    const second = await sync(first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(new Set(idsOf([...first.changes, ...second.changes])).size).toBe(
        1200,
    );
});

test('a cursor of another epoch, or past the head, means a restore', async () => {
    const [epoch] = (await sync(null, [reading()])).cursor.split('.');
    for (const cursor of [`${'0'.repeat(32)}.0`, `${epoch}.2`])
        expect(await sync(cursor)).toMatchObject({
            reload: 'restored',
            cursor: `${epoch}.1`,
            changes: [],
        });
});

test('the last sync moves only when the device holds nothing more', async () => {
    const { cursor } = await sync(null);
    server.clock.advance(HOUR / 2);
    await sync(cursor, [], true);
    expect(
        await server.db
            .asUser(patient.user)
            .run({ text: 'select last_sync_at from sync_states' }),
    ).toEqual([[{ last_sync_at: NOW }]]);
});

test("the device's zone becomes the patient's, and an unknown one blocks nothing", async () => {
    for (const timeZone of ['Asia/Tokyo', 'Mars/Olympus'])
        await succeeded(
            patient.post('/sync', { cursor: null, changes: [], timeZone }),
        );
    expect((await patient.get('/profile')).body.timeZone).toBe('Asia/Tokyo');
});

// The embedded database has one connection, and so no concurrent writers.
test.runIf(POSTGRES_URL)(
    'concurrent writers never make a cursor skip a row',
    async () => {
        const db = server.db.asUser(patient.user);
        const written: string[] = [];
        let { cursor } = await sync(null);
        let writing = true;
        const writers = Promise.all(
            [0, 0.002, 0.01, 0.03].map(async (pause) => {
                for (let i = 0; i < 25; i++) {
                    const change = reading();
                    written.push(change.row.id);
                    // Commits late, as a slow writer does.
                    await db.transaction(async (tx) => {
                        await writeRecords(
                            tx,
                            patient.id,
                            [change],
                            new Date(NOW),
                        );
                        await tx.run({
                            text: 'select pg_sleep($1)',
                            values: [pause],
                        });
                    });
                }
            }),
        ).finally(() => (writing = false));

        const pulled: string[] = [];
        const pull = async () => {
            const answer = await sync(cursor);
            pulled.push(...idsOf(answer.changes));
            cursor = answer.cursor;
        };
        while (writing) await pull();
        await writers;
        await pull();
        expect(pulled.sort()).toEqual(written.sort());
    },
);
