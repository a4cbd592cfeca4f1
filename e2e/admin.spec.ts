import { HOUR } from '@medication-reminder/core';
import type { Page } from '@playwright/test';
import { join } from 'node:path';
import {
    EDITOR,
    signInAsEditor,
} from '../apps/server/src/admin/testing/editor';
import {
    choose,
    englishOnPage,
    link,
    menu,
    signIn,
    switchLanguage,
    test,
} from './support/admin';
import { button, expect, field, succeeded, text } from './support/fixtures';
import { axeFaults } from './tour/faults';

async function confirmed(admin: Page, action: string) {
    await button(admin, action).click();
    await button(
        admin.getByRole('dialog'),
        action === 'Delete' ? 'Confirm' : action,
    ).click();
}

test('an article reaches the app only once it is approved, after every edit', async ({
    admin,
    openApp,
    patient,
}) => {
    await link(admin, 'Write an article').click();
    await field(admin, 'Title').fill('Foot care');
    await choose(admin, 'Language', 'English');
    await choose(admin, 'Category', 'Care');
    await choose(admin, 'Medicines', 'Amlodipine');
    await field(admin, 'Text').fill('Look **every day**. <script>x</script>');
    await expect(admin.locator('article strong')).toHaveText('every day');
    await expect(admin.getByRole('article')).toContainText(
        '<script>x</script>',
    );
    await button(admin, 'Save').click();
    await expect(button(admin, 'Approve')).toBeVisible();
    const id = /articles\/([\w-]+)\/show/.exec(admin.url())?.[1];

    const app = await openApp(patient, 'education');
    async function expectDraft() {
        for (const path of [
            '/articles',
            '/articles?locale=en',
            '/account/export',
        ])
            expect(
                JSON.stringify((await patient.get(path)).body),
            ).not.toContain('Foot care');
        expect((await patient.get(`/articles/${id}`)).status).toBe(404);
        await app.goto('/app/education');
        await expect(text(app, 'Eating less salt')).toBeVisible();
        await expect(text(app, 'Foot care')).toBeHidden();
    }
    await expectDraft();

    await confirmed(admin, 'Approve');
    await expect(
        admin.getByRole('main').locator('#main-content'),
    ).toContainText(EDITOR);
    await app.reload();
    await expect(app.getByTestId('article').first()).toContainText('Foot care');

    await link(admin, 'Edit').click();
    await field(admin, 'Text').fill('Look at both feet every evening.');
    await button(admin, 'Save').click();
    await expect(button(admin, 'Approve')).toBeVisible();
    await expectDraft();

    await confirmed(admin, 'Approve');
    await expect(button(admin, 'Withdraw')).toBeVisible();
    await app.reload();
    await button(app, /Foot care/).click();
    await expect(text(app, 'Look at both feet every evening.')).toBeVisible();

    await confirmed(admin, 'Withdraw');
    await expect(button(admin, 'Approve')).toBeVisible();
    await expectDraft();
});

test('an editor keeps conditions, medicines and partners, and signs out', async ({
    admin,
    patient,
}) => {
    const listed = async (path: string) => (await patient.get(path)).body.items;
    async function add(resource: string, fields: Record<string, string>) {
        await menu(admin, resource).click();
        await expect(admin.locator('#react-admin-title')).toHaveText(resource);
        await link(admin, /^Add a/).click();
        for (const [label, value] of Object.entries(fields))
            await field(admin, label).fill(value);
    }
    async function save() {
        await button(admin, 'Save').click();
        await expect(link(admin, /^Add a/)).toBeVisible();
    }

    await add('Conditions', {
        'English name': 'Anaemia',
        'Chinese name': '貧血',
    });
    await save();
    await add('Medicines', {
        'Generic name': 'Folic acid',
        'Chinese name': '葉酸',
    });
    await choose(admin, 'Prescribed for', 'Anaemia');
    await save();
    const anaemia = (await listed('/conditions')).find(
        ({ nameZh }) => nameZh === '貧血',
    );
    expect(await listed('/medicines')).toContainEqual(
        expect.objectContaining({
            nameZh: '葉酸',
            sponsorProduct: false,
            conditionTags: [anaemia.id],
        }),
    );
    await expect(text(admin, 'Medicine added')).toBeVisible();
    await admin.getByPlaceholder('Search').fill('葉酸');
    await expect(admin.getByRole('row')).toHaveCount(2);

    await add('Partner services', {
        'English title': 'Meals',
        'English summary': 'Delivered.',
        'Chinese title': '送餐',
        'Chinese summary': '送到家。',
        'Web page': 'http://example.com/meals',
    });
    await choose(admin, 'Category', 'Food');
    await admin.getByLabel('Shown in the app').check();
    await button(admin, 'Save').click();
    await expect(text(admin, 'starts with https://')).toBeVisible();
    await field(admin, 'Web page').fill('https://example.com/meals');
    await save();
    const meals = expect.objectContaining({ titleZh: '送餐', sample: false });
    expect(await listed('/partner-services')).toContainEqual(meals);
    await admin.getByRole('cell', { name: '送餐' }).click();
    await confirmed(admin, 'Delete');
    await expect
        .poll(() => listed('/partner-services'))
        .not.toContainEqual(meals);

    await button(admin, 'Account').click();
    await menu(admin, 'Sign out').click();
    await expect(button(admin, 'Sign in')).toBeVisible();
});

