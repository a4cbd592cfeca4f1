import { describe, expect, test } from 'vitest';
import { listDoses, supplyStatus } from '../doses';
import { aPlan, inTaipei, taipei } from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import { daysLeft, isFresh, newPlanFields, termsOf } from './apply';
import { blanksOf } from './drafts';
import { draftsOf, NOW, scanned } from './testing/drafting';
import { SIX_DRUGS } from './testing/papers';

const draftFor = (frequency: string, total = 28, route = 'PO', days = 28) =>
    draftsOf([`BC21571100;1;${frequency};${route};${total}`], [], days)[0];

describe('a frequency', () => {
    test.each([
        ['QD', '08:00'],
        ['BID', '08:00 19:00'],
        ['TID', '08:00 13:00 19:00'],
        ['QID', '08:00 13:00 19:00 22:00'],
        ['QDAM', '08:00'],
        ['QAM', '08:00'],
        ['qd am', '08:00'],
        ['QDPM', '13:00'],
        ['QN', '19:00'],
        ['HS', '22:00'],
        ['QDHS', '22:00'],
        ['QHS', '22:00'],
        ['QAM&PM', '08:00 13:00'],
        ['QAM&HS', '08:00 22:00'],
        ['QPM&HS', '13:00 22:00'],
        ['BID&HS', '08:00 19:00 22:00'],
        ['TID&HS', '08:00 13:00 19:00 22:00'],
        ['Q6H', '04:00 10:00 16:00 22:00'],
        ['Q8H', '06:00 14:00 22:00'],
        ['Q12H', '08:00 20:00'],
        ['Q24H', '08:00'],
        ['TIDAC', '07:00 12:00 18:00'],
        ['TID PC', '08:00 13:00 19:00'],
    ])('%s is daily at %s', (code, clock) => {
        const times = clock.split(' ');
        const draft = draftFor(code, 28 * times.length);
        expect(draft.fields).toMatchObject({
            times,
            amount: 1,
            everyDays: 1,
            startDate: '2027-01-11',
        });
        expect(blanksOf(draft)).toEqual([]);
    });

    // 08:00 has passed, so each of these starts tomorrow.
    test.each([
        ['QOD', 28, 14, { everyDays: 2, startDate: '2027-01-12' }],
        ['Q48H', 28, 14, { everyDays: 2 }],
        ['Q3D', 30, 10, { everyDays: 3 }],
        ['Q2W', 28, 2, { everyDays: 14, startDate: '2027-01-12' }],
        ['Q1M', 30, 1, { monthly: { day: 12, every: 1 } }],
        ['Q3M', 90, 1, { monthly: { day: 12, every: 3 } }],
        ['QW(1,3)', 28, 8, { weekdays: [1, 3] }],
        ['QW(7)', 28, 4, { weekdays: [7] }],
    ])('%s for %i days is %i doses', (code, days, total, fields) => {
        expect(draftFor(code, total, 'PO', days).fields).toMatchObject({
            amount: 1,
            times: ['08:00'],
            ...fields,
        });
    });

    test.each([
        ['QW', 4],
        ['BIW', 8],
        ['TIW', 12],
    ])('%s asks for the days', (code, total) => {
        expect(blanksOf(draftFor(code, total))).toEqual(['weekdays']);
    });

    test.each(['PRN', 'Q6HPRN', 'TID PRN', 'HSPRN'])(
        '%s is as needed, and asks for the amount',
        (code) => {
            const draft = draftFor(code);
            expect(draft.fields).toMatchObject({ asNeeded: true, times: [] });
            expect(blanksOf(draft)).toEqual(['amount']);
        },
    );

    test.each([
        'BIDHS',
        'ONCE',
        'STAT',
        'ASORDER',
        'AC',
        'PC',
        '',
        'Q5H',
        'Q36H',
        'Q0D',
        'Q99W',
        'QW(8)',
        'constructor',
    ])('"%s" is asked', (code) => {
        expect(blanksOf(draftFor(code))).toEqual(['amount', 'times']);
    });

    test.each([
        ['QDAC', 'PO', 'before'],
        ['QD', 'AC', 'before'],
        ['QD', 'POPC', 'after'],
        ['PC', 'PO', 'after'],
        ['QD', 'PO', null],
    ])('%s by %s is %s meals', (code, route, meal) => {
        expect(draftFor(code, 28, route).fields.meal).toBe(meal);
    });
});

