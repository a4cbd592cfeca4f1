import { keptOffline } from '@/lib/keptOffline';
import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { recordStorage } from './index.android';

const disk = vi.hoisted(() => ({
    rows: new Map<string, Buffer>(),
    full: false,
}));

// As SQLite holds text: in UTF-8, and read through a cursor window of 2 MB.
vi.mock('@react-native-async-storage/async-storage', () => ({
    default: {
        async getItem(key: string) {
            const row = disk.rows.get(key);
            if (row && row.length > 2 ** 21)
                throw new Error('Row too big to fit into CursorWindow');
            return row?.toString() ?? null;
        },
        async multiSet(entries: string[][]) {
            if (disk.full) throw new Error('database or disk is full');
            for (const [key, value] of entries)
                disk.rows.set(key, Buffer.from(value));
        },
        multiRemove: async (keys: string[]) =>
            keys.forEach((key) => disk.rows.delete(key)),
        getAllKeys: async () => [...disk.rows.keys()],
    },
}));

vi.mock('@/device/recordStorage', () => import('./index.android'));

beforeEach(() => void Object.assign(disk, { rows: new Map(), full: false }));

// Compared by hand, since a failure would otherwise print megabytes.
const holds = async (value: string) =>
    (await recordStorage.getItem('month')) === value;

test.each([
    ['a short value', '[]'],
    ['a month of imports', '7'.repeat(3_300_000)],
    ['Chinese', '藥'.repeat(1_000_000)],
    ['a pair that straddles a cut', `[${'𠮷'.repeat(600_000)}`],
])('%s is read back as it was written', async (_name, value) => {
    await recordStorage.setItem('month', value);
    expect(await holds(value)).toBe(true);
    expect(await recordStorage.getAllKeys()).toEqual(['month']);
});

test('a failed write leaves the old value, and nothing outlasts a shorter one or a removal', async () => {
    const long = '7'.repeat(1_200_000);
    await recordStorage.setItem('month', long);
    await recordStorage.setItem('month 2', '[]');
    disk.full = true;
    await expect(recordStorage.setItem('month', '[]')).rejects.toThrow('full');
    expect(await holds(long)).toBe(true);

    disk.full = false;
    await recordStorage.setItem('month', '[]');
    expect(Buffer.concat([...disk.rows.values()]).toString()).toBe('[][]');
    await recordStorage.removeItem('month');
    expect([...disk.rows.keys()]).toEqual(['month 2']);
});

test('articles of over 2 MB are there offline after a restart', async () => {
    const articles = '藥'.repeat(1_000_000);
    const launch = (queryFn: () => Promise<string>) =>
        new QueryClient().fetchQuery({
            ...keptOffline,
            queryKey: ['articles'],
            queryFn,
        });
    await launch(async () => articles);
    await vi.waitFor(() => expect(disk.rows.size).toBeGreaterThan(0));
    const offline = await launch(() => Promise.reject(new Error('offline')));
    expect(offline === articles).toBe(true);
});
