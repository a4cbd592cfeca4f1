import { signInAsEditor } from '../apps/server/src/admin/testing/editor';
import { signIn } from './support/account';
import {
    button,
    expect,
    field,
    starterCondition,
    starterMedicine,
    succeeded,
    tab,
    test,
    text,
} from './support/fixtures';
import { seedPlan } from './support/medications';

test('a stale profile keeps what another device added, and what was retired or stopped can be unticked', async ({
    openApp,
    server,
}) => {
    const [valsartan, metformin] = [
        starterMedicine('valsartan').id,
        starterMedicine('metformin').id,
    ];
    const kidneys = starterCondition('kidneyDisease').id;
    const patient = await server.signUpPatient({
        medicineIds: [valsartan],
        conditionIds: [kidneys],
    });
    const editor = await signInAsEditor(server);
    for (const [list, id] of [
        ['/medicines', valsartan],
        ['/conditions', kidneys],
    ]) {
        const { items } = await succeeded(patient.get(list));
        const entry = items.find((item) => item.id === id);
        await succeeded(
            editor.put(`${list}/${id}`, { ...entry, active: false }),
        );
    }

    const page = await openApp(patient, 'settings');
    await expect(button(page, /^Profile, medicines/)).toContainText(
        'Valsartan',
    );
    await button(page, /^Profile, medicines/).click();
    await succeeded(
        patient.put('/profile', {
            ...patient.profile,
            eligibilityConfirmed: true,
            medicineIds: [valsartan, metformin],
        }),
    );
    await field(page, 'Name').fill('林美');
    for (const name of [/Valsartan/, /kidney/])
        await page.getByRole('checkbox', { name }).click();
    await button(page, 'Save').click();
    await expect(button(page, /^Profile, medicines/)).toContainText(
        'Metformin',
    );
    expect((await patient.get('/profile')).body).toMatchObject({
        displayName: '林美',
        medicineIds: [metformin],
        conditionIds: [],
    });

    await succeeded(
        editor.post('/conditions', { name: 'Sample itch', nameZh: '範例搔癢' }),
    );
    await page.goto('/app/settings/profile');
    await button(page, 'Choose conditions').click();
    await expect(text(page, 'Sample itch')).toBeVisible();
});

test('a plan brings articles, and a withdrawn one goes on opening and at sign-in', async ({
    openApp,
    patient,
    server,
}) => {
    const medicineId = starterMedicine('metformin').id;
    await seedPlan(patient, null, { medicineId });
    const editor = await signInAsEditor(server);
    const publish = async (title: string, medicineIds: string[]) => {
        const { id, revision } = await succeeded(
            editor.post('/articles', {
                title,
                medicineIds,
                body: 'Sample text',
                category: 'care',
                locale: 'en',
            }),
        );
        await succeeded(editor.post(`/articles/${id}/approve`, { revision }));
        return () => succeeded(editor.post(`/articles/${id}/withdraw`));
    };
    const withdrawPlanned = await publish('About the plan', [medicineId]);
    const withdrawGeneral = await publish('For everybody', []);

    const page = await openApp(patient, 'education');
    await expect(button(page, /About the plan/)).toBeVisible();
    await withdrawPlanned();
    await button(page, /About the plan/).click();
    await expect(text(page, 'This article is not available')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /About the plan/)).toBeHidden();
    await expect(button(page, /For everybody/)).toBeVisible();

    await tab(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await button(page, 'I have an account').click();
    await withdrawGeneral();
    await signIn(page, (await server.signUpPatient()).identifier);
    await tab(page, 'Education').click();
    await expect(button(page, /less salt/)).toBeVisible();
    await expect(button(page, /For everybody/)).toBeHidden();
});