test('typed text outlasts a switch of language, a lost connection, an ended sign-in and a colleague’s save', async ({
    admin,
    password,
    server,
}) => {
    const typed = 'Look at both feet.';
    await link(admin, 'Write an article').click();
    await field(admin, 'Title').fill('Foot care');
    await choose(admin, 'Language', 'English');
    await choose(admin, 'Category', 'Care');
    await field(admin, 'Text').fill(typed);

    await switchLanguage(admin, 'English', '繁體中文');
    await expect(field(admin, '內文')).toHaveValue(typed);
    await switchLanguage(admin, '繁體中文', 'English');

    await admin.context().setOffline(true);
    await button(admin, 'Save').click();
    await expect(text(admin, 'could not be reached')).toBeVisible();
    await admin.context().setOffline(false);

    // Only as the save leaves, or a reload of the lists could meet the end first.
    await admin.route(/\/articles/, (route) => {
        if (route.request().method() !== 'GET') server.clock.advance(13 * HOUR);
        return route.continue();
    });
    await button(admin, 'Save').click();
    await expect(button(admin, 'Sign in')).toBeVisible();
    await admin.unroute(/\/articles/);
    await signIn(admin, password);
    await expect(field(admin, 'Text')).toHaveValue(typed);
    await button(admin, 'Save').click();

    await link(admin, 'Edit').click();
    await field(admin, 'Text').fill('Mine');
    const colleague = await signInAsEditor(server, 'colleague@example.com');
    const saved = async () =>
        (await succeeded(colleague.get('/articles'))).items.find(
            ({ sample }) => !sample,
        );
    const article = await saved();
    await succeeded(
        colleague.put(`/articles/${article.id}`, {
            ...article,
            title: 'Their title',
        }),
    );
    await button(admin, 'Save').click();
    await expect(text(admin, 'A colleague has saved a newer')).toBeVisible();
    expect((await saved()).body).toBe(typed);
    await button(admin, 'Save').click();
    await expect(button(admin, 'Approve')).toBeVisible();
    expect(await saved()).toMatchObject({ title: 'Their title', body: 'Mine' });

    await link(admin, 'Edit').click();
    await field(admin, 'Text').fill('Second thoughts');
    admin.on('dialog', (dialog) => dialog.accept());
    await admin.reload();
    await button(admin, 'Discard my changes').click();
    await expect(field(admin, 'Text')).toHaveValue('Mine');
    await menu(admin, 'Articles').click();
    await link(admin, 'Write an article').click();
    await expect(field(admin, 'Title')).toBeEmpty();
});

test('a double click saves once, and a colleague’s change or deletion loses nothing', async ({
    admin,
    server,
}) => {
    const colleague = await signInAsEditor(server, 'colleague@example.com');
    const listed = async (path: string) =>
        (await succeeded(colleague.get(path))).items;
    async function addAnaemia() {
        await link(admin, /^Add a/).click();
        await field(admin, 'English name').fill('Anaemia');
        await field(admin, 'Chinese name').fill('貧血');
    }
    let posts = 0;
    admin.on('request', (request) => (posts += +(request.method() === 'POST')));
    await menu(admin, 'Conditions').click();
    await addAnaemia();
    await button(admin, 'Save').dblclick();
    await admin.getByRole('cell', { name: 'Anaemia' }).click();
    expect(posts).toBe(1);

    await field(admin, 'Chinese name').fill('貧血症');
    const anaemia = async () =>
        (await listed('/conditions')).find(({ name }) => name === 'Anaemia');
    const theirs = await anaemia();
    await succeeded(
        colleague.put(`/conditions/${theirs.id}`, { ...theirs, active: false }),
    );
    await button(admin, 'Save').click();
    await expect(text(admin, 'A colleague has saved a newer')).toBeVisible();
    await expect(admin.getByLabel('Patients can choose it')).not.toBeChecked();
    await button(admin, 'Save').click();
    await addAnaemia();
    expect(await anaemia()).toMatchObject({ nameZh: '貧血症', active: false });
    await field(admin, 'Chinese name').fill('貧血症');
    await button(admin, 'Save').click();
    await expect(text(admin, 'already in the list')).toBeVisible();

    admin.on('dialog', (dialog) => dialog.accept());
    const [{ id, title }] = await listed('/articles');
    await admin.goto(`${server.url}/admin/#/articles/${id}`);
    await admin.reload();
    await field(admin, 'Text').fill('An afternoon of work.');
    await succeeded(colleague.delete(`/articles/${id}`));
    await button(admin, 'Save').click();
    await expect(text(admin, 'A colleague has deleted this')).toBeVisible();
    await admin.reload();
    await expect(field(admin, 'Text')).toHaveValue('An afternoon of work.');
    await button(admin, 'Save').click();
    await expect(button(admin, 'Approve')).toBeVisible();
    expect(await listed('/articles')).toContainEqual(
        expect.objectContaining({
            title,
            body: 'An afternoon of work.',
            reviewStatus: 'draft',
        }),
    );
});

