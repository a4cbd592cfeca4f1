import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { VITAL_TYPES, VITALS } from './definitions';
import { isCompleteNumber, parseVital, splitPair } from './parse';
import { vitalReadingSchema } from './schemas';
import { EDGES, reading } from './testing/readings';
import { convertVital, formatVital } from './values';

describe.each(EDGES)('%s %s: %j, not %j', (type, field, allowed, refused) => {
    const typed = ({ v1, v2 }: typeof allowed) => ({
        v1: String(v1),
        v2: v2?.toString(),
    });
    const row = (values: typeof allowed) => ({
        ...reading('hr', '72', '03-10 07:00'),
        type,
        ...values,
    });

    test('the parser draws the line there', () => {
        expect(parseVital(type, typed(allowed))).toEqual({
            ok: true,
            ...allowed,
        });
        expect(parseVital(type, typed(refused))).toMatchObject({
            ok: false,
            field,
        });
    });

    test('the schema draws the line there', () => {
        expect(vitalReadingSchema.parse(row(allowed))).toMatchObject(allowed);
        expect(
            vitalReadingSchema.safeParse(row(refused)).error?.issues,
        ).toMatchObject([{ path: [field] }]);
    });
});

test.each([
    ['65,5', 65.5],
    ['６５。５', 65.5],
    ['６５．５ｋｇ', 65.5],
    ['65.5 kg', 65.5],
    ['　65.5 公斤 ', 65.5],
    ['65.50㎏', 65.5],
    ['93,5', 93.5],
    ['65.', 65],
])('the weight "%s" is %d', (v1, expected) => {
    expect(parseVital('weight', { v1 })).toEqual({ ok: true, v1: expected });
});

test.each([
    ['1,200', 'unclear_comma'],
    ['65,500', 'unclear_comma'],
    ['1e2', 'not_a_number'],
    ['12O', 'not_a_number'],
    ['1²0', 'not_a_number'],
    ['65²', 'not_a_number'],
    ['6 5', 'not_a_number'],
    ['-65', 'not_a_number'],
    ['0x41', 'not_a_number'],
    ['65.5.5', 'not_a_number'],
    ['65 mmHg', 'not_a_number'],
    ['120/80', 'not_a_number'],
    ['150 lb', 'wrong_unit'],
    ['65.50000000000000000001', 'too_many_decimals'],
    ['', 'required'],
    ['  ', 'required'],
])('the weight "%s" is refused: %s', (v1, reason) => {
    expect(parseVital('weight', { v1 })).toMatchObject({ ok: false, reason });
});

test.each([
    { v1: '120/80' },
    { v1: '120/80', v2: '' },
    { v1: '120/80', v2: '80' },
    { v1: '１２０／８０' },
    { v1: '120 / 80 mmHg' },
    { v1: '120/', v2: '80' },
])('%j fills both pressures', (typed) => {
    expect(parseVital('bp', typed)).toEqual({ ok: true, v1: 120, v2: 80 });
});

test.each([
    [{ v1: '120/120' }, 'diastolic_not_below_systolic'],
    [{ v1: '80/120' }, 'diastolic_not_below_systolic'],
    [{ v1: '120', v2: '130' }, 'diastolic_not_below_systolic'],
    [{ v1: '120/80', v2: '70' }, 'two_diastolics'],
    [{ v1: '120/80/72' }, 'not_a_number'],
    [{ v1: '120' }, 'required'],
    [{ v1: '120.5', v2: '80' }, 'whole_number_required'],
])('the pressure %j is refused, never mended: %s', (typed, reason) => {
    expect(parseVital('bp', typed)).toMatchObject({ ok: false, reason });
});

const widen = (text: string) =>
    text.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);

test('any allowed number is read back, however it is written', () => {
    const written = fc.constantFrom(...VITAL_TYPES).chain((type) => {
        const { v1, v2, decimals, unit } = VITALS[type];
        const scale = 10 ** decimals;
        return fc.record({
            type: fc.constant(type),
            value: fc
                .integer({ min: v1.min * scale, max: v1.max * scale })
                .map((steps) => steps / scale),
            v2: fc.constant(v2 && String(v2.min)),
            mark: fc.constantFrom('.', ',', '。', '．', '，'),
            wide: fc.boolean(),
            space: fc.constantFrom('', ' ', '　', '\n'),
            unit: fc.constantFrom('', unit, unit.toUpperCase()),
        });
    });
    fc.assert(
        fc.property(written, ({ type, value, v2, mark, wide, space, unit }) => {
            const digits = String(value).replace('.', mark);
            const v1 = [space, wide ? widen(digits) : digits, unit].join(space);
            expect(parseVital(type, { v1, v2 })).toMatchObject({
                ok: true,
                v1: value,
            });
        }),
        { seed: 14, numRuns: 2000 },
    );
});

