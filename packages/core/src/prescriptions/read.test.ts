import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPrescription } from './read';
import { drugLines, paperText, PERSON, SIX_DRUGS } from './testing/papers';

const six = paperText(SIX_DRUGS);
const whole = readPrescription([six]);

test('reads the date, the days and each drug', () => {
    expect(
        readPrescription([
            '0000000000;2;04;範例;A1********;0420101;AB;1160111;0018;28;B24;I10#E119;0000000000;;BC21571100;1;QD;PO;28;',
        ]),
    ).toEqual({
        ok: true,
        date: '2027-01-11',
        days: 28,
        refillable: true,
        items: [
            {
                code: 'BC21571100',
                amount: 1,
                frequency: 'QD',
                route: 'PO',
                total: 28,
            },
        ],
    });
    expect(whole).toMatchObject({ refillable: false, items: { length: 6 } });
});

test('gives nothing about the person', () => {
    for (const secret of Object.values(PERSON))
        expect(JSON.stringify(whole)).not.toContain(secret);
});

test.each([
    ['1', 1],
    ['1.00', 1],
    ['.5', 0.5],
    ['X1', null],
    ['1/2', null],
    ['1,5', null],
    ['1e2', null],
    ['-1', null],
    ['0x1', null],
    ['', null],
])('the dose "%s" is %s', (dose, amount) => {
    expect(
        readPrescription([paperText([`BC21571100;${dose};;PO;28`])]),
    ).toMatchObject({
        items: [{ amount, frequency: '' }],
    });
});

describe('gives the same six drugs', () => {
    const [first, second] = [
        paperText(SIX_DRUGS.slice(0, 4)),
        drugLines(SIX_DRUGS.slice(4)),
    ];
    test.each([
        ['in lower case', [six.toLowerCase()]],
        ['without the last semicolon', [six.slice(0, -1)]],
        [
            'with spaces and a line break around',
            [`\ufeff ${six.replaceAll(';', '; ')}\r\n`],
        ],
        ['with full-width semicolons', [six.replaceAll(';', '；')]],
        [
            'with semicolons in the note',
            [paperText(SIX_DRUGS, { note: '飯後;;勿併用;葡萄柚;' })],
        ],
        [
            'with a drug code in the note',
            [paperText(SIX_DRUGS, { note: '停用;BC22612100' })],
        ],
        [
            'with a line break in the note',
            [paperText(SIX_DRUGS, { note: '一\n二' })],
        ],
        ['from two codes', [first, second]],
        [
            'from two codes, the first unterminated',
            [first.slice(0, -1), second],
        ],
        ['from two codes in the wrong order', [second, first]],
        ['from two codes pasted as two lines', [`${first}\n${second}`]],
        ['from a code that was scanned twice', [first, first, second, second]],
    ])('%s', (_, texts) => {
        expect(readPrescription(texts)).toEqual(whole);
    });

    test('wherever Structured Append cuts the text', () => {
        for (let at = 1; at < six.length; at++)
            expect(readPrescription([six.slice(0, at), six.slice(at)])).toEqual(
                whole,
            );
    });
});

test("a drug with the hospital's own code is kept, even as the first", () => {
    expect(
        readPrescription([paperText(['VITD3;1;QD;PO;28', ...SIX_DRUGS])]),
    ).toMatchObject({
        items: { length: 7, 0: { code: 'VITD3' } },
    });
});

test.each([
    ['cut', [six.slice(0, 40)]],
    ['cut', [six.slice(0, -6)]],
    ['cut', [paperText([]) + 'BC2157']],
    ['cut', [paperText(['BC21571100;1;PO;28', ...SIX_DRUGS.slice(1)])]],
    ['first_code_missing', [drugLines(SIX_DRUGS)]],
    ['first_code_missing', [six.slice(-60)]],
    ['two_prescriptions', [six, paperText(SIX_DRUGS, { date: '1160112' })]],
    ['no_drugs', [paperText([])]],
    ['bag_code', ['https://hospital.example/drug?id=BC21571100']],
    ['bag_code', ['範例;1160111;脈優錠;BC21571100;每日一次;28']],
    ['electronic', ['{"C":"0","S":"AAAA","D1":"AAAA"}']],
    ['electronic', ['QUJD'.repeat(60)]],
    ['not_a_prescription', ['hello']],
    ['not_a_prescription', []],
    ['not_a_prescription', [paperText(SIX_DRUGS, { date: '1160230' })]],
    ['not_a_prescription', [paperText(SIX_DRUGS, { days: 0 })]],
    ['too_long', [paperText(Array(61).fill(SIX_DRUGS[0]))]],
    ['too_long', [';'.repeat(1_000_000)]],
])('refuses as %s (%#)', (reason, texts) => {
    expect(readPrescription(texts)).toEqual({ ok: false, reason });
});

test('no text makes it throw, or yield an amount that the text does not hold', () => {
    const scrap = fc.oneof(
        fc.constantFrom(
            ';',
            ';;',
            '.',
            '0',
            '9',
            'e',
            '-',
            '\n',
            ' ',
            'BC21571100;',
        ),
        fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const damage = fc.tuple(fc.nat(six.length), fc.nat(4), scrap);
    const damaged = fc
        .array(damage, { maxLength: 4 })
        .map((edits) =>
            edits.reduce(
                (text, [at, drop, put]) =>
                    text.slice(0, at) + put + text.slice(at + drop),
                six,
            ),
        );
    let read = 0;
    fc.assert(
        fc.property(
            fc.oneof(damaged, fc.string({ unit: 'binary' })),
            (text) => {
                const reading = readPrescription([text]);
                if (!reading.ok) return;
                read += 1;
                // A line break may have come from pasting, and joins or separates.
                const fields = [';', ''].flatMap((gap) =>
                    text
                        .normalize('NFKC')
                        .replace(/\s*\n\s*/g, gap)
                        .toUpperCase()
                        .split(';')
                        .map((field) => field.trim()),
                );
                for (const { code, amount } of reading.items)
                    if (amount !== null)
                        expect(
                            fields.some(
                                (field, at) =>
                                    field === code &&
                                    Number(fields[at + 1] || NaN) === amount,
                            ),
                        ).toBe(true);
            },
        ),
        { seed: 15, numRuns: 3000 },
    );
    expect(read).toBeGreaterThan(300);
});
