import { toHalfWidth } from '../common';
import type { DoseUnit } from './medicine';

/** `unit` is null where none was written. */
export interface TypedAmount {
    amount: number;
    unit: DoseUnit | null;
}

const UNIT_WORDS: Record<DoseUnit, string> = {
    tablet: '顆|粒|錠|#|tab(?:let)?s?|pills?',
    capsule: '[顆粒]?膠囊|cap(?:sule)?s?',
    sachet: '包|sachets?|packets?',
    ml: '毫升|西西|ml|c\\.?c',
    mg: '毫克|mg',
    unit: '個?單位|units?|i?u',
    puff: '下|吸|口|puffs?',
    spray: '噴|sprays?',
    drop: '滴|drops?|gtts?',
    patch: '貼|patch(?:es)?',
    application: 'applications?',
    injection: '針|injections?|shots?',
    suppository: '[顆粒]?[塞栓]劑|suppositor(?:y|ies)',
};
const UNITS = Object.entries(UNIT_WORDS).map(
    ([unit, words]) =>
        [unit as DoseUnit, new RegExp(`^(?:${words})\\.?$`)] as const,
);

const NUMERALS = '一二三四五六七八九';
const WORDS: [RegExp, string][] = [
    [/兩/g, '二'],
    [/½/g, ' 1/2'],
    [/¼|四分之一|^(?:a )?quarter(?: of)?(?: an?\b)?/g, ' 1/4'],
    [/¾|四分之三/g, ' 3/4'],
    [/^半|二分之一|^(?:a )?half(?: of)?(?: an?\b)?| and a half/g, ' 1/2'],
    [/^(?:one|an?)\b/, '1'],
    [/^two\b/, '2'],
    [/^three\b/, '3'],
    [/^four\b/, '4'],
    [/又/g, ' '],
];

// A comma before three digits may be a thousands mark, so `1,200` is no number.
const AMOUNT =
    /^(?:(\d+(?:\.\d{1,3}|,\d{1,2})?|\.\d{1,3})(?![\d/]))? ?(?:([123])\/([234]))? ?([^\d半]*?) ?(半)?$/;

function withDigits(text: string): string {
    const digit = (numeral = ''): number =>
        numeral ? NUMERALS.indexOf(numeral) + 1 : 0;
    return text
        .replace(/^([一-龥]?)十([一二三四五六七八九]?)/, (whole, tens, ones) =>
            tens && !digit(tens)
                ? whole
                : String(10 * (digit(tens) || 1) + digit(ones)),
        )
        .replace(/^[一二三四五六七八九]/, (numeral) => String(digit(numeral)));
}

/**
 * An amount as people write it: `一顆`, `1粒半`, `1#`, `14 單位`, `2 puffs`. Null
 * unless the text is one number and at most one unit, as for `1-2 顆`.
 */
export function readAmount(typed: string): TypedAmount | null {
    const plain = WORDS.reduce(
        (text, [words, digits]) => text.replace(words, digits),
        toHalfWidth(typed).toLowerCase().replace(/\s+/g, ' '),
    );
    const [, whole, top, bottom, word = '', half] =
        AMOUNT.exec(withDigits(plain).replace(/ +/g, ' ').trim()) ?? [];
    if (!whole && !top) return null;
    const fraction = top ? Number(top) / Number(bottom) : 0;
    const number = Number(whole?.replace(',', '.') ?? 0);
    if (
        fraction >= 1 ||
        ((top || half) && !Number.isInteger(number)) ||
        (top && half)
    )
        return null;
    // 片 counts tablets and patches alike, so it names no unit.
    const unit =
        word === '' || word === '片'
            ? null
            : UNITS.find(([, words]) => words.test(word))?.[0];
    if (unit === undefined) return null;
    return {
        amount: Number((number + fraction + (half ? 0.5 : 0)).toFixed(3)),
        unit,
    };
}
