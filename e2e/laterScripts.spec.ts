import { LANGUAGES } from '@medication-reminder/core';
import { readdirSync, readFileSync } from 'node:fs';
import { require as requireTs } from 'tsx/cjs/api';
import { OPENINGS, scriptUntilShown } from './support/firstScripts';
import { button, expect, tab, test, text } from './support/fixtures';
import { SAMPLE_NOW, seedSampleCase } from './support/sampleCase';
import { wordsFor } from './support/tour';

test.use({ now: SAMPLE_NOW });

test('the first screens keep to their budgets of script, in both languages', async ({
    patient,
    openApp,
}) => {
    await seedSampleCase(patient);
    for (const [name, opening] of Object.entries(OPENINGS))
        for (const locale of LANGUAGES) {
            const person = opening.isSignedIn ? patient : null;
            const page = await openApp(person, '../healthz', { locale });
            expect
                .soft(
                    await scriptUntilShown(page, opening),
                    `kB before ${name} in ${locale}`,
                )
                .toBeLessThanOrEqual(opening.budget);
            await page.close();
        }
});

test('the first scripts name only texts that come with them', () => {
    const scripts = new URL(
        '../dist/web/_expo/static/js/web/',
        import.meta.url,
    );
    const page = readFileSync(
        new URL('../dist/web/index.html', import.meta.url),
        'utf8',
    );
    const areasIn = (isScript: (file: string) => boolean) => {
        const code = readFileSync(
            new URL(readdirSync(scripts).find(isScript)!, scripts),
            'utf8',
        );
        return Object.entries(wordsFor({}))
            .filter(([area, texts]) =>
                RegExp(
                    `['"\`]${area}\\.(${Object.keys(texts).join('|')})`,
                ).test(code),
            )
            .map(([area]) => area);
    };
    const inPage = areasIn((file) => page.includes(file));
    const inHome = areasIn((file) => file.startsWith('homeScript'));
    expect([...inPage, ...inHome]).toEqual(
        expect.arrayContaining(['account', 'doses']),
    );

    for (const language of LANGUAGES) {
        const load = (file: string) =>
            requireTs(
                `../apps/mobile/src/i18n/${language}/${file}.ts`,
                import.meta.url,
            );
        const first = load('first');
        const forHome = { ...first, ...load('forHome').texts };
        expect(
            inPage.filter((area) => !first[area]),
            'missing from first.ts',
        ).toEqual([]);
        expect(
            inHome.filter((area) => !forHome[area]),
            'missing from forHome.ts',
        ).toEqual([]);
    }
});

test('whichever script is lost, its screen offers a retry', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'home');
    const lose = (pattern: string) =>
        page.route(pattern, (route) => route.abort());
    const retry = async () => {
        await expect(button(page, 'Try again')).toBeVisible();
        await page.unrouteAll();
        await button(page, 'Try again').click();
    };
    const homesLastCard = button(page, /Partner services/);

    for (const script of ['homeScript', 'forHome', 'laterScreens']) {
        await lose(`**/${script}-*`);
        await page.reload();
        await retry();
        await expect(homesLastCard).toBeVisible();
    }

    await lose('**/laterScreens-*');
    await page.reload();
    await tab(page, 'Settings').click();
    await retry();
    await expect(text(page, 'Sign out')).toBeVisible();
});
