import {
    assemblePlans,
    DAY,
    LIMITS,
    listDoses,
    maxRowsOf,
    TABLE_NAMES,
    type Dose,
    type PlanRevision,
    type TableName,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { exportAccount } from '../accounts/export';
import { FIND_CAUSES } from '../alerts/causes';
import { MAKING_INVITES } from '../sharing/invites';
import { seedAccessHistory } from '../sharing/testing/accessHistory';
import { succeeded, type Person } from '../testing';
import { refusal, serverForFile } from '../testing/suite';
import { listAllDoses } from './doses';
import { PART } from './read';
import {
    EVERY_HOUR,
    firstRevisionOf,
    pretendFull,
    storeCopies,
} from './testing/fullAccount';
import { planRow, rowFor } from './testing/rows';

const NOW = '2027-03-10T04:00:00.000Z';
const EARLIER = '2027-03-01T00:00:00.000Z';
const server = await serverForFile({ now: NOW });
server.clock.freeze();
server.clock.set(NOW);

async function push(
    patient: Person,
    table: TableName,
    rows: object[],
    deleted?: true,
) {
    const changes = rows.map((row) => ({ table, row, deleted }));
    return (await succeeded(patient.post('/sync', { cursor: null, changes })))
        .refused;
}
const stored = async (patient: Person, table: TableName) =>
    (await succeeded(patient.get(`/${table}?recordedOnly=true`))).items;
const readingAs = ({ id, user }: Person) => ({
    db: server.db.asUser(user),
    userId: id,
    ownerId: id,
    now: new Date(NOW),
});

test.each(TABLE_NAMES)(
    '%s takes rows up to its limit, which the docs state',
    async (table) => {
        const patient = await server.signUpPatient();
        await pretendFull(server.db, patient.id, table, 2);
        const rows = [1, 2, 3].map(() => rowFor(table, EARLIER));
        const refused = [
            { index: 2, reason: `too_many_rows:${maxRowsOf(table)}` },
        ];
        expect(await push(patient, table, rows)).toEqual(refused);
        // Sending them again takes no room, and is no error.
        expect(await push(patient, table, rows)).toEqual(refused);
        expect(
            await patient.put(`/${table}/${rows[2]!.id}`, rows[2]),
        ).toMatchObject({
            status: 422,
            body: {
                reason: 'too_many_rows',
                message: `The limit is ${maxRowsOf(table)}.`,
            },
        });
        expect(await stored(patient, table)).toHaveLength(2);

        const docs = readFileSync(
            new URL('../../../../docs/api.md', import.meta.url),
            'utf8',
        );
        const lines = docs
            .split('\n')
            .filter((line) => line.startsWith('| Stored'));
        const line =
            lines.find((each) => each.includes(`\`${table}\``)) ?? lines.at(-1);
        expect(line).toContain(` ${maxRowsOf(table).toLocaleString('en')} `);
    },
);

test('a full table still takes edits and deletes, and holds up no other', async () => {
    const patient = await server.signUpPatient();
    await pretendFull(server.db, patient.id, 'vitals', 2);
    const [kept, gone, extra] = [1, 2, 3].map(() => rowFor('vitals', EARLIER));
    await push(patient, 'vitals', [kept!, gone!]);
    const answer = await succeeded(
        patient.post('/sync', {
            cursor: null,
            changes: [
                { table: 'vitals', row: { ...kept, v1: 0 } },
                { table: 'vitals', row: extra },
                { table: 'vitals', row: { ...extra, updatedAt: NOW } },
                { table: 'vitals', row: { ...kept, v1: 140, updatedAt: NOW } },
                {
                    table: 'vitals',
                    row: { id: gone!.id, updatedAt: NOW },
                    deleted: true,
                },
                {
                    table: 'vitals',
                    row: { id: randomUUID(), updatedAt: NOW },
                    deleted: true,
                },
                { table: 'dose-events', row: rowFor('dose-events', EARLIER) },
            ],
        }),
    );
    expect(answer.refused).toMatchObject([
        { index: 0 },
        { index: 1 },
        { index: 2 },
    ]);
    expect(answer.changes).toMatchObject([
        { row: { id: kept!.id, v1: 140 } },
        { row: { id: gone!.id }, deleted: true },
        { table: 'dose-events' },
    ]);
});

test('a long row counts for its length, also when an edit makes it long', async () => {
    const patient = await server.signUpPatient();
    await pretendFull(server.db, patient.id, 'vitals', 5);
    const note = '量'.repeat(LIMITS.noteLength);
    const [long, short] = [{ note }, {}].map((fields) =>
        rowFor('vitals', EARLIER, fields),
    );
    expect(await push(patient, 'vitals', [long!, short!])).toEqual([]);
    const grown = [{ ...short, note, updatedAt: NOW }];
    expect(await push(patient, 'vitals', grown)).toHaveLength(1);
    await push(patient, 'vitals', [{ id: long!.id, updatedAt: NOW }], true);
    expect(await push(patient, 'vitals', grown)).toEqual([]);
});

test('a daily table is counted, older rows included, once its owner could have filled one', async () => {
    const patient = await server.signUpPatient();
    const owner = server.db.privileged('operate');
    const isHers = `where owner_id = '${patient.id}'`;
    async function sizesAfter(rows: number) {
        const meals = Array.from({ length: rows }, () =>
            rowFor('meal-logs', EARLIER),
        );
        await push(patient, 'meal-logs', meals);
        return (
            await owner.script(`select sizes from sync_states ${isHers}`)
        )[0]!.sizes;
    }
    expect(await sizesAfter(30)).toEqual({});
    await owner.script(
        `update sync_states set seq = ${maxRowsOf('meal-logs')} - kilobytes - 1 ${isHers}`,
    );
    expect(await sizesAfter(1)).toEqual({});
    expect(await sizesAfter(1)).toEqual({ 'meal-logs': 32 });
});

test('writers who race for the last room cannot pass the limit', async () => {
    const patient = await server.signUpPatient();
    await pretendFull(server.db, patient.id, 'visits', 3);
    await Promise.all(
        Array.from({ length: 12 }, () =>
            push(patient, 'visits', [rowFor('visits', EARLIER)]),
        ),
    );
    expect(await stored(patient, 'visits')).toHaveLength(3);
});

test("plans, and a plan's revisions, have limits of their own", async () => {
    const patient = await server.signUpPatient();
    const table = 'plan-revisions';
    await storeCopies(server.db, patient.id, {
        table,
        row: firstRevisionOf(EARLIER),
        count: LIMITS.plans - 1,
    });
    const [last, extra] = [firstRevisionOf(EARLIER), firstRevisionOf(EARLIER)];
    expect(await push(patient, table, [last, extra])).toEqual([
        { index: 1, reason: 'too_many_plans:1000' },
    ]);
    const plan = planRow(EARLIER);
    expect(await patient.put(`/med-plans/${plan.id}`, plan)).toMatchObject(
        refusal(422, 'too_many_plans'),
    );

    const edit = () => ({
        ...last,
        id: randomUUID(),
        changes: { doseText: '2' },
    });
    await storeCopies(server.db, patient.id, {
        table,
        row: edit(),
        count: LIMITS.revisionsPerPlan - 2,
    });
    expect(await push(patient, table, [edit(), edit()])).toEqual([
        { index: 1, reason: 'too_many_revisions:1000' },
    ]);
    expect((await succeeded(patient.get('/med-plans'))).items).toHaveLength(
        LIMITS.plans,
    );
});

test('an account that was past a limit before there were any stays readable', async () => {
    const patient = await server.signUpPatient();
    await storeCopies(server.db, patient.id, {
        table: 'plan-revisions',
        row: firstRevisionOf('2026-01-01T00:00:00.000Z', { times: EVERY_HOUR }),
        count: 2000,
    });
    const page = await succeeded(patient.get('/dose-events'));
    expect(new Set(page.items.map(({ planId }: Dose) => planId)).size).toBe(
        LIMITS.pageRows,
    );
    expect(page.nextCursor).toContain(page.items[0].scheduledAt);
    expect((await succeeded(patient.get('/med-plans'))).items).toHaveLength(
        2000,
    );
    const { records } = await succeeded(patient.get('/account/export'));
    expect(records['plan-revisions']).toHaveLength(2000);
});

test('pages of many plans of every shape add up to all their doses, and pause at each plan', async () => {
    const patient = await server.signUpPatient();
    const hourly = EVERY_HOUR.map((time) => ({ time, amount: 1 }));
    const shapes = [
        { times: EVERY_HOUR },
        { times: EVERY_HOUR, doseCount: 100 },
        { monthly: { day: 5, every: 1 } },
        {
            times: [],
            unit: 'tablet',
            course: {
                repeats: true,
                steps: [
                    { days: 2, doses: hourly },
                    { days: 5, doses: [] },
                ],
            },
        },
    ];
    const revisions: PlanRevision[] = Array.from({ length: 20 }, (_, index) =>
        firstRevisionOf(EARLIER, shapes[index % shapes.length]),
    );
    expect(await push(patient, 'plan-revisions', revisions)).toEqual([]);
    const [from, to] = [
        new Date(EARLIER),
        new Date(Date.parse(EARLIER) + 30 * DAY),
    ];

    let pauses = 0;
    const reading = { ...readingAs(patient), pause: () => void pauses++ };
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
        const page = await listAllDoses(reading, {
            from: from.toISOString(),
            to: to.toISOString(),
            cursor,
        });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    const all = listDoses(assemblePlans(revisions), [], {
        from,
        to,
        now: reading.now,
    });
    expect(all.length).toBeGreaterThan(5 * LIMITS.pageRows);
    expect(ids.toSorted()).toEqual(all.map(({ id }) => id).toSorted());
    expect(pauses).toBeGreaterThan(10 * revisions.length);
});

test('a list and a pull of long rows come whole, in pages that keep within their bytes', async () => {
    const patient = await server.signUpPatient();
    const sync = (cursor: string | null) =>
        succeeded(patient.post('/sync', { cursor, changes: [] }));
    const { cursor: start } = await sync(null);
    const row = rowFor('vitals', EARLIER, {
        note: '量'.repeat(LIMITS.noteLength),
    });
    await storeCopies(server.db, patient.id, {
        table: 'vitals',
        row,
        count: 500,
    });
    expect((await sync(null)).reload).toBe('long_history');

    const [listed, pulled]: Dose[][][] = [[], []];
    for (let cursor = ''; cursor !== null;) {
        const page = await succeeded(patient.get(`/vitals?cursor=${cursor}`));
        listed!.push(page.items);
        cursor = page.nextCursor;
    }
    for (let page = { cursor: start, more: true, changes: [] }; page.more;) {
        page = await sync(page.cursor);
        pulled!.push(page.changes.map(({ row }) => row));
    }
    expect(
        (await patient.get('/account/export')).body.records.vitals,
    ).toHaveLength(500);
    for (const pages of [listed!, pulled!]) {
        expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(500);
        for (const page of pages)
            expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(
                LIMITS.pageBytes,
            );
    }
});

test('the search for alerts takes in no flood of rows, and one plan at a time', async () => {
    const patient = await server.signUpPatient();
    const row = rowFor('vitals', NOW, { note: '量'.repeat(LIMITS.noteLength) });
    await storeCopies(server.db, patient.id, {
        table: 'vitals',
        row,
        count: 1300,
    });
    await storeCopies(server.db, patient.id, {
        table: 'plan-revisions',
        row: firstRevisionOf(EARLIER),
        count: 50,
    });
    let pauses = 0;
    const reading = { ...readingAs(patient), pause: () => void pauses++ };
    await expect(FIND_CAUSES.dangerousReading(reading)).rejects.toThrow(
        'at most',
    );
    expect((await FIND_CAUSES.unrecordedDose(reading)).causes).toHaveLength(50);
    expect(pauses).toBe(100);
});

test('cancelling invites makes no room for endless new ones', async () => {
    const patient = await server.signUpPatient();
    const invite = () => patient.post('/share/invites', { scopes: ['meds'] });
    for (let made = 0; made < MAKING_INVITES.limit; made++)
        await patient.delete(
            `/share/invites/${(await succeeded(invite())).id}`,
        );
    expect(await invite()).toMatchObject(refusal(429, 'too_many_attempts'));
});

test('the export comes whole, in parts that do not grow with the account', async () => {
    const [patient, viewer] = [
        await server.signUpPatient(),
        await server.signUpViewer(),
    ];
    const row = rowFor('vitals', EARLIER);
    await storeCopies(server.db, patient.id, {
        table: 'vitals',
        row,
        count: 10 * PART.rows,
    });
    const owner = server.db.privileged('operate');
    await seedAccessHistory(owner, patient.id, viewer.id, {
        days: 100,
        now: new Date(NOW),
    });

    const parts: string[] = [];
    for await (const part of exportAccount(server.app, readingAs(patient)))
        parts.push(part);
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(
        parts.join('').length / 5,
    );

    const { headers, body } = await patient.get('/account/export');
    expect(headers.get('transfer-encoding')).toBe('chunked');
    expect(body).toEqual(JSON.parse(parts.join('')));
    expect(new Set(body.records.vitals.map(({ id }: Dose) => id)).size).toBe(
        10 * PART.rows,
    );
    expect(body.accessHistory).toHaveLength(
        (await owner.script('select from access_log')).length,
    );
});
