import { expect, test } from 'vitest';
import {
    adviseOnRefusal,
    dangerOf,
    findSlip,
    markOf,
    swappedPair,
    withoutStrayDigit,
} from './safety';
import { reading, target } from './testing/readings';

test.each([
    ['bp', '180/100', '179/100', 'high'],
    ['bp', '170/120', '170/119', 'high'],
    ['bp', '89/60', '90/60', 'low'],
    ['glucose', '69', '70', 'low'],
    ['glucose', '300', '299', 'high'],
    ['spo2', '90', '91', 'low'],
    ['hr', '40', '41', 'low'],
    ['hr', '131', '130', 'high'],
] as const)('%s %s is dangerous and %s is not', (type, over, under, side) => {
    expect(dangerOf(reading(type, over, '03-10 07:00'))).toBe(side);
    expect(dangerOf(reading(type, under, '03-10 07:00'))).toBeNull();
});

test('a weight 10 % off the last one is questioned', () => {
    expect(findSlip('weight', 77.11, 70.1)).toEqual({
        kind: 'jump',
        typed: 77.11,
        last: 70.1,
    });
    expect(findSlip('weight', 63, 70)?.kind).toBe('jump');
    expect(findSlip('weight', 76.99, 70)).toBeNull();
    expect(findSlip('weight', 63.01, 70)).toBeNull();
    expect(findSlip('weight', 150, undefined)).toBeNull();
    expect(findSlip('hr', 120, 60)).toBeNull();
});

test('150 after 65.5 kg is offered as pounds, and 190 is only questioned', () => {
    expect(findSlip('weight', 150, 65.5)).toEqual({
        kind: 'unit',
        typed: 150,
        unit: 'lb',
        value: 68.04,
    });
    expect(findSlip('weight', 190, 65.5)?.kind).toBe('jump');
});

test.each([
    ['55', '110', { v1: 110, v2: 55 }],
    ['80/120', '', { v1: 120, v2: 80 }],
    ['120', '120', null],
    ['120', '80', null],
    ['20', '110', null],
])('%s and %s swapped are %j', (v1, v2, swapped) => {
    expect(swappedPair('bp', { v1, v2 })).toEqual(swapped);
});

test('a pulse may begin with a stray digit only if the rest is a pulse', () => {
    expect(
        [172, 130, 129, 105, 72].map((typed) => withoutStrayDigit('hr', typed)),
    ).toEqual([72, 30, null, null, null]);
});

test('glucose 22 asks which unit, and 34 cannot be mmol/L', () => {
    expect(findSlip('glucose', 22, undefined)).toEqual({
        kind: 'unit',
        typed: 22,
        unit: 'mmol/L',
        value: 396,
    });
    expect(findSlip('glucose', 34, undefined)).toBeNull();
});

test.each([
    ['glucose', '5.5', 99, false],
    ['glucose', '5,5 mmol/L', 99, false],
    ['glucose', '15', 270, true],
    ['glucose', '35 mmol/L', undefined, true],
    ['glucose', '700', undefined, true],
    ['weight', '150 lb', 68.04, false],
    ['weight', '655', undefined, false],
    ['spo2', '68', undefined, true],
    ['spo2', '101', undefined, false],
    ['hr', '7O', undefined, false],
] as const)(
    'refusing %s "%s" offers %s, urgent: %s',
    (type, typed, offered, urgent) => {
        const advice = adviseOnRefusal(type, 'v1', typed);
        expect([advice.offer?.value, advice.urgent]).toEqual([offered, urgent]);
    },
);

test.each(['5.0', '６。０', '7,0'])(
    'glucose "%s" is plainly mmol/L, and raises no alarm',
    (typed) => {
        expect(adviseOnRefusal('glucose', 'v1', typed)).toMatchObject({
            offer: { unit: 'mmol/L' },
            urgent: false,
        });
    },
);

test('a value on the edge of the range is not beyond it', () => {
    for (const typed of ['30', '220'])
        expect(adviseOnRefusal('hr', 'v1', typed).urgent).toBe(false);
    expect(adviseOnRefusal('glucose', 'v1', '33.3').offer?.value).toBe(600);
});

test('danger outranks the target, and a reading within it has no mark', () => {
    const targets = [target('hr', { low: 60, high: 100 })];
    const mark = (value: string, against = targets) =>
        markOf(reading('hr', value, '03-10 07:00'), against);
    expect(['40', '59', '100', '101'].map((value) => mark(value))).toEqual([
        { kind: 'danger', side: 'low' },
        { kind: 'outside', side: 'low' },
        null,
        { kind: 'outside', side: 'high' },
    ]);
    expect(mark('101', [])).toBeNull();
});

test.each([
    ['bp', '59'],
    ['bp', '261'],
    ['hr', '29'],
    ['hr', '221'],
] as const)('refusing %s %s adds the advice to seek care', (type, typed) => {
    expect(adviseOnRefusal(type, 'v1', typed).urgent).toBe(true);
});

test.each([
    ['bp', '261', true],
    ['glucose', '601', true],
    ['hr', '221', true],
    ['spo2', '101', false],
    ['weight', '301', false],
] as const)(
    'a refused %s of %s may be an emergency: %s',
    (type, typed, urgent) => {
        expect(adviseOnRefusal(type, 'v1', typed).urgent).toBe(urgent);
    },
);
