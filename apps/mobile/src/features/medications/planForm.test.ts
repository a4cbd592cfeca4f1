import { changedFields } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import {
    aPlan,
    taipei,
} from '../../../../../packages/core/src/doses/testing/builders';
import { blankValues, planFormSchema, valuesOf } from './planForm';

const parse = (values = {}) =>
    planFormSchema.safeParse({ ...valuesOf(aPlan()), ...values });
const problems = (values) =>
    parse(values).error?.issues.map(
        ({ path, message }) => `${path} ${message}`,
    );

test.each([
    ['28', 28],
    [' ２８ ', 28],
    ['28 顆', 28],
    ['0,5', 0.5],
    ['１。５', 1.5],
    ['.5', 0.5],
    ['半顆', 0.5],
    ['1/2', 0.5],
    ['0', 0],
])('a count typed as "%s" is %d', (count, expected) => {
    expect(parse({ count, unitsPerDose: '1' }).data.supply.count).toBe(
        expected,
    );
});

test.each([
    '1,200',
    '1e2',
    '2O',
    '1²',
    '1½',
    '1/25',
    '半1',
    '-3',
    '2 8',
    '28 天',
])('a count typed as "%s" is refused, not guessed', (count) => {
    expect(problems({ count, unitsPerDose: '1' })).toEqual([
        'count invalid_amount',
    ]);
});

test.each([
    [{ count: '100001', unitsPerDose: '1' }, 'count amount_too_large:100000'],
    [{ count: '28', unitsPerDose: '0' }, 'unitsPerDose amount_zero'],
    [{ repeat: 'interval', everyDays: '0' }, 'everyDays invalid_interval:365'],
    [
        { repeat: 'interval', everyDays: '1.5' },
        'everyDays invalid_interval:365',
    ],
    [{ repeat: 'interval', everyDays: '' }, 'everyDays invalid_interval:365'],
    [{ times: ['08:00', ''] }, 'times invalid_time'],
    [{ endDate: '' }, 'endDate invalid_date'],
    [{ startDate: '0027-03-10' }, 'startDate year_out_of_range'],
    [{ medicine: { customName: 'x'.repeat(101) } }, 'medicine too_long:100'],
])('%j gives "%s"', (values, problem) => {
    expect(problems(values)).toEqual([problem]);
});

test.each([
    ['2 顆', 2],
    ['半顆', 0.5],
    ['1 tablet', 1],
    ['Half a tablet', 0.5],
])(
    'a dose of "%s" need not be typed again for the supply',
    (doseText, units) => {
        const supplyOf = (unitsPerDose) =>
            parse({ doseText, count: '28', unitsPerDose }).data.supply;
        expect(supplyOf('').unitsPerDose).toBe(units);
        expect(supplyOf('3').unitsPerDose).toBe(3);
    },
);

test.each(['500 mg', '500', '早 1 顆、晚 2 顆', '1-2 tablets', '1 顆半'])(
    'a dose of "%s" is not guessed to be a number of tablets',
    (doseText) => {
        expect(problems({ doseText, count: '28', unitsPerDose: '' })).toEqual([
            'unitsPerDose required',
        ]);
    },
);

test('a blank form guesses no medicine, dose or time', () => {
    expect(
        problems(blankValues(taipei('03-10 08:00'), 'Asia/Taipei')).sort(),
    ).toEqual([
        'doseText required',
        'medicine medicine_required',
        'times times_required',
    ]);
});

test('fields that the chosen repeat hides are ignored', () => {
    const hidden = { repeat: 'asNeeded', times: [''], everyDays: 'x' };
    expect(parse(hidden).data.fields).toMatchObject({
        asNeeded: true,
        times: [],
        everyDays: 1,
    });
});

test.each([
    {},
    { weekdays: [1, 4], endDate: '2027-04-01' },
    { everyDays: 3, weekdays: [1, 2, 3, 4, 5] },
    { asNeeded: true, times: [] },
    { active: false, timeZone: 'Asia/Tokyo' },
])('opening and saving the plan %j changes nothing', (fields) => {
    const plan = aPlan(fields);
    expect(
        changedFields(plan, planFormSchema.parse(valuesOf(plan)).fields),
    ).toEqual({});
});
