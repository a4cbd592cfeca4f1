import { measuresOf, VITAL_TYPES, VITALS } from '@medication-reminder/core';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { EMERGENCY_ABROAD, EMERGENCY_NUMBER } from './emergency';
import * as en from './en';
import * as zh from './zh-TW';

const [english, chinese] = [en.vitals, zh.vitals];
const page = readFileSync('docs/medical-wording.md', 'utf8').replace(
    / +/g,
    ' ',
);

test('the reviewers’ page has every medical text, word for word', () => {
    for (const [key, text] of Object.entries(english.medical))
        expect(page).toContain(
            `| \`${key}\` | ${text} | ${chinese.medical[key]} |`,
        );
});

test('it has the `medical` texts of every other area too', () => {
    const paths = Object.entries<any>(en).flatMap(([area, { medical = {} }]) =>
        area === 'vitals'
            ? []
            : Object.keys(medical).map((key) => `${area}.medical.${key}`),
    );
    expect(paths).toContain('doses.medical.askFirst');
    for (const path of paths) expect(page).toContain(`| \`${path}\` |`);
});

test('the other advice on it is what the app says', () => {
    const rows = [
        ...page.matchAll(/^\| `(\w+\.[\w.]+)` \| (.*) \| (.*) \|$/gm),
    ];
    expect(rows.length).toBeGreaterThan(0);
    for (const [, path, ...texts] of rows) {
        const textIn = (language) =>
            path.split('.').reduce((tree, key) => tree[key], language);
        expect(texts).toEqual([textIn(en), textIn(zh)]);
    }
});

test('no text names the emergency number itself, which holds only in Taiwan', () => {
    expect(JSON.stringify([en, zh])).not.toContain(EMERGENCY_NUMBER);
    for (const words of Object.values(EMERGENCY_ABROAD))
        expect(page).toContain(words);
});

test.each(VITAL_TYPES)('it has the thresholds and targets of %s', (type) => {
    for (const [field, { danger }] of measuresOf(type)) {
        const name = VITALS[type].v2
            ? english.pair[field]
            : english.types[type].name;
        if (danger)
            expect(page).toContain(
                `| ${name} | ${danger.low ?? '–'} | ${danger.high ?? '–'} |`,
            );
        else expect(page).not.toContain(`| ${name} |`);
    }
    for (const { low, high, high2 } of VITALS[type].offeredTargets ?? [])
        expect(page).toContain(
            high2 ? `| under ${high}/${high2} |` : `| ${low}–${high} |`,
        );
});
