import { button, expect, taipei, test, text } from './support/fixtures';
import { group, seedPlan } from './support/medications';

test.use({ now: taipei('2027-03-10 08:05') });

test('a pressed button is busy and keeps its place, and the tick waits until the mark is stored', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Alpha', { times: ['08:00'] });
    const page = await openApp(patient, 'home');
    const taken = button(page, 'Taken: Alpha');
    const skip = button(page, /^Skip.*Alpha/);
    await expect(taken).toBeVisible();
    // As another tab would while it writes.
    const lock = await page.evaluateHandle(
        (name) =>
            new Promise<{ release: (value?: never) => void }>((held) =>
                navigator.locks.request(
                    name,
                    () => new Promise((release) => held({ release })),
                ),
            ),
        `records/1/${patient.id}/`,
    );
    const widthBefore = (await skip.boundingBox())!.width;

    await skip.click();
    await expect(skip).toHaveAttribute('aria-busy', 'true');
    await expect(taken).toHaveAttribute('aria-busy', 'false');
    expect((await skip.boundingBox())!.width).toBe(widthBefore);

    await lock.evaluate(({ release }) => release());
    await expect(group(page, '08:00')).toContainText('Skipped');
});

test('a held button looks pressed, and sliding off it does nothing', async ({
    patient,
    openApp,
}) => {
    await seedPlan(patient, 'Alpha', { times: ['08:00'] });
    const page = await openApp(patient, 'home');
    const taken = button(page, 'Taken: Alpha');
    await taken.hover();
    await page.mouse.down();
    await expect(taken).not.toHaveCSS('transform', 'none');

    await page.mouse.move(0, 0);
    await page.mouse.up();
    await expect(taken).toHaveCSS('transform', 'none');
    await page.reload();
    await expect(taken).toBeVisible();
});

test('a page is turned by every press, also before it is drawn', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    await button(page, 'Earlier days').evaluate((earlier: HTMLElement) => {
        earlier.click();
        queueMicrotask(() => earlier.click());
    });
    await expect(text(page, 'Feb 18 – Feb 24')).toBeVisible();
});

test('where only a tap opens the keyboard, the reading form takes the focus within the tap', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'health');
    await page.addInitScript(() => {
        const { supports } = CSS;
        CSS.supports = (...query: [string, string?]) =>
            query[0] === '-webkit-touch-callout' || supports(...query);
    });
    await page.reload();
    const focused = await button(page, /^Record blood pressure/).evaluate(
        async (record: HTMLElement) => {
            record.click();
            // React draws in microtasks, which are still part of the tap.
            for (let turn = 0; turn < 10; turn++) await null;
            return document.activeElement?.tagName;
        },
    );
    expect(focused).toBe('INPUT');
});
