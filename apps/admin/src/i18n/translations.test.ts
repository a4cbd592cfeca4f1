import { CONTENT_RESOURCES } from '@medication-reminder/core';
import reactAdminInEnglish from 'ra-language-english';
import { expect, test } from 'vitest';
import { en } from './en';
import { zhTW } from './zh-TW';

const flatten = (tree, prefix = ''): [string, string][] =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : flatten(value, `${prefix}${key}.`),
    );
const english = new Map([...flatten(reactAdminInEnglish), ...flatten(en)]);
const chinese = new Map(flatten(zhTW));
const placeholders = (text) =>
    (text?.replace('_lower_first', '').match(/%{\w+}/g) ?? []).sort();

test('every text of the tool is in Chinese too', () => {
    const missing = flatten(en).filter(
        ([key]) => !/\p{Script=Han}|^%\{\w+\}$/u.test(chinese.get(key) ?? ''),
    );
    expect(missing).toEqual([]);
});

test('every Chinese text has an English one, with the same placeholders', () => {
    for (const [key, text] of chinese) {
        expect(english.has(key), key).toBe(true);
        expect(placeholders(text), key).toEqual(placeholders(english.get(key)));
    }
});

test.each(Object.entries(CONTENT_RESOURCES))(
    'every field and outcome of %s is named',
    (name, { input, deletable }) => {
        const { fields, notifications } = en.resources[name];
        expect(Object.keys(fields)).toEqual(
            expect.arrayContaining(Object.keys(input.shape)),
        );
        expect(Object.keys(notifications)).toEqual(
            ['created', 'updated', 'deleted'].slice(0, deletable ? 3 : 2),
        );
    },
);
