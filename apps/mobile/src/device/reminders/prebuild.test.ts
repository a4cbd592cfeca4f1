import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const app = fileURLToPath(new URL('../../..', import.meta.url));
const modules = join(app, '../../node_modules');
let copy: string;

function expo(args: string[], serverUrl: string, env = {}) {
    return promisify(execFile)(
        process.execPath,
        [join(modules, 'expo/bin/cli'), ...args],
        {
            cwd: copy,
            env: {
                ...process.env,
                CI: '1',
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                APP_VARIANT: 'production',
                EXPO_PUBLIC_SERVER_URL: serverUrl,
                ...env,
            },
        },
    );
}
const read = (path: string) => readFile(join(copy, path), 'utf8');
const all = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, found]) => found);

beforeAll(async () => {
    copy = await mkdtemp(join(tmpdir(), 'prebuild-'));
    for (const name of [
        'app.config.ts',
        'package.json',
        'assets',
        'modules',
        'plugins',
    ])
        await cp(join(app, name), join(copy, name), { recursive: true });
    await symlink(modules, join(copy, 'node_modules'), 'junction');
    await expo(['prebuild', '--no-install'], 'https://example.invalid');
});
afterAll(() => rm(copy, { recursive: true, force: true }));

describe('the generated native projects', () => {
    it('let Android ring exactly and after a reboot, and ask for nothing unused', async () => {
        const manifest = await read('android/app/src/main/AndroidManifest.xml');
        const asked = all(
            manifest,
            /<uses-permission android:name="android\.permission\.([^"]+)"(?![^>]*"remove")/g,
        );
        expect(
            asked.filter((name) => !name.startsWith('health.READ_')),
        ).toEqual([
            'ACCESS_COARSE_LOCATION',
            'INTERNET',
            'POST_NOTIFICATIONS',
            'READ_EXTERNAL_STORAGE',
            'RECEIVE_BOOT_COMPLETED',
            'SCHEDULE_EXACT_ALARM',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
        expect(manifest).toContain('@drawable/notification_icon');
        expect(manifest).toContain('android:allowBackup="false"');
    });

    it('give Android room for records, and leave Crashlytics out without its files', async () => {
        expect(await read('android/gradle.properties')).toContain(
            'AsyncStorage_db_size_in_MB=256',
        );
        expect(await read('android/app/build.gradle')).not.toMatch(
            /crashlytics|google-services/,
        );
    });

    it('entitle iOS to time-sensitive delivery, and not to push', async () => {
        const entitlements = await read(
            'ios/MedicationReminder/MedicationReminder.entitlements',
        );
        expect(all(entitlements, /<key>(.+)<\/key>/g).sort()).toEqual([
            'com.apple.developer.associated-domains',
            'com.apple.developer.healthkit',
            'com.apple.developer.usernotifications.time-sensitive',
        ]);
    });

    it('let iOS top up in the background, and explain each permission in Chinese too', async () => {
        const info = await read('ios/MedicationReminder/Info.plist');
        const [modes] = all(
            info,
            /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs,
        );
        expect(all(modes, /<string>(.+)<\/string>/g).sort()).toEqual([
            'fetch',
            'processing',
        ]);
        expect(info).toContain('com.expo.modules.backgroundtask.processing');

        const chinese = await read(
            'ios/MedicationReminder/Supporting/zh-Hant.lproj/InfoPlist.strings',
        );
        // The development client's own, which its build phase strips from a release.
        const usages = all(info, /<key>(\w+UsageDescription)</g).filter(
            (key) => key !== 'NSLocalNetworkUsageDescription',
        );
        expect(usages).toEqual(
            all(chinese, /^(\w+UsageDescription) =/gm).sort(),
        );
        expect(info).not.toMatch(/LocationAlways|Microphone/);
        // App Store Connect refuses an upload without these two.
        for (const key of ['NSHealthUpdate', 'NSMotion'])
            expect(info).toMatch(
                new RegExp(`${key}UsageDescription</key>\\s*<string>This app`),
            );
        expect(info).toMatch(/Take photos.*prescriptions/);
        expect(chinese.match(/處方箋/g)).toHaveLength(2);
    });

    it('name the app in Chinese on the home screen, and open its links', async () => {
        expect(
            await read(
                'ios/MedicationReminder/Supporting/zh-Hant.lproj/InfoPlist.strings',
            ),
        ).toContain('CFBundleDisplayName = "用藥提醒"');
        expect(
            await read('android/app/src/main/res/values-b+zh+Hant/strings.xml'),
        ).toMatch(/name="app_name">"?用藥提醒"?</);
        expect(await read('ios/MedicationReminder/Info.plist')).toContain(
            '<string>medication-reminder</string>',
        );
        expect(
            await read('android/app/src/main/AndroidManifest.xml'),
        ).toContain('android:scheme="medication-reminder"');
    });

    it("claim the server's invites and alerts, and no scheme that another variant has", async () => {
        expect(
            await read(
                'ios/MedicationReminder/MedicationReminder.entitlements',
            ),
        ).toContain('<string>applinks:example.invalid</string>');
        const manifest = await read('android/app/src/main/AndroidManifest.xml');
        const [verified] = all(
            manifest,
            /autoVerify="true"(.*?)<\/intent-filter/gs,
        );
        expect(
            all(
                verified,
                /"https" android:host="example.invalid" android:path="(.+?)"/g,
            ),
        ).toEqual(['/app/join', '/app/family']);
        expect(
            manifest + (await read('ios/MedicationReminder/Info.plist')),
        ).not.toContain('exp+');
    });

    it("keep Android's records off a new phone, and its libraries' Chinese in the build", async () => {
        const [name] = all(
            await read('android/app/src/main/AndroidManifest.xml'),
            /dataExtractionRules="@(.+?)"/g,
        );
        const rules = await read(`android/app/src/main/res/${name}.xml`);
        const [transfer] = all(
            rules,
            /<device-transfer>(.*)<\/device-transfer>/gs,
        );
        expect(all(transfer, /<exclude domain="(\w+)" path="\."/g)).toEqual([
            'root',
            'file',
            'database',
            'sharedpref',
            'external',
        ]);
        expect(rules).not.toContain('<include');

        // Where React Native has what TalkBack says of a button or a tab.
        await readFile(
            join(
                modules,
                'react-native/ReactAndroid/src/main/res/views/uimanager/values-zh-rTW/strings.xml',
            ),
        );
        expect(
            all(
                await read('android/app/build.gradle'),
                /resourceConfigurations \+= (.*)/g,
            ).join(),
        ).toContain('"zh-rTW"');
    });

    it("answer Health Connect's two links with the policy, and not with the app", async () => {
        const links =
            /SHOW_PERMISSIONS_RATIONALE|action\.VIEW_PERMISSION_USAGE/g;
        expect(
            await read('android/app/src/main/AndroidManifest.xml'),
        ).not.toMatch(links);
        const ours = await read(
            'modules/health-policy/android/src/main/AndroidManifest.xml',
        );
        expect(ours.match(links)).toHaveLength(2);
        expect(
            await read('android/app/src/main/res/values/strings.xml'),
        ).toMatch(
            /"privacy_policy_url"[^>]*>https:\/\/example.invalid\/privacy</,
        );
        const { stdout } = await promisify(execFile)(
            process.execPath,
            [
                join(modules, 'expo/bin/autolinking'),
                'resolve',
                '--platform=android',
                '--json',
            ],
            { cwd: app },
        );
        expect(stdout).toContain('modules/health-policy/android');
    });
});

it('refuses a release build whose server address is not https', async () => {
    await expect(expo(['config'], 'http://example.invalid')).rejects.toThrow(
        /needs an https address/,
    );
});

it.each([
    ['development', 'medication-reminder-dev'],
    ['preview', 'medication-reminder-preview'],
])(
    'gives %s a scheme of its own, and EAS its project',
    async (APP_VARIANT, scheme) => {
        const { stdout } = await expo(
            ['config', '--json'],
            'https://example.invalid',
            {
                APP_VARIANT,
                EAS_PROJECT_ID: 'an-id',
            },
        );
        expect(JSON.parse(stdout)).toMatchObject({
            scheme,
            extra: { eas: { projectId: 'an-id' } },
        });
    },
);
