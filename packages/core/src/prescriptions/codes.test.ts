import { expect, test } from 'vitest';
import { addCodes, type Code } from './codes';
import { drugLines, paperText, SIX_DRUGS } from './testing/papers';

const whole = { text: paperText(SIX_DRUGS) };
const first = { text: paperText(SIX_DRUGS.slice(0, 4)) };
const second = { text: drugLines(SIX_DRUGS.slice(4)) };
const link = { text: 'https://hospital.example' };
const [head, tail] = [whole.text.slice(0, 100), whole.text.slice(100)].map(
    (text, index) => ({
        text,
        part: { index, count: 2, parity: 7 },
    }),
);

/** What each picture in turn leads to: a number of drugs, or a reason. */
function outcomes(pictures: Code[][]) {
    let held: Code[] = [];
    return pictures.map((found) => {
        const { codes, reading } = addCodes(held, found);
        held = codes;
        return reading.ok ? reading.items.length : reading.reason;
    });
}

test.each([
    ['two codes in turn', [[first], [second]], [4, 6]],
    ['the second code first', [[second], [first]], ['first_code_missing', 6]],
    ['the same code again', [[first], [first, second]], [4, 6]],
    ['a link beside the code', [[link, whole]], [6]],
    [
        'a link in place of the second code',
        [[first], [link], [second]],
        [4, 'bag_code', 6],
    ],
    [
        'a cut second code',
        [[first, { text: second.text.slice(0, 15) }]],
        ['cut'],
    ],
    [
        'Structured Append in any order',
        [[tail], [tail], [head]],
        ['part_missing', 'part_missing', 6],
    ],
    [
        'a cut text and then the whole',
        [[{ text: head.text }], [whole]],
        ['cut', 6],
    ],
    [
        'another prescription',
        [[first], [{ text: paperText(SIX_DRUGS, { days: 7 }) }], [second]],
        [4, 'two_prescriptions', 6],
    ],
])('%s', (_, pictures, expected) => {
    expect(outcomes(pictures)).toEqual(expected);
});
