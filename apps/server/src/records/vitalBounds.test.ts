import { MINUTE, SECOND } from '@medication-reminder/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EDGES } from '../../../../packages/core/src/vitals/testing/readings';
import { startTestServer, type Person, type TestServer } from '../testing';
import { rowFor } from './testing/rows';

const NOW = new Date('2027-03-10T00:00Z');

let server: TestServer;
let patient: Person;

beforeAll(async () => {
    server = await startTestServer({ now: NOW });
    server.clock.freeze();
    patient = await server.signUpPatient();
});
afterAll(() => server.close());

/** Writes the fields by PUT and by sync, as two rows, and says what came of it. */
async function write(table: 'vitals' | 'vital-targets', fields: object) {
    const put = rowFor(table, NOW, { ...fields });
    const synced = rowFor(table, NOW, { ...fields });
    const { status, body } = await patient.put(`/${table}/${put.id}`, put);
    const batch = await patient.post('/sync', {
        cursor: null,
        changes: [{ table, row: synced }],
    });
    const { items } = (await patient.get(`/${table}`)).body;
    return {
        status,
        reason: body.reason,
        refusedInSync: batch.body.refused.length,
        stored: items.filter(({ id }: { id: string }) =>
            [put.id, synced.id].includes(id),
        ),
    };
}

const REFUSED = { status: 422, refusedInSync: 1, stored: [] };

test.each(EDGES)(
    '%s %s: stores %j, and answers 422 to %j',
    async (type, _field, allowed, refused) => {
        const fields = { type, v2: null };
        expect(await write('vitals', { ...fields, ...allowed })).toMatchObject({
            status: 200,
            refusedInSync: 0,
            stored: [allowed, allowed],
        });
        expect(await write('vitals', { ...fields, ...refused })).toMatchObject(
            REFUSED,
        );
    },
);

test.each([
    [{ v1: 120, v2: 130 }, 'diastolic_not_below_systolic'],
    [{ v1: 120, v2: null }, 'required'],
    [{ type: 'weight', v1: 70, v2: 60 }, 'not_expected'],
    [{ v1: 261, source: 'healthPlatform' }, 'out_of_range'],
])('%j is refused as %s', async (fields, reason) => {
    expect(await write('vitals', fields)).toEqual({ ...REFUSED, reason });
});

test('a clock may run five minutes ahead, and no more', async () => {
    const ahead = (ms: number) =>
        write('vitals', {
            takenAt: new Date(+server.clock.now() + ms).toISOString(),
        });
    expect(await ahead(5 * MINUTE)).toMatchObject({
        status: 200,
        refusedInSync: 0,
    });
    expect(await ahead(5 * MINUTE + SECOND)).toMatchObject(REFUSED);
});

test('a target is held to the same ranges', async () => {
    expect(await write('vital-targets', { high: 260 })).toMatchObject({
        status: 200,
    });
    expect(await write('vital-targets', { high: 261 })).toMatchObject(REFUSED);
});
