import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { expect, taipei, test } from './support/fixtures';
import { appSource } from './support/source';
import {
    addressOf,
    meet,
    setFontSize,
    settled,
    wordsFor,
} from './support/tour';
import { axeFaults, layoutFaults } from './tour/faults';
import { itinerary } from './tour/itinerary';
import { front, isHanging, waitFor } from './tour/steps';

// A device `skips` legs of stock cards and forms, which the tightest one checks. With SHOTS it walks them all.
const DEVICES = {
    'zh-390': { locale: 'zh-TW', skips: /silent server/ },
    // It differs from the others in layout alone, so axe would find nothing new.
    'zh-390-200%': {
        locale: 'zh-TW',
        fontSize: 32,
        layoutOnly: true,
        skips: /visitor|newcomer|new patient|old readings|silent server|lost connection/,
    },
    'en-320-dark-200%': {
        locale: 'en-US',
        viewport: { width: 320, height: 640 },
        colorScheme: 'dark',
        fontSize: 32,
    },
    // SHOTS names a folder for pictures, and adds the devices worth a look.
    ...(process.env.SHOTS && {
        'en-390': { locale: 'en-US' },
        'zh-320': { locale: 'zh-TW', viewport: { width: 320, height: 640 } },
        'en-desktop': {
            locale: 'en-US',
            viewport: { width: 1280, height: 800 },
        },
    }),
};

/** Grows the window until nothing is left to scroll. */
async function photograph(page: Page, path: string) {
    const size = page.viewportSize();
    const hidden = await front(page).evaluate((top) =>
        Math.max(
            ...[...top.querySelectorAll('div')].map((node) =>
                getComputedStyle(node).overflowY === 'auto'
                    ? node.scrollHeight - node.clientHeight
                    : 0,
            ),
        ),
    );
    await page.setViewportSize({
        ...size,
        height: Math.min(size.height + hidden, 3000),
    });
    await page.screenshot({ path });
    await page.setViewportSize(size);
}

for (const [
    deviceName,
    { fontSize, layoutOnly, skips, ...device },
] of Object.entries<any>(DEVICES)) {
    const words = wordsFor(device);
    const legs = Object.entries(itinerary(words)).filter(
        ([name]) => process.env.SHOTS || !skips?.test(name),
    );
    for (const [legName, leg] of legs)
        test.describe(() => {
            test.use({
                now: leg.now ?? taipei('2027-03-10 18:40'),
                serverOptions: { samples: !leg.now },
            });
            test(`the tour of ${legName} is accessible and fits on ${deviceName}`, async ({
                openApp,
                server,
            }) => {
                test.slow();
                const person = await meet(server, leg.visitor);
                const page = await openApp(person, 'privacy', {
                    ...device,
                    ...leg.device,
                    reducedMotion: 'reduce',
                });
                const faults: string[] = [];
                page.on('console', (message) => {
                    // The browser itself logs each refused call.
                    const isRefusal =
                        leg.meetsRefusals &&
                        message.text().startsWith('Failed to load resource');
                    if (message.type() === 'error' && !isRefusal)
                        faults.push(`${page.url()}: ${message.text()}`);
                });
                if (fontSize) await setFontSize(page, fontSize);

                for (const {
                    route,
                    before = [],
                    views = { '': {} },
                } of leg.stops) {
                    for (const step of before) await step(page, server, person);
                    await page.goto(await addressOf(route, person));
                    for (const [
                        name,
                        { by = [], shows, opens },
                    ] of Object.entries(views)) {
                        const place = `${route} ${name}`.trim();
                        await test.step(place, async () => {
                            for (const step of by)
                                await step(page, server, person);
                            if (opens)
                                await expect(
                                    page.getByRole('dialog'),
                                ).toBeVisible();
                            if (shows) await waitFor(shows)(page);
                            if (!isHanging(page)) await settled(page, words);
                            expect(page.url()).toContain(
                                `/app/${route.split(/[:?]/)[0]}`,
                            );
                            for (const fault of [
                                ...(layoutOnly ? [] : await axeFaults(page)),
                                ...(await layoutFaults(page)),
                            ])
                                faults.push(`${place}: ${fault}`);
                        });
                        const picture = `${legName}-${place}`.replace(
                            /[^\w-]+/g,
                            '_',
                        );
                        if (process.env.SHOTS)
                            await photograph(
                                page,
                                join(
                                    process.env.SHOTS,
                                    deviceName.replace('%', ''),
                                    `${picture}.png`,
                                ),
                            );
                    }
                }
                expect(faults).toEqual([]);
            });
        });
}

const STOPS = Object.values(itinerary(wordsFor({}))).flatMap(
    ({ stops }) => stops,
);

/** Every match in the app's source, with the name of its file. */
const found = (pattern: RegExp) =>
    appSource().flatMap(({ file, code }) =>
        [...code.matchAll(pattern)].map(([match]) => ({ file, match })),
    );

test('the tour leaves no route out', () => {
    const shapeOf = (route: string) =>
        route.split('?')[0].replace(/:\w+/g, ':');
    expect(new Set(STOPS.map(({ route }) => shapeOf(route)))).toEqual(
        new Set(
            found(/(?<=linking: ').*?(?=')/g).map(({ match }) =>
                shapeOf(match),
            ),
        ),
    );
});

test('the tour leaves no sheet or dialog out', () => {
    // The iPhone's date sheet, and Android's question about exact alarms.
    const phoneOnly = ['PickerField', 'ReminderPrimer'];
    const opened = STOPS.flatMap(({ views = {} }) =>
        Object.values(views).flatMap(({ opens }) => opens ?? []),
    );
    expect([...opened, ...phoneOnly].sort()).toEqual(
        found(/<Sheet\b|\b(ask|confirm)[(<]/g)
            .map(({ file }) => file)
            .filter((file) => file !== 'Dialog')
            .sort(),
    );
});
