import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

// Without one, Playwright falls back on its own download.
const chromium =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
        .map((folder) => join(folder, 'chromium'))
        .find(existsSync);

const UNWANTED_FEATURES = [
    // Pages that Chromium loads for each window, at a second of CPU in all.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'SpareRendererForSitePerProcess',
    // Ours replaces Playwright's list, of which these concern us.
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',
    'HttpsUpgrades',
    'MediaRouter',
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'AimEnabled',
    'PreconnectToSearch',
];

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    // A test that passes only the second time is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    workers: Number(
        process.env.E2E_WORKERS ?? Math.max(2, availableParallelism() - 1),
    ),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'Asia/Taipei',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        permissions: ['notifications'],
        serviceWorkers: 'block',
        launchOptions: {
            executablePath: chromium,
            args: [
                '--disable-gpu',
                '--disable-quic',
                `--disable-features=${UNWANTED_FEATURES}`,
            ],
        },
    },
});
