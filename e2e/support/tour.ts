import type { BrowserContextOptions, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { require as requireTs } from 'tsx/cjs/api';
import {
    expect,
    succeeded,
    TEST_PASSWORD,
    type Person,
    type TestServer,
} from './fixtures';
import { VISITORS } from './visitors';

export type Visitor =
    'visitor' | 'newcomer' | 'patient' | 'relative' | keyof typeof VISITORS;
export type Words = typeof import('../../apps/mobile/src/i18n/en');

// The app is a CommonJS package, which Playwright cannot import from.
export const wordsFor = ({ locale }: BrowserContextOptions): Words =>
    requireTs(
        `../../apps/mobile/src/i18n/${locale === 'zh-TW' ? locale : 'en'}/index.ts`,
        import.meta.url,
    );

type SignsIn = Pick<Person, 'signIn' | 'get'>;

async function signedIn(
    server: TestServer,
    identifier: string,
    password: string,
): Promise<SignsIn> {
    const signIn = () =>
        succeeded(server.post('/auth/login', { identifier, password }));
    const authorization = `Bearer ${(await signIn()).accessToken}`;
    return {
        signIn,
        get: (path) => server.call('GET', path, undefined, { authorization }),
    };
}

/** For the patient and the relative, the server must hold the sample family. */
export async function meet(
    server: TestServer,
    visitor: Visitor,
): Promise<SignsIn | null> {
    if (visitor === 'visitor') return null;
    if (visitor in VISITORS) return VISITORS[visitor](server);
    if (visitor === 'newcomer') {
        const account = {
            identifier: 'new@example.com',
            password: TEST_PASSWORD,
            privacyConsent: true,
        };
        const { challengeId } = await succeeded(
            server.post('/auth/register', account),
        );
        await succeeded(
            server.post('/auth/verify-code', {
                challengeId,
                code: server.lastCode(account.identifier),
            }),
        );
        return signedIn(server, account.identifier, account.password);
    }
    const { members, password } = server.sampleFamily;
    return signedIn(
        server,
        members.find(({ role }) => role === visitor).identifier,
        password,
    );
}

export async function addressOf(
    route: string,
    person: SignsIn | null,
): Promise<string> {
    const first = async (path: string) =>
        (await succeeded(person.get(path))).items[0];
    const entry = async (table: string) => {
        const { id, at } = await first(table);
        return `${new Date(at).toLocaleDateString('sv', { timeZone: 'Asia/Taipei' })}/${id}`;
    };
    const [fixed, ...parameters] = route.split('/:');
    const find = {
        article: async () => (await first('/articles')).id,
        nobody: async () => randomUUID(),
        grant: async () => (await first('/share/grants')).id,
        patient: async () => (await first('/share/grants')).patientId,
        meal: () => entry('/meal-logs'),
        exercise: () => entry('/exercise-logs'),
    }[parameters.at(-1)];
    return find ? `/app/${fixed}/${await find()}` : `/app/${fixed}`;
}

/** Waits until the screen has its data and its fonts. */
export async function settled(page: Page, words: Words): Promise<void> {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.waitForLoadState('networkidle', { timeout: 30_000 });
    await expect(
        page.getByText(words.common.loading).filter({ visible: true }),
    ).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
}

/** As the browser's own setting, where 16 is usual. The app reads it as it starts. */
export async function setFontSize(page: Page, standard: number): Promise<void> {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', { fontSizes: { standard } });
}
