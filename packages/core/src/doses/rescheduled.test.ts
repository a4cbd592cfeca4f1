import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    isOpen,
    listDoses,
    nextDoses,
    rangeOfMarks,
    recordDose,
    revisePlan,
    type MedPlan,
    type PlanChanges,
    type RecordedDose,
} from '.';
import { DAY } from '../time';
import {
    aPlan,
    dosesOf,
    inTaipei,
    marked,
    taipei,
    withMove,
} from './testing/builders';

// One device holds `plan` and marks its doses, while another changes it.

const edited = (plan: MedPlan, changes: PlanChanges, at = '03-08 00:00') =>
    revisePlan(plan, changes, taipei(at));

function outline(plan: MedPlan, marks: RecordedDose[], to: string): string[] {
    return dosesOf([plan], '03-08 00:00', `${to} 00:00`, '03-08 00:00', marks)
        .map((dose) => inTaipei(dose.scheduledAt) + (isOpen(dose) ? '' : ' ✓'))
        .map((line) => line.replace('03-', ''));
}

describe('a dose that is taken at a time which another device has changed', () => {
    test.each([
        ['08:00', '09:00', '08:00', '08:00 ✓'],
        ['21:00', '07:00', '21:00', '21:00 ✓'],
        ['08:00 13:00', '12:00 18:00', '08:00', '08:00 ✓,18:00'],
        ['08:00 13:00 19:00', '07:00 18:00', '19:00', '07:00,19:00 ✓'],
        ['08:00', '09:00 21:00', '08:00', '08:00 ✓,21:00'],
    ])('stands once when %s becomes %s', (was, is, taken, wanted) => {
        const plan = aPlan({ times: was.split(' ') });
        const times = is.split(' ');
        const marks = [marked(plan, `03-08 ${taken}`)];
        expect(outline(edited(plan, { times }), marks, '03-10')).toEqual([
            ...wanted.split(',').map((dose) => `08 ${dose}`),
            ...times.map((time) => `09 ${time}`),
        ]);
    });

    test.each([
        [2, ['08 08:00 ✓', '16 08:00']],
        [5, ['08 08:00 ✓', '19 08:00']],
    ])('stands once when Monday becomes weekday %d', (weekday, wanted) => {
        const plan = aPlan({ weekdays: [1] });
        const marks = [marked(plan, '03-08 08:00')];
        const changed = edited(plan, { weekdays: [weekday] });
        expect(outline(changed, marks, '03-20')).toEqual(wanted);
    });

    test('stands once after a change of zone, and after two edits', () => {
        const plan = aPlan();
        const marks = [marked(plan, '03-08 08:00')];
        const abroad = edited(plan, { timeZone: 'Asia/Bangkok' });
        const again = edited(abroad, { times: ['10:00'] });
        expect(outline(abroad, marks, '03-09')).toEqual(['08 08:00 ✓']);
        expect(outline(again, marks, '03-09')).toEqual(['08 08:00 ✓']);
    });

    test('shows twice if it was recorded twice', () => {
        const plan = aPlan();
        const changed = edited(plan, { times: ['09:00'] });
        const marks = [
            marked(plan, '03-08 08:00'),
            marked(changed, '03-08 09:00'),
        ];
        expect(outline(changed, marks, '03-09')).toEqual([
            '08 08:00 ✓',
            '08 09:00 ✓',
        ]);
    });
});

describe('a taken dose silences no other', () => {
    test('when its time was only dropped', () => {
        const plan = aPlan({ times: ['08:00', '12:00', '20:00'] });
        const fewer = edited(plan, { times: ['08:00', '20:00'] });
        expect(outline(fewer, [marked(plan, '03-08 12:00')], '03-09')).toEqual([
            '08 08:00',
            '08 12:00 ✓',
            '08 20:00',
        ]);
    });

    test('when it fell in a pause', () => {
        const times = ['08:00', '20:00'];
        const plan = edited(aPlan(), { times }, '03-02 00:00');
        const paused = edited(plan, { active: false });
        const resumed = edited(paused, { active: true }, '03-08 12:00');
        const marks = [marked(plan, '03-08 08:00')];
        expect(outline(resumed, marks, '03-09')).toContain('08 20:00');
    });

    test('when it was the last of a cycle that now rests earlier', () => {
        const doses = [{ time: '08:00', amount: 1 }];
        const steps = [
            { days: 8, doses },
            { days: 7, doses: [] },
        ];
        const plan = aPlan({ course: { steps, repeats: true } });
        const earlier = edited(plan, { startDate: '2027-02-26' });
        const marks = [marked(plan, '03-08 08:00')];
        expect(outline(earlier, marks, '03-14')).toContain('13 08:00');
    });
});

describe('a missed weekly dose that one device moves', () => {
    const plan = aPlan({ weekdays: [1] });
    const moved = withMove(plan, '03-08 08:00', '03-11 08:00');

    test('is not due again if another took it', () => {
        const marks = [marked(plan, '03-08 08:00')];
        const now = taipei('03-11 07:00');
        const [next] = nextDoses([moved], marks, { now, count: 1 });
        expect(inTaipei(next.scheduledAt)).toBe('03-15 08:00');
    });

    test.each(['03-08 08:00', '03-13 08:00'])(
        'stands once if it is taken there, and another moves it to %s',
        (to) => {
            const marks = [marked(moved, '03-11 08:00')];
            const again = withMove(moved, '03-08 08:00', to);
            expect(outline(again, marks, '03-15')).toEqual(['11 08:00 ✓']);
        },
    );
});

test('any stretch lists the same doses from the marks in its `rangeOfMarks` as from all', () => {
    const schedule = fc.record({
        times: fc.subarray(['00:30', '08:00', '12:00', '19:00', '23:30'], {
            minLength: 1,
        }),
        weekdays: fc.constantFrom([1, 2, 3, 4, 5, 6, 7], [1], [5], [2, 4, 6]),
        everyDays: fc.constantFrom(1, 1, 2, 10),
        timeZone: fc.constantFrom('Asia/Taipei', 'America/Los_Angeles'),
    });
    const now = taipei('03-01 00:00');
    const month = { from: now, to: taipei('04-15 00:00'), now };
    let hidden = 0;
    fc.assert(
        fc.property(schedule, schedule, fc.nat(25), (was, is, day) => {
            const plan = aPlan(was);
            const changed = edited(plan, is);
            const marks = listDoses([plan], [], month)
                .filter((_, index) => index % 3 !== day % 3)
                .map((dose) => recordDose(dose, 'taken', now));
            const whole = listDoses([changed], marks, month);
            const unmarked = listDoses([changed], [], month);
            hidden += unmarked.filter(
                ({ id }) => !whole.some((dose) => dose.id === id),
            ).length;

            const from = new Date(+taipei('03-06 10:00') + day * DAY);
            const stretch = { from, to: new Date(+from + DAY / 2), now };
            const within =
                (range: { from: Date; to: Date }) =>
                ({ scheduledAt }: RecordedDose) =>
                    new Date(scheduledAt) >= range.from &&
                    new Date(scheduledAt) < range.to;
            const read = marks.filter(within(rangeOfMarks([changed], stretch)));
            expect(listDoses([changed], read, stretch)).toEqual(
                whole.filter(within(stretch)),
            );
        }),
        { seed: 1, numRuns: 150 },
    );
    expect(hidden).toBeGreaterThan(100);
});
