import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import {
    button,
    expect,
    field,
    tab,
    taipei,
    test,
    text,
} from './support/fixtures';
import {
    addRecords,
    invite,
    share,
    SHOWN,
    watchStorage,
} from './support/sharing';

const PROMISED = { timeout: 10_000 };
const CODE = /^[2-9A-Y]{4}-[2-9A-Y]{4}$/;

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const inDialog = (page: Page, name: string) =>
    button(page.getByRole('dialog'), name);

/** From the sharing screen and back to it. */
async function makeInvite(page: Page, scope: RegExp) {
    await button(page, 'Invite someone').click();
    await page.getByRole('checkbox', { name: scope }).click();
    await button(page, 'Create invite code').click();
    const code = await text(page, CODE).innerText();
    await button(page, 'Done').click();
    await expect(text(page, 'Open invites')).toBeVisible();
    return code;
}

async function join(page: Page, code: string) {
    await field(page, 'Invite code').fill(code);
    await button(page, 'Join').click();
}

test('acceptance check 8: a viewer of vitals sees no medicines, and nothing after a revoke', async ({
    openApp,
    patient,
    server,
}) => {
    await addRecords(patient);
    const mine = await openApp(patient, 'sharing');
    const theirs = await openApp(await server.signUpViewer(), 'family');
    const storage = await watchStorage(theirs);

    const code = await makeInvite(mine, /^Vitals/);
    await button(theirs, 'Enter an invite code').click();
    await join(theirs, code);
    await expect(
        text(theirs, 'Test Patient now shares with you'),
    ).toBeVisible();
    await button(theirs, 'See the records').click();
    await expect(text(theirs, SHOWN.vitals)).toBeVisible();
    await expect(theirs.locator('body')).not.toContainText(
        /Secretamol|doses|visit/i,
    );

    await theirs.goto(`/app/family/${patient.id}?scope=meds`);
    await expect(text(theirs, SHOWN.vitals).first()).toBeVisible();
    await expect(theirs.locator('body')).not.toContainText(SHOWN.meds);

    await mine.reload();
    await button(mine, 'Stop sharing').click();
    await inDialog(mine, 'Stop sharing').click();
    await expect(
        text(mine, 'Test Viewer can no longer see your records'),
    ).toBeVisible();
    await expect(text(theirs, 'Nothing is shared here')).toBeVisible(PROMISED);
    await expect(theirs.locator('body')).not.toContainText(/147|Test Patient/);
    await button(theirs, 'Go back').click();
    await expect(text(theirs, 'Nobody is sharing with you')).toBeVisible();

    const stored = await storage();
    expect(stored).toContain('Test Viewer');
    expect(stored).not.toMatch(
        new RegExp(`Test Patient|takenAt|${patient.id}`),
    );
});

test('acceptance check 9: a code used a second time is refused as already used', async ({
    openApp,
    patient,
    server,
}) => {
    const { code } = await invite(patient, ['vitals']);
    const first = await openApp(await server.signUpViewer(), 'join');
    const second = await openApp(await server.signUpViewer(), 'join');
    await join(first, code);
    await expect(text(first, 'Test Patient now shares with you')).toBeVisible();
    await join(second, code);
    await expect(text(second, 'This code is already used')).toBeVisible();
    expect((await patient.get('/share/grants')).body.items).toHaveLength(1);
});

test('each refused code has its own message, and stays in the field', async ({
    openApp,
    patient,
    server,
}) => {
    const friend = await server.signUpPatient();
    server.clock.set(taipei('2027-03-08 07:00'));
    const old = await invite(friend, ['vitals']);
    server.clock.set(taipei('2027-03-10 07:55'));
    const own = await invite(patient, ['vitals']);
    const page = await openApp(patient, 'sharing');
    await button(page, /Enter an invite code/).click();

    const refused = async (code: string, message: string) => {
        await join(page, code);
        await expect(text(page, message)).toBeVisible();
    };
    await refused('k7m', 'An invite code has 8 characters');
    await refused(old.code, 'This code has expired');
    await refused(own.code, 'This is your own code');
    await refused(' ａｃｄｅ－２３ ４５', 'There is no such code');
    await expect(field(page, 'Invite code')).toHaveValue('ACDE2345');
    for (const digit of '6789')
        await refused(`ACDE234${digit}`, 'There is no such code');
    await refused('ACDE2342', 'Too many wrong codes');
});