test('the parser never returns a number other than the one typed', () => {
    const digit = fc.constantFrom(...'0123456789０５７');
    const stray = fc.constantFrom(...".,。 -+eOl²½①/'x\u200b", 'kg', 'lb', '%');
    const piece = fc.oneof({ arbitrary: digit, weight: 5 }, stray);
    let accepted = 0;
    fc.assert(
        fc.property(
            fc.constantFrom('weight', 'glucose', 'hr', 'spo2' as const),
            fc.array(piece, { minLength: 2, maxLength: 6 }),
            (type, pieces) => {
                const text = pieces.join('');
                const parsed = parseVital(type, { v1: text });
                if (!parsed.ok) return;
                accepted += 1;
                // Compared as text, so that no digit can be lost or moved.
                const bare = widen(text.replace(/(kg|%) *$/, '').trim())
                    .replace(/[,。]/, '.')
                    .replace(/^０+/, '')
                    .replace(/(\.[０-９]*?)０*$/, '$1')
                    .replace(/\.$/, '');
                expect(widen(String(parsed.v1))).toBe(bare);
            },
        ),
        { seed: 15, numRuns: 20_000 },
    );
    expect(accepted).toBeGreaterThan(1000);
});

test('a number is complete once no further digit could be right', () => {
    const complete = (field: 'v1' | 'v2', texts: string[]) =>
        texts.filter((text) => isCompleteNumber('bp', field, text));
    expect(
        complete('v1', [
            '',
            '1',
            '12',
            '26',
            '30',
            '95',
            '120',
            '１２０',
            '300',
        ]),
    ).toEqual(['95', '120', '１２０']);
    expect(complete('v2', ['8', '10', '16', '80', '100'])).toEqual([
        '80',
        '100',
    ]);
    expect(isCompleteNumber('weight', 'v1', '65')).toBe(false);
});

test('the health platform’s units are converted and rounded', () => {
    expect(convertVital('weight', 175.4, 'lb')).toBe(79.56);
    expect(convertVital('glucose', 5.5, 'mmol/L')).toBe(99);
    expect(convertVital('hr', 71.6, 'bpm')).toBe(72);
    expect(() => convertVital('hr', 72, 'lb')).toThrow('not measured in lb');
    expect(() => convertVital('weight', 10, 'st')).toThrow(
        'not measured in st',
    );
});

test('zeros after the number change nothing, and a blank field is no second number', () => {
    for (const v1 of ['65.500', '65.50000000'])
        expect(parseVital('weight', { v1 })).toEqual({ ok: true, v1: 65.5 });
    expect(parseVital('bp', { v1: '120/80', v2: ' ' }).ok).toBe(true);
    expect(splitPair('bp', '120 / 80')).toEqual({ v1: '120', v2: '80' });
});

test('a second number is refused for a type that has only one', () => {
    expect(parseVital('hr', { v1: '72', v2: '60' })).toEqual({
        ok: false,
        field: 'v2',
        reason: 'not_expected',
    });
});

test('a number out of range is named before the order of the two', () => {
    expect(parseVital('bp', { v1: '12', v2: '80' })).toEqual({
        ok: false,
        field: 'v1',
        reason: 'out_of_range',
    });
});

test('focus stays while a digit may follow, or the text is not plain digits', () => {
    for (const typed of ['20', '60', '+99', '99.'])
        expect(isCompleteNumber('glucose', 'v1', typed)).toBe(false);
    expect(isCompleteNumber('glucose', 'v1', '61')).toBe(true);
});

test('values are written as a meter shows them', () => {
    expect(formatVital('bp', { v1: 120, v2: 80 })).toBe('120/80');
    expect(formatVital('weight', { v1: 65.5, v2: null })).toBe('65.5');
});
