import { futureRows } from '../apps/server/src/records/testing/futureRows';
import { storeAsNewerServer } from '../apps/server/src/records/testing/newerServer';
import { rowFor } from '../apps/server/src/records/testing/rows';
import { share } from '../apps/server/src/sharing/testing/share';
import { button, expect, tab, taipei, test, text } from './support/fixtures';

test('a plan from a newer app gives no dose, and the patient and her relative are told', async ({
    openApp,
    patient,
    server,
}) => {
    const { beyond, plain, mark } = futureRows();
    await storeAsNewerServer(server, patient, {
        'plan-revisions': [beyond, plain],
        'dose-events': [mark],
    });
    const page = await openApp(patient, 'home');
    await expect(
        text(page, /^Moon pills: set up in a newer version.*follow the bag/),
    ).toBeVisible();
    await expect(text(page, /recorded in a newer app/i).first()).toBeVisible();
    await expect(button(page, /Moon pills/)).toHaveCount(0);
    await page.goto(`/app/medications/plan?planId=${beyond.id}`);
    await expect(text(page, 'Please update this app')).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);

    const relative = await server.signUpViewer();
    await share(patient, relative, ['meds']);
    await expect(
        text(
            await openApp(relative, 'family'),
            /^Moon pills: .*cannot show its doses/,
        ),
    ).toBeVisible();
});

test.describe(() => {
    test.use({ serverOptions: { samples: true } });

    test('an unknown category or scope has a fallback', async ({
        openApp,
        patient,
        server,
    }) => {
        await share(patient, await server.signUpViewer(), ['meds']);
        const page = await openApp(patient, 'privacy');
        const rewrite = (path: string, change: (item: any) => object) =>
            page.route(`${server.url}${path}*`, async (route) => {
                const body = await (await route.fetch()).json();
                await route.fulfill({
                    json: { ...body, items: body.items.map(change) },
                });
            });
        await rewrite('/articles', (article) => ({
            ...article,
            title: 'On sleep',
            category: 'sleep',
        }));
        await rewrite('/share/grants', (grant) => ({
            ...grant,
            scopes: ['meds', 'sleep'],
        }));
        await page.goto('/app/home');
        await expect(
            text(page, /Other records \(update the app/),
        ).toBeVisible();
        await tab(page, 'Education').click();
        await expect(text(page, 'On sleep').first()).toBeVisible();
        await expect(text(page, 'Something went wrong')).toHaveCount(0);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
});

test.describe(() => {
    // React reports this when it has drawn a failed part again and gone on.
    test.use({ causedError: 'React error #520' });

    test('a card or route that fails to draw leaves the rest working', async ({
        openApp,
        patient,
        server,
    }) => {
        const visit = rowFor('visits', taipei('2027-03-12 09:00'), {
            hospital: { zh: 'Sample' },
            leadMinutes: 60,
        });
        await storeAsNewerServer(server, patient, {
            'plan-revisions': [futureRows().plain],
            visits: [visit],
        });
        const page = await openApp(patient, 'home');
        await expect(text(page, 'Something went wrong')).toHaveCount(1);
        await expect(text(page, 'Plain pills').first()).toBeVisible();

        await page.goto('/app/visits');
        await expect(text(page, 'Something went wrong')).toHaveCount(1);
        await button(page, 'Back').click();
        await expect(text(page, 'Plain pills').first()).toBeVisible();
    });
});
