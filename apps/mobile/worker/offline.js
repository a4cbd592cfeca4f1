// The service worker that lets the web app open without a network. It keeps
// one whole version of the app's files, and never an answer from the API.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { AT_REST } from '../src/device/atRest';

/** The first release's worker named its cache by a hash. */
const FIRST_RELEASE_CACHE = /^[\da-f]{64}$/;

// The build puts the list in. An install fails unless every file arrives.
precacheAndRoute(self.FILES);
registerRoute(
    new NavigationRoute(createHandlerBoundToURL('/app/index.html'), {
        denylist: [/^[^?]*\.\w+(\?|$)/],
    }),
);
clientsClaim();

self.addEventListener('message', (event) =>
    event.waitUntil(takeOverIfAllRest()),
);
self.addEventListener('activate', (event) =>
    event.waitUntil(dropFirstRelease()),
);

/**
 * Taking over deletes the old files, which an open tab may still need. A tab of
 * the first release never says that it rests, and so is waited for.
 * @returns {Promise<void>}
 */
async function takeOverIfAllRest() {
    const [tabs, { held }] = await Promise.all([
        self.clients.matchAll({ includeUncontrolled: true }),
        navigator.locks.query(),
    ]);
    // Counted, since Chromium gives a lock's holder another id than its tab.
    const resting = held.filter(({ name }) => name === AT_REST);
    const open = tabs.filter(({ url }) =>
        url.startsWith(self.registration.scope),
    );
    if (resting.length >= open.length) await self.skipWaiting();
}

/** @returns {Promise<void>} */
async function dropFirstRelease() {
    for (const name of await caches.keys())
        if (FIRST_RELEASE_CACHE.test(name)) await caches.delete(name);
}
