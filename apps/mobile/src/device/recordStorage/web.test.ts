import { afterEach, expect, test, vi } from 'vitest';
import { recordStorage } from './index.web';

afterEach(() => void vi.unstubAllGlobals());

function browserWithoutIndexedDb() {
    const stored = Object.create({
        getItem: (key) => stored[key] ?? null,
        setItem: (key, value) => (stored[key] = value),
        removeItem: (key) => delete stored[key],
    });
    vi.stubGlobal('localStorage', stored);
    vi.stubGlobal('indexedDB', {
        open() {
            throw new Error('Blocked');
        },
    });
}

test('a browser that blocks IndexedDB still removes its months', async () => {
    browserWithoutIndexedDb();
    await recordStorage.setItem('rows/vitals/2027-03', '[{"v1":128}]');
    expect(await recordStorage.getAllKeys()).toEqual(['rows/vitals/2027-03']);

    await recordStorage.removeItem('rows/vitals/2027-03');
    expect(await recordStorage.getAllKeys()).toEqual([]);
});

test('a month that may be in IndexedDB keeps its key until it is gone from there', async () => {
    browserWithoutIndexedDb();
    const key = 'rows/vitals/2027-03';
    const tooLong = 'x'.repeat(2_000_001);
    await expect(recordStorage.setItem(key, tooLong)).rejects.toThrow(
        'Blocked',
    );

    await expect(recordStorage.removeItem(key)).rejects.toThrow('Blocked');
    expect(await recordStorage.getAllKeys()).toEqual([key]);
});
test('without IndexedDB, a long save that has no room fails whole, and a short one still fits', async () => {
    browserWithoutIndexedDb();
    const long = 'x'.repeat(600_000);
    await recordStorage.setItem('a/outbox/1', long);
    await expect(recordStorage.setItem('a/outbox/2', long)).rejects.toThrow(
        'Blocked',
    );
    await recordStorage.setItem('a/outbox/3', '[]');
    expect(await recordStorage.getAllKeys()).toEqual([
        'a/outbox/1',
        'a/outbox/3',
    ]);
});
