import type { Page } from '@playwright/test';
import {
    cpSync,
    mkdirSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    renameSync,
    rmSync,
    writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listOfflineFiles } from '../../scripts/lib/listOfflineFiles.js';
import { test as base, expect } from './fixtures';

const BUILT = new URL('../../dist/web', import.meta.url);
const SCRIPTS = '_expo/static/js/web';

interface Site {
    root: string;
    /** Replaces every file with the built app, whose scripts then carry `name`. Gives one script's path. */
    deploy(name: string): Promise<string>;
    /** The first release's worker, under a page that stands in for that app. */
    deployFirstRelease(): void;
}

function siteIn(root: string): Site {
    const empty = () => {
        rmSync(root, { recursive: true });
        mkdirSync(root);
    };
    const write = (name: string, text: string) =>
        writeFileSync(join(root, name), text);
    return {
        root,
        async deploy(name) {
            empty();
            cpSync(BUILT, root, {
                recursive: true,
                filter: (path) => !/\.(br|gz)$|offline\.js$/.test(path),
            });
            let page = readFileSync(join(root, 'index.html'), 'utf8');
            const loaded = readdirSync(join(root, SCRIPTS)).filter((file) =>
                page.includes(file),
            );
            const pathOf = (file: string) => join(root, SCRIPTS, file);
            for (const file of loaded) {
                renameSync(pathOf(file), pathOf(`${name}-${file}`));
                page = page.replaceAll(file, `${name}-${file}`);
            }
            write(
                'index.html',
                page.replace('<html', `<html data-version="${name}"`),
            );
            await listOfflineFiles(root);
            return pathOf(`${name}-${loaded[0]}`);
        },
        deployFirstRelease() {
            empty();
            const files = ['/app/index.html', '/app/first.js', '/app/later.js'];
            write(
                'index.html',
                '<html data-version="first"><input aria-label="Note"><script src="/app/first.js"></script>',
            );
            write(
                'first.js',
                "navigator.serviceWorker.register('/app/offline.js')",
            );
            write('later.js', 'loaded on demand');
            write(
                'offline.js',
                `self.BUILD = ${JSON.stringify({ version: 'f'.repeat(64), files })};\n` +
                    readFileSync(
                        new URL('firstReleaseWorker.js', import.meta.url),
                    ),
            );
        },
    };
}

/** Its server serves `site`, which starts at version `one`. */
export const test = base.extend<{ site: Site }>({
    site: async ({ browserName: _ }, use) => {
        const site = siteIn(mkdtempSync(join(tmpdir(), 'site-')));
        await site.deploy('one');
        await use(site);
        rmSync(site.root, { recursive: true });
    },
    serverOptions: ({ site }, use) => use({ webRoot: site.root }),
});

export const expectVersion = (page: Page, name: string) =>
    expect(page.locator('html')).toHaveAttribute('data-version', name);

export const expectKept = (page: Page) =>
    expect
        .poll(() =>
            page.evaluate(() => navigator.serviceWorker.controller?.state),
        )
        .toBe('activated');

export const expectWaiting = (page: Page) =>
    expect
        .poll(() =>
            page.evaluate(
                async () => !!(await navigator.serviceWorker.ready).waiting,
            ),
        )
        .toBe(true);

/** Asks the waiting worker to take over, and gives its state once it has had time to. */
export const stateAfterAsking = (page: Page) =>
    page.evaluate(async () => {
        const { waiting } = await navigator.serviceWorker.ready;
        waiting!.postMessage('switch');
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return waiting!.state;
    });
