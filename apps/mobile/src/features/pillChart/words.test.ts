import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as words from './words';

test('the page for reviewers lists every word of the chart', () => {
    const page = readFileSync('docs/pill-chart.md', 'utf8').replace(/ +/g, ' ');
    for (const group of Object.values(words))
        for (const wording of Object.values<words.Wording>(group))
            expect(page).toContain(`| ${wording.join(' | ')} |`);
});
