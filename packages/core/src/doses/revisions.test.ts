import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
    assemblePlans,
    changedFields,
    firstRevision,
    listDoses,
    medPlanSchema,
    planAt,
    revisePlan,
    UNSET_PLAN_FIELDS,
} from '.';
import { HOUR } from '../time';
import {
    aPlan,
    dosesOf,
    marked,
    nextId,
    taipei,
    timesOf,
} from './testing/builders';

const revision = (plan, changes, written: string, effective = written) => ({
    id: nextId(),
    planId: plan.id,
    changes,
    updatedAt: taipei(written).toISOString(),
    effectiveAt: taipei(effective).toISOString(),
});

describe('an edit', () => {
    it('leaves five taken days as they were when 08:00 becomes 09:00', () => {
        const plan = aPlan();
        const recorded = [1, 2, 3, 4, 5].map((day) =>
            marked(plan, `03-0${day} 08:00`),
        );
        const edited = revisePlan(
            plan,
            { times: ['09:00'], doseText: 'Half' },
            taipei('03-06 00:00'),
        );
        const history = (version) =>
            dosesOf(
                [version],
                '03-01 00:00',
                '03-06 00:00',
                '03-06 00:00',
                recorded,
            );
        expect(history(edited)).toEqual(history(plan));
        expect(history(edited)).toHaveLength(5);
        expect(dosesOf([edited], '03-06 00:00', '03-07 00:00')).toMatchObject([
            {
                scheduledAt: taipei('03-06 09:00').toISOString(),
                doseText: 'Half',
            },
        ]);
    });

    it('holds beside an edit of another field made on a stale tablet', () => {
        const plan = aPlan();
        const halved = revision(
            plan,
            changedFields(plan, { ...plan, doseText: 'Half' }),
            '03-10 09:00',
        );
        const ended = revision(
            plan,
            changedFields(plan, { ...plan, endDate: '2027-04-01' }),
            '03-10 10:00',
        );
        const [merged] = assemblePlans([ended, halved, firstRevision(plan)]);
        expect(planAt(merged, taipei('03-11 08:00'))).toMatchObject({
            doseText: 'Half',
            endDate: '2027-04-01',
        });
    });

    it('wins over an earlier edit that has not started yet', () => {
        const later = revisePlan(
            aPlan(),
            { times: ['09:00'], doseText: 'Half' },
            taipei('03-11 00:00'),
        );
        const plan = revisePlan(
            later,
            { times: ['10:00'] },
            taipei('03-10 07:00'),
        );
        const doses = dosesOf([plan], '03-10 00:00', '03-12 00:00');
        expect(timesOf(doses)).toEqual(['03-10 10:00', '03-11 10:00']);
        expect(doses.map(({ doseText }) => doseText)).toEqual([
            '1 tablet',
            'Half',
        ]);
    });

    it('pauses and resumes without missed doses in between', () => {
        const paused = revisePlan(
            aPlan(),
            { active: false },
            taipei('03-02 12:00'),
        );
        const resumed = revisePlan(
            paused,
            { active: true },
            taipei('03-05 12:00'),
        );
        expect(
            timesOf(dosesOf([resumed], '03-02 00:00', '03-07 00:00')),
        ).toEqual(['03-02 08:00', '03-06 08:00']);
    });

    it('keeps a recorded dose, with its own text, after the plan is removed', () => {
        const plan = aPlan();
        const recorded = [marked(plan, '03-10 08:00', 'taken', '03-10 07:00')];
        const removed = revisePlan(
            plan,
            { removed: true, doseText: 'Half' },
            taipei('03-10 07:30'),
        );
        expect(
            dosesOf(
                [removed],
                '03-10 00:00',
                '03-20 00:00',
                '03-20 00:00',
                recorded,
            ),
        ).toMatchObject([{ status: 'taken', doseText: '1 tablet' }]);
    });

    it('is empty when only the order of times or the spaces differ', () => {
        const plan = aPlan({ times: ['08:00', '20:00'] });
        expect(
            changedFields(plan, {
                times: ['20:00', '08:00'],
                doseText: ' 1 tablet ',
                endDate: undefined,
            }),
        ).toEqual({});
    });

    it('makes no plan until the first revision has arrived, and follows it whatever its stamp', () => {
        const plan = aPlan();
        const early = revision(
            plan,
            { doseText: 'Half' },
            '02-01 00:00',
            '03-05 00:00',
        );
        expect(assemblePlans([early])).toEqual([]);
        expect(assemblePlans([early, firstRevision(plan)])[0].doseText).toBe(
            'Half',
        );
    });
});

describe('any run of edits', () => {
    const start = taipei('03-01 00:00');
    const edits = fc.array(
        fc.record({
            at: fc.nat(240).map((hours) => new Date(+start + hours * HOUR)),
            changes: fc.record(
                {
                    times: fc.subarray(['00:00', '08:00', '20:00'], {
                        minLength: 1,
                    }),
                    doseText: fc.constantFrom('1', '2'),
                    active: fc.boolean(),
                    everyDays: fc.integer({ min: 1, max: 3 }),
                    timeZone: fc.constantFrom(
                        'Asia/Taipei',
                        'America/New_York',
                    ),
                },
                { requiredKeys: [] },
            ),
        }),
        { maxLength: 8 },
    );
    const check = (property) => fc.assert(property, { seed: 7, numRuns: 200 });
    const until = (plan, to: Date) =>
        listDoses([plan], [], { from: start, to, now: start });

    it('never changes a dose before the edit starts', () =>
        check(
            fc.property(edits, (run) => {
                run.reduce((plan, { at, changes }) => {
                    const revised = revisePlan(plan, changes, at);
                    expect(until(revised, at)).toEqual(until(plan, at));
                    return revised;
                }, aPlan());
            }),
        ));

    it('gives each field its last-written value in effect, in any order of arrival', () =>
        check(
            fc.property(edits, fc.nat(240), fc.nat(8), (run, hours, cut) => {
                const first = aPlan();
                const plan = run.reduce(
                    (last, { at, changes }) => revisePlan(last, changes, at),
                    first,
                );
                const rows =
                    plan.revisions.length > 0
                        ? plan.revisions
                        : [firstRevision(plan)];
                const [assembled] = assemblePlans([
                    ...rows.slice(cut),
                    ...rows.slice(0, cut).reverse(),
                ]);
                const at = new Date(+start + hours * HOUR);
                const inEffect = run
                    .filter((edit) => edit.at <= at)
                    .map(({ changes }) => changes);
                const expected = Object.assign(
                    { ...UNSET_PLAN_FIELDS, ...firstRevision(first).changes },
                    ...inEffect,
                );
                expect(planAt(assembled, at)).toEqual(expected);
                expect(
                    planAt(
                        medPlanSchema.parse(JSON.parse(JSON.stringify(plan))),
                        at,
                    ),
                ).toEqual(expected);
            }),
        ));
});
