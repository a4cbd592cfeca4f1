import {
    DAY,
    doseIdFor,
    HOUR,
    SCOPES,
    TABLE_NAMES,
    type Scope,
    type TableName,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { inspectDueChoices } from '../../alerts/inspect';
import { planRow, rowFor } from '../../records/testing/rows';
import {
    succeeded,
    type Client,
    type Person,
    type TestServer,
} from '../../testing';
import { invite, share, shareWithAlerts } from './share';

/** Stated here, and not read from the registry that it is meant to check. */
export const SCOPE_OF: Record<TableName | 'med-plans', Scope | null> = {
    vitals: 'vitals',
    'vital-targets': 'vitals',
    'measuring-plans': 'vitals',
    'med-plans': 'meds',
    'plan-revisions': 'meds',
    'dose-events': 'meds',
    supplies: 'meds',
    stays: 'meds',
    prescriptions: 'meds',
    visits: 'visits',
    'meal-logs': 'dietExercise',
    'exercise-logs': 'dietExercise',
    bookmarks: null,
};
export type Resource = keyof typeof SCOPE_OF;

const SCOPE_SETS = Array.from({ length: 15 }, (_, index) =>
    SCOPES.filter((_, bit) => (index + 1) & (1 << bit)),
);

export interface Caller {
    name: string;
    client: Client;
    /** Absent when signed out. */
    person?: Person;
    isOwner: boolean;
    isPatient: boolean;
    /** What the owner now shares with them. */
    scopes: Scope[];
}

/** Text that only the owner's data holds, and the scope that may reveal it. */
interface Secret {
    what: string;
    text: string;
    scope: Scope | null;
}

export type Circle = Awaited<ReturnType<typeof buildCircle>>;

/** Each row's stamp is its own, so finding a stamp means finding that row. */
async function fillRecords(owner: Person, now: Date) {
    const secrets: Secret[] = [];
    const stamp = (what: string, scope: Scope | null) => {
        const text = new Date(+now - HOUR - secrets.length).toISOString();
        secrets.push({ what, text, scope });
        return text;
    };
    const put = (resource: Resource, row: { id: string }) =>
        succeeded(owner.put(`/${resource}/${row.id}`, row));

    const rows = {} as Record<Resource, { id: string; updatedAt: string }>;
    const at = new Date(+now - DAY).toISOString();
    const plan = planRow(at, {
        customName: 'Secretamol',
        updatedAt: stamp('a plan', 'meds'),
    });
    rows['med-plans'] = plan;
    await put('med-plans', plan);
    const extras: Partial<Record<TableName, object>> = {
        'dose-events': { id: doseIdFor(plan.id, at), planId: plan.id },
        'meal-logs': { localPhotoUri: 'secret.jpg' },
    };
    for (const table of TABLE_NAMES) {
        const updatedAt = stamp(table, SCOPE_OF[table]);
        rows[table] = rowFor(table, at, { updatedAt, ...extras[table] });
        await put(table, rows[table]);
    }

    const deleted = rowFor('vitals', stamp('a deleted row', null));
    await put('vitals', deleted);
    await succeeded(
        owner.delete(`/vitals/${deleted.id}?updatedAt=${now.toISOString()}`),
    );
    secrets.push(
        { what: 'a medicine name', text: 'Secretamol', scope: 'meds' },
        { what: 'a photo path', text: 'secret.jpg', scope: null },
        { what: 'a deletion', text: deleted.id, scope: null },
    );
    return { rows, secrets };
}

async function gatherCallers(server: TestServer, owner: Person) {
    const caller = (name: string, person?: Person, scopes: Scope[] = []) => ({
        name,
        person,
        client: person ?? server,
        isOwner: person === owner,
        isPatient: person?.profile.role === 'patient',
        scopes,
    });
    const viewer = async (name: string, person: Person, scopes: Scope[]) => {
        await share(owner, person, scopes);
        return caller(name, person, scopes);
    };
    const revoked = await server.signUpViewer();
    const { id } = await share(owner, revoked, SCOPES);
    await succeeded(owner.delete(`/share/grants/${id}`));

    // Sharing with the owner, and seeing somebody else, must not help.
    const stranger = await server.signUpPatient();
    await share(stranger, owner, SCOPES);
    await share(await server.signUpPatient(), stranger, SCOPES);

    const callers: Caller[] = [
        caller('signed out'),
        caller('stranger', stranger),
        caller('revoked viewer', revoked),
        await viewer('patient who views all', await server.signUpPatient(), [
            ...SCOPES,
        ]),
    ];
    for (const scopes of SCOPE_SETS)
        callers.push(
            await viewer(
                `viewer of ${scopes}`,
                await server.signUpViewer(),
                scopes,
            ),
        );
    // Last, because the owner's calls do change things.
    return [...callers, caller('owner', owner)];
}

/** A patient with a row in every table, and everyone who might ask for it. */
export async function buildCircle(server: TestServer) {
    const owner = await server.signUpPatient({
        identifier: 'the-owner@example.com',
    });
    // One from the catalogue would be found in the public lists too.
    const condition = randomUUID();
    await server.db.privileged('operate').run({
        text: 'update profiles set condition_ids = $2 where id = $1',
        values: [owner.id, [condition]],
    });
    const { rows, secrets } = await fillRecords(owner, server.clock.now());
    const callers = await gatherCallers(server, owner);

    const other = await server.signUpViewer({ displayName: 'Other Viewer' });
    const otherGrant = await shareWithAlerts(owner, other);
    await succeeded(
        other.post(`/share/grants/${otherGrant.id}/prints`, {
            printout: 'report',
        }),
    );
    const now = server.clock.now().toISOString();
    const low = rowFor('vitals', now, { type: 'glucose', v1: 62, v2: null });
    const changes = [{ table: 'vitals', row: low }];
    await succeeded(owner.post('/sync', { cursor: null, changes }));
    await inspectDueChoices(server.app);
    const passer = await server.signUpViewer({ displayName: 'Passer-by' });
    const { id: leftId } = await share(owner, passer, ['vitals']);
    await succeeded(passer.delete(`/share/grants/${leftId}`));
    await succeeded(other.get(`/vitals?patientId=${owner.id}`));
    const openInvite = await invite(owner, SCOPES);
    const neverShared = {
        'a contact': owner.identifier,
        'a condition': condition,
        'another viewer': other.id,
        "another viewer's name": 'Other Viewer',
        'a past viewer': 'Passer-by',
        'an invite': openInvite.id,
    };
    for (const [what, text] of Object.entries(neverShared))
        secrets.push({ what, text, scope: null });

    /** Names what `data` holds that the caller should not have been given. */
    const leaksIn = (data: unknown, { isOwner, scopes }: Caller) =>
        secrets
            .filter(
                ({ scope }) => !isOwner && !(scope && scopes.includes(scope)),
            )
            .filter(({ text }) => JSON.stringify(data).includes(text))
            .map(({ what }) => what);

    return { owner, other, callers, rows, otherGrant, openInvite, leaksIn };
}