test('an invite can be copied, sent and scanned, shows its time left, and can be cancelled', async ({
    openApp,
    patient,
    server,
    travelTo,
}) => {
    const page = await openApp(patient, 'sharing/invite', {
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    await expect(text(page, 'includes past records')).toBeVisible();
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(4);
    await button(page, 'Create invite code').click();
    await expect(text(page, 'Tick at least one')).toBeVisible();
    await page.getByRole('checkbox', { name: /^Visits/ }).click();
    await page.getByRole('checkbox', { name: /^Medicines/ }).click();
    await field(page, 'Who is it for? (optional)').fill('Mei');
    await button(page, 'Create invite code').click();
    const code = await text(page, CODE).innerText();
    const link = `${server.url}/app/join?openExternalBrowser=1#${code.replace('-', '')}`;

    const picture = page.getByRole('img', { name: /QR code/ }).locator('svg');
    const { data, width, height } = PNG.sync.read(await picture.screenshot());
    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(link);

    const clipboard = expect.poll(() =>
        page.evaluate(() => navigator.clipboard.readText()),
    );
    await button(page, 'Copy code').click();
    await clipboard.toBe(code);
    await button(page, 'Copy link').click();
    await clipboard.toBe(link);
    // This browser has no share sheet, until it is given one.
    await button(page, 'Send invite').click();
    await clipboard.toContain(`${code}.\n${link}`);
    const sent: string[] = [];
    await page.exposeFunction('sheet', ({ text }: ShareData) =>
        sent.push(text!),
    );
    await page.evaluate('navigator.share = window.sheet; undefined');
    await button(page, 'Send invite').click();
    await expect.poll(() => sent).toEqual([expect.stringContaining(link)]);

    await page.goto('/app/sharing');
    await expect(text(page, '48 hours left')).toBeVisible();
    await travelTo(taipei('2027-03-12 07:30'));
    await expect(text(page, /2[4-7] minutes left/)).toBeVisible();
    await button(page, 'Cancel the invite for Mei').click();
    await expect(text(page, 'Open invites')).toBeHidden();
    const viewer = await server.signUpViewer();
    const theirs = await openApp(viewer, 'join');
    await join(theirs, `邀請碼 ${code}`);
    await expect(text(theirs, 'has cancelled it')).toBeVisible();
});

test('the patient is told who joined, sees what they see, and finds their reads in the history', async ({
    openApp,
    patient,
    server,
}) => {
    await addRecords(patient);
    const viewer = await server.signUpViewer({ identifier: '0912345678' });
    await share(patient, viewer, ['vitals', 'visits']);
    await viewer.get(`/visits?patientId=${patient.id}`);
    const passer = await server.signUpViewer({ displayName: 'Passer-by' });
    await passer.delete(
        `/share/grants/${(await share(patient, passer, ['meds'])).id}`,
    );
    const page = await openApp(patient, 'home');
    await expect(text(page, 'Passer-by could see your records')).toBeVisible();
    await button(page, 'OK').click();
    await expect(text(page, 'Passer-by')).toBeHidden();
    const notice = text(page, 'Test Viewer can now see your records');
    await expect(notice).toBeVisible();
    await expect(text(page, '0912•••678 Shared: Vitals, Visits')).toBeVisible();
    await expect(tab(page, 'Family')).toBeHidden();

    await button(page, 'Review').click();
    await expect(text(page, /0912•••678\sJoined: Today 07:5\d/)).toBeVisible();
    await button(page, 'See what they see').click();
    await expect(text(page, 'This is what Test Viewer sees')).toBeVisible();
    await expect(text(page, SHOWN.vitals)).toBeVisible();
    await expect(text(page, SHOWN.meds)).toBeHidden();
    await button(page, 'See the records').click();
    await tab(page, 'Visits').click();
    await expect(text(page, SHOWN.visits)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText(['Vitals', 'Visits']);

    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await button(page, /Access history/).click();
    await expect(text(page, / · Today 07:5\d/)).toHaveText([/^Visits/]);
    await expect(text(page, 'Test Viewer')).toBeVisible();

    await page.goto('/app/home');
    await button(page, 'I know them').click();
    await expect(notice).toBeHidden();
    expect((await patient.get('/share/grants')).body.items).toMatchObject([
        { acknowledged: true },
    ]);
});

test("a switch empties the viewer's screen of that scope, and offline nothing is called done", async ({
    openApp,
    patient,
    server,
}) => {
    await addRecords(patient);
    const viewer = await server.signUpViewer();
    await share(patient, viewer, ['vitals', 'meds']);
    const mine = await openApp(patient, 'sharing');
    const theirs = await openApp(viewer, 'family');
    await expect(text(theirs, '1 taken')).toBeVisible();

    await toggle(mine, 'Medicines').click();
    await expect(toggle(mine, 'Medicines')).not.toBeChecked();
    await expect(theirs.locator('body')).not.toContainText('1 taken', PROMISED);
    await expect(text(theirs, SHOWN.vitals)).toBeVisible();
    await toggle(mine, 'Visits').click();
    await expect(toggle(mine, 'Visits')).toBeChecked();
    await theirs.clock.fastForward(5000);
    await expect(text(theirs, SHOWN.visits)).toBeVisible();

    // The first reply is lost, and a second switch is pressed while it is awaited.
    let loseReply = () => {};
    const lost = new Promise<void>((resolve) => (loseReply = resolve));
    await mine.route(
        '**/share/grants/*',
        async (route) => {
            await route.fetch();
            await lost;
            await route.abort();
        },
        { times: 1 },
    );
    await toggle(mine, 'Visits').click();
    await toggle(mine, 'Diet and exercise').click();
    loseReply();
    await expect(toggle(mine, 'Diet and exercise')).toBeChecked();
    await expect(toggle(mine, 'Visits')).not.toBeChecked();
    await expect(text(mine, 'Not changed yet')).toBeHidden();

    await mine.context().setOffline(true);
    await toggle(mine, 'Vitals').click();
    await expect(text(mine, 'Not changed yet')).toBeVisible();
    await expect(toggle(mine, 'Vitals')).toBeChecked();
    await button(mine, 'Stop sharing').click();
    await inDialog(mine, 'Stop sharing').click();
    await expect(text(mine, 'Not revoked yet')).toBeVisible();
    await expect(text(mine, 'can no longer see')).toBeHidden();
});
