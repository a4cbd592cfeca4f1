import type { Page } from '@playwright/test';
import { signInAsEditor } from '../apps/server/src/admin/testing/editor';
import {
    button,
    expect,
    starterCondition,
    starterMedicine,
    succeeded,
    tab,
    test,
    text,
} from './support/fixtures';

const rows = (page: Page) =>
    page.getByTestId('article').filter({ visible: true });
const bookmark = (page: Page, title: string) =>
    page.getByRole('checkbox', { name: `Bookmark: ${title}` });
const SAMPLE = 'Sample, not medically reviewed';

test('acceptance check 6: a bookmarked article is under Saved after a restart', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'education');
    await button(page, /Eating less salt/).click();
    await bookmark(page, 'Eating less salt').click();
    await expect(bookmark(page, 'Eating less salt')).toBeChecked();

    await page.goto('/app/education');
    await tab(page, 'Saved').click();
    await expect(rows(page)).toHaveText([/Eating less salt/]);

    await test.step('it reaches another device, whatever its language', async () => {
        await expect
            .poll(
                async () => (await patient.get('/bookmarks')).body.items.length,
            )
            .toBe(1);
        const other = await openApp(patient, 'education', { locale: 'zh-TW' });
        await tab(other, '我的收藏').click();
        await expect(rows(other)).toHaveText([/Eating less salt/]);
    });

    await test.step('it reads, and can be removed, with no server', async () => {
        await page.route(
            (url) => !url.pathname.startsWith('/app'),
            (route) => route.abort(),
        );
        await page.reload();
        await tab(page, 'Saved').click();
        await rows(page).click();
        await expect(
            page.getByRole('heading', { name: 'Small changes' }),
        ).toBeVisible();
        await button(page, 'Back').click();
        await bookmark(page, 'Eating less salt').click();
        await expect(text(page, 'Nothing saved yet')).toBeVisible();
        await button(page, 'Undo').click();
        await expect(rows(page)).toHaveCount(1);
    });
});

test('articles rank by medicine, then condition, then general, and filter by category', async ({
    openApp,
    server,
}) => {
    const patient = await server.signUpPatient({
        medicineIds: [starterMedicine('atorvastatin').id],
        conditionIds: [starterCondition('kidneyDisease').id],
    });
    const page = await openApp(patient, 'home');
    const recommended = page.getByRole('group', {
        name: 'Recommended for you',
    });
    await expect(button(recommended, new RegExp(SAMPLE))).toHaveText([
        /Statins/,
        /kidneys/,
        /./,
        /./,
    ]);

    await button(recommended, 'See all').click();
    await expect(rows(page)).toHaveText([
        /Statins/,
        /kidneys/,
        /balanced plate/,
        /Chair exercises/,
        /less salt/,
        /walk/,
        /several medicines/,
        /Warning signs/,
    ]);
    for (const [category, count] of Object.entries({
        'Side effects': 1,
        Care: 1,
        Comorbidity: 2,
        Diet: 2,
        Exercise: 2,
        Disease: 0,
    })) {
        await page.getByRole('radio', { name: category }).click();
        await expect(rows(page)).toHaveText(
            Array(count).fill(new RegExp(`${category}${SAMPLE}`)),
        );
    }
    await expect(text(page, 'No articles here yet')).toBeVisible();

    await expect(
        text(page, 'Ask your doctor or call the hotline'),
    ).toBeVisible();
    await button(page, 'Call educator').click();
    await expect(button(page, 'Call the hotline')).toBeVisible();
});

test('an article is inert text with https links, and leaves when withdrawn', async ({
    openApp,
    patient,
    server,
}) => {
    const editor = await signInAsEditor(server);
    const { id, revision } = await succeeded(
        editor.post('/articles', {
            title: '飯後服藥',
            category: 'care',
            locale: 'zh-TW',
            body: [
                '**注意：**飯後 <b>服用</b>',
                '![藥袋圖](https://example.com/bag.png)',
                '[衛教網頁](https://example.com/more) [舊網頁](http://example.com)',
            ].join('\n\n'),
        }),
    );
    await succeeded(editor.post(`/articles/${id}/approve`, { revision }));

    const page = await openApp(patient, 'education', { locale: 'zh-TW' });
    const outside: string[] = [];
    await page.context().route(/example\.com/, (route) => {
        outside.push(route.request().url());
        return route.fulfill({ body: 'A page' });
    });
    await button(page, /飯後服藥/).click();
    await expect(text(page, '注意：飯後 <b>服用</b>')).toBeVisible();
    await expect(text(page, '審核日期：2027年3月10日')).toBeVisible();
    await expect(text(page, '藥袋圖')).toBeVisible();
    await expect(page.getByRole('link')).toHaveText(['衛教網頁']);
    await expect(page.locator('img[src*="example.com"]')).toHaveCount(0);
    await page.getByRole('link').click();
    await expect.poll(() => outside).toContain('https://example.com/more');

    await page.getByRole('checkbox', { name: '收藏：飯後服藥' }).click();
    await expect(text(page, '已加入收藏')).toBeVisible();
    await succeeded(editor.post(`/articles/${id}/withdraw`));
    await page.reload();
    await expect(text(page, '目前無法閱讀這篇文章')).toBeVisible();
    await page.goto('/app/education');
    await tab(page, '我的收藏').click();
    await expect(text(page, '還沒有收藏的文章')).toBeVisible();
});

test('partner services come in four categories and open their page', async ({
    openApp,
    patient,
}) => {
    const page = await openApp(patient, 'home');
    await page
        .context()
        .route(/example\.com/, (route) => route.fulfill({ body: 'A page' }));
    await button(page, /Partner services/).click();
    for (const name of ['Food', 'Medical care', 'Living', 'Transport'])
        await expect(
            page.getByRole('group', { name, exact: true }),
        ).toContainText('Sample, not a real service');

    const opened = page.waitForEvent('popup');
    await button(page, /Rides to the clinic/).click();
    await expect(await opened).toHaveURL('https://example.com/rides');
});
