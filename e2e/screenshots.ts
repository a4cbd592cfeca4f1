import { button, tab, taipei, test } from './support/fixtures';
import { meet, settled, wordsFor } from './support/tour';

test.use({ now: taipei('2027-03-10 18:32'), serverOptions: { samples: true } });

test("the README's picture", async ({ openApp, server, page: sheet }) => {
    const pictures: string[] = [];
    const [zh, en] = [{ locale: 'zh-TW' }, { locale: 'en-US' }];
    async function take(page, device) {
        await settled(page, wordsFor(device));
        pictures.push((await page.screenshot()).toString('base64'));
    }
    const patient = await meet(server, 'patient');

    const chinese = await openApp(patient, 'home', zh);
    await button(chinese, /吃了|打了/)
        .first()
        .waitFor();
    await take(chinese, zh);

    const english = await openApp(patient, 'health', en);
    await tab(english, '30 days').click();
    await english.getByText(/daily means/).waitFor();
    // The lines' library loads last.
    await english
        .getByRole('slider', { name: / chart, / })
        .locator('rect[fill^="#"]')
        .nth(20)
        .waitFor();
    await take(english, en);

    await tab(chinese, '用藥').click();
    await take(chinese, zh);

    const relative = await openApp(
        await meet(server, 'relative'),
        'family',
        en,
    );
    await relative
        .getByText(/^As of/)
        .first()
        .waitFor();
    await take(relative, en);

    await sheet.setViewportSize({ width: 1680, height: 892 });
    await sheet.setContent(`
        <body style="margin: 0; padding: 24px; display: flex; gap: 24px; background: #cfe9df">
            ${pictures.map((png) => `<img style="border-radius: 24px; box-shadow: 0 4px 16px #0f6e5640" src="data:image/png;base64,${png}">`).join('')}
        </body>`);
    await sheet.screenshot({ path: 'docs/images/screens.png' });
});
