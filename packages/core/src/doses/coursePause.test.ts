import { expect, test } from 'vitest';
import { planState, reviewResumption, revisePlan, type CoursePlace } from '.';
import { dosesOf, inTaipei, marked, taipei } from './testing/builders';
import { sampleCase } from './testing/sampleCase';

// Prednisolone: 4, 3, 2 and 1 tablets for three days each, from 12 January.
const { prednisolone, warfarin } = sampleCase().plans;
const time = prednisolone.course.steps[0].doses[0].time;
const pausedAt = (at: string, plan = prednisolone) =>
    revisePlan(plan, { active: false }, taipei(at));
const outline = (place: CoursePlace | null) =>
    place && [
        inTaipei(place.dose.scheduledAt).slice(0, 5),
        place.dose.amount,
        place.step?.number,
    ];
const ways = (plan, at: string, recorded = []) =>
    Object.values(reviewResumption(plan, recorded, taipei(at))).map(outline);

test.each([
    ['01-19 06:00', ['01-19', 2, 3], ['01-19', 4, 1]],
    ['01-20 12:00', ['01-21', 1, 4], ['01-21', 4, 1]],
    ['02-01 06:00', null, ['02-01', 4, 1]],
    ['01-13 20:00', ['01-14', 4, 1], null],
    ['01-14 06:00', ['01-14', 4, 1], null],
])('a taper paused after its second day and resumed at %s', (at, ...wanted) => {
    expect(ways(pausedAt('01-13 12:00'), at)).toEqual(wanted);
});

test('taken up where it was paused, it has every dose once', () => {
    const paused = pausedAt('01-13 12:00');
    const now = taipei('01-20 12:00');
    const { startDate } = reviewResumption(paused, [], now).wherePaused;
    const resumed = revisePlan(paused, { active: true, startDate }, now);
    const doses = dosesOf([resumed], '01-01 00:00', '03-01 00:00');
    expect(doses.map(({ amount }) => amount).join('')).toBe('444333222111');
});

test('a dose that the pause held is still to come, and one that was taken is not', () => {
    const paused = revisePlan(
        prednisolone,
        { active: false },
        new Date(+taipei(`01-14 ${time}`) + 1),
    );
    const taken = [marked(prednisolone, `01-14 ${time}`)];
    expect(ways(paused, '01-19 06:00')[1]).toEqual(['01-19', 4, 1]);
    expect(ways(paused, '01-19 06:00', taken)[1]).toEqual(['01-19', 3, 2]);
});

test('alternate days, and a taper that was changed meanwhile, follow the calendar alone', () => {
    expect(ways(pausedAt('01-13 12:00', warfarin), '01-16 06:00')).toEqual([
        ['01-16', 0.5, undefined],
        null,
    ]);
    const restarted = revisePlan(
        pausedAt('01-13 12:00'),
        { startDate: '2027-01-19' },
        taipei('01-18 12:00'),
    );
    expect(ways(restarted, '01-19 06:00')).toEqual([['01-19', 4, 1], null]);
});

test('a paused taper does not end unseen', () => {
    const later = taipei('02-01 06:00');
    expect(planState(prednisolone, later)).toBe('ended');
    expect(planState(pausedAt('01-13 12:00'), later)).toBe('paused');
});
