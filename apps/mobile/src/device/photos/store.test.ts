import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { photoStore } from './store';

const phone = vi.hoisted(() => ({ OS: 'ios', home: '' }));

vi.mock('react-native', () => ({ Platform: phone }));
vi.mock('expo-constants', () => ({
    default: { expoConfig: { ios: { bundleIdentifier: 'app.id' } } },
}));
// As strict as the library: nothing is overwritten or made twice unasked.
vi.mock('expo-file-system', () => {
    class Entry {
        uri: string;
        constructor(...parts: (string | Entry)[]) {
            this.uri = join(
                ...parts.map((part) =>
                    part instanceof Entry ? part.uri : part,
                ),
            );
        }
        get exists() {
            return fs.existsSync(this.uri);
        }
        get name() {
            return basename(this.uri);
        }
        get lastModified() {
            return fs.statSync(this.uri).mtimeMs;
        }
        get parentDirectory() {
            return new Entry(dirname(this.uri));
        }
        create({ intermediates = false, idempotent = false } = {}) {
            if (this.exists && !idempotent) throw new Error('Already exists');
            fs.mkdirSync(this.uri, { recursive: intermediates });
        }
        async copy(to: Entry, { overwrite = false } = {}) {
            fs.copyFileSync(
                this.uri,
                to.uri,
                overwrite ? 0 : fs.constants.COPYFILE_EXCL,
            );
        }
        async move(to: Entry, options?: object) {
            await this.copy(to, options);
            this.delete();
        }
        delete() {
            fs.rmSync(this.uri, { recursive: true });
        }
        list() {
            return fs
                .readdirSync(this.uri)
                .map((name) => new Entry(this, name));
        }
    }
    return {
        File: Entry,
        Directory: Entry,
        Paths: {
            get document() {
                return new Entry(phone.home, 'Documents');
            },
            get cache() {
                return new Entry(phone.home, 'Caches');
            },
        },
    };
});

beforeEach(() => {
    phone.home = fs.mkdtempSync(join(tmpdir(), 'photos-'));
});
afterEach(() => fs.rmSync(phone.home, { recursive: true }));

const lunch = { accountId: 'mother', rowId: 'lunch' };

function picked(content: string) {
    const path = join(phone.home, 'Caches/ImagePicker', content);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, content);
    return path;
}

async function shown(key = lunch) {
    const uri = await photoStore.find(key);
    return uri && fs.readFileSync(uri, 'utf8');
}

test.each([
    ['ios', 'Library/Application Support/app.id/RCTAsyncLocalStorage_V1'],
    ['android', 'Documents'],
])('on %s a photo outlasts the cache, in %s', async (os, folder) => {
    phone.OS = os;
    await photoStore.keep(lunch, picked('rice'));
    fs.rmSync(join(phone.home, 'Caches'), { recursive: true });
    expect(await shown()).toBe('rice');
    expect(await photoStore.find(lunch)).toBe(
        join(phone.home, folder, 'meal-photos/mother/lunch.jpg'),
    );
});

test('the folder on iOS is still the one that AsyncStorage keeps out of backups', () => {
    const source = fs.readFileSync(
        'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm',
        'utf8',
    );
    expect(source).toContain(
        'RCTStorageDirectory = @"RCTAsyncLocalStorage_V1"',
    );
    expect(source).toContain(
        'ExcludedFromBackup(RCTCreateStorageDirectoryPath(RCTStorageDirectory)',
    );
});

test('a photo can be replaced, removed and brought back', async () => {
    await photoStore.keep(lunch, picked('rice'));
    await photoStore.keep(lunch, picked('noodles'));
    const aside = await photoStore.remove(lunch);
    expect([await shown(), await photoStore.list('mother')]).toEqual([
        null,
        [],
    ]);
    expect(await photoStore.remove(lunch)).toBeNull();
    await photoStore.keep(lunch, aside!);
    expect([await shown(), await photoStore.list('mother')]).toEqual([
        'noodles',
        ['lunch'],
    ]);
});

test('a discarded photo leaves no copy, but what a form or an undo may need stays', async () => {
    const HOUR = 3_600_000;
    const copies = () => fs.readdirSync(join(phone.home, 'Caches/ImagePicker'));
    await photoStore.keep(lunch, picked('rice'));
    const aside = await photoStore.remove(lunch);
    fs.utimesSync(aside!, 0, 0);
    await photoStore.clearCopies(Date.now() - HOUR);
    await photoStore.keep(lunch, aside!);

    await photoStore.discard(lunch);
    const tomorrow = new Date(Date.now() + 24 * HOUR);
    fs.utimesSync(picked('soup'), tomorrow, tomorrow);
    await photoStore.clearCopies(Date.now() + HOUR);
    expect([await shown(), copies()]).toEqual([null, ['soup']]);
});

test("another account sees none, and a wipe takes the picker's copies too", async () => {
    const original = picked('rice');
    await photoStore.keep(lunch, original);
    expect(await shown({ ...lunch, accountId: 'son' })).toBeNull();
    await photoStore.wipe('mother');
    await photoStore.wipe('mother');
    expect([await shown(), fs.existsSync(original)]).toEqual([null, false]);
});
