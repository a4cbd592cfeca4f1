// `npm run db:fixture`: saves a small database of made-up people in today's
// schema, for every later release to open.
import { SCOPES } from '@medication-reminder/core';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { refuseIfReleased } from '../../../scripts/released';
import { signInAsEditor } from '../../admin/testing/editor';
import { readMigrations } from '../../db/migrate';
import { invite, share } from '../../sharing/testing/share';
import {
    embeddedTestDatabase,
    startTestServer,
    succeeded,
} from '../../testing';
import { contentsOf, recordOneOfEach } from '../../testing/contents';
import { backUp } from '../commands';
import { diskFormatOf, SAVED } from './savedDatabases';

const name = readMigrations().at(-1)!.name.replace('.sql', '');
refuseIfReleased(name);

const now = new Date('2027-03-10T00:00:00Z');
const database = await embeddedTestDatabase();
const server = await startTestServer({ now, database });
server.clock.freeze(now);

const patient = await server.signUpPatient({ displayName: '測試病人' });
const [viewer, revoked, deleted] = [
    await server.signUpViewer(),
    await server.signUpViewer(),
    await server.signUpViewer(),
];
await recordOneOfEach(patient, now);
const { ids, cursor } = await recordOneOfEach(patient, now);
await succeeded(
    patient.delete(`/vitals/${ids.vitals}?updatedAt=${now.toISOString()}`),
);
await share(patient, viewer, SCOPES);
await succeeded(viewer.get(`/vitals?patientId=${patient.id}`));
const ended = await share(patient, revoked, SCOPES);
await succeeded(patient.delete(`/share/grants/${ended.id}`));
await succeeded(deleted.delete('/account', { password: deleted.password }));
await signInAsEditor(server);

const expected = {
    now,
    diskFormat: await diskFormatOf(server.db),
    patient: { id: patient.id, identifier: patient.identifier, cursor },
    refreshTokens: Object.fromEntries(
        Object.entries({ viewer, revoked, deleted }).map(
            ([who, { tokens }]) => [who, tokens.refreshToken],
        ),
    ),
    inviteCode: (await invite(patient, ['visits'])).code,
    export: await succeeded(patient.get('/account/export')),
    rowCounts: Object.fromEntries(
        Object.entries(await contentsOf(server.db)).map(([table, rows]) => [
            table,
            rows.length,
        ]),
    ),
};

const file = join(SAVED, name);
rmSync(`${file}.gz`, { force: true });
await backUp(server.db, [`${file}.gz`]);
writeFileSync(`${file}.json`, `${JSON.stringify(expected, null, 4)}\n`);
await server.close();
await database.remove();