test('a save keeps the partner hidden, the medicine retired and the article’s date that a colleague set', async ({
    admin,
    server,
}) => {
    const colleague = await signInAsEditor(server, 'colleague@example.com');
    for (const [path, label, edited, theirs] of [
        ['/partner-services', 'Chinese title', 'titleZh', { active: false }],
        ['/medicines', 'Chinese name', 'nameZh', { active: false }],
        [
            '/articles',
            'Title',
            'title',
            { publishedAt: '2027-08-01T00:00:00.000Z' },
        ],
    ] as const) {
        const listed = async () => (await succeeded(colleague.get(path))).items;
        const [row] = await listed();
        await admin.goto(`${server.url}/admin/#${path}/${row.id}`);
        await expect(field(admin, label)).toHaveValue(row[edited]);
        await field(admin, label).fill('我的修改');
        await succeeded(
            colleague.put(`${path}/${row.id}`, { ...row, ...theirs }),
        );
        await button(admin, 'Save').click();
        await expect(
            text(admin, 'A colleague has saved a newer'),
        ).toBeVisible();
        await button(admin, 'Save').click();
        await expect(button(admin, 'Save')).toBeHidden();
        expect(await listed()).toContainEqual(
            expect.objectContaining({
                id: row.id,
                [edited]: '我的修改',
                ...theirs,
            }),
        );
        await admin.reload();
    }
});

test.describe('in a Chinese browser with a new production database', () => {
    test.use({ locale: 'zh-TW', serverOptions: { mode: 'production' } });

    test('every page is in Chinese and accessible', async ({
        signedOut: admin,
        password,
    }) => {
        const faults: string[] = [];
        async function check(awaited: string) {
            await expect(text(admin, awaited).first()).toBeVisible();
            await admin.waitForFunction(() => !document.getAnimations().length);
            const found = [
                ...(await axeFaults(admin)),
                ...(await admin.evaluate(englishOnPage)),
            ];
            faults.push(...found.map((fault) => `${awaited}: ${fault}`));
            if (process.env.SHOTS)
                await admin.screenshot({
                    path: join(process.env.SHOTS, 'admin', `${awaited}.png`),
                });
        }

        // A toast may start to fade during a check, and so lose its contrast.
        await admin.addStyleTag({
            content: '* { transition: none !important }',
        });
        await signIn(admin, 'not the password');
        await check('電子郵件或密碼不正確');
        await signIn(admin, password);
        await check('還沒有文章');
        for (const name of ['合作服務', '疾病', '藥品']) {
            await menu(admin, name).click();
            await link(admin, `新增${name}`).click();
            await button(admin, '儲存').click();
            await check('請填寫這一欄');
        }
        await field(admin, '學名').fill('葉酸');
        await field(admin, '中文藥名').fill('葉酸');
        await button(admin, '儲存').click();
        await check('共 1 筆');

        await menu(admin, '衛教文章').click();
        await link(admin, '撰寫文章').click();
        await field(admin, '標題').fill('足部照護');
        await field(admin, '內文').fill('## 每天\n\n**檢查**雙腳');
        await choose(admin, '語言', '繁體中文');
        await choose(admin, '分類', '照護');
        await choose(admin, '相關藥品', '葉酸');
        await button(admin, '儲存').click();
        await check('病友看不到這份草稿');
        await button(admin, '核准').click();
        await check('要核准「足部照護」嗎');
        await button(admin.getByRole('dialog'), '核准').click();
        await expect(button(admin, '下架')).toBeVisible();
        await link(admin, '修改').click();
        await check('這篇文章會先下架');
        await menu(admin, '衛教文章').click();
        await check('第 1–1 筆');
        expect(faults).toEqual([]);
    });
});
