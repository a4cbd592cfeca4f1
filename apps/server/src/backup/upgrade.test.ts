import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readMigrations } from '../db/migrate';
import { httpClient, POSTGRES_URL, succeeded, TEST_PASSWORD } from '../testing';
import { contentsOf } from '../testing/contents';
import { asApp, refusal, serverForTest } from '../testing/suite';
import { loadDump } from './dump';
import { readLines } from './files';
import { diskFormatOf, SAVED } from './testing/savedDatabases';

const names = readdirSync(SAVED)
    .filter((name) => name.endsWith('.gz'))
    .map((name) => name.replace('.gz', ''));

test('the newest schema has a saved database (npm run db:fixture)', () => {
    expect(names).toContain(readMigrations().at(-1)!.name.replace('.sql', ''));
});

// A failure with "different release" means that a migration was rewritten. If
// it was never released, `npm run db:fixture` mends that.
test.each(names)('the database saved at %s opens whole', async (name) => {
    const saved = JSON.parse(readFileSync(join(SAVED, `${name}.json`), 'utf8'));
    const server = await serverForTest({ now: saved.now });
    await server.db
        .privileged('operate')
        .transaction((tx) =>
            loadDump(
                tx,
                readLines(join(SAVED, `${name}.gz`), { gzipped: true }),
            ),
        );
    await server.restart();
    if (!POSTGRES_URL)
        expect(await diskFormatOf(server.db)).toEqual(saved.diskFormat);

    const contents = await contentsOf(server.db);
    for (const [table, count] of Object.entries<number>(saved.rowCounts))
        expect(contents[table]?.length, table).toBeGreaterThanOrEqual(count);

    const { id, identifier, cursor } = saved.patient;
    const clientAfter = async (path: string, body: object) =>
        httpClient(server.url, asApp(await succeeded(server.post(path, body))));
    const resume = (who: string) =>
        clientAfter('/auth/refresh', {
            refreshToken: saved.refreshTokens[who],
        });

    const patient = await clientAfter('/auth/login', {
        identifier,
        password: TEST_PASSWORD,
    });
    expect(await succeeded(patient.get('/account/export'))).toMatchObject({
        ...saved.export,
        exportedAt: expect.any(String),
    });
    expect(
        await succeeded(patient.post('/sync', { cursor, changes: [] })),
    ).toMatchObject({
        reload: null,
        changes: [{ table: 'vitals', deleted: true }],
    });

    // The patient revoked one grant herself, and needs no notice of that.
    expect((await patient.get('/share/departures')).body.items).toEqual([]);

    const vitals = `/vitals?patientId=${id}`;
    const viewer = await resume('viewer');
    expect((await viewer.get(vitals)).body.items).toMatchObject(
        saved.export.records.vitals,
    );
    await succeeded(viewer.post('/share/redeem', { code: saved.inviteCode }));
    expect(await (await resume('revoked')).get(vitals)).toMatchObject(
        refusal(403, 'not_shared'),
    );
    await expect(resume('deleted')).rejects.toThrow('account_deleted');
});
