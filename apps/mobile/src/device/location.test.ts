import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { askForLocation, roughLocation } from './location';

const library = vi.hoisted(() => ({
    Accuracy: { Low: 2 },
    getCurrentPositionAsync: vi.fn(),
    getForegroundPermissionsAsync: vi.fn(),
    requestForegroundPermissionsAsync: vi.fn(),
}));
vi.mock('expo-location', () => library);

function permissionIs(status: string) {
    library.getForegroundPermissionsAsync.mockResolvedValue({ status });
    library.requestForegroundPermissionsAsync.mockResolvedValue({ status });
}

beforeEach(() => void vi.resetAllMocks());
afterEach(() => void vi.useRealTimers());

test('granted: the position is rounded, and reading it asks nothing', async () => {
    permissionIs('granted');
    library.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 22.62728, longitude: 120.30144 },
    });
    expect(await roughLocation()).toEqual({ lat: 22.6, lon: 120.3 });
    expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await expect(askForLocation()).resolves.toBeUndefined();
});

test.each(['denied', 'undetermined'])(
    '%s: no position is read',
    async (status) => {
        permissionIs(status);
        for (const call of [askForLocation, roughLocation])
            await expect(call()).rejects.toMatchObject({
                reason: 'location_denied',
            });
        expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
    },
);

test('unavailable: no location service, a failed fix, or none in time', async () => {
    const unavailable = { reason: 'location_unavailable' };
    library.requestForegroundPermissionsAsync.mockRejectedValue(new Error());
    await expect(askForLocation()).rejects.toMatchObject(unavailable);

    permissionIs('granted');
    library.getCurrentPositionAsync.mockRejectedValue(new Error());
    await expect(roughLocation()).rejects.toMatchObject(unavailable);

    vi.useFakeTimers();
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const outcome = roughLocation().catch((error) => error);
    await vi.runAllTimersAsync();
    expect(await outcome).toMatchObject(unavailable);
});
