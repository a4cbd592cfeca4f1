import { describe, expect, test } from 'vitest';
import { groupByDay, likelyMealType } from './days';
import { exerciseFormSchema, mealFormSchema } from './forms';

type Entry = { at: string };

const NOW = '2027-03-10T04:30:20.000Z';
const moment = { timeZone: 'Asia/Taipei', now: () => new Date(NOW) };

function checkWalk(changes: object, savedAt?: string) {
    const { data, error } = exerciseFormSchema({
        ...moment,
        savedAt,
    }).safeParse({
        activity: ' 散步 ',
        minutes: '30',
        intensity: 'light',
        at: null,
        ...changes,
    });
    return (
        data ?? error.issues.map(({ path, message }) => `${path} ${message}`)
    );
}

describe('minutes', () => {
    test.each([
        '30',
        ' ３０ ',
        '30分鐘',
        '３０ 分',
        '30 min',
        '30 Minutes',
        '030',
    ])('%j is 30', (minutes) =>
        expect(checkWalk({ minutes })).toMatchObject({ minutes: 30 }),
    );

    test.each([
        '0',
        '1441',
        '-5',
        '1.5',
        '1,200',
        '1e2',
        '3O',
        '3²',
        '1小時',
        '1 h',
        '3 0',
        '9'.repeat(400),
    ])('%j is refused', (minutes) =>
        expect(checkWalk({ minutes })).toEqual(['minutes invalid_minutes']),
    );

    test('1 and 1440 are allowed, and a blank is asked for', () => {
        expect(checkWalk({ minutes: '1' })).toMatchObject({ minutes: 1 });
        expect(checkWalk({ minutes: '1440' })).toMatchObject({ minutes: 1440 });
        expect(checkWalk({ minutes: ' ' })).toEqual(['minutes required']);
    });
});

describe('the time of an entry', () => {
    test('left alone, it is the moment of saving, or stays as it was saved', () => {
        expect(checkWalk({})).toEqual({
            activity: '散步',
            minutes: 30,
            intensity: 'light',
            at: NOW,
        });
        const savedAt = '2027-03-01T01:02:03.004Z';
        expect(checkWalk({}, savedAt)).toMatchObject({ at: savedAt });
    });

    test("a chosen time is read on the patient's clock", () => {
        expect(
            checkWalk({ at: { date: '2027-03-10', time: '12:30' } }),
        ).toMatchObject({
            at: '2027-03-10T04:30:00.000Z',
        });
    });

    test.each([
        ['2027-03-10', '12:31', 'in_future'],
        ['', '12:00', 'invalid_date'],
        ['0027-03-10', '12:00', 'year_out_of_range'],
        ['2027-03-10', '', 'invalid_time'],
    ])('%j %j is refused as %s', (date, time, reason) =>
        expect(checkWalk({ at: { date, time } })).toEqual([`at ${reason}`]),
    );
});

test('a meal needs words or a photo', () => {
    const check = (description: string, photo: string | null) =>
        mealFormSchema(moment).safeParse({
            mealType: 'lunch',
            description,
            photo,
            at: null,
        });
    expect(check('滷肉飯', null).success).toBe(true);
    expect(check('', 'file:///lunch.jpg').success).toBe(true);
    expect(check('  ', null).error?.issues).toMatchObject([
        { path: ['description'], message: 'describe_meal' },
    ]);
});

test("days follow the patient's midnight, latest day first", () => {
    const [lateSnack, afterMidnight, lunch] = [
        '2027-03-09T15:59:00.000Z',
        '2027-03-09T16:00:00.000Z',
        '2027-03-10T04:00:00.000Z',
    ].map((at) => ({ at })) as [Entry, Entry, Entry];
    expect(
        groupByDay([lunch, lateSnack, afterMidnight], 'Asia/Taipei'),
    ).toEqual([
        { date: '2027-03-10', entries: [afterMidnight, lunch] },
        { date: '2027-03-09', entries: [lateSnack] },
    ]);
});

test('the meal offered follows the clock', () => {
    const offers = {
        '04:59': 'snack',
        '05:00': 'breakfast',
        '10:30': 'lunch',
        '14:30': 'snack',
        '17:00': 'dinner',
        '21:00': 'snack',
    };
    expect(Object.keys(offers).map(likelyMealType)).toEqual(
        Object.values(offers),
    );
});