test.each([
    ['a total that does not add up', 'BC21571100;1;QD;PO;56', 56],
    ['a dose in milligrams', 'BC21571100;5;QD;PO;28', 28],
    ['insulin, even where it adds up', 'KC00820266;14;QD;SC;392', null],
    ['an inhaler', 'BC232651E7;2;BID;INHL;112', null],
    ['eye drops', 'BC07107421;X1;HS;OU;1', null],
])('the amount is left blank for %s', (_, line, total) => {
    const [draft] = draftsOf([line]);
    expect(blanksOf(draft)).toEqual(['amount']);
    expect(draft.total).toBe(total);
});

test('a code that the table lacks asks for the name, and guesses no amount', () => {
    expect(blanksOf(draftsOf(['ZZ99999100;1;QD;PO;28'])[0])).toEqual([
        'name',
        'amount',
    ]);
});

test('a tablet for under the tongue is known by its route', () => {
    expect(draftsOf(['BC20802100;1;PRN;SL;25'])[0].fields.form).toBe(
        'sublingual',
    );
});

test('the times are her own', () => {
    const lines = ['BC21571100;1;QID;PC;112', 'BC071521G0;1;TIDAC;PO;84'];
    const timesWith = (plans) =>
        draftsOf(lines, plans).map(({ fields }) => fields.times.join(' '));
    const hers = [['06:30', '17:30'], ['06:30', '21:15'], ['09:00']].map(
        (times) => aPlan({ times }),
    );
    expect(timesWith(hers)).toEqual([
        '06:30 13:00 17:30 21:15',
        '05:30 12:00 16:30',
    ]);
    // Neither the antibiotic's 14:00 nor the weekly 06:30 is a usual time.
    expect(timesWith(Object.values(sampleCase().plans))).toEqual([
        '08:00 13:00 19:00 22:00',
        '07:00 12:00 18:00',
    ]);
});

describe('a new plan', () => {
    const planOf = (line: string, lasting) =>
        aPlan({
            createdAt: NOW.toISOString(),
            ...newPlanFields(draftsOf([line], [], 3)[0], 'x', lasting),
        });
    const dosesOf = (plan) =>
        listDoses([plan], [], {
            from: NOW,
            to: taipei('06-01 00:00'),
            now: NOW,
        });

    test('of an ordinary prescription ends with its last tablet, and warns of no refill', () => {
        const plan = planOf('BC22612100;1;TID;PO;9', { days: 3, whole: true });
        expect(dosesOf(plan)).toHaveLength(9);
        expect(inTaipei(dosesOf(plan)[8].scheduledAt)).toBe('01-14 13:00');
        const supply = {
            id: plan.id,
            count: 9,
            unitsPerDose: 1,
            countedAt: plan.createdAt,
            updatedAt: plan.createdAt,
        };
        expect(supplyStatus(plan, supply, [], NOW).low).toBe(false);
    });

    test('that she started earlier ends on its last day', () => {
        expect(
            planOf('BC22612100;1;TID;PO;9', { days: 2, whole: false }),
        ).toMatchObject({
            doseCount: null,
            endDate: '2027-01-12',
        });
    });

    test('of a refillable prescription goes on', () => {
        expect(planOf('BC21571100;1;QD;PO;3', null)).toMatchObject({
            doseCount: null,
            endDate: null,
        });
    });
});

describe('an old refillable prescription', () => {
    const paper = scanned(SIX_DRUGS, { refillable: true });

    test('is one of more than three days ago, or of days ahead', () => {
        expect(
            ['01-07', '01-11', '01-14', '01-15'].map((day) =>
                isFresh(paper, `2027-${day}`),
            ),
        ).toEqual([false, true, true, false]);
        expect(daysLeft(paper, '2027-02-07')).toBe(1);
    });

    test.each([
        ['today', '2027-01-12', '2027-01-11', [null, null]],
        ['today', '2027-01-18', '2027-01-18', [null, null]],
        ['today', '2027-02-01', '2027-01-11', ['2027-02-01', null]],
        ['today', '2027-03-01', '2027-01-11', ['2027-02-07', '2027-03-01']],
        ['earlier', '2027-02-01', '2027-01-11', [null, null]],
        ['earlier', '2027-02-15', '2027-01-11', ['2027-02-07', null]],
    ] as const)(
        'collected %s and scanned on %s',
        (collected, today, date, collectedOn) => {
            expect(termsOf(paper, collected, today)).toMatchObject({
                date,
                refills: collectedOn.map((on) => ({ collectedOn: on })),
            });
        },
    );
});
