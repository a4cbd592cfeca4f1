import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, taipei, test } from './support/fixtures';
import {
    addressOf,
    meet,
    settled,
    TOUR,
    wordsFor,
    type Visitor,
} from './support/tour';

const DEVICES = {
    'zh-390': { locale: 'zh-TW' },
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
        'zh-390-200%': { locale: 'zh-TW', fontSize: 32 },
        'en-desktop': {
            locale: 'en-US',
            viewport: { width: 1280, height: 800 },
        },
    }),
};

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. */
function layoutFaults(): string[] {
    const top =
        [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const shown = [...top.querySelectorAll<HTMLElement>('*')].filter(
        (node) =>
            node.checkVisibility() && !node.closest('[aria-hidden=true], svg'),
    );
    const name = (node: HTMLElement) =>
        (node.ariaLabel ?? node.innerText).slice(0, 40);
    const inCarousel = (node: HTMLElement | null): boolean =>
        !!node &&
        (getComputedStyle(node).overflowX === 'auto' ||
            inCarousel(node.parentElement));
    const faults =
        document.documentElement.scrollWidth > innerWidth
            ? ['the page scrolls sideways']
            : [];
    for (const node of shown) {
        const { left, right, width, height } = node.getBoundingClientRect();
        const isControl = node.matches(
            'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=button]',
        );
        const isText = node.matches('[dir=auto]');
        // A calendar's seven days share the width of the screen.
        if (
            isControl &&
            (height < 47.5 || width < Math.min(47.5, innerWidth / 10))
        )
            faults.push(`small target: ${name(node)}`);
        if (
            (isControl || isText) &&
            (left < -1 || right > innerWidth + 1) &&
            !inCarousel(node)
        )
            faults.push(`off the screen: ${name(node)}`);
        if (
            isText &&
            /{{|\b[a-z]+\.[a-z]\w+\.[a-z]\w+$|NaN|undefined/.test(
                node.innerText,
            )
        )
            faults.push(`not words: ${name(node)}`);
    }
    return faults;
}

async function faultsOn(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_AA)
        .setLegacyMode()
        .analyze();
    return [
        ...violations.flatMap(
            ({ id, nodes }) =>
                `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, '').slice(0, 200)}`,
        ),
        ...(await page.evaluate(layoutFaults)),
    ];
}

/** Grows the window until nothing is left to scroll. */
async function photograph(page: Page, path: string) {
    const size = page.viewportSize();
    const hidden = await page.evaluate(() =>
        Math.max(
            ...[...document.querySelectorAll('div')].map((node) =>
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

test.use({ now: taipei('2027-03-10 18:40'), serverOptions: { samples: true } });

for (const [deviceName, { fontSize, ...device }] of Object.entries<any>(
    DEVICES,
))
    for (const [visitor, stops] of Object.entries(TOUR))
        test(`every screen of a ${visitor} is accessible and fits on ${deviceName}`, async ({
            openApp,
            server,
        }) => {
            test.slow();
            const words = wordsFor(device);
            const person = await meet(server, visitor as Visitor);
            const page = await openApp(person, '', {
                ...device,
                reducedMotion: 'reduce',
            });
            const faults: string[] = [];
            page.on('console', (message) => {
                if (message.type() === 'error')
                    faults.push(`${page.url()}: ${message.text()}`);
            });
            if (fontSize) {
                const browser = await page.context().newCDPSession(page);
                await browser.send('Page.enable');
                await browser.send('Page.setFontSizes', {
                    fontSizes: { standard: fontSize },
                });
            }

            for (const { route, then = [] } of stops) {
                await page.goto(await addressOf(route, person));
                for (const [step, press] of [null, ...then].entries()) {
                    await press?.(page, words).click();
                    await settled(page, words);
                    expect(page.url()).toContain(`/app/${route.split(':')[0]}`);
                    faults.push(
                        ...(await faultsOn(page)).map(
                            (fault) => `${route} ${step}: ${fault}`,
                        ),
                    );
                    const picture = `${visitor}-${route}-${step}.png`.replace(
                        /[/: ]+/g,
                        '_',
                    );
                    if (process.env.SHOTS)
                        await photograph(
                            page,
                            join(
                                process.env.SHOTS,
                                deviceName.replace('%', ''),
                                picture,
                            ),
                        );
                }
            }
            expect(faults).toEqual([]);
        });

test('the tour leaves no route out', () => {
    const folder = new URL('../apps/mobile/src/navigation/', import.meta.url);
    const source = readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
        .map((file) => readFileSync(new URL(file, folder), 'utf8'))
        .join();
    const shapes = (routes: string[]) =>
        new Set(routes.map((route) => route.replace(/:\w+/g, ':')));
    const routes = [...source.matchAll(/linking: '(.*?)'/g)].map(
        ([, route]) => route,
    );
    expect(
        shapes(
            Object.values(TOUR).flatMap((stops) =>
                stops.map(({ route }) => route),
            ),
        ),
    ).toEqual(shapes(routes));
});
