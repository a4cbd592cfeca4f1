import type { Locator, Page } from '@playwright/test';
import { expect, succeeded, type TestServer } from '../support/fixtures';
import type { Visitor } from '../support/tour';
import { control, wording, type Step } from '../tour/steps';

export interface DoubleTap {
    /** The source file of the button, or of the dialog that holds it. */
    source: string;
    name: string;
    /** What one tap leads to: words, or any part of the page. */
    next: string | ((page: Page) => Locator);
}

/** One device's walk past some main buttons. */
export interface Flow {
    visitor: Visitor;
    route: string;
    timezoneId?: string;
    steps: (Step | DoubleTap)[];
}

export const twice = (
    source: string,
    name: string,
    next: DoubleTap['next'],
): DoubleTap => ({ source, name, next });

export const dialog = (page: Page) => page.getByRole('dialog').last();

export const noDialog = (page: Page) =>
    page.locator('body:not(:has([aria-modal]))');

export const screenAt = (title: string) => (page: Page) =>
    page.getByRole('heading', { name: title, exact: true }).first();

/** How many rows the server ends with. */
export const stores =
    (path: string, count: number): Step =>
    (_, __, person) =>
        expect
            .poll(async () => (await succeeded(person.get(path))).items)
            .toHaveLength(count);

const SLICES = 4;
const TOAST_TIME = 10_000;

/** Runs in the page. Whatever the app draws is nested, unlike a bare cover over it. */
function listenForTaps() {
    const heard: string[] = [];
    addEventListener(
        'pointerdown',
        ({ target }) => {
            const { parentElement, innerText = '' } = target as HTMLElement;
            if (parentElement !== document.body)
                heard.push(innerText.slice(0, 40));
        },
        true,
    );
    return heard;
}

/**
 * Taps twice, `gap` apart on the page's stopped clock. With a gap, the second
 * tap waits for what comes next, which is when it would do most harm.
 */
export async function tapTwice(
    page: Page,
    server: TestServer,
    { name, next }: DoubleTap,
    gap: number,
) {
    const { clock, mouse } = page;
    const button = control(page, name);
    const outcome = typeof next === 'string' ? wording(page, next) : next(page);
    await expect(button).toBeEnabled();
    await button.hover();
    const heard = await page.evaluateHandle(listenForTaps);
    await clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
    const { x, y, width, height } = (await button.boundingBox())!;
    const tap = () => mouse.click(x + width / 2, y + height / 2);

    await tap();
    for (let slice = 0; gap > 0 && slice < SLICES; slice += 1) {
        await clock.runFor(gap / SLICES);
        await outcome.waitFor({ timeout: 150 }).catch(() => undefined);
    }
    await tap();
    await clock.resume();

    expect(await heard.jsonValue(), 'what the taps reached').toHaveLength(1);
    await expect(outcome).toBeVisible();
    // The next button may lie under this one's toast.
    server.clock.set(new Date(+server.clock.now() + TOAST_TIME));
    await clock.fastForward(TOAST_TIME);
    await clock.setSystemTime(server.clock.now());
}
