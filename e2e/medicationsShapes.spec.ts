import { PHOTO } from './support/diary';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import { choice, editPlan, group, pickMedicine } from './support/medications';
import { seedSampleCase } from './support/sampleCase';

test.use({ now: taipei('2027-01-16 06:10') });

test('a course that means nothing, or passes a limit, is refused at its field', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'medications');
    await button(page, 'Add').click();
    await pickMedicine(page, 'Alpha', true);
    await choice(page, 'Another way…').click();
    await choice(page, /^Less or more/).click();
    await page.getByRole('checkbox', { name: 'At bedtime' }).click();
    const [first, second] = [group(page, 'Step 1'), group(page, 'Step 2')];
    await field(first, 'Amount').fill('0');
    await field(second, 'Amount').fill('0');
    await field(first, 'For how many days').fill('3');
    await field(second, 'For how many days').fill('367');
    await button(page, 'Save').click();
    await expect(first.getByRole('alert')).toContainText('Every amount is 0');
    await expect(second.getByRole('alert')).toContainText('from 1 to 366');
    await expect(text(page, /^Choose what the amounts/)).toBeVisible();
    await expect(field(first, 'Amount')).toBeFocused();

    await field(first, 'Amount').fill('2');
    await field(second, 'Amount').fill('1');
    await choice(page, 'Stay on it').click();
    await button(page, /^Counted in/).click();
    await choice(page, 'Capsules').click();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(
        group(page, 'Two weeks ahead').getByRole('listitem'),
    ).toHaveText([
        'Today – Mon, Jan 182 capsules at 22:00',
        'Tue, Jan 19 – Fri, Jan 291 capsule at 22:00',
    ]);
});

test('a course under way keeps its place, and a photo stays on the device', async ({
    patient,
    openApp,
}) => {
    const { plans } = await seedSampleCase(patient);
    const page = await openApp(patient, 'medications');
    const edits = async () =>
        (await succeeded(patient.get('/plan-revisions'))).items.filter(
            ({ id, planId }) => id !== planId,
        );

    await editPlan(page, plans.prednisolone.customName);
    await button(page, 'Save').click();
    await editPlan(page, plans.warfarin.customName);
    await expect(field(page, 'Today, then every other day')).toHaveValue('0.5');
    await field(page, 'Tomorrow, then every other day').fill('1粒半');
    await button(page, /^Strength, look and notes/).click();
    await choice(page, 'Blue').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Library').click();
    await (await chooser).setFiles(PHOTO);
    await expect(page.getByAltText('Photo of the medicine')).toBeVisible();
    await button(page, 'Save').click();
    await expect.poll(edits).toHaveLength(1);
    expect((await edits())[0].changes).toEqual({
        course: {
            repeats: true,
            steps: [1.5, 0.5].map((amount) => ({
                days: 1,
                doses: [{ time: '19:00', amount }],
            })),
        },
        look: { shape: 'round', color: 'blue' },
    });

    await page.reload();
    const warfarin = group(page, plans.warfarin.customName);
    await expect(warfarin.locator('img')).toBeVisible();
    await warfarin.getByRole('button').click();
    await button(page, 'Enter a new count').click();
    await field(page, 'How many you have now').fill('十顆');
    await button(page, 'Save').click();
    await expect(warfarin).toContainText(
        '10 tablets left · runs out Tue, Jan 26',
    );
    await tab(page, 'Pill box').click();
    await expect(warfarin.getByRole('img')).toContainText(['1½', '½']);
    await tab(page, 'Home').click();
    const evening = group(page, '19:00');
    await button(evening, /^19:00/).click();
    await expect(evening.locator('img')).toHaveCount(1);
});
