import { expect, test } from 'vitest';
import {
    aPlan,
    aStay,
    inTaipei,
    nextId,
    taipei,
} from '../doses/testing/builders';
import { planReminders, type ReminderInput } from '../reminders';
import { TAIPEI } from '../time';
import type { VitalReading } from '../vitals';
import { reading } from '../vitals/testing/readings';
import {
    measuringFormOf,
    measuringFormSchema,
    newMeasuringForm,
} from './forms';
import { todaysMeasurements } from './measurements';
import { afterMealPlan, homeWeekPlan, pairAround } from './plans';
import { measuringPlanSchema, type MeasuringPlan } from './schemas';

const planOf = (fields: object) =>
    measuringPlanSchema.parse({
        id: nextId(),
        updatedAt: '2027-03-01T00:00Z',
        startDate: '2027-03-10',
        ...fields,
    });
const week = planOf(homeWeekPlan(nextId(), '2027-03-10'));
const lunch = planOf({
    kind: 'pairs',
    type: 'glucose',
    slots: pairAround('lunch', '12:00'),
});
const at = (...times: string[]) =>
    planOf({
        kind: 'times',
        type: 'bp',
        slots: times.map((time) => ({ time })),
    });

/** Each row of the checklist, with the readings that it lacks. */
const checklist = (
    now: string,
    plans: MeasuringPlan[],
    ...readings: VitalReading[]
) =>
    todaysMeasurements({ plans, readings, timeZone: TAIPEI }, taipei(now)).map(
        ({ at, lacks }) => `${inTaipei(at)} lacks ${lacks}`,
    );
const pressure = (when: string) => reading('bp', '120/80', when);

test('a 722 sitting is done with its second reading, and the week ends after seven days', () => {
    const readings = [
        '03-10 06:10',
        '03-10 06:12',
        '03-10 14:00',
        '03-10 19:00',
    ].map(pressure);
    expect(checklist('03-10 20:00', [week], ...readings)).toEqual([
        '03-10 07:00 lacks 0',
        '03-10 21:00 lacks 1',
    ]);
    expect(checklist('03-16 20:00', [week])).toHaveLength(2);
    expect(checklist('03-17 06:00', [week])).toEqual([]);
});

test('last night’s sitting stays until it is made, or until the morning', () => {
    const first = pressure('03-16 23:59');
    expect(checklist('03-17 00:01', [week], first)).toEqual([
        '03-16 21:00 lacks 1',
    ]);
    expect(
        checklist('03-17 00:02', [week], first, pressure('03-17 00:01')),
    ).toEqual([]);
    expect(checklist('03-17 05:00', [week], first)).toEqual([]);
});

test.each([
    ['04:59', [1, 1]],
    ['05:00', [0, 1]],
    ['16:59', [0, 1]],
    ['17:00', [1, 0]],
])(
    'of 08:00 and 20:00, a reading at %s answers at most one',
    (time, [one, two]) => {
        expect(
            checklist(
                '03-10 23:00',
                [at('08:00', '20:00')],
                pressure(`03-10 ${time}`),
            ),
        ).toEqual([`03-10 08:00 lacks ${one}`, `03-10 20:00 lacks ${two}`]);
    },
);

test('another vital, a watch or another weekday answers nothing', () => {
    const others = [
        reading('hr', '70', '03-10 08:00'),
        reading('bp', '120/80', '03-10 08:00', { sensor: true }),
    ];
    const mondays = { ...at('09:00'), weekdays: [1] };
    expect(checklist('03-10 10:00', [at('08:00'), mondays], ...others)).toEqual(
        ['03-10 08:00 lacks 1'],
    );
});

