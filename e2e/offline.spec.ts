import { button, expect, tab, test, text } from './support/fixtures';

test('the web app opens without a network, and keeps nothing but its own files', async ({
    openApp,
    patient,
    server,
}) => {
    const page = await openApp(patient, 'home', { serviceWorkers: 'allow' });
    await expect
        .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller))
        .toBe(true);
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();

    await server.restart({
        async meanwhile() {
            await page.goto('/app/medications');
            await tab(page, 'Home').click();
            await expect(text(page, 'Test Patient')).toBeVisible();
        },
    });

    const kept = await page.evaluate(async () => {
        const [name] = await caches.keys();
        return (await (await caches.open(name)).keys()).map(
            ({ url }) => new URL(url).pathname,
        );
    });
    expect(kept).toContain('/app/index.html');
    expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test("the web app can be installed, asks to keep its storage, and tells only an iPhone's browser to add it", async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home');
    const tip = text(page, 'Add this page to your Home Screen');
    await expect(button(page, 'Call educator')).toBeVisible();
    await expect(tip).toBeHidden();

    const chromium = await page.context().newCDPSession(page);
    const { errors, data } = await chromium.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const { src, sizes } of JSON.parse(data!).icons) {
        const size = await page.evaluate(async (src) => {
            const { width, height } = await createImageBitmap(
                await (await fetch(src)).blob(),
            );
            return `${width}x${height}`;
        }, src);
        expect(size).toBe(sizes);
    }

    await page.addInitScript(() => {
        Object.defineProperties(navigator, {
            standalone: { value: false },
            maxTouchPoints: { value: 5 },
        });
        navigator.storage.persist = async () =>
            !!(sessionStorage.asked = 'yes');
    });
    await page.reload();
    await expect(tip).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.asked)).toBe('yes');
    await button(page, 'OK').click();
    await page.reload();
    await expect(button(page, 'Call educator')).toBeVisible();
    await expect(tip).toBeHidden();
});
