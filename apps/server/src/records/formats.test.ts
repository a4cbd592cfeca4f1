import {
    firstRevision,
    FORMAT_HEADER,
    medPlanSchema,
} from '@medication-reminder/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { share } from '../sharing/testing/share';
import { httpClient, succeeded, type Person } from '../testing';
import { bearer, refusal, serverForFile } from '../testing/suite';
import { planRow, rowFor } from './testing/rows';

const NOW = '2027-03-01T00:00:00.000Z';
const server = await serverForFile({ now: new Date(NOW) });
const dose = { time: '08:00', amount: 1 };
const CYCLE = {
    steps: [
        { days: 21, doses: [dose] },
        { days: 7, doses: [] },
    ],
    repeats: true,
};
const UPDATE = refusal(426, 'update_required');

let patient: Person;
beforeEach(async () => {
    server.clock.freeze(new Date(NOW));
    patient = await server.signUpPatient();
});

const declaringNothing = (person: Person) =>
    httpClient(server.url, bearer(person.tokens));
const put = (plan: { id: string }, by = patient) =>
    by.put(`/med-plans/${plan.id}`, plan);
const push = (table: string, row: object) => ({
    cursor: null,
    changes: [{ table, row }],
});

describe('a caller that declares nothing', () => {
    test('is served while it would misread nothing', async () => {
        await succeeded(
            put(planRow(NOW, { amount: 1, unit: 'tablet', strength: '5 mg' })),
        );
        await succeeded(
            put(planRow(NOW, { course: CYCLE }), await server.signUpPatient()),
        );
        const old = declaringNothing(patient);
        expect(
            (
                await succeeded(
                    old.post('/sync', push('vitals', rowFor('vitals', NOW))),
                )
            ).changes,
        ).toHaveLength(2);
        expect(
            (await succeeded(old.get('/plan-revisions'))).items,
        ).toHaveLength(1);
    });

    test.each([
        { course: CYCLE },
        { monthly: { day: 31, every: 1 } },
        { doseCount: 21 },
        { startTime: '22:00' },
    ])(
        'must update for a plan with %j, and writes nothing meanwhile',
        async (shape) => {
            await succeeded(put(planRow(NOW, shape)));
            const old = declaringNothing(patient);
            expect(
                await old.post('/sync', push('vitals', rowFor('vitals', NOW))),
            ).toMatchObject(UPDATE);
            expect(await old.get('/plan-revisions')).toMatchObject(UPDATE);
            expect((await succeeded(old.get('/vitals'))).items).toEqual([]);
            await succeeded(old.get('/dose-events'));
            expect(
                (await succeeded(patient.get('/plan-revisions'))).items,
            ).toMatchObject([{ needs: 2 }]);
        },
    );

    test('must update for a hospital stay, whose doses are listed as held', async () => {
        const from = '2027-03-01T00:00:00.000Z';
        const to = '2027-03-02T00:00:00.000Z';
        await succeeded(put(planRow(from)));
        const stay = rowFor('stays', NOW, { from, to });
        await succeeded(patient.put(`/stays/${stay.id}`, stay));
        const old = declaringNothing(patient);
        expect(
            await old.post('/sync', push('vitals', rowFor('vitals', NOW))),
        ).toMatchObject(UPDATE);
        const { items } = await succeeded(
            old.get('/dose-events?from=2027-03-01&to=2027-03-02'),
        );
        expect(items).toMatchObject([
            { status: 'held' },
            { status: 'pending' },
        ]);
    });

    test('learns of such a plan only if medicines are shared with it', async () => {
        await succeeded(put(planRow(NOW, { course: CYCLE })));
        const [relative, other] = [
            await server.signUpViewer(),
            await server.signUpViewer(),
        ];
        await share(patient, relative, ['meds']);
        await share(patient, other, ['vitals']);
        const path = `/plan-revisions?patientId=${patient.id}`;
        expect(await declaringNothing(relative).get(path)).toMatchObject(
            UPDATE,
        );
        expect(await declaringNothing(other).get(path)).toMatchObject(
            refusal(403, 'not_shared'),
        );
    });

    test('keeps the fields that it leaves out, and lets an amount lapse with its text', async () => {
        const plan = planRow(NOW);
        const later = {
            amount: 1,
            unit: 'tablet',
            monthly: { day: 5, every: 1 },
            purpose: 'Bones',
        };
        await succeeded(put({ ...plan, ...later }));
        const edit = (seconds: number, fields: object) =>
            succeeded(
                put({
                    ...plan,
                    ...fields,
                    updatedAt: NOW.replace('00.000', `0${seconds}.000`),
                }),
            );
        expect(await edit(1, { endDate: '2027-12-31' })).toMatchObject(later);
        expect(
            await edit(2, { ...later, doseText: '2 tablets', purpose: null }),
        ).toMatchObject({
            ...later,
            amount: null,
            purpose: null,
        });
    });
});

