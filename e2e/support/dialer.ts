import type { Page } from '@playwright/test';

/** Collects the numbers handed to the dialer, and places no call. */
export async function watchDialer(page: Page) {
    const dialled: string[] = [];
    await page.exposeFunction('onDial', (url: string) => dialled.push(url));
    await page.evaluate(`navigation.addEventListener('navigate', (event) => {
        if (!event.destination.url.startsWith('tel:')) return;
        event.preventDefault();
        onDial(event.destination.url);
    })`);
    return dialled;
}
