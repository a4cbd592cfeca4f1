import { expect, test } from 'vitest';
import {
    dateSchema,
    idSchema,
    instantSchema,
    nameSchema,
    noteSchema,
    timeOfDaySchema,
    timeZoneSchema,
} from './fields';
import { pageSchema } from './http';
import { bagNameOf, LANGUAGES, nameIn } from './language';

const outcome = (schema, value) => {
    const { data, error } = schema.safeParse(value);
    return error ? error.issues.map(({ message }) => message).join() : data;
};

test.each([
    ['2027-03-10T08:00:00+08:00', '2027-03-10T00:00:00.000Z'],
    ['2027-03-10T08:00+08:00', '2027-03-10T00:00:00.000Z'],
    ['2027-03-10T08:00Z', '2027-03-10T08:00:00.000Z'],
    ['2027-03-10T08:00:00.5Z', '2027-03-10T08:00:00.500Z'],
    ['2000-01-01T00:00:00Z', '2000-01-01T00:00:00.000Z'],
    ['2099-12-31T23:59:59Z', '2099-12-31T23:59:59.000Z'],
    ['2000-01-01T00:00:00+08:00', 'year_out_of_range'],
    ['2100-01-01T00:00:00Z', 'year_out_of_range'],
    ['2027-02-30T00:00:00Z', 'invalid_instant'],
    ['2027-03-10T08:00:00', 'invalid_instant'],
])('the instant %s gives %s', (typed, expected) => {
    expect(outcome(instantSchema, typed)).toBe(expected);
});

test('dates, times, zones and ids name what is wrong', () => {
    expect(
        ['2027-03-10', '1999-12-31', '10/3/2027'].map((value) =>
            outcome(dateSchema, value),
        ),
    ).toEqual(['2027-03-10', 'year_out_of_range', 'invalid_date']);
    expect(
        [
            '00:00',
            '19:30',
            '23:59',
            '24:00',
            '8:00',
            '08:60',
            '108:00',
            '08:000',
        ].map((value) => outcome(timeOfDaySchema, value)),
    ).toEqual(['00:00', '19:30', '23:59', ...Array(5).fill('invalid_time')]);
    expect(outcome(timeZoneSchema, 'Mars/Olympus')).toBe('unknown_zone');
    expect(outcome(idSchema, '7')).toBe('invalid_id');
    expect(outcome(idSchema, 'ABCDEF00-0000-4000-8000-000000000000')).toBe(
        'abcdef00-0000-4000-8000-000000000000',
    );
});

test('text is trimmed and bounded, and refused if a database could not hold it', () => {
    expect(
        [' 𠮷田 ', '　', 'x'.repeat(101), 'a\0b', 'a\uD800b'].map((value) =>
            outcome(nameSchema, value),
        ),
    ).toEqual([
        '𠮷田',
        'required',
        'too_long:100',
        'invalid_text',
        'invalid_text',
    ]);
    expect(noteSchema.parse(undefined)).toBe('');
});

test('a page checks each of its items', () => {
    const page = pageSchema(nameSchema);
    expect(outcome(page, { items: [' a '], nextCursor: null })).toEqual({
        items: ['a'],
        nextCursor: null,
    });
    expect(outcome(page, { items: [''], nextCursor: null })).toBe('required');
});

test('a medicine is named as on its bag, and a name that is the same is not repeated', () => {
    const entry = { name: 'Amlodipine', nameZh: '脈優' };
    expect(bagNameOf(entry, 'zh-TW')).toBe('脈優 Amlodipine');
    expect(bagNameOf(entry, 'en')).toBe('Amlodipine');
    expect(bagNameOf({ name: 'Zinc', nameZh: 'Zinc' }, 'zh-TW')).toBe('Zinc');
});

test('a catalogue entry is named in either language', () => {
    const entry = { name: 'Gout', nameZh: '痛風' };
    expect(LANGUAGES.map((language) => nameIn(language, entry))).toEqual([
        '痛風',
        'Gout',
    ]);
});
