import type { PhotoKey } from '@/device/photos/store';
import type { HealthSample } from '@medication-reminder/core';
import { vi } from 'vitest';

/** A phone's storage, which outlasts each launch of the app's real modules. */
export function createPhone(serverUrl: string) {
    const phone = {
        storage: new Map<string, string>(),
        tokens: null as object | null,
        /** As `<account id>/<meal id>`. */
        photos: new Set<string>(),
        samples: [] as HealthSample[],
        online: true,
        /** Writes left before the app is killed, after which none ever ends. */
        writesLeft: Infinity,
        killed: Promise.resolve(),
        confirm: vi.fn(async (_question: { message?: string }) => true),
        launch,
    };
    let launches = 0;

    async function launch() {
        const own = ++launches;
        let kill = () => {};
        phone.killed = new Promise((resolve) => (kill = resolve));
        phone.writesLeft = Infinity;
        const write =
            <Args extends unknown[]>(change: (...args: Args) => unknown) =>
            async (...args: Args) => {
                if (own === launches && phone.writesLeft-- > 0)
                    return void change(...args);
                kill();
                await new Promise(() => {});
            };
        const appListeners: ((state: string) => void)[] = [];
        const { storage, photos } = phone;
        const nameOf = ({ accountId, rowId }: PhotoKey) =>
            `${accountId}/${rowId}`;
        const namesOf = (id: string) =>
            [...photos].filter((name) => name.startsWith(id));

        vi.resetModules();
        const mocks: Record<string, object> = {
            'react-native': {
                AppState: {
                    currentState: 'active',
                    addEventListener: (
                        _: string,
                        listener: (state: string) => void,
                    ) => appListeners.push(listener),
                },
            },
            '@react-native-async-storage/async-storage': {
                default: {
                    getItem: async (key: string) => storage.get(key) ?? null,
                    getAllKeys: async () => [...storage.keys()],
                    setItem: write((key: string, value: string) =>
                        storage.set(key, value),
                    ),
                    removeItem: write((key: string) => storage.delete(key)),
                },
            },
            'expo-network': { addNetworkStateListener: () => {} },
            'expo-localization': { getLocales: () => [] },
            '@/components/ui': { confirm: phone.confirm },
            '@/features/vitals/advice': { answerImported: async () => {} },
            '@/lib/serverUrl': { serverUrl },
            '@/lib/timeZone': { deviceTimeZone: () => 'Asia/Taipei' },
            '@/device/shareFile': { clearSharedFiles: () => {} },
            '@/device/tokens': {
                tokenStore: {
                    read: async () => phone.tokens,
                    write: write((tokens: object) => (phone.tokens = tokens)),
                    clear: write(() => (phone.tokens = null)),
                },
            },
            '@/device/photos/store': {
                photoStore: {
                    find: async (key: PhotoKey) => nameOf(key),
                    keep: write((key: PhotoKey) => photos.add(nameOf(key))),
                    discard: write((key: PhotoKey) =>
                        photos.delete(nameOf(key)),
                    ),
                    list: async (id: string) =>
                        namesOf(id).map((name) => name.split('/')[1]),
                    clearCopies: async () => {},
                    wipe: write((id: string) =>
                        namesOf(id).forEach((name) => photos.delete(name)),
                    ),
                },
            },
            '@/device/healthPlatform': {
                healthPlatform: {
                    requestAccess: async () => true,
                    read: async ({ from }: { from: Date }) =>
                        phone.samples.filter(({ at }) => at >= from),
                },
            },
        };
        for (const [name, mock] of Object.entries(mocks))
            vi.doMock(name, () => mock);

        const { api } = await import('@/api/client');
        const { ApiError } = await import('@/api/errors');
        api.interceptors.request.use((request) => {
            if (phone.online && own === launches) return request;
            throw new ApiError(0, 'unreachable');
        });
        const app = {
            ...(await import('@/stores/session')),
            ...(await import('@/features/records')),
            ...(await import('@/features/account/session')),
            ...(await import('@/startup/records')),
            ...(await import('@/startup/healthImport')),
            ...(await import('@/startup/photoCleanup')),
            ...(await import('@/features/healthPlatform/link')),
            ...(await import('@/features/settings/deviceLinks')),
            returnToApp: () =>
                appListeners.forEach((listener) => listener('active')),
        };
        app.startRecords();
        app.startPhotoCleanup();
        app.startHealthImport();
        await app.restoreSession();
        return app;
    }

    return phone;
}
