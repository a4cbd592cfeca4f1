import { renameSync } from 'node:fs';
import {
    expectKept,
    expectVersion,
    expectWaiting,
    stateAfterAsking,
    test,
} from './support/deploys';
import { button, expect, field, tab, text } from './support/fixtures';

const WORKERS = { serviceWorkers: 'allow' } as const;

test('a version that arrives in part changes nothing, and once whole it stays', async ({
    openApp,
    patient,
    server,
    site,
}) => {
    const page = await openApp(patient, 'home', WORKERS);
    await expectKept(page);

    const script = await site.deploy('two');
    renameSync(script, `${script}.late`);
    const outcome = await page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        await registration.update();
        const worker = registration.installing!;
        await new Promise((resolve) => (worker.onstatechange = resolve));
        return worker.state;
    });
    expect(outcome).toBe('redundant');
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
    await expectVersion(page, 'one');

    renameSync(`${script}.late`, script);
    // The look that came with the reload may still be failing.
    await expect(async () => {
        await page.clock.fastForward('01:00:00');
        await expectVersion(page, 'two');
    }).toPass({ timeout: 50_000 });
    await server.restart({
        async meanwhile() {
            await page.goto('/app/medications');
            await expect(tab(page, 'Home')).toBeVisible();
            await expectVersion(page, 'two');
        },
    });
});

test('an open tab finds a new version, and no tab moves to it over unsaved typing', async ({
    openApp,
    patient,
    site,
}) => {
    const idle = await openApp(patient, 'home', WORKERS);
    await expectKept(idle);
    const typing = await idle.context().newPage();
    await typing.goto('/app/vitals/reading?type=weight');
    await field(typing, 'Weight').fill('61');

    await site.deploy('two');
    await idle.clock.fastForward('01:00:00');
    await expectWaiting(idle);
    await idle.clock.fastForward('02:00');
    expect(await stateAfterAsking(idle)).toBe('installed');
    await expect(field(typing, 'Weight')).toHaveValue('61');

    await button(typing, 'Save').click();
    await expect(text(typing, /^Saved 61/)).toBeVisible();
    expect(await stateAfterAsking(idle)).toBe('installed');
    await idle.clock.fastForward('02:00');
    for (const page of [idle, typing]) await expectVersion(page, 'two');
});

test("a browser with the first release's worker crosses over, once that release's tab is closed", async ({
    openApp,
    patient,
    server,
    site,
}) => {
    site.deployFirstRelease();
    const old = await openApp(patient, 'home', WORKERS);
    await expectKept(old);
    await field(old, 'Note').fill('half a sentence');

    await site.deploy('two');
    const page = await old.context().newPage();
    // That worker shows its own page if the new one takes two seconds.
    await expect(async () => {
        await page.goto('/app/home');
        expect(await page.getAttribute('html', 'data-version')).toBe('two');
    }).toPass({ timeout: 30_000 });
    await expectWaiting(page);
    expect(await stateAfterAsking(page)).toBe('installed');
    await expect(field(old, 'Note')).toHaveValue('half a sentence');
    expect(
        await old.evaluate(async () => (await fetch('/app/later.js')).text()),
    ).toBe('loaded on demand');

    await old.close();
    await expect(async () => {
        await page.clock.fastForward('01:00');
        expect(await page.evaluate(() => caches.keys())).toEqual([
            expect.stringContaining('workbox'),
        ]);
    }).toPass({ timeout: 30_000 });
    await server.restart({
        async meanwhile() {
            const next = await page.context().newPage();
            await next.goto('/app/home');
            await expect(text(next, 'Test Patient')).toBeVisible();
        },
    });
});
