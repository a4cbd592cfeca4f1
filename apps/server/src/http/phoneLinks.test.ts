import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { serverForFile } from '../testing/suite';

const APPLE = '/.well-known/apple-app-site-association';
const GOOGLE = '/.well-known/assetlinks.json';
const fingerprint = (byte: string) => Array(32).fill(byte).join(':');

const server = await serverForFile();
const policy = async () =>
    (await server.get('/privacy')).headers.get('location');

test('the files for app links, and the address of the policy, follow the settings', async () => {
    for (const path of [APPLE, GOOGLE])
        expect((await server.get(path)).status).toBe(404);
    expect(await policy()).toBe('/app/privacy');

    await server.restart({
        env: {
            IOS_APP_ID: 'ABCDE12345.com.example.app',
            ANDROID_APP_ID: 'com.example.app',
            ANDROID_CERT_SHA256: `${fingerprint('ab')}, ${fingerprint('01')}`,
            PRIVACY_POLICY_URL: 'https://example.com/privacy',
        },
    });
    const apple = await server.get(APPLE);
    expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
    expect(apple.body.applinks.details).toEqual([
        {
            appIDs: ['ABCDE12345.com.example.app'],
            components: [{ '/': '/app/join' }, { '/': '/app/family' }],
        },
    ]);
    expect((await server.get(GOOGLE)).body).toEqual([
        {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
                namespace: 'android_app',
                package_name: 'com.example.app',
                sha256_cert_fingerprints: [
                    fingerprint('AB'),
                    fingerprint('01'),
                ],
            },
        },
    ]);
    expect(await policy()).toBe('https://example.com/privacy');
});

test.each([
    [{ IOS_APP_ID: 'com.example.app' }, 'the team id'],
    [{ ANDROID_APP_ID: 'com.example.app' }, 'go together'],
    [{ ANDROID_APP_ID: 'a.b', ANDROID_CERT_SHA256: 'AB:CD' }, 'fingerprints'],
])('%o is refused at the start', (env, reason) => {
    expect(() => readSettings(env)).toThrow(reason);
});
