import { afterAll, beforeAll, expect, it } from 'vitest';
import type { Access } from '../db/access';
import { sqlStateOf } from '../db/failures';
import { ownerRole, userRole } from '../db/roles';
import { startTestServer, type TestServer } from '../testing';
import {
    buildCircle,
    SCOPE_OF,
    type Caller,
    type Circle,
    type Resource,
} from './testing/circle';
import { findTables, mentions, rowsIn, type StoredRow } from './testing/tables';

// No route takes part here: these are the limits of the database itself.

const DENIED = '42501';
const PUBLIC_TABLES = [
    'articles',
    'conditions',
    'cursor_epoch',
    'drug_imports',
    'drugs',
    'medicines',
    'partner_services',
];

let server: TestServer;
let circle: Circle;
let stored: Map<string, StoredRow[]>;

beforeAll(async () => {
    server = await startTestServer();
    circle = await buildCircle(server);
    const db = server.db.privileged('operate');
    stored = new Map();
    for (const { name } of await findTables(db))
        stored.set(name, await rowsIn(db, name));
});
afterAll(() => server.close());

const accessOf = ({ person }: Caller): Access =>
    person ? server.db.asUser(person.user) : server.db.asVisitor();
const named = (name: string) =>
    circle.callers.find((caller) => caller.name === name)!;

/** Of the rows that name the owner, which may this caller read? */
function mayRead(table: string, row: StoredRow, caller: Caller): boolean {
    const me = caller.person?.id;
    switch (table) {
        case 'accounts':
        case 'profiles':
        case 'sync_states':
        case 'device_syncs':
            return caller.isOwner;
        case 'access_log':
        case 'print_log':
        case 'share_invites':
            return row.patient_id === me;
        case 'share_grants':
        case 'alert_choices':
            return row.patient_id === me || row.viewer_id === me;
        case 'records': {
            const scope = SCOPE_OF[row.table_name as Resource];
            const isShared = !!scope && caller.scopes.includes(scope);
            return caller.isOwner || (isShared && row.data !== null);
        }
        default:
            return false;
    }
}

function noneIfDenied(error: unknown): StoredRow[] {
    if (sqlStateOf(error) === DENIED) return [];
    throw error;
}

const isOwners = (row: StoredRow) => mentions(row, circle.owner.id);

/** Runs a write, gives the table as it then is, and rolls back. */
function attempt(
    caller: Caller,
    table: string,
    text: string,
    values: unknown[] = [],
) {
    return accessOf(caller)
        .transaction(async (tx) => {
            await tx.run(
                { text, values },
                { text: `set local role ${ownerRole.name}` },
            );
            throw await rowsIn(tx, table);
        })
        .catch((outcome) =>
            Array.isArray(outcome)
                ? (outcome as StoredRow[])
                : sqlStateOf(outcome),
        );
}

it('has row-level security on every table, and a role that it binds', async () => {
    const db = server.db.privileged('operate');
    const tables = await findTables(db);
    expect(tables.map(({ name }) => name)).toContain('records');
    expect(tables.filter(({ secured }) => !secured)).toEqual([]);
    const [[role]] = await server.db.asVisitor().run({
        text: `select rolname, rolsuper, rolbypassrls,
                pg_has_role('${ownerRole.name}', 'usage') as owns
            from pg_roles where rolname = current_user`,
    });
    expect(role).toEqual({
        rolname: userRole.name,
        rolsuper: false,
        rolbypassrls: false,
        owns: false,
    });
});

it('lets each caller read what is theirs or granted, in every table', async () => {
    for (const caller of circle.callers)
        for (const [table, rows] of stored) {
            if (PUBLIC_TABLES.includes(table)) continue;
            const label = `${table} as ${caller.name}`;
            const read = await rowsIn(accessOf(caller), table).catch(
                noneIfDenied,
            );
            const allowed = rows.filter(
                (row) => isOwners(row) && mayRead(table, row, caller),
            );
            expect.soft(read.filter(isOwners), label).toEqual(allowed);
            const foreign = read.filter(
                (row) => !isOwners(row) && !mentions(row, caller.person?.id),
            );
            expect.soft(foreign, label).toEqual([]);
            expect.soft(circle.leaksIn(read, caller), label).toEqual([]);
        }
});

it("shows the content team nothing of anybody's", async () => {
    for (const table of stored.keys()) {
        const read = await rowsIn(server.db.asContentTeam(), table).catch(
            noneIfDenied,
        );
        expect.soft(read.filter(isOwners), table).toEqual([]);
    }
});

