import {
    test as base,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Page,
    type Request,
} from '@playwright/test';
import { fileURLToPath } from 'node:url';
import {
    startTestServer,
    succeeded,
    type Person,
    type TestServer,
    type TestServerOptions,
} from '../../apps/server/src/testing';

export * from '../../apps/server/src/testing';
export { expect };

const built = (name: string) =>
    fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));

/** `taipei('2027-03-10 08:00')` */
export const taipei = (wallClock: string) =>
    new Date(`${wallClock.replace(' ', 'T')}+08:00`);

interface Fixtures {
    /** Where the clocks of server and browsers start. They run on from there. */
    now: Date;
    serverOptions: TestServerOptions;
    /** The one uncaught error that a test causes on purpose. */
    causedError: string | null;
    server: TestServer;
    patient: Person;
    devices: BrowserContext[];
    /** A new device, signed in as `person` or signed out, at `/app/<path>`. */
    openApp(
        person: Pick<Person, 'signIn' | 'get'> | null,
        path?: string,
        device?: BrowserContextOptions,
    ): Promise<Page>;
    /** Moves every clock. Timers that fall due on the way fire once. */
    travelTo(at: Date): Promise<void>;
}

export const test = base.extend<Fixtures>({
    now: [taipei('2027-03-10 07:55'), { option: true }],
    serverOptions: [{}, { option: true }],
    causedError: [null, { option: true }],

    server: async ({ now, serverOptions }, use) => {
        const server = await startTestServer({
            now,
            webRoot: built('web'),
            adminRoot: built('admin'),
            ...serverOptions,
        });
        await use(server);
        await server.close();
    },

    patient: async ({ server }, use) => use(await server.signUpPatient()),

    // Depends on the server so that browsers close before it does.
    devices: async ({ server: _ }, use) => {
        const devices: BrowserContext[] = [];
        await use(devices);
        await Promise.all(devices.map((device) => device.close()));
    },

    openApp: async ({ browser, server, devices, causedError }, use) => {
        const crashes: Error[] = [];
        await use(async (person, path = '', device = {}) => {
            const account = person && (await succeeded(person.get('/account')));
            const localStorage = person
                ? [
                      {
                          name: 'tokens',
                          value: JSON.stringify(await person.signIn()),
                      },
                      {
                          name: 'account',
                          value: JSON.stringify(account),
                      },
                  ]
                : [];
            const context = await browser.newContext({
                baseURL: server.url,
                storageState: {
                    cookies: [],
                    origins: [{ origin: server.url, localStorage }],
                },
                ...device,
            });
            devices.push(context);
            context.on('weberror', (event) => crashes.push(event.error()));
            await context.clock.install({ time: server.clock.now() });
            const page = await context.newPage();
            // A test may go offline at once, where no service worker holds the screens.
            const scripts = new Map<string, boolean>();
            const note = (hasArrived: boolean) => (request: Request) => {
                if (request.resourceType() === 'script')
                    scripts.set(request.url(), hasArrived);
            };
            page.on('request', note(false)).on('requestfinished', note(true));
            const hasScreens = () =>
                [...scripts.keys()].some((url) =>
                    url.includes('/laterScreens-'),
                ) && [...scripts.values()].every(Boolean);
            await page.goto(`/app/${path}`);
            const isApp = await page.locator('script[src*="/_expo/"]').count();
            if (isApp && account?.profile)
                await expect.poll(hasScreens, { timeout: 60_000 }).toBe(true);
            return page;
        });
        expect(
            crashes.filter(
                ({ message }) => !causedError || !message.includes(causedError),
            ),
            'uncaught errors in the app',
        ).toEqual([]);
    },

    travelTo: async ({ server, devices }, use) =>
        use(async (at) => {
            const ahead = +at - +server.clock.now();
            server.clock.set(at);
            for (const { clock } of devices) {
                // Playwright jumps by at most 2^31 ms, which is under 25 days.
                if (ahead > 0)
                    await clock.fastForward(Math.min(ahead, 2 ** 31 - 1));
                await clock.setSystemTime(server.clock.now());
            }
        }),
});

export const button = (page: Pick<Page, 'getByRole'>, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) =>
    page.getByRole('tab', { name, exact: true });

/** Screens under the top one stay in the page, hidden. */
export const text = (page: Pick<Page, 'getByText'>, wanted: string | RegExp) =>
    page.getByText(wanted).filter({ visible: true });

export const field = (page: Pick<Page, 'getByLabel'>, label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
