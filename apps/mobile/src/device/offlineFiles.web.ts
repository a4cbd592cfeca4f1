import { HOUR, MINUTE } from '@medication-reminder/core';
import { AT_REST } from './atRest';

const USES = ['pointerdown', 'keydown', 'input', 'wheel'];

const holdsUnsavedWork = (): boolean =>
    !!document.querySelector('[aria-modal]') ||
    [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(
        ({ type, value }) => value && type !== 'checkbox',
    );

/** Keeps the app's files, and moves to a new version once no tab would lose anything. */
export function keepFilesOffline(isOnFirstScreen: () => boolean): void {
    // Browsers allow a service worker on https and on localhost only.
    if (__DEV__ || !navigator.serviceWorker) return;
    const workers = navigator.serviceWorker;
    let registration: ServiceWorkerRegistration | undefined;
    let usedAt: number | undefined;
    let rest: AbortController | undefined;
    let isOutdated = false;

    const isAtRest = (): boolean =>
        usedAt === undefined ||
        ((document.hidden || Date.now() - usedAt >= MINUTE) &&
            isOnFirstScreen() &&
            !holdsUnsavedWork());

    const offerSwitch = (): void =>
        registration?.waiting?.postMessage('switch');

    function stopResting(): void {
        rest?.abort();
        rest = undefined;
    }

    function switchIfAtRest(): void {
        if (!isAtRest()) return stopResting();
        if (isOutdated) {
            // A second reload would abort the first.
            isOutdated = false;
            return location.reload();
        }
        if (rest) return offerSwitch();
        const { signal } = (rest = new AbortController());
        void navigator.locks.request(AT_REST, { mode: 'shared' }, async () => {
            if (signal.aborted) return;
            offerSwitch();
            await new Promise((end) => signal.addEventListener('abort', end));
        });
    }

    // Offline it fails, and the next look tries again.
    const lookForNewVersion = (): void =>
        void registration?.update().catch(() => undefined);

    for (const type of USES)
        window.addEventListener(
            type,
            () => {
                usedAt = Date.now();
                stopResting();
            },
            { capture: true, passive: true },
        );
    document.addEventListener('visibilitychange', () => {
        if (document.hidden) switchIfAtRest();
        else lookForNewVersion();
    });
    window.addEventListener('online', lookForNewVersion);
    setInterval(lookForNewVersion, HOUR);
    setInterval(switchIfAtRest, MINUTE);

    let controller = workers.controller;
    workers.addEventListener('controllerchange', () => {
        // The first worker keeps the very files that this page came with.
        isOutdated ||= !!controller;
        controller = workers.controller;
        switchIfAtRest();
    });
    workers.register('/app/offline.js').then(
        (registered) => {
            registration = registered;
            const followInstall = (): void =>
                registration?.installing?.addEventListener(
                    'statechange',
                    switchIfAtRest,
                );
            registration?.addEventListener('updatefound', followInstall);
            followInstall();
            switchIfAtRest();
        },
        // Without it the app still works for as long as the page stays open.
        () => undefined,
    );
}
