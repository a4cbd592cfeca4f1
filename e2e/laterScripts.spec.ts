import { button, expect, tab, test, text } from './support/fixtures';

test('screens whose script is lost offer a retry, and English falls back to Chinese', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'home');
    await page.route('**/laterScreens-*', (route) => route.abort());
    await page.reload();
    await tab(page, 'Settings').click();
    await expect(button(page, 'Try again')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(text(page, 'Sign out')).toBeVisible();

    const inPage = await (await page.request.get('/app/')).text();
    await page.route('**/*.js', (route) =>
        inPage.includes(new URL(route.request().url()).pathname)
            ? route.continue()
            : route.abort(),
    );
    await page.goto('/app/home');
    await expect(tab(page, '設定')).toBeVisible();
});
