import type { Socket } from 'node:net';
import { seedHeavyUser } from '../apps/server/src/records/testing/heavyUser';
import { rowFor } from '../apps/server/src/records/testing/rows';
import { SCOPES, SECOND } from '../packages/core/src';
import { expect, tab, taipei, test, text } from './support/fixtures';
import { seedRows } from './support/records';
import { share } from './support/sharing';

// Counts bytes, which unlike times are the same on every run. IDLE_MINUTES=60 sits out a whole hour.
const MINUTES = Number(process.env.IDLE_MINUTES ?? 1);
const MEGABYTE = 1e6;

// The first minute crosses midnight in UTC, which must fetch nothing again.
test.use({ now: taipei('2027-03-10 07:59') });

test('an idle relative costs under 1 MB an hour, both ways and with headers', async ({
    openApp,
    patient,
    server,
}) => {
    test.setTimeout((90 + 5 * MINUTES) * SECOND);
    const viewer = await server.signUpViewer();
    const now = server.clock.now();
    await seedHeavyUser(server.db.privileged('operate'), patient.id, {
        days: 100,
        now,
    });
    await share(patient, viewer, SCOPES);
    await share(await server.signUpPatient(), viewer, SCOPES);
    const sockets: Socket[] = [];
    server.app.server.on('connection', (socket) => sockets.push(socket));
    const bytes = () =>
        sockets.reduce(
            (sum, { bytesRead, bytesWritten }) =>
                sum + bytesRead + bytesWritten,
            0,
        );
    const page = await openApp(viewer, 'family');

    const settle = async () => {
        await expect(text(page, 'Loading')).toHaveCount(0, {
            timeout: 30 * SECOND,
        });
        for (
            let before = -1;
            before !== bytes();
            await page.waitForTimeout(500)
        )
            before = bytes();
    };
    const nextCheck = async () => {
        const checked = page.waitForResponse('**/share/grants');
        await page.clock.fastForward(5 * SECOND);
        await checked;
    };
    const expectQuiet = async (screen: string) => {
        await settle();
        const [start, startedAt] = [
            bytes(),
            await page.evaluate(() => Date.now()),
        ];
        for (let check = 0; check < 12 * MINUTES; check++) await nextCheck();
        const hours =
            ((await page.evaluate(() => Date.now())) - startedAt) / 3_600_000;
        const idle = (bytes() - start) / hours;

        const beforeMark = bytes();
        await seedRows(patient, 'dose-events', [rowFor('dose-events', now)]);
        await nextCheck();
        await settle();
        const mark = bytes() - beforeMark;
        console.log(
            `${screen}: ${Math.round(idle / 1000)} kB an hour, and ${Math.round(mark / 1000)} kB for a marked dose`,
        );
        expect(idle + 2 * mark).toBeLessThan(MEGABYTE);
    };

    await expect(text(page, /^As of|Nothing heard/).first()).toBeVisible();
    await expectQuiet('Family');
    await page.goto(`/app/family/${patient.id}?scope=meds`);
    await tab(page, '90 days').click();
    await expect(text(page, /^\d+%$/)).toBeVisible({ timeout: 30 * SECOND });
    await expectQuiet('90 days of doses');
});
