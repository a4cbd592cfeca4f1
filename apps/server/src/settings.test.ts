import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { medicalWording, versionOf } from './medicalWording';
import { readSettings } from './settings';
import { PRODUCTION_ENV } from './testing';

const production = {
    ...PRODUCTION_ENV,
    MODE: 'production',
    DATABASE_URL: 'postgres://127.0.0.1/unused',
};

test('by default the server is local, on loopback, with a hotline that reaches nobody', () => {
    expect(readSettings({ PORT: '' })).toMatchObject({
        mode: 'local',
        host: '127.0.0.1',
        port: 3000,
        tokenSecret: undefined,
        operator: { hotlineNumber: '+1 800 555 0199', sample: true },
    });
});

test('by default texts have a daily ceiling, and a much lower one abroad', () => {
    expect(
        readSettings({ SMS_GATEWAY_URL: 'http://127.0.0.1/relay' }).smsGateway,
    ).toMatchObject({ perDay: 2000, abroadPerDay: 50 });
});

test.each(Object.keys(production).filter((name) => name !== 'MODE'))(
    'production names a missing %s',
    (name) => {
        expect(readSettings(production).operator.sample).toBe(false);
        expect(() => readSettings({ ...production, [name]: ' ' })).toThrow(
            name,
        );
    },
);

test.each([
    [{ MODE: 'stand-in', HOST: '0.0.0.0' }, 'HOST'],
    [{ MODE: 'stand-in', HOST: '127.example.com' }, 'HOST'],
    [{ MODE: 'prod' }, 'MODE'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
    [{ SMS_ABROAD_PER_DAY: '501' }, 'SMS_ABROAD_PER_DAY'],
    [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM'],
    [{ MESSAGING_URL: 'javascript:alert(1)' }, 'MESSAGING_URL'],
])('%j is refused, naming %s', (env, name) => {
    expect(() => readSettings(env)).toThrow(name);
});

test('a review of other medical wording does not let production start', () => {
    const { path, version } = medicalWording();
    const page = readFileSync(path, 'utf8');
    const before = versionOf(page.replace('15 g of sugar', '5 g of sugar'));
    expect(() =>
        readSettings({ ...production, MEDICAL_WORDING_VERSION: before }),
    ).toThrow(`reviewed, then set it to ${version}`);
    const widened = page.replaceAll('- |', '--- |').replaceAll(' |', '   |');
    expect(versionOf(widened.replaceAll('\n', '\r\n'))).toBe(version);
});