test('a pair is answered by its meal, and its second half follows the real meal', () => {
    const before = reading('glucose', '105', '03-10 13:00', {
        glucoseContext: 'beforeMeal',
    });
    const afterBreakfast = reading('glucose', '150', '03-10 10:30', {
        glucoseContext: 'postMeal',
    });
    const single = planOf(
        afterMealPlan('lunch', taipei('03-10 13:05'), TAIPEI),
    );
    expect(
        checklist('03-10 13:05', [lunch, single], before, afterBreakfast),
    ).toEqual(['03-10 12:00 lacks 0', '03-10 15:05 lacks 1']);
    expect(checklist('03-11 08:00', [lunch, single])).toEqual([
        '03-11 12:00 lacks 1',
        '03-11 14:00 lacks 1',
    ]);
});

test('two hours after a late dinner is on tonight’s list', () => {
    const late = {
        ...lunch,
        slots: planOf({ ...lunch, slots: pairAround('dinner', '22:30') }).slots,
    };
    expect(checklist('03-10 20:00', [late])).toEqual([
        '03-10 22:30 lacks 1',
        '03-11 00:30 lacks 1',
    ]);
});

function remindersOf(
    plans: MeasuringPlan[],
    readings: VitalReading[],
    more: Partial<ReminderInput> = {},
) {
    return planReminders({
        plans: [],
        recorded: [],
        visits: [],
        now: taipei('03-10 06:30'),
        capacity: 64,
        measuring: { plans, readings, timeZone: TAIPEI },
        ...more,
    });
}

test('one reminder rings for an instant, and none once it is measured or during a stay', () => {
    const done = [pressure('03-10 06:10'), pressure('03-10 06:12')];
    const weight = {
        ...at('21:00'),
        type: 'weight' as const,
        endDate: '2027-03-11',
    };
    const reminders = remindersOf([week, weight], done, {
        stays: [aStay('03-11 05:00', '03-16 11:00')],
    });
    expect(reminders.map(({ kind, at }) => `${kind} ${inTaipei(at)}`)).toEqual([
        'measure 03-10 21:00',
        'measure 03-16 21:00',
    ]);
});

test('on iOS, a week of 8 doses a day loses none, and leaves room for 4', () => {
    const times = Array.from({ length: 8 }, (_, hour) => `${10 + hour}:30`);
    const more = { plans: [aPlan({ times })], deviceZone: TAIPEI };
    const weekOfDoses = (reminders: ReturnType<typeof remindersOf>) =>
        reminders.filter(
            ({ kind, at }) => kind === 'dose' && inTaipei(at) < '03-17 06:30',
        );
    const both = remindersOf([week], [], more);
    expect(weekOfDoses(both)).toEqual(weekOfDoses(remindersOf([], [], more)));
    expect(both.filter(({ kind }) => kind === 'measure')).toHaveLength(4);
    expect(both).toHaveLength(64);
});

test('a week that is set up after noon begins tomorrow', () => {
    const firstDayAt = (time: string) =>
        newMeasuringForm('homeWeek', 'weight', { date: '2027-03-10', time })
            .startDate;
    expect(['11:59', '12:00'].map(firstDayAt)).toEqual([
        '2027-03-10',
        '2027-03-11',
    ]);
});

test.each([
    ['homeWeek', ['07:00', '14:00'], 'morning_and_evening'],
    ['homeWeek', ['07:00', ''], 'invalid_time'],
    ['times', ['07:00', '07:00'], 'time_repeated'],
    ['pairs', [], 'times_required'],
] as const)('%s at %j is refused: %s', (kind, times, reason) => {
    const form = {
        ...measuringFormOf(week),
        times: times.map((time) => ({ time })),
    };
    const { error } = measuringFormSchema(nextId(), kind).safeParse(form);
    expect(
        error?.issues.map(({ path, message }) => [path[0], message]),
    ).toEqual([['times', reason]]);
});

test('a plan comes back from its form as it was', () => {
    const saved = { ...lunch, endDate: '2027-03-23', weekdays: [1, 4] };
    expect(saved).toMatchObject(
        measuringFormSchema(saved.id, 'pairs').parse(measuringFormOf(saved)),
    );
});
