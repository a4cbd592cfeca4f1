import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { KEPT_ON_SCREEN } from './androidAlarms';
import { NotificationCentre } from './testing/notificationCentre';

// The Kotlin cannot be compiled without Android's SDK, so these hold it against
// what it leans on. They fail when an upgrade of the library moves any of that.

const app = fileURLToPath(new URL('../../..', import.meta.url));
const modules = join(app, '../../node_modules');
const OURS = join(app, 'modules/reminder-alarms/android/src/main');
const LIBRARY = join(modules, 'expo-notifications/android/src/main');
const read = (...path: string[]) => readFile(join(...path), 'utf8');
const kotlin = (name: string) =>
    read(OURS, `java/health/medicationreminder/alarms/${name}.kt`);
const all = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, found]) => found);

it('is linked into an Android build', async () => {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [
            join(modules, 'expo/bin/autolinking'),
            ...['resolve', '--platform', 'android', '--json'],
        ],
        { cwd: app },
    );
    expect(stdout).toContain(
        'health.medicationreminder.alarms.ReminderAlarmsModule',
    );
});

it("takes the library's events ahead of its own receiver", async () => {
    const [ours, theirs] = await Promise.all(
        [OURS, LIBRARY].map(async (folder) => {
            const manifest = await read(folder, 'AndroidManifest.xml');
            const filter =
                /priority="(-?\d+)">\s*<action [^>]*NOTIFICATION_EVENT"/g;
            return Number(all(manifest, filter)[0]);
        }),
    );
    expect(ours).toBeGreaterThan(theirs);
});

it('overrides only what the library has, and leaves open', async () => {
    const receiver = await kotlin('ReminderReceiver');
    const sources = await Promise.all(
        all(receiver, /^import (expo\.[\w.]+)$/gm).map((name) => {
            const file = join(LIBRARY, 'java', ...name.split('.'));
            return read(`${file}.kt`).catch(() => read(`${file}.java`));
        }),
    );
    const library = sources.join('\n');
    const parents = all(receiver, /class .* : (\w+)\(/g);
    const overrides = all(receiver, /override fun (\w+\(.*?\))/g);
    expect([parents.length, overrides.length]).toEqual([2, 2]);
    for (const name of parents) expect(library).toContain(`open class ${name}`);
    expect(all(library, /(?:open|override) fun (\w+\(.*?\))/g)).toEqual(
        expect.arrayContaining(overrides),
    );
});

it('offers the functions, and keeps the number, that its stand-in does', async () => {
    const { native } = new NotificationCentre('android', new Date(0));
    expect(
        all(await kotlin('ReminderAlarmsModule'), /Function\("(\w+)"/g),
    ).toEqual(Object.keys(native));
    expect(await kotlin('ReminderReceiver')).toContain(
        `KEPT_ON_SCREEN = ${KEPT_ON_SCREEN}\n`,
    );
});
