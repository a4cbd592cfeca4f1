import { expect, it } from 'vitest';
import { aPlan, doseAt, inTaipei, taipei } from '../doses/testing/builders';
import { DAY } from '../time';
import { reminderOutlook } from './outlook';
import { plannerAt } from './testing/planner';

const now = taipei('03-10 07:00');
const plan = plannerAt(now);
const outline = (reminders) =>
    reminders.map(({ kind, at }) => `${inTaipei(at)} ${kind}`);
const hours = (count: number) =>
    Array.from({ length: count }, (_, hour) => `${10 + hour}:00`);

it('rings a dose that comes every 168 days itself, four times, and then asks', () => {
    expect(outline(plan({ plans: [aPlan({ everyDays: 168 })] }))).toEqual([
        '08-16 08:00 dose',
        '01-31 08:00 dose',
        '07-17 08:00 dose',
        '01-01 08:00 dose',
        '06-17 08:00 renew',
    ]);
});

it("rings the dose 84 days off while today's is still to come", () => {
    const plans = [aPlan({ everyDays: 84, startDate: '2027-03-10' })];
    expect(outline(plan({ plans })).slice(0, 2)).toEqual([
        '03-10 08:00 dose',
        '06-02 08:00 dose',
    ]);
});

it('rings the rare doses that follow a loading course', () => {
    const doses = [{ time: '08:00', amount: 1 }];
    const steps = [
        { days: 21, doses },
        { days: 83, doses: [] },
        { days: 1, doses },
    ];
    const loading = aPlan({
        course: { steps, repeats: false },
        startDate: '2027-03-10',
    });
    expect(outline(plan({ plans: [loading] })).slice(-2)).toEqual([
        '03-30 08:00 dose',
        '06-22 08:00 dose',
    ]);
});

it.each([4, 8, 10])(
    'rings it on an iPhone that %i times a day fill, after the renew notice',
    (times) => {
        const plans = [
            aPlan({ times: hours(times) }),
            aPlan({ everyDays: 84, times: ['10:00'] }),
        ];
        const reminders = plan({ plans });
        expect(reminders).toHaveLength(64);
        const rare = reminders.find(({ at }) => inTaipei(at) === '05-24 10:00');
        expect(rare.doseIds).toEqual(
            plans.map((one) => doseAt(one, '05-24 10:00').id),
        );
        expect(
            reminders.filter(
                ({ kind, at }) =>
                    kind === 'dose' && Date.parse(at) < +now + 7 * DAY,
            ),
        ).toHaveLength(Math.min(7 * times, 62));

        const renew = reminders.findIndex(({ kind }) => kind === 'renew');
        expect(reminders[renew].at < rare.at).toBe(true);
        expect(reminderOutlook(reminders, now).last).toBe(reminders[renew - 1]);
    },
);

it('asks again on three mornings, which repeat each month only if they are under a month away', () => {
    const lapsed = (times: number) =>
        plan({
            plans: [aPlan({ times: hours(times) })],
            deviceZone: 'Asia/Taipei',
        })
            .filter(({ kind }) => kind === 'lapsed')
            .map(({ at, monthly }) => [inTaipei(at), monthly?.day]);
    expect(lapsed(4)).toEqual([
        ['03-26 09:00', 26],
        ['03-28 09:00', 28],
        ['04-01 09:00', 1],
    ]);
    expect(lapsed(1)).toEqual([
        ['04-08 09:00', undefined],
        ['04-10 09:00', undefined],
        ['04-14 09:00', undefined],
    ]);
    expect(lapsed(9), "they take nothing from the week's doses").toEqual([]);
});
