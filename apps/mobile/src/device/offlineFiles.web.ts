/** Browsers allow a service worker on https and on localhost only. */
export function keepFilesOffline(): void {
    if (__DEV__) return;
    // Without it the app still works for as long as the page stays open.
    navigator.serviceWorker?.register('/app/offline.js').catch(() => undefined);
}
