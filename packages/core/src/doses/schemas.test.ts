import { expect, it } from 'vitest';
import { doseEventSchema, medPlanSchema, supplySchema } from '.';
import { refusalsOf } from '../common/testing/refusals';
import { aPlan, marked, nextId } from './testing/builders';

const refusals = (fields: object) =>
    refusalsOf(medPlanSchema, { ...aPlan(), ...fields });

it.each([
    [{ customName: null }, 'medicineId: medicine_required'],
    [{ times: [] }, 'times: times_required'],
    [{ times: Array(25).fill('08:00') }, 'times: too_many:24'],
    [{ weekdays: [] }, 'weekdays: weekdays_required'],
    [{ endDate: '2027-02-28' }, 'endDate: end_before_start'],
])('refuses a plan with %j', (fields, refusal) => {
    expect(refusals(fields)).toEqual([refusal]);
});

it('asks no times or weekdays of an as-needed plan', () => {
    expect(refusals({ asNeeded: true, times: [], weekdays: [] })).toEqual([]);
});

it('puts times and weekdays in order, each once', () => {
    expect(
        aPlan({ times: ['20:00', '08:00', '20:00'], weekdays: [7, 1, 7] }),
    ).toMatchObject({ times: ['08:00', '20:00'], weekdays: [1, 7] });
});

it('counts a supply from nothing up, in doses that use some of it', () => {
    const { id, updatedAt } = aPlan();
    const fits = ([count, unitsPerDose]: number[]) =>
        supplySchema.safeParse({
            id,
            updatedAt,
            countedAt: updatedAt,
            count,
            unitsPerDose,
        }).success;
    expect(
        [
            [0, 1],
            [28, 0.5],
            [-1, 1],
            [28, 0],
        ].map(fits),
    ).toEqual([true, true, false, false]);
});

it('takes a skipped dose, and a made-up id only for one that says it is as needed', () => {
    const plan = aPlan();
    const { asNeeded: _, ...row } = {
        ...marked(plan, '03-10 08:00', 'skipped'),
        updatedAt: plan.updatedAt,
    };
    const madeUp = { ...row, id: nextId() };
    expect(refusalsOf(doseEventSchema, row)).toEqual([]);
    expect(refusalsOf(doseEventSchema, madeUp)).toEqual(['id: wrong_dose_id']);
    expect(refusalsOf(doseEventSchema, { ...madeUp, asNeeded: true })).toEqual(
        [],
    );
});
