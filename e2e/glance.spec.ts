import type { Locator, Page } from '@playwright/test';
import {
    button,
    expect,
    field,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import { group } from './support/medications';
import { meet, setFontSize, settled, wordsFor } from './support/tour';
import { LATE_MORNING } from './support/visitors';

test.use({ now: LATE_MORNING });

const CHINESE = { locale: 'zh-TW' };
const words = wordsFor(CHINESE);
const TEAL = 'rgb(15, 110, 86)';

const bottomOf = async (part: Locator) => {
    const { y, height } = (await part.boundingBox())!;
    return y + height;
};
const foldOf = async (page: Page) => (await tab(page, '首頁').boundingBox())!.y;
const fontSizeOf = (part: Locator) =>
    part.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

/** The controls that are filled in as a main button is: teal, or white with teal words. */
const solidControls = (page: Page) =>
    page
        .locator('button, [role=button], [role=radio], [role=checkbox]')
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], teal) =>
                controls
                    .filter((control) => {
                        const { backgroundColor, borderTopWidth } =
                            getComputedStyle(control);
                        const label = control.querySelector('[dir=auto]');
                        return (
                            backgroundColor === teal ||
                            (backgroundColor === 'rgb(255, 255, 255)' &&
                                borderTopWidth === '0px' &&
                                getComputedStyle(label).color === teal)
                        );
                    })
                    .map(({ innerText }) =>
                        innerText.replace(/[^\p{L}\d ]/gu, ''),
                    ),
            TEAL,
        );

/** Counts every touch and key from now on. */
const countPresses = (page: Page) =>
    page.evaluateHandle(() => {
        const presses = { count: 0 };
        for (const kind of ['pointerdown', 'keydown'])
            addEventListener(kind, () => (presses.count += 1), true);
        return presses;
    });

test('Home tells a late morning on its first screen, and leads on in few presses', async ({
    openApp,
    server,
}) => {
    const page = await openApp(
        await meet(server, 'ten medicines'),
        'home',
        CHINESE,
    );
    const hero = group(page, '今天的藥');
    const marks = button(hero, /^.了：/);
    await expect(marks).toHaveCount(7);
    await settled(page, words);
    const fold = await foldOf(page);
    for (const part of [marks.last(), button(hero, /11:00 · 範例醫院/)])
        expect(await bottomOf(part)).toBeLessThan(fold);
    expect(await solidControls(page)).toEqual(['4 種藥都用了']);

    const largest = await page
        .locator('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)')
        .evaluateAll((texts: HTMLElement[], fold) => {
            const sizeOf = (node) =>
                parseFloat(getComputedStyle(node).fontSize);
            const shown = texts.filter(
                (node) => node.getBoundingClientRect().top < fold,
            );
            const most = Math.max(...shown.map(sizeOf));
            return shown
                .filter((node) => sizeOf(node) === most)
                .map(({ innerText }) => innerText);
        }, fold);
    expect(largest).toEqual(
        expect.arrayContaining(['庫魯化 Metformin', '4 顆', '14 單位']),
    );
    expect(largest, 'a name and an amount each').toHaveLength(14);

    const toAsNeeded = await countPresses(page);
    await button(page, '需要時').click();
    await expect(button(page.getByRole('dialog'), '剛剛含了')).toBeInViewport();
    expect(await toAsNeeded.jsonValue()).toEqual({ count: 1 });
    await page.keyboard.press('Escape');

    const toPressure = await countPresses(page);
    await button(page, /^記錄血壓/).click();
    await expect(field(page, '收縮壓')).toBeFocused();
    await page.keyboard.type('12080');
    await button(page, '儲存').click();
    await expect(text(page, '已儲存 120/80')).toBeVisible();
    expect(await toPressure.jsonValue()).toEqual({ count: 7 });
});

test('ten medicines fit two screens, and only what is chosen or main is solid', async ({
    openApp,
    server,
}) => {
    const page = await openApp(
        await meet(server, 'ten medicines'),
        'medications',
        CHINESE,
    );
    const cards = page.getByRole('group', { name: /^\p{Script=Han}+ [A-Z]/u });
    await expect(cards).toHaveCount(10);
    expect(await bottomOf(cards.last())).toBeLessThan(2 * (await foldOf(page)));
    const looks = await cards.evaluateAll((all) =>
        all.map((card) => card.querySelector('svg').innerHTML),
    );
    expect(new Set(looks).size).toBe(10);
    await expect(page.getByRole('switch')).toHaveCount(0);

    const raised = tab(page, '健康紀錄').locator('> div').first();
    await expect(raised).not.toHaveCSS('background-color', TEAL);
    await tab(page, '健康紀錄').click();
    await expect(raised).toHaveCSS('background-color', TEAL);

    await tab(page, '用藥').click();
    await button(cards.filter({ hasText: 'Metformin' }), /./).click();
    await button(page, '修改').click();
    await expect(page.getByRole('checkbox', { name: '早餐後' })).toBeChecked();
    expect(await solidControls(page)).toEqual(['儲存']);
});

test('at 200 % the tabs grow, Home still leads with a medicine, and a toast leaves Back clear', async ({
    openApp,
    server,
    travelTo,
}) => {
    const page = await openApp(
        await meet(server, 'ten medicines'),
        'home',
        CHINESE,
    );
    const label = tab(page, '首頁').getByText('首頁');
    const usual = await fontSizeOf(label);
    await setFontSize(page, 32);
    await page.reload();
    const first = button(group(page, '08:00'), /^.了：/).first();
    await expect(first).toBeVisible();
    expect(await fontSizeOf(label)).toBe(2 * usual);
    expect(
        await bottomOf(button(page, '需要時')),
        'a header of one line',
    ).toBeLessThan(80);
    await expect(
        button(group(page, '08:00'), /^庫魯化/).locator('svg'),
    ).toBeVisible();
    expect(await bottomOf(first)).toBeLessThan(await foldOf(page));

    await button(page, '與家人分享').click();
    await travelTo(taipei('2027-01-12 14:00'));
    await button(group(page, '提醒'), '已用藥').click();
    const toast = page.getByRole('status').filter({ hasText: '已記錄用藥' });
    const back = button(page, '返回');
    expect((await toast.boundingBox())!.y).toBeGreaterThanOrEqual(
        await bottomOf(back),
    );
    await back.click();
    await expect(tab(page, '首頁')).toBeVisible();
});
