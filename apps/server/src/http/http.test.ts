import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { PATIENT_PROFILE } from '../testing';
import { bearer, refusal, serverForFile } from '../testing/suite';
import { MAX_BODY_BYTES } from './errors';

const folder = mkdtempSync(join(tmpdir(), 'pages-'));
afterAll(() => rmSync(folder, { recursive: true }));
const root = join(folder, 'web');
mkdirSync(join(root, '_expo/static'), { recursive: true });
writeFileSync(join(folder, 'outside'), 'outside the root');
writeFileSync(join(root, 'index.html'), '<p>the page</p>');
writeFileSync(join(root, '_expo/static/a-1f.js'), 'script()');
writeFileSync(
    join(root, '_expo/static/a-1f.js.br'),
    brotliCompressSync('script()'),
);

const server = await serverForFile({ webRoot: root, adminRoot: root });
const patient = await server.signUpPatient();

describe('pages', () => {
    test('/ leads to the app', async () => {
        expect((await server.get('/')).headers.get('location')).toBe('/app/');
    });

    test.each(['/app', '/app/sign-in?next=a.b', '/app/family/1', '/admin'])(
        '%s is the page, always rechecked, under a strict policy',
        async (path) => {
            const { status, body, headers } = await server.get(path);
            expect([status, body]).toEqual([200, '<p>the page</p>']);
            expect(headers.get('cache-control')).toBe('no-cache');
            const policy = headers.get('content-security-policy')!.split(';');
            expect(policy).toEqual(
                expect.arrayContaining([
                    "default-src 'self'",
                    "frame-ancestors 'none'",
                    "base-uri 'none'",
                ]),
            );
            expect(
                policy.filter((rule) => /script|unsafe|\*/.test(rule)),
            ).toEqual(["style-src 'self' 'unsafe-inline'"]);
        },
    );

    test('a hashed file is compressed and cached for good', async () => {
        const { body, headers } = await server.call(
            'GET',
            '/app/_expo/static/a-1f.js',
            undefined,
            { 'accept-encoding': 'br' },
        );
        expect(body).toBe('script()');
        expect(headers.get('content-encoding')).toBe('br');
        expect(headers.get('cache-control')).toContain('immutable');
    });

    test('a missing file is 404, and nothing outside the root is served', async () => {
        expect(await server.get('/app/_expo/static/old.js')).toMatchObject(
            refusal(404, 'not_found'),
        );
        for (const path of ['..%2foutside', '%2e%2e%5coutside', '%00']) {
            const { status, body } = await server.get(`/app/${path}`);
            expect(status).toBeLessThan(500);
            expect(body).not.toBe('outside the root');
        }
    });
});

describe('the API', () => {
    const putProfile = async (payload: string, type = 'application/json') => {
        const answer = await server.app.inject({
            method: 'PUT',
            url: '/profile',
            headers: { ...bearer(patient.tokens), 'content-type': type },
            payload,
        });
        return { status: answer.statusCode, body: answer.json() };
    };

    test('a limit that is passed is named', async () => {
        const displayName = '林'.repeat(101);
        expect(
            await patient.put('/profile', { ...PATIENT_PROFILE, displayName }),
        ).toMatchObject({
            status: 422,
            body: {
                reason: 'too_long',
                message: expect.stringMatching(/displayName.*100/),
            },
        });
        expect(await putProfile(' '.repeat(MAX_BODY_BYTES + 1))).toEqual({
            status: 413,
            body: {
                reason: 'body_too_large',
                message: 'The limit is 4194304 bytes.',
            },
        });
    });

    test('what is not JSON is refused without being quoted', async () => {
        for (const payload of [
            '{"password": secret}',
            '',
            '{"__proto__": {}}',
        ]) {
            const answer = await putProfile(payload);
            expect(answer).toMatchObject(refusal(422, 'invalid_input'));
            expect(answer.body.message).not.toContain('secret');
        }
        expect(await putProfile('a', 'text/plain')).toMatchObject(
            refusal(415, 'not_json'),
        );
    });

    test('text comes back as it was written, as JSON that is not cached', async () => {
        const displayName = `<img src=x onerror=alert(1)>'); --\\ 𠮷`;
        await patient.put('/profile', { ...PATIENT_PROFILE, displayName });
        const { body, headers } = await patient.get('/profile');
        expect(body.displayName).toBe(displayName);
        expect(Object.fromEntries(headers)).toMatchObject({
            'content-type': 'application/json; charset=utf-8',
            'x-content-type-options': 'nosniff',
            'cache-control': 'no-store',
        });
    });

    test('a failed statement shows neither its SQL nor its values', async () => {
        const owner = server.db.privileged('operate');
        await owner.script(`
            create function refuse() returns trigger language plpgsql as
                $$ begin raise 'refused %', new.display_name; end $$;
            create trigger refuse before update on profiles
                for each row execute function refuse()`);
        const displayName = 'Private\n    at Name';
        const answer = await patient.put('/profile', {
            ...PATIENT_PROFILE,
            displayName,
        });
        await owner.script('drop function refuse cascade');

        expect(answer).toMatchObject(refusal(500, 'internal_error'));
        const shown = JSON.stringify(answer.body) + server.logs.join();
        expect(shown).toContain('P0001');
        expect(shown).not.toMatch(/Private|at Name|insert into/i);
    });
});
