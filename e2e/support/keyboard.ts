import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

const MOST_STOPS = 60;

/** Runs in the page. What is wrong with where the focus is, if anything. */
function focusFault(): string | undefined {
    const node = document.activeElement;
    // Between the last stop and the first, it is in the browser's own controls.
    if (node === document.body) return undefined;
    const name = node.ariaLabel ?? node.textContent.slice(0, 40);
    const { x, y, width, height } = node.getBoundingClientRect();
    if (node.closest('[aria-hidden=true]')) return `hidden: ${name}`;
    if (
        document.querySelector('[aria-modal]') &&
        !node.closest('[role=dialog]')
    )
        return `outside the dialog: ${name}`;
    if (
        !node.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    )
        return `covered: ${name}`;
    const isMarked = node.matches('input, textarea')
        ? [
              node.parentElement,
              ...node.parentElement.querySelectorAll('div'),
          ].some((box) => getComputedStyle(box).boxShadow !== 'none')
        : parseFloat(getComputedStyle(node).outlineWidth) >= 2;
    return isMarked ? undefined : `no ring: ${name}`;
}

export async function pressTab(page: Page, key: 'Tab' | 'Shift+Tab' = 'Tab') {
    await page.keyboard.press(key);
    expect(await page.evaluate(focusFault)).toBeUndefined();
}

/** Tabs until the control has the focus, which must show at every stop. */
export async function tabTo(control: Locator, key?: 'Shift+Tab') {
    await expect(control).toBeVisible();
    for (let stop = 0; stop < MOST_STOPS; stop++) {
        if (await control.evaluate((node) => node === document.activeElement))
            return;
        await pressTab(control.page(), key);
    }
    throw new Error(`Tab does not reach ${control}`);
}

/** Tabs to the control and presses a key there. */
export async function operate(control: Locator, key = 'Enter') {
    await tabTo(control);
    await control.page().keyboard.press(key);
}

export async function typeInto(input: Locator, typed: string) {
    await tabTo(input);
    await input.page().keyboard.type(typed);
}
