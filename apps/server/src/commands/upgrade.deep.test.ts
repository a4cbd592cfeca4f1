import { DAY, HOUR } from '@medication-reminder/core';
import { chromium, expect as expectPage } from '@playwright/test';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import browserConfig from '../../../../playwright.config';
import { root } from '../../../../scripts/lib/run.js';
import { planRow, rowFor } from '../records/testing/rows';
import {
    httpClient,
    PATIENT_PROFILE,
    succeeded,
    TEST_PASSWORD,
    type Client,
} from '../testing';
import { emptyFolder, freshClone, run, shellEnv } from '../testing/clones';
import { serving } from '../testing/process';
import { bearer } from '../testing/suite';

const FIRST_RELEASE = '4c45956';
const ACCOUNT = { identifier: 'upgrade@example.com', password: TEST_PASSWORD };
const TABLES = [
    'visits',
    'vitals',
    'vital-targets',
    'meal-logs',
    'exercise-logs',
    'bookmarks',
] as const;

const started = Date.now();
const ago = (ms: number) => new Date(started - ms).toISOString();
const LISTS = [
    ...TABLES,
    'med-plans',
    'plan-revisions',
    'supplies',
    `dose-events?to=${ago(3 * HOUR)}`,
    `dose-events?from=${ago(-DAY)}&to=${ago(-20 * DAY)}`,
    'account',
    'profile',
    'medicines',
    'conditions',
];

/** `FIRST_RELEASE_DIR` names a clone of it that is built already. */
async function builtFirstRelease() {
    if (process.env.FIRST_RELEASE_DIR) return process.env.FIRST_RELEASE_DIR;
    const clone = await freshClone();
    await run(clone, 'git', 'checkout', '--quiet', FIRST_RELEASE);
    await run(clone, 'npm', 'run', 'build');
    return clone;
}

const commandOf = (release: string) => [
    process.execPath,
    join(release, 'dist/server/main.js'),
];

/** Declares no format, as a program written for the first release. */
async function signIn({ url, visitor }: { url: string; visitor: Client }) {
    return httpClient(
        url,
        bearer(await succeeded(visitor.post('/auth/login', ACCOUNT))),
    );
}

/** The writes that the first release's docs/api.md describes. */
async function writeRecords(patient: Client) {
    const put = (table: string, row: { id: string }) =>
        succeeded(patient.put(`/${table}/${row.id}`, row));
    const plans = [
        { times: ['08:00', '20:00'] },
        { everyDays: 2 },
        { weekdays: [1, 4] },
    ].map((fields, index) =>
        planRow(ago(10 * DAY), { customName: `Sample ${index}`, ...fields }),
    );
    for (const plan of plans) await put('med-plans', plan);
    await put('med-plans', {
        ...plans[0],
        doseText: '2 tablets',
        updatedAt: ago(5 * DAY),
    });
    await put('supplies', rowFor('supplies', ago(DAY), { id: plans[0].id }));
    const [dose] = (await succeeded(patient.get('/dose-events'))).items;
    await put('dose-events', {
        ...dose,
        status: 'taken',
        updatedAt: dose.scheduledAt,
    });
    for (const table of TABLES) await put(table, rowFor(table, ago(2 * DAY)));
}

async function answersOf(patient: Client) {
    const answers = await Promise.all(
        LISTS.map((path) => succeeded(patient.get(`/${path}`))),
    );
    return Object.fromEntries(
        LISTS.map((path, index) => [path, answers[index]]),
    );
}

test('a data folder, a backup and a browser profile of the first release open whole', async () => {
    const first = await builtFirstRelease();
    const [data, restored, profile] = [
        emptyFolder(),
        emptyFolder(),
        emptyFolder(),
    ];
    const old = await serving(commandOf(first), shellEnv, data);
    const { challengeId } = await succeeded(
        old.visitor.post('/auth/register', {
            ...ACCOUNT,
            privacyConsent: true,
        }),
    );
    const code = await old.printed(/upgrade@example\.com: \D*(\d{6})/);
    const tokens = await succeeded(
        old.visitor.post('/auth/verify-code', { challengeId, code }),
    );
    await succeeded(
        httpClient(old.url, bearer(tokens)).put('/profile', PATIENT_PROFILE),
    );
    await writeRecords(await signIn(old));

    const openBrowser = async () => {
        const browser = await chromium.launchPersistentContext(profile, {
            ...browserConfig.use,
            ...browserConfig.use.launchOptions,
            serviceWorkers: 'allow',
        });
        return { browser, page: await browser.newPage() };
    };
    let { browser, page } = await openBrowser();
    const press = (name: string | RegExp) =>
        page.getByRole('button', { name }).last().click();
    await page.goto(`${old.url}/app/sign-in`);
    await page.getByRole('textbox').first().fill(ACCOUNT.identifier);
    await page.getByLabel('Password', { exact: true }).fill(ACCOUNT.password);
    await press('Sign in');
    await press(/^Record blood pressure/);
    await page.getByLabel('Systolic', { exact: true }).fill('133');
    await page.getByLabel('Diastolic', { exact: true }).fill('77');

    const before = await answersOf(await signIn(old));
    old.child.kill('SIGTERM');
    await old.exited;
    await press('Save');
    await expectPage(
        page.getByText('1 record is waiting to upload'),
    ).toBeVisible({ timeout: 30_000 });
    await browser.close();
    const backup = join(restored, 'first.gz');
    await run(
        data,
        ...(commandOf(first) as [string, string]),
        'backup',
        backup,
    );

    const upgraded = await serving(
        commandOf(root),
        { ...shellEnv, PORT: new URL(old.url).port },
        data,
    );
    const patient = await signIn(upgraded);
    expect(await answersOf(patient)).toMatchObject(before);
    expect(
        await succeeded(patient.post('/sync', { cursor: null, changes: [] })),
    ).toMatchObject({ reload: null, refused: [] });

    ({ browser, page } = await openBrowser());
    const declaring = page.waitForRequest(
        (request) =>
            request.url().endsWith('/sync') &&
            'record-format' in request.headers(),
    );
    await page.goto(`${old.url}/app/medications`);
    await declaring;
    for (const name of ['Sample 0', 'Sample 1', 'Sample 2'])
        await expectPage(
            page.getByText(name).filter({ visible: true }).first(),
        ).toBeVisible({ timeout: 30_000 });
    await expect
        .poll(
            async () =>
                (await succeeded(patient.get('/vitals'))).items.map(
                    ({ v1 }) => v1,
                ),
            { timeout: 30_000 },
        )
        .toEqual([128, 133]);
    await browser.close();
    await writeRecords(patient);

    await run(
        restored,
        ...(commandOf(root) as [string, string]),
        'restore',
        backup,
        '--accept-unknown-changes',
    );
    expect(
        await answersOf(
            await signIn(await serving(commandOf(root), shellEnv, restored)),
        ),
    ).toMatchObject(before);
});
