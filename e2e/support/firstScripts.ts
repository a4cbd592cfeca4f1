import type { Locator, Page } from '@playwright/test';

interface Opening {
    path: string;
    isSignedIn: boolean;
    /** In kB. */
    budget: number;
    sight(page: Page): Locator;
}

/** The screens that people first wait for. Home's patient needs a dose today. */
export const OPENINGS: Record<string, Opening> = {
    'sign-in': {
        path: '/app/sign-in',
        isSignedIn: false,
        budget: 300,
        sight: (page) => page.locator('input[type=password]'),
    },
    'an invite link': {
        path: '/app/join#ACDE2345',
        isSignedIn: false,
        budget: 300,
        sight: (page) => page.getByText(/been invited|邀請您/),
    },
    "Home's checklist": {
        path: '/app/home',
        isSignedIn: true,
        budget: 400,
        sight: (page) => page.getByRole('group', { name: /^\d\d:\d\d$/ }),
    },
};

/** The kB of script that a page asks for until its screen shows, as they are sent. */
export async function scriptUntilShown(
    page: Page,
    { path, sight }: Opening,
): Promise<number> {
    const screen = sight(page).first();
    const sizes: Promise<number>[] = [];
    await page.route('**/*.js', async (route) => {
        if (await screen.isVisible()) return route.abort();
        sizes.push(
            route
                .request()
                .sizes()
                .then(({ responseBodySize }) => responseBodySize),
        );
        await route.continue();
    });
    await page.goto(path);
    await screen.waitFor();
    const bytes = await Promise.all(sizes);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    return bytes.reduce((sum, size) => sum + size) / 1000;
}
