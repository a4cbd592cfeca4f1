import type { BrowserContextOptions, Page } from '@playwright/test';
import { require as requireTs } from 'tsx/cjs/api';
import { rowFor } from '../../apps/server/src/records/testing/rows';
import {
    expect,
    succeeded,
    taipei,
    TEST_PASSWORD,
    type Person,
    type TestServer,
} from './fixtures';
import { seedPlan } from './medications';
import { seedRows } from './records';
import { invite, share } from './sharing';
import { reading } from './vitals';

export type Visitor =
    | 'visitor'
    | 'newcomer'
    | 'patient'
    | 'new patient'
    | 'busy patient'
    | 'relative';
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

/** At 18:40 on 10 March, has what it takes for every notice and question. */
async function busyPatient(server: TestServer): Promise<Person> {
    const patient = await server.signUpPatient();
    const id = await seedPlan(patient, 'Aspirin', {
        since: '2027-03-08',
        times: ['08:00', '18:00', '23:00'],
    });
    await seedPlan(patient, 'Painkiller', {
        asNeeded: true,
        times: [],
        asNeededLimit: { amount: 2, minutes: 240 },
    });
    await seedPlan(patient, 'Calcium', { active: false });
    await seedRows(patient, 'supplies', [
        rowFor('supplies', taipei('2027-03-10 07:00'), { id, count: 4 }),
    ]);
    await seedRows(patient, 'visits', [
        rowFor('visits', taipei('2027-03-10 09:00')),
    ]);
    await seedRows(patient, 'vitals', [
        reading('bp', '190/125', '2027-03-10 07:00', { note: 'After stairs' }),
        reading('bp', '138/84', '2027-03-10 07:10'),
        reading('weight', '60', '2027-03-09 07:00'),
    ]);
    await share(patient, await server.signUpViewer(), ['vitals', 'meds']);
    await share(await server.signUpPatient(), patient, ['visits']);
    await invite(patient, ['vitals', 'dietExercise']);
    return patient;
}

/** The server must hold the sample family. */
export async function meet(
    server: TestServer,
    visitor: Visitor,
): Promise<SignsIn | null> {
    if (visitor === 'visitor') return null;
    if (visitor === 'new patient') return server.signUpPatient();
    if (visitor === 'busy patient') return busyPatient(server);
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
