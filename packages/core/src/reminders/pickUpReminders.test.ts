import { expect, test } from 'vitest';
import { inTaipei, taipei } from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import { aPrescription } from '../prescriptions/testing/builders';
import { planReminders } from './planReminders';

const { plans } = sampleCase();

/** On an iPhone, beside her ten medicines. */
function rung(refills: object[], when = '01-11 15:00') {
    return planReminders({
        plans: Object.values(plans),
        prescriptions: [aPrescription([plans.amlodipine], { refills })],
        recorded: [],
        visits: [],
        now: taipei(when),
        capacity: 64,
    })
        .filter(({ kind }) => kind.startsWith('pickUp'))
        .map(
            ({ kind, at, dueAt }) =>
                `${kind} ${inTaipei(at)} by ${inTaipei(dueAt).slice(0, 5)}`,
        );
}

const THIRD = [
    'pickUp 02-26 09:30 by 03-07',
    'pickUpSoon 03-04 09:30 by 03-07',
];

test('each window rings as it opens and before the supply ends, however far off', () => {
    expect(rung([{}, {}])).toEqual([
        'pickUp 01-29 09:30 by 02-07',
        'pickUpSoon 02-04 09:30 by 02-07',
        ...THIRD,
    ]);
});

test('a collected refill rings no more', () => {
    expect(rung([{ collectedOn: '2027-01-30' }, {}], '01-30 12:00')).toEqual(
        THIRD,
    );
});

test('a printed window that outlasts the supply still rings before the supply ends', () => {
    expect(
        rung([{ printed: { first: '2027-01-22', last: '2027-02-20' } }]),
    ).toEqual([
        'pickUp 01-22 09:30 by 02-07',
        'pickUpSoon 02-04 09:30 by 02-07',
    ]);
});
