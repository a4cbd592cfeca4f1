import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { profiles } from '../accounts/tables';
import { serverForFile } from '../testing/suite';
import { applyMigrations, readMigrations } from './migrate';

const server = await serverForFile();
const patient = await server.signUpPatient({ displayName: 'Before' });
const asPatient = () => server.db.asUser(patient.user);
const rename = sql`update profiles set display_name = 'After'`;
const storedName = async () => (await patient.get('/profile')).body.displayName;

test('every table has row-level security', async () => {
    const [tables] = await server.db
        .privileged('operate')
        .run(
            sql`select tablename, rowsecurity from pg_tables where schemaname = 'public'`,
        );
    expect(tables!.length).toBeGreaterThan(10);
    expect(tables!.filter(({ rowsecurity }) => !rowsecurity)).toEqual([]);
});

test('values read the same on both engines', async () => {
    expect(
        await asPatient().run(
            sql`select count(*), '2027-03-10 08:00+08'::timestamptz as at, '2027-03-10'::date as day`,
        ),
    ).toEqual([
        [{ count: 1, at: '2027-03-10T00:00:00.000Z', day: '2027-03-10' }],
    ]);
});

test('a failed statement undoes those before it, and the connection lives on', async () => {
    for (const failing of [sql`select 1 / ${0}::int`, sql`no such statement`])
        for (let i = 0; i < 8; i++)
            await expect(
                asPatient().run(rename, failing, rename),
            ).rejects.toThrow();
    expect(await storedName()).toBe('Before');
});

test('statements first sent beside a failing one work afterwards', async () => {
    const [before, after] = [
        sql`select 'before' as word`,
        sql`select 'after' as word`,
    ];
    await expect(
        asPatient().run(before, sql`select 2 / ${0}::int`, after),
    ).rejects.toThrow('division by zero');
    expect(await asPatient().run(before, after, before)).toEqual(
        ['before', 'after', 'before'].map((word) => [{ word }]),
    );
});

test('a value that cannot be read fails only its own query', async () => {
    await expect(
        asPatient().run(sql`select 'infinity'::timestamptz`),
    ).rejects.toThrow();
    expect(await storedName()).toBe('Before');
});

test('a snapshot changes nothing', async () => {
    await expect(asPatient().snapshot((tx) => tx.run(rename))).rejects.toThrow(
        'read-only',
    );
});

test('a transaction that swallows a failure does not pass for committed', async () => {
    await expect(
        asPatient().transaction(async (tx) => {
            await tx.run(rename);
            await tx.run(sql`select 1 / 0`).catch(() => {});
        }),
    ).rejects.toThrow('aborted');
    expect(await storedName()).toBe('Before');
});

test('nothing runs for a sign-in that does not stand', async () => {
    const access = server.db.asUser({ id: patient.id, signInId: randomUUID() });
    await expect(access.run(rename)).rejects.toMatchObject({ code: 'MR001' });
    expect(await storedName()).toBe('Before');
});

test('people who share connections never see as one another', async () => {
    const other = await server.signUpViewer();
    const callers = [patient, other, undefined];
    await Promise.all(
        Array.from({ length: 90 }, async (_, i) => {
            const caller = callers[i % callers.length];
            const { orm } = caller
                ? server.db.asUser(caller.user)
                : server.db.asVisitor();
            expect(
                await orm.select({ id: profiles.id }).from(profiles),
            ).toEqual(caller ? [{ id: caller.id }] : []);
        }),
    );
});

test('a failed migration leaves the database as it was', async () => {
    const text = `update profiles set display_name = 'After'; select 1 / 0`;
    const withBroken = [...readMigrations(), { name: 'next', hash: '', text }];
    await expect(
        server.db
            .privileged('operate')
            .transaction((tx) => applyMigrations(tx, withBroken)),
    ).rejects.toThrow('division by zero');
    expect(await storedName()).toBe('Before');
});

test('an older release refuses a database that a newer one has migrated', async () => {
    const next = { name: '9999_next.sql', hash: 'x', text: 'select' };
    await expect(
        server.db.privileged('operate').transaction(async (tx) => {
            await applyMigrations(tx, [...readMigrations(), next]);
            await applyMigrations(tx, readMigrations());
        }),
    ).rejects.toThrow(/newer or different release \(migration 9999_next/);
});
