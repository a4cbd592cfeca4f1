import { TABLE_NAMES } from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { planRow, rowFor } from '../records/testing/rows';
import { invite, shareWithAlerts } from '../sharing/testing/share';
import {
    starterCondition,
    starterMedicine,
    succeeded,
    type Person,
} from '../testing';
import { contentsOf, recordOneOfEach } from '../testing/contents';
import { refusal, serverForFile } from '../testing/suite';
import { accounts } from './tables';

const server = await serverForFile();

/** A patient who shares with another patient, and is shared with in turn. */
async function entangled() {
    const [person, other] = [
        await server.signUpPatient(),
        await server.signUpPatient(),
    ];
    const own = await recordOneOfEach(person, server.clock.now());
    const others = await recordOneOfEach(other, server.clock.now());
    for (const [patient, viewer] of [
        [person, other],
        [other, person],
    ] as const) {
        const { id } = await shareWithAlerts(patient, viewer);
        await succeeded(
            viewer.post(`/share/grants/${id}/prints`, { printout: 'report' }),
        );
        await succeeded(patient.post('/sync', { cursor: null, changes: [] }));
        await succeeded(viewer.get(`/vitals?patientId=${patient.id}`));
    }
    const { code } = await invite(person, ['vitals']);
    await server.post('/auth/request-reset', { identifier: person.identifier });
    return { person, other, own, others, code };
}

async function tablesNaming({ id, identifier }: Person) {
    return Object.entries(await contentsOf(server.db))
        .filter(([, rows]) =>
            rows.some((row) => row.includes(id) || row.includes(identifier)),
        )
        .map(([table]) => table);
}

test('the export covers every table that names the person, but for secrets', async () => {
    const { person, own } = await entangled();
    const data = await succeeded(person.get('/account/export'));
    const exported: Record<string, unknown> = {
        accounts: data.account.consentedAt,
        profiles: data.account.profile.birthYear,
        records: data.records.vitals[0],
        sync_states: data.lastSyncAt,
        share_invites: data.invites[1],
        share_grants: data.grants[1],
        alert_choices: data.alertChoices[0],
        device_syncs: data.devices[0],
        print_log: data.prints[0],
        access_log: data.accessHistory[0],
    };
    const secrets = ['passwords', 'sign_ins', 'challenges'];
    expect((await tablesNaming(person)).sort()).toEqual(
        [
            ...Object.keys(exported).filter((table) => exported[table]),
            ...secrets,
        ].sort(),
    );
    for (const table of TABLE_NAMES)
        expect(data.records[table]).toMatchObject([{ id: own.ids[table] }]);
    expect(JSON.stringify(data)).not.toMatch(/hash|argon|barred/i);
});

test('the export holds nothing of what is shared with the person', async () => {
    const { person, other, others } = await entangled();
    const text = JSON.stringify(await succeeded(person.get('/account/export')));
    for (const theirs of [other.identifier, ...Object.values(others.ids)])
        expect(text).not.toContain(theirs);
});

test('the export names medicines, conditions and relatives', async () => {
    const person = await server.signUpPatient({
        displayName: '林美',
        medicineIds: [starterMedicine('valsartan').id],
        conditionIds: [starterCondition('kidneyDisease').id],
    });
    const plan = planRow(server.clock.now().toISOString(), {
        customName: null,
        medicineId: starterMedicine('metformin').id,
    });
    await succeeded(person.put(`/med-plans/${plan.id}`, plan));
    const relative = await server.signUpViewer();
    const { id } = await shareWithAlerts(person, relative);
    const grants = [
        { patientName: '林美', viewerName: relative.profile.displayName },
    ];
    expect((await relative.get('/account/export')).body).toMatchObject({
        medicines: [],
        grants,
    });

    await succeeded(person.delete(`/share/grants/${id}`));
    expect((await person.get('/account/export')).body).toMatchObject({
        medicines: [{ name: 'Metformin' }, { name: 'Valsartan' }],
        conditions: [{ name: expect.stringMatching(/kidney/) }],
        grants,
    });
});

test('changing the password needs the old one, and ends only the other sign-ins', async () => {
    const person = await server.signUpPatient();
    const { identifier, password } = person;
    const other = await person.signIn();
    const newPassword = 'a brand new password';
    const change = (body: object) =>
        person.post('/account/password', { password, newPassword, ...body });
    expect(await change({ password: 'a guess' })).toMatchObject(
        refusal(401, 'wrong_password'),
    );
    expect(await change({ newPassword: 'short' })).toMatchObject(
        refusal(422, 'password_too_short'),
    );

    await succeeded(change({}));
    await succeeded(person.get('/account'));
    expect((await server.post('/auth/refresh', other)).status).toBe(401);
    expect(
        (await server.post('/auth/login', { identifier, password })).status,
    ).toBe(401);
    await succeeded(
        server.post('/auth/login', { identifier, password: newPassword }),
    );
});

test('deleting needs the password', async () => {
    const person = await server.signUpPatient();
    expect(
        await person.delete('/account', { password: 'a guess' }),
    ).toMatchObject(refusal(401, 'wrong_password'));
    expect((await person.get('/account')).status).toBe(200);
});

test('deleting leaves only the hashed id, and a replay recreates nothing', async () => {
    const { person, other, code } = await entangled();
    const tablet = await person.signIn();
    const before = await contentsOf(server.db);
    await succeeded(person.delete('/account', { password: person.password }));

    const changes = [
        { table: 'vitals', row: rowFor('vitals', server.clock.now()) },
    ];
    for (const answer of [
        await person.post('/sync', { cursor: null, changes }),
        await server.post('/auth/refresh', tablet),
    ])
        expect(answer).toMatchObject(refusal(401, 'account_deleted'));
    expect(await tablesNaming(person)).toEqual([]);
    expect((await contentsOf(server.db)).deleted_accounts).toHaveLength(
        before.deleted_accounts!.length + 1,
    );

    expect((await other.get('/share/grants')).body.items).toEqual([]);
    expect((await other.get(`/vitals?patientId=${person.id}`)).status).toBe(
        403,
    );
    expect((await other.post('/share/redeem', { code })).status).toBe(404);
    expect((await other.get('/vitals')).body.items).toHaveLength(1);

    const anew = await server.signUpPatient({ identifier: person.identifier });
    expect((await anew.get('/vitals')).body.items).toEqual([]);
});

test('an account that is merely absent is not called deleted', async () => {
    const person = await server.signUpPatient();
    await server.db
        .privileged('operate')
        .orm.delete(accounts)
        .where(sql`id = ${person.id}`);
    for (const answer of [
        await person.get('/account'),
        await server.post('/auth/refresh', person.tokens),
    ])
        expect(answer).toMatchObject(refusal(401, 'signed_out'));
});