it("lets nobody else add, change or delete the owner's rows, in any table", async () => {
    const others = [
        'signed out',
        'stranger',
        'revoked viewer',
        'patient who views all',
        'viewer of vitals',
    ];
    for (const caller of others.map(named))
        for (const [table, rows] of stored) {
            const isProtected = (row: StoredRow) =>
                (isOwners(row) || PUBLIC_TABLES.includes(table)) &&
                !mentions(row, caller.person?.id);
            const before = rows.filter(isProtected);
            const sample = before[0];
            if (!sample) continue;
            const label = `${table} as ${caller.name}`;
            const copy = `json_populate_record(null::${table}, $1)`;
            const values = [JSON.stringify(sample)];
            const insert = `insert into ${table} select * from ${copy}`;
            expect
                .soft(await attempt(caller, table, insert, values), label)
                .toBe(DENIED);

            // Neither reads a column, so the policy on reading cannot cover for them.
            const column = Object.keys(sample).at(-1);
            const update = `update ${table} set ${column} = (${copy}).${column}`;
            for (const after of [
                await attempt(caller, table, update, values),
                await attempt(caller, table, `delete from ${table}`),
            ])
                if (Array.isArray(after))
                    expect
                        .soft(after.filter(isProtected), label)
                        .toEqual(before);
                else expect.soft(after, label).toBe(DENIED);
        }
});

it('lets nobody make, widen, move or revive a grant for themselves', async () => {
    const { id: ownerId } = circle.owner;
    const change = (name: string, text: string) =>
        attempt(named(name), 'share_grants', text);
    const viewer = 'viewer of vitals';
    const stranger = named('stranger').person!.id;
    for (const [name, text] of [
        [viewer, `update share_grants set scopes = '{vitals,meds}'`],
        [
            'stranger',
            `insert into share_grants (patient_id, viewer_id, scopes, created_at) values ('${ownerId}', '${stranger}', '{meds}', now())`,
        ],
        [
            'owner',
            `update share_grants set viewer_id = '${stranger}' where id = '${circle.otherGrant.id}'`,
        ],
    ] as const)
        expect.soft(await change(name, text), text).toBe(DENIED);
    expect(
        await change(
            'revoked viewer',
            'update share_grants set revoked_at = null',
        ),
    ).toEqual(stored.get('share_grants'));
});

it('lets a viewer neither allow their own alerts, nor leave unannounced', async () => {
    const viewer = named('viewer of vitals');
    const choose = `insert into alert_choices (grant_id, kind, scope, patient_id, viewer_id, language, since)
        select id, 'dangerousReading', 'vitals', patient_id, viewer_id, 'en', now() from share_grants`;
    for (const text of [
        'update share_grants set may_alert = true',
        'update share_grants set revoked_at = now(), acknowledged = true',
        `update share_grants set revoked_at = now(), viewer_name = 'Nobody'`,
        choose,
    ])
        expect
            .soft(await attempt(viewer, 'share_grants', text), text)
            .toBe(DENIED);
});

it('lets a patient revive no ended grant or cancelled invite, and choose no alert', async () => {
    for (const text of [
        'update share_grants set revoked_at = null where revoked_at is not null',
        'update share_invites set cancelled_at = null',
        'insert into alert_choices select * from alert_choices',
    ])
        expect
            .soft(await attempt(named('owner'), 'share_grants', text), text)
            .toBe(DENIED);
});

it('opens the outbox of alerts to neither side', async () => {
    expect(stored.get('alerts')).toHaveLength(1);
    for (const { user } of [circle.owner, circle.other])
        expect(
            await rowsIn(server.db.asUser(user), 'alerts').catch(sqlStateOf),
        ).toBe(DENIED);
});

it('names people only to those who share with them', async () => {
    for (const caller of circle.callers) {
        const [patients = [], viewers = []] = await accessOf(caller).run(
            { text: 'select * from my_patients()' },
            { text: 'select * from my_viewers()' },
        );
        expect
            .soft(patients.some(isOwners), caller.name)
            .toBe(caller.isOwner || caller.scopes.length > 0);
        expect
            .soft(circle.leaksIn([patients, viewers], caller), caller.name)
            .toEqual([]);
    }
});

it('has no function that steps outside the policies, but for these', async () => {
    const [functions = []] = await server.db.privileged('operate').run({
        text: `select proname from pg_proc
            where prosecdef and pronamespace = 'public'::regnamespace order by 1`,
    });
    expect(functions.map(({ proname }) => proname)).toEqual([
        'act_as',
        'follow_grant',
        'guard_grant',
        'my_patients',
        'my_viewers',
        'start_alert_choice',
        'wake_alert_choices',
    ]);
});
