import { expect, test } from 'vitest';
import { parseBirthYear } from './birthYear';

test.each([
    ['1954', 1954],
    [' １９５４ ', 1954],
    ['1954年', 1954],
    ['西元 1954 年', 1954],
    ['民國43年', 1954],
    ['民國 43 年次', 1954],
    ['1900', 1900],
    ['2027', 2027],
])('%j is the year %i', (typed, year) => {
    expect(parseBirthYear(typed, 2027)).toEqual({ ok: true, year });
});

test.each([
    ['43', 43, 1954],
    ['043', 43, 1954],
    ['101', 101, 2012],
])('%j is offered as a 民國 year', (typed, rocYear, year) => {
    expect(parseBirthYear(typed, 2027)).toEqual({
        ok: false,
        reason: 'maybe_roc_year',
        rocYear,
        year,
    });
});

test.each([
    '0',
    '117',
    '1899',
    '2028',
    '19540',
    '195O',
    '-43',
    '19.54',
    '西元43',
    '民國1954',
    'x1954',
])('%j is refused', (typed) => {
    expect(parseBirthYear(typed, 2027)).toEqual({
        ok: false,
        reason: 'invalid_birth_year',
    });
});

test('a blank year is missing', () => {
    expect(parseBirthYear('　', 2027)).toEqual({
        ok: false,
        reason: 'required',
    });
});
