import { expect, test } from 'vitest';
import {
    listDoses,
    revisePlan,
    type MedPlan,
    type PlanChanges,
    type RecordedDose,
} from '../doses';
import {
    aPlan,
    aStay,
    aVisit,
    nextId,
    recordAsNeeded,
    taipei,
} from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import { rangeOfDates, TAIPEI } from '../time';
import { reading } from '../vitals/testing/readings';
import { listDangers } from './dangers';
import { medicineChanges } from './medicineChanges';
import { medicineStories } from './medicineStories';
import { daysSinceVisit } from './span';

const edited = (plan: MedPlan, ...edits: [string, PlanChanges][]) =>
    edits.reduce(
        (old, [when, changes]) => revisePlan(old, changes, taipei(when)),
        plan,
    );
const changesOf = (plan: MedPlan) =>
    medicineChanges(plan).map(({ date, kind }) => `${date.slice(5)} ${kind}`);

test('a taper’s steps and a course’s last day are changes, and alternating days are not', () => {
    const { prednisolone, antibiotic, warfarin } = sampleCase().plans;
    expect(changesOf(prednisolone)).toEqual([
        '01-12 recorded',
        '01-15 step',
        '01-18 step',
        '01-21 step',
        '01-23 finished',
    ]);
    expect(changesOf(antibiotic)).toEqual(['01-11 recorded', '01-18 finished']);
    expect(changesOf(warfarin)).toEqual(['01-11 recorded']);
});

test('every edit of the prescription is listed, with what held before', () => {
    const plan = edited(
        aPlan({ strength: '5 mg' }),
        ['03-01 12:00', { doseText: '2 tablets' }],
        ['03-05 12:00', { strength: '10 mg' }],
        ['03-07 12:00', { active: false }],
        ['03-09 12:00', { active: true }],
        ['03-11 12:00', { removed: true }],
    );
    expect(changesOf(plan)).toEqual([
        '03-01 recorded',
        '03-01 changed',
        '03-05 changed',
        '03-07 paused',
        '03-09 resumed',
        '03-11 stopped',
    ]);
    expect(medicineChanges(plan)[1]?.before?.doseText).toBe('1 tablet');
});

test('a mended typo, a new spelling, a filled-in strength and a journey change nothing', () => {
    const plan = edited(
        aPlan(),
        ['03-03 12:00', { doseText: '11 tablets' }],
        ['03-03 12:01', { doseText: '1 tablet' }],
        ['03-04 12:00', { doseText: '一顆', amount: 1, unit: 'tablet' }],
        ['03-05 12:00', { strength: '5 mg', timeZone: 'Asia/Tokyo' }],
    );
    expect(changesOf(plan)).toEqual(['03-01 recorded']);
});

function storiesOf(
    plans: MedPlan[],
    first: string,
    now: string,
    more = {},
    recorded: RecordedDose[] = [],
) {
    const span = { first: `2027-${first}`, last: `2027-${now.slice(0, 5)}` };
    const circumstances = { span, now: taipei(now), timeZone: TAIPEI, ...more };
    const range = rangeOfDates(span.first, span.last, TAIPEI);
    return medicineStories(
        plans,
        listDoses(plans, recorded, { ...range, ...circumstances }),
        circumstances,
    );
}

test('a course that ended within the span comes last; an older one and a slip are left out', () => {
    const finished = aPlan({ endDate: '2027-03-12' });
    const older = edited(aPlan({ endDate: '2027-03-05' }), [
        '03-15 12:00',
        { removed: true },
    ]);
    const slip = edited(
        aPlan({
            createdAt: taipei('03-14 07:00').toISOString(),
            startDate: '2027-03-14',
        }),
        ['03-14 11:00', { removed: true }],
    );
    const present = aPlan();
    expect(
        storiesOf([finished, older, slip, present], '03-10', '03-20 12:00'),
    ).toMatchObject([
        { id: present.id, state: 'active', changes: [] },
        { id: finished.id, state: 'ended', adherence: { missed: 3 } },
    ]);
});

test('five nitroglycerin tablets are five, over the limit, and a stay’s doses are not missed', () => {
    const { nitroglycerin, amlodipine } = sampleCase().plans;
    const taken = [
        '12 15:10',
        '12 15:15',
        '12 15:20',
        '12 15:25',
        '12 15:30',
        '18 09:00',
    ].map((when) =>
        recordAsNeeded(nitroglycerin, nextId(), taipei(`01-${when}`)),
    );
    const stays = [aStay('01-14 05:00', '01-17 11:00')];
    expect(
        storiesOf(
            [nitroglycerin, amlodipine],
            '01-11',
            '01-19 09:30',
            { stays },
            taken,
        ),
    ).toMatchObject([
        {
            asNeeded: {
                amount: 6,
                unit: 'tablet',
                days: [
                    {
                        date: '2027-01-12',
                        from: '15:10',
                        to: '15:30',
                        amount: 5,
                        overLimit: true,
                    },
                    { date: '2027-01-18', amount: 1, overLimit: false },
                ],
            },
        },
        { held: 4, adherence: { missed: 3 }, asNeeded: null },
    ]);
});

test('every dangerous reading is listed, and a sensor’s day is its worst', () => {
    const sensor = { sensor: true };
    const dangers = listDangers([
        reading('glucose', '62', '01-12 17:50'),
        reading('glucose', '66', '01-12 18:05'),
        reading('glucose', '99', '01-12 18:30'),
        ...['60', '48', '55'].map((value, hour) =>
            reading('glucose', value, `01-12 0${hour}:00`, sensor),
        ),
    ]);
    expect(
        dangers.map(({ reading, ofSensor }) => [reading.v1, ofSensor]),
    ).toEqual([
        [48, 3],
        [62, 0],
        [66, 0],
    ]);
});

test('the report reaches back to the last attended visit before today', () => {
    const attended = (when: string) =>
        aVisit(taipei(when), { status: 'attended' });
    const visits = [
        attended('01-05 09:00'),
        attended('03-01 07:00'),
        aVisit(taipei('03-05 09:00')),
        attended('03-10 09:00'),
    ];
    expect(daysSinceVisit(visits, '2027-03-10', TAIPEI)).toBe(10);
    expect(daysSinceVisit(visits.slice(2), '2027-03-10', TAIPEI)).toBeNull();
    expect(daysSinceVisit(visits, '2028-06-01', TAIPEI)).toBeNull();
});
