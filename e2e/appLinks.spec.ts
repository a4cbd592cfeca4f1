import { button, expect, test, text } from './support/fixtures';

test('an invite offers the app only on Android, and only where the operator has one', async ({
    openApp,
    server,
}) => {
    async function invitedOn(phone: string) {
        const page = await openApp(
            null,
            'join?openExternalBrowser=1#ACDE2345',
            {
                userAgent: `Mozilla/5.0 (${phone})`,
            },
        );
        await expect(text(page, 'You have been invited')).toBeVisible();
        await page.waitForLoadState('networkidle');
        return button(page, 'Open in the app');
    }
    await expect(await invitedOn('Android')).toBeHidden();

    await server.restart({
        env: {
            ANDROID_APP_ID: 'com.example.app',
            ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
        },
    });
    await expect(await invitedOn('iPhone')).toBeHidden();
    const offer = await invitedOn('Android');
    const chromium = await offer.page().context().newCDPSession(offer.page());
    await chromium.send('Page.enable');
    const asked = new Promise((resolve) =>
        chromium.on('Page.frameRequestedNavigation', ({ url }) => resolve(url)),
    );
    await offer.click();
    expect(await asked).toBe(
        `intent://${new URL(server.url).host}/app/join#ACDE2345#Intent;scheme=https;package=com.example.app;end`,
    );
});
