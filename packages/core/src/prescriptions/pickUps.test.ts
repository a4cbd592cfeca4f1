import { describe, expect, test } from 'vitest';
import { aPlan, taipei } from '../doses/testing/builders';
import {
    coveredUntil,
    nextPickUps,
    pickUpWindows,
    usualPickUps,
    withCollected,
} from './pickUps';
import { prescriptionSchema, type Prescription } from './schemas';
import { aPrescription } from './testing/builders';

const plan = aPlan({ startDate: '2027-01-11' });
const paper = aPrescription([plan]);
const next = (when: string, ...papers: Prescription[]) =>
    nextPickUps(papers, [plan], taipei(when));

describe('the windows of three pick-ups of 28 days from 11 January', () => {
    test('are the last ten days of each supply', () => {
        expect(pickUpWindows(paper)).toMatchObject([
            { number: 2, first: '2027-01-29', last: '2027-02-07' },
            { number: 3, first: '2027-02-26', last: '2027-03-07' },
        ]);
        expect(coveredUntil(paper)).toBe('2027-04-04');
    });

    test('give way to the printed dates', () => {
        const printed = { first: '2027-01-22', last: '2027-02-04' };
        const early = aPrescription([plan], { refills: [{ printed }, {}] });
        expect(pickUpWindows(early)).toMatchObject([
            printed,
            { first: '2027-02-26' },
        ]);
    });

    test.each([
        ['2027-01-29', '2027-02-26'],
        ['2027-02-08', '2027-02-26'],
        ['2027-02-11', '2027-03-01'],
    ])('after a pick-up on %s, the next opens on %s', (date, first) => {
        const collected = withCollected(next('02-01 09:00', paper)[0], date);
        expect(next('02-12 09:00', collected)).toMatchObject([
            { number: 3, of: 3, first, state: 'ahead' },
        ]);
    });

    test.each([
        ['01-28 23:59', 2, 'ahead'],
        ['01-29 00:00', 2, 'open'],
        ['02-07 23:59', 2, 'open'],
        ['02-08 00:00', 2, 'overdue'],
        // Many collect and never say so.
        ['02-26 00:00', 3, 'open'],
        ['04-04 12:00', 3, 'overdue'],
    ])('on %s, pick-up %i is %s', (when, number, state) => {
        expect(next(when, paper)).toMatchObject([{ number, state }]);
    });
});

test('nothing is awaited after the last pick-up, or once the paper has run out', () => {
    const last = withCollected(next('03-01 09:00', paper)[0], '2027-03-01');
    expect(next('03-01 09:01', last)).toEqual([]);
    expect(next('04-05 00:00', paper)).toEqual([]);
});

test('a newer refillable prescription takes its medicines over, and an ordinary one does not', () => {
    const newer = aPrescription([plan], { date: '2027-01-25' });
    expect(next('02-01 09:00', paper, newer)).toMatchObject([
        { prescription: newer },
    ]);
    expect(next('02-01 09:00', paper, { ...newer, refills: [] })).toMatchObject(
        [{ prescription: paper }],
    );
});

test('a prescription whose medicines were all removed is not awaited', () => {
    const removed = aPlan({ removed: true });
    expect(
        nextPickUps(
            [aPrescription([removed])],
            [removed],
            taipei('02-01 09:00'),
        ),
    ).toEqual([]);
});

test('the usual number of pick-ups keeps within 90 days', () => {
    expect([14, 28, 30, 42].map(usualPickUps)).toEqual([3, 3, 3, 2]);
});

test('a printed window cannot end before it starts', () => {
    const printed = { first: '2027-02-04', last: '2027-01-22' };
    expect(
        prescriptionSchema.safeParse({ ...paper, refills: [{ printed }] }).error
            ?.issues,
    ).toMatchObject([{ message: 'end_before_start' }]);
});
