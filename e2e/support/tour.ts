import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import { require as requireTs } from 'tsx/cjs/api';
import {
    button,
    expect,
    succeeded,
    tab,
    TEST_PASSWORD,
    type Person,
    type TestServer,
} from './fixtures';

export type Visitor =
    'visitor' | 'newcomer' | 'patient' | 'new patient' | 'relative';
type Words = typeof import('../../apps/mobile/src/i18n/en');

export interface Stop {
    /** As the navigator writes it. `:name` is filled in from the sample family. */
    route: string;
    /** Presses that lead on to another view or a sheet, each checked in turn. */
    then?: ((page: Page, words: Words) => Locator)[];
}

const at = (...routes: string[]): Stop[] => routes.map((route) => ({ route }));
const nthTab = (index: number) => (page: Page) =>
    page.getByRole('tablist').first().getByRole('tab').nth(index);
const containing = (page: Page, name: string) =>
    page.getByRole('button', { name }).first();

/** Every screen, by who opens it. */
export const TOUR: Record<Visitor, Stop[]> = {
    visitor: at('welcome', 'sign-up', 'sign-in', 'reset-password', 'privacy'),
    newcomer: [
        ...at('setup', 'setup/relative'),
        {
            route: 'setup/patient',
            then: [
                (page, { account }) =>
                    button(page, account.profile.medicineIds.choose),
            ],
        },
    ],
    'new patient': [
        ...at(
            'home',
            'visits',
            'sharing',
            'sharing/history',
            'family',
            'health',
        ),
        { route: 'medications', then: [nthTab(1)] },
    ],
    patient: [
        ...at(
            'home',
            'visits',
            'visits/visit',
            'reminders',
            'sync',
            'hotline',
            'partners',
            'articles/:article',
        ),
        ...at(
            'vitals/reading',
            'vitals/target',
            'meals/new',
            'meals/:date/:meal',
            'exercise/new',
            'exercise/:date/:exercise',
        ),
        ...at(
            'sharing',
            'sharing/history',
            'sharing/preview/:grant',
            'education',
            'settings',
            'settings/profile',
            'delete-account',
        ),
        {
            route: 'medications',
            then: [
                nthTab(1),
                (page, { medications }) =>
                    containing(page, medications.history.all),
            ],
        },
        {
            route: 'medications/plan',
            then: [
                (page, { medications }) =>
                    containing(page, medications.editor.choose),
            ],
        },
        {
            route: 'health',
            then: [
                nthTab(1),
                nthTab(2),
                nthTab(0),
                (page, { vitals }) => tab(page, vitals.types.glucose.short),
                (page, { vitals }) => button(page, vitals.report.open),
            ],
        },
        {
            route: 'sharing/invite',
            then: [
                (page) => page.getByRole('checkbox').first(),
                (page, { sharing }) => button(page, sharing.invite.create),
            ],
        },
    ],
    relative: [
        ...at('family', 'join', 'settings'),
        { route: 'family/:patient', then: [nthTab(1), nthTab(2), nthTab(3)] },
    ],
};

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

/** The server must hold the sample family. */
export async function meet(
    server: TestServer,
    visitor: Visitor,
): Promise<SignsIn | null> {
    if (visitor === 'visitor') return null;
    if (visitor === 'new patient') return server.signUpPatient();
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
    await page.waitForLoadState('networkidle');
    await expect(
        page.getByText(words.common.loading).filter({ visible: true }),
    ).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
}
