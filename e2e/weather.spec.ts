import type { Page } from '@playwright/test';
import { signInAsEditor } from '../apps/server/src/admin/testing/editor';
import {
    button,
    expect,
    succeeded,
    taipei,
    test,
    text,
} from './support/fixtures';

const cardOf = (page: Page) =>
    page.getByRole('group', { name: 'Weather and air' });

function watchRequests(page: Page) {
    const queries: string[] = [];
    page.on('request', (request) => {
        const { pathname, search } = new URL(request.url());
        if (pathname === '/weather') queries.push(search);
    });
    return queries;
}

test('acceptance check 10: with location denied the card offers a city', async ({
    openApp,
    patient,
    travelTo,
}) => {
    const page = await openApp(patient, 'home', { permissions: [] });
    const card = cardOf(page);
    const queries = watchRequests(page);
    await button(card, 'Use my location').click();
    await expect(card).toContainText('Location is not allowed');

    await button(card, 'Choose a city').click();
    await expect(page.getByRole('radio')).toHaveCount(22);
    await page.getByRole('radio', { name: 'Tainan' }).click();
    for (const wanted of [
        'Tainan',
        '27°C',
        'Cloudy',
        'Air quality: Fair',
        'Humidity 70%',
        'PM2.5 14',
        'Sample, not real weather',
    ])
        await expect(card).toContainText(wanted);
    await expect(card).not.toContainText('Location is not allowed');

    await test.step('the answer serves for 30 minutes, also after a restart', async () => {
        await travelTo(taipei('2027-03-10 08:20'));
        await page.reload();
        await expect(card).toContainText(/Updated: Today 07:5\d/);
        expect(queries).toEqual(['?city=Tainan&language=en']);
        await travelTo(taipei('2027-03-10 08:35'));
        await expect(card).toContainText(/Updated: Today 08:3\d/);
    });

    await test.step('offline it stays, with its time', async () => {
        await page.route('**/weather?*', (route) => route.abort());
        await travelTo(taipei('2027-03-11 09:00'));
        await page.reload();
        await expect(card).toContainText(
            /Could not refresh\. Last updated: Yesterday 08:3\d/,
        );
        await expect(card).toContainText('27°C');
    });
});

test('location is read only after a press, and leaves the device rounded', async ({
    openApp,
    patient,
    travelTo,
}) => {
    const page = await openApp(patient, 'home', {
        permissions: ['geolocation'],
        geolocation: { latitude: 22.62728, longitude: 120.30144 },
    });
    const queries = watchRequests(page);
    await button(page, 'Use my location').click();
    await expect(cardOf(page)).toContainText('Near you');
    expect(queries).toEqual(['?lat=22.6&lon=120.3&language=en']);

    await page.context().clearPermissions();
    await travelTo(taipei('2027-03-10 08:35'));
    await expect(button(page, 'Choose a city')).toBeVisible();
    expect(queries).toHaveLength(1);
});

test.describe('in production', () => {
    test.use({ serverOptions: { mode: 'production' } });

    test('Home has no weather without a source, and no sample of any kind', async ({
        openApp,
        server,
    }) => {
        const editor = await signInAsEditor(server);
        const { id } = await succeeded(
            editor.post('/medicines', {
                name: 'Amlodipine',
                nameZh: '脈優',
                sponsorProduct: true,
                conditionTags: [],
                active: true,
            }),
        );
        const patient = await server.signUpPatient({
            medicineIds: [id],
            conditionIds: [],
        });
        const page = await openApp(patient, 'home');
        await button(page, 'Call educator').click();
        await expect(
            text(page, '+1 800 555 0100, at your usual call rate'),
        ).toBeVisible();
        await button(page, 'Back').click();
        await expect(button(page, /Partner services/)).toBeVisible();
        await expect(cardOf(page)).toBeHidden();
        await expect(text(page, 'Sample')).toBeHidden();
        await button(page, /Partner services/).click();
        await expect(text(page, 'No partner services yet')).toBeVisible();
    });
});
