import { expect, test } from 'vitest';
import { readAmount } from '.';

test.each([
    ['一顆', 1, 'tablet'],
    ['兩顆', 2, 'tablet'],
    ['1粒半', 1.5, 'tablet'],
    ['一顆半', 1.5, 'tablet'],
    ['半顆', 0.5, 'tablet'],
    ['1#', 1, 'tablet'],
    ['１＃', 1, 'tablet'],
    ['14 單位', 14, 'unit'],
    ['十四單位', 14, 'unit'],
    ['二十 U', 20, 'unit'],
    ['2 puffs', 2, 'puff'],
    ['half a tablet', 0.5, 'tablet'],
    ['one and a half tablets', 1.5, 'tablet'],
    ['1 1/2 tabs', 1.5, 'tablet'],
    ['1½ 錠', 1.5, 'tablet'],
    ['四分之一顆', 0.25, 'tablet'],
    ['1/2', 0.5, null],
    ['.5', 0.5, null],
    ['2,5 ml', 2.5, 'ml'],
    ['10c.c.', 10, 'ml'],
    ['0.125mg', 0.125, 'mg'],
    ['1 顆膠囊', 1, 'capsule'],
    ['一片', 1, null],
    [' 28 ', 28, null],
])('reads %s', (typed, amount, unit) => {
    expect(readAmount(typed)).toEqual({ amount, unit });
});

test.each([
    '',
    '顆',
    '1-2 顆',
    '1~2#',
    '1,200',
    '11/2',
    '3/2',
    '1 2',
    '1e2',
    '1²',
    '-1',
    '1.5顆半',
    '一二顆',
    '一百單位',
    '2 handfuls',
    '1顆 500mg',
    '早1晚2',
])('guesses nothing from “%s”', (typed) =>
    expect(readAmount(typed)).toBeNull(),
);
