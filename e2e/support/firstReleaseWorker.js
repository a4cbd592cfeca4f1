// The worker of version 0.1.0, which browsers still have.

// The build puts this definition at the top of the file.
const { version, files } = self.BUILD;
const SHELL = '/app/index.html';
const PATIENCE_MS = 2000;

self.addEventListener('install', (event) => {
    event.waitUntil(caches.open(version).then((cache) => cache.addAll(files)));
});

self.addEventListener('activate', (event) => {
    event.waitUntil(dropOtherVersions().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
    const { request } = event;
    if (request.mode === 'navigate') event.respondWith(freshShell(request));
    else if (files.includes(new URL(request.url).pathname))
        event.respondWith(kept(request));
});

/** @returns {Promise<void>} */
async function dropOtherVersions() {
    for (const name of await caches.keys()) {
        if (name !== version) await caches.delete(name);
    }
}

/**
 * @param {Request | string} request
 * @returns {Promise<Response>}
 */
async function kept(request) {
    return (
        (await caches.match(request, {
            cacheName: version,
            ignoreVary: true,
        })) ?? fetch(request)
    );
}

/**
 * @param {Request} request
 * @returns {Promise<Response>}
 */
async function freshShell(request) {
    const fresh = await fetch(request.url, {
        signal: AbortSignal.timeout(PATIENCE_MS),
    }).catch(() => null);
    return fresh && fresh.status < 500 ? fresh : kept(SHELL);
}