describe('a newer app', () => {
    const newer = (body: object) =>
        succeeded(
            patient.call('POST', '/sync', body, { [FORMAT_HEADER]: '3' }),
        );

    test('loses no field, at any depth, and its plan gives no guessed dose', async () => {
        const row: any = firstRevision(
            medPlanSchema.parse(planRow(NOW, { course: CYCLE })),
        );
        Object.assign(row, { needs: 3, author: 'tablet' });
        row.changes.lunar = { days: [1, 15] };
        row.changes.course.steps[0].doses[0].side = 'left';
        expect(
            (await newer(push('plan-revisions', row))).changes,
        ).toMatchObject([{ row }]);
        expect(
            (await succeeded(patient.get('/dose-events?to=2027-03-09'))).items,
        ).toEqual([]);
        expect(
            await put(planRow(NOW, { id: row.id, doseText: '2' })),
        ).toMatchObject(refusal(409, 'newer_plan'));
    });

    test.each([
        ['x'.repeat(4000), 'too_long:4000'],
        ['a\0b', 'invalid_text'],
        ['\uD800', 'invalid_text'],
    ])(
        'is refused a field that cannot be stored (%#)',
        async (room, reason) => {
            expect(
                (await newer(push('visits', rowFor('visits', NOW, { room }))))
                    .refused,
            ).toEqual([{ index: 0, reason }]);
        },
    );
});

test.each([
    [{ course: { steps: [] } }, 'course_without_doses'],
    [{ course: { steps: [{ days: 7, doses: [] }] } }, 'course_without_doses'],
    [{ course: { steps: [{ days: 0, doses: [dose] }] } }, 'invalid_days'],
    [
        {
            course: {
                steps: [
                    { days: null, doses: [dose] },
                    { days: 3, doses: [dose] },
                ],
            },
        },
        'step_never_ends',
    ],
    [
        { course: { steps: [{ days: null, doses: [dose] }], repeats: true } },
        'step_never_ends',
    ],
    [
        { course: { steps: [{ days: 1, doses: [dose, dose] }] } },
        'time_repeated',
    ],
    [
        { course: { steps: [{ days: 1, doses: [{ ...dose, amount: 0 }] }] } },
        'amount_zero',
    ],
    [
        { course: { steps: Array(61).fill({ days: 1, doses: [dose] }) } },
        'too_many',
    ],
    [{ course: CYCLE, asNeeded: true }, 'not_as_needed'],
    [{ monthly: { day: 32, every: 1 } }, 'invalid_day_of_month'],
    [{ monthly: { day: 1, every: 1 }, everyDays: 2 }, 'two_rhythms'],
    [{ doseCount: 1001 }, 'invalid_dose_count'],
    [{ asNeededLimit: { amount: 3, minutes: 15 } }, 'only_as_needed'],
])(
    'a plan that means nothing or passes a limit is refused (%#)',
    async (shape, reason) => {
        const answer = await put(planRow(NOW, shape));
        expect(answer).toMatchObject(refusal(422, reason));
        expect(answer.body.message).toContain(Object.keys(shape)[0]);
    },
);
