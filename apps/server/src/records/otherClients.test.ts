import {
    DAY,
    HOUR,
    medPlanSchema,
    revisePlan,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { succeeded, type Person } from '../testing';
import { refusal, serverForFile } from '../testing/suite';
import { planRow, rowFor } from './testing/rows';

// What a program other than the app sends: it has read the API's page, and
// knows nothing of the app's schemas.

/** Noon in Taipei. */
const NOW = Date.parse('2027-03-10T04:00:00Z');
const at = (offset: number) => new Date(NOW + offset).toISOString();

const server = await serverForFile();
server.clock.freeze(at(0));

let patient: Person;
beforeEach(async () => {
    patient = await server.signUpPatient();
});

const put = (table: string, row: { id: string; [field: string]: unknown }) =>
    succeeded(patient.put(`/${table}/${row.id}`, row));
const list = async (path: string) => (await succeeded(patient.get(path))).items;

test('null stands for a field that is left out', async () => {
    const visit = rowFor('visits', at(0), { notes: null, department: null });
    expect(await put('visits', visit)).toMatchObject({
        notes: '',
        department: '',
    });
    expect(
        await patient.put(`/visits/${visit.id}`, { ...visit, hospital: null }),
    ).toMatchObject({ status: 422 });
});

test('empty parameters, and bounds beyond every row, filter nothing', async () => {
    const reading = await put('vitals', rowFor('vitals', at(0)));
    for (const query of [
        'patientId=&from=&to=&cursor=',
        'from=1970-01-01T00:00:00Z&to=2100-01-01',
        'from=0001-01-01&to=9999-12-31T23:59:59-08:00',
    ])
        expect(await list(`/vitals?${query}`), query).toEqual([reading]);
    expect(await list('/vitals?to=1970-01-01')).toEqual([]);
});

test('a listed dose has a stamp, and marked without a time is marked at the new one', async () => {
    await put('med-plans', planRow(at(-DAY)));
    const [dose] = await list('/dose-events');
    expect(dose).toMatchObject({ actedAt: null, updatedAt: at(-DAY) });
    expect(
        await put('dose-events', {
            ...dose,
            status: 'skipped',
            updatedAt: at(0),
        }),
    ).toMatchObject({ status: 'skipped', actedAt: at(0) });
});

test('the document describes the doses that nobody has recorded', async () => {
    const { paths } = await succeeded(server.get('/openapi.json'));
    const { content } = paths['/dose-events'].get.responses[200];
    const dose = content['application/json'].schema.properties.items.items;
    expect(dose.properties.status.enum).toContain('missed');
});

describe('a plan that is put back', () => {
    test('by a stale device keeps what the other changed meanwhile', async () => {
        const read = await put('med-plans', planRow(at(-DAY)));
        await put('med-plans', {
            ...read,
            doseText: 'half',
            updatedAt: at(-HOUR),
        });
        const stale = { ...read, endDate: '2027-04-01', updatedAt: at(0) };
        const stored = await put('med-plans', stale);
        expect(stored).toMatchObject({
            doseText: 'half',
            endDate: '2027-04-01',
        });
        expect(await put('med-plans', stale)).toEqual(stored);
    });

    test('unchanged but for its stamp undoes the edits since', async () => {
        const read = await put('med-plans', planRow(at(-DAY)));
        await put('med-plans', {
            ...read,
            active: false,
            updatedAt: at(-HOUR),
        });
        expect(
            await put('med-plans', { ...read, updatedAt: at(0) }),
        ).toMatchObject({ active: true });
    });

    test('without everyDays does not become daily', async () => {
        const plan = planRow(at(-DAY));
        await put('med-plans', { ...plan, everyDays: 2 });
        const edit = { ...plan, doseText: 'half', updatedAt: at(-HOUR) };
        expect(await put('med-plans', edit)).toMatchObject({
            doseText: 'half',
            everyDays: 2,
        });
        expect(
            await put('med-plans', { ...edit, everyDays: 1, updatedAt: at(0) }),
        ).toMatchObject({ everyDays: 1 });
    });

    test("with another medicine loses the old one's name", async () => {
        const read = await put(
            'med-plans',
            planRow(at(-DAY), {
                medicineId: randomUUID(),
                medicineName: { name: 'Old tablets', nameZh: '舊藥' },
            }),
        );
        const edit = { ...read, medicineId: randomUUID(), updatedAt: at(0) };
        expect(await put('med-plans', edit)).toMatchObject({
            medicineName: null,
        });
    });

    test.each([
        ['is stored', true],
        ['is new', false],
    ])('after revisePlan spares the past, when it %s', async (_, isStored) => {
        const plan = medPlanSchema.parse(planRow(at(-2 * DAY)));
        if (isStored) await put('med-plans', plan);
        const revised = revisePlan(plan, { doseText: 'half' }, new Date(NOW));
        await put('med-plans', revised);
        const doses = await list('/dose-events?from=2027-03-09&to=2027-03-11');
        expect(doses.map((dose: any) => dose.doseText)).toEqual([
            '1 tablet',
            '1 tablet',
            'half',
        ]);
    });

    test('under a new id is a new plan, and leaves the first alone', async () => {
        const read = await put('med-plans', planRow(at(-DAY)));
        const copy = await put('med-plans', {
            ...read,
            id: randomUUID(),
            doseText: 'half',
        });
        expect(copy.revisions).toHaveLength(1);
        expect(await list('/med-plans')).toEqual(
            expect.arrayContaining([read, copy]),
        );
    });

    test('with revisions that make no plan is refused whole', async () => {
        const plan = planRow(at(0));
        const first = rowFor('plan-revisions', at(0), {
            id: plan.id,
            planId: plan.id,
            changes: {},
        });
        expect(
            await patient.put(`/med-plans/${plan.id}`, {
                ...plan,
                revisions: [first],
            }),
        ).toMatchObject(refusal(422, 'invalid_revisions'));
        expect(await list('/plan-revisions')).toEqual([]);
    });
});
