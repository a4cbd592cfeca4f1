import type { Page } from '@playwright/test';
import { setUpEditor } from '../apps/server/src/admin/editors';
import { EDITOR } from '../apps/server/src/admin/testing/editor';
import { test as base, button, expect, field, text } from './support/fixtures';

const test = base.extend<{ admin: Page }>({
    admin: async ({ browser, server, devices }, use) => {
        const password = await setUpEditor(server.db, EDITOR);
        const context = await browser.newContext({
            viewport: { width: 1280, height: 900 },
        });
        devices.push(context);
        const problems: string[] = [];
        context.on('weberror', (event) => problems.push(event.error().message));
        context.on('console', (message) => {
            if (message.text().includes('Content Security Policy'))
                problems.push(message.text());
        });
        context.on('request', (request) => {
            if (!request.url().startsWith(server.url))
                problems.push(request.url());
        });
        const admin = await context.newPage();
        await admin.goto(`${server.url}/admin`);
        await admin.getByLabel('Email').fill(EDITOR);
        await admin.locator('[name=password]').fill(password);
        await button(admin, 'Sign in').click();
        await use(admin);
        expect(problems, 'errors, and calls to other hosts').toEqual([]);
    },
});

const link = (admin: Page, name: string) =>
    admin.getByRole('link', { name, exact: true });
const menu = (admin: Page, name: string) =>
    admin.getByRole('menuitem', { name });

async function choose(admin: Page, label: string, option: string) {
    await admin.getByRole('combobox', { name: label }).click();
    await admin.getByRole('option', { name: option }).click();
}

async function confirmed(admin: Page, action: string) {
    await button(admin, action).click();
    await button(admin, 'Confirm').click();
}

test('an article reaches the app only once it is approved, after every edit', async ({
    admin,
    openApp,
    patient,
}) => {
    await link(admin, 'Create').click();
    await field(admin, 'Title').fill('Foot care');
    await choose(admin, 'Language', 'English');
    await choose(admin, 'Category', 'Care');
    await choose(admin, 'Medicines', 'Amlodipine');
    await field(admin, 'Body').fill('Look **every day**. <script>x</script>');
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
    await field(admin, 'Body').fill('Look at both feet every evening.');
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
        await link(admin, 'Create').click();
        for (const [label, value] of Object.entries(fields))
            await field(admin, label).fill(value);
    }
    async function save() {
        await button(admin, 'Save').click();
        await expect(link(admin, 'Create')).toBeVisible();
    }

    await add('Conditions', {
        'English name': 'Anaemia',
        'Chinese name': '貧血',
    });
    await save();
    await add('Medicines', {
        'English name': 'Folic acid',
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
    await admin.getByPlaceholder('Search').fill('葉酸');
    await expect(admin.getByRole('row')).toHaveCount(2);

    await add('Partner services', {
        'English title': 'Meals',
        'English summary': 'Delivered.',
        'Chinese title': '送餐',
        'Chinese summary': '送到家。',
        Page: 'http://example.com/meals',
    });
    await choose(admin, 'Category', 'Food');
    await admin.getByLabel('Active').check();
    await button(admin, 'Save').click();
    await expect(text(admin, 'starts with https://')).toBeVisible();
    await field(admin, 'Page').fill('https://example.com/meals');
    await save();
    const meals = expect.objectContaining({ titleZh: '送餐', sample: false });
    expect(await listed('/partner-services')).toContainEqual(meals);
    await admin.getByRole('cell', { name: '送餐' }).click();
    await confirmed(admin, 'Delete');
    await expect
        .poll(() => listed('/partner-services'))
        .not.toContainEqual(meals);

    await button(admin, 'Profile').click();
    await menu(admin, 'Logout').click();
    await expect(button(admin, 'Sign in')).toBeVisible();
});
