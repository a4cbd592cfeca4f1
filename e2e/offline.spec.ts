import { expect, tab, test, text } from './support/fixtures';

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
