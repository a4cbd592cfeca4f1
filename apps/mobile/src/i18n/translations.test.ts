import { expect, test } from 'vitest';
import * as english from './en';
import * as chinese from './zh-TW';

function flatten(tree, prefix = '') {
    return Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : flatten(value, `${prefix}${key}.`),
    );
}
const placeholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();
const outline = (language) =>
    Object.fromEntries(
        flatten(language)
            .filter(([key]) => !key.endsWith('_one'))
            .map(([key, text]) => [key, placeholders(text)]),
    );

test('both languages have the same texts, with the same placeholders', () => {
    expect(outline(chinese)).toEqual(outline(english));
});

test('no Chinese text was left in English', () => {
    const untranslated = flatten(chinese).filter(
        ([, text]) =>
            /[a-z]{3,} [a-z]{3,}/.test(text.replace(/{{.*?}}/g, '')) &&
            !/\p{Script=Han}/u.test(text),
    );
    expect(untranslated).toEqual([]);
});

test('Chinese has one word for one thing', () => {
    // Medicines are counted in 種 and doses in 次. The others are 本 App, QR 碼 and 選填.
    const rivals =
        /項藥|{{(count|doses|number|taken)}} 項|本程式|QR Code|可不填/;
    expect(flatten(chinese).filter(([, text]) => rivals.test(text))).toEqual(
        [],
    );
});
