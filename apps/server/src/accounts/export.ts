import {
    accountSchema,
    choicesSchema,
    idSchema,
    instantSchema,
    SCOPES,
    TABLE_NAMES,
} from '@medication-reminder/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { alertChoices } from '../alerts/tables';
import type { Queries } from '../db/access';
import type { Services } from '../http/routes';
import { exportRecords } from '../records/export';
import { jsonArray } from '../records/lists';
import type { Reading } from '../records/read';
import { accessLog, records, syncStates } from '../records/tables';
import { NO_TIME } from '../records/write';
import {
    deviceSyncs,
    printLog,
    shareGrants,
    shareInvites,
} from '../sharing/tables';
import { nameChoices } from './choices';
import { readAccount } from './profiles';
import { accounts } from './tables';

const scope = z.enum(SCOPES);
const made = { id: idSchema, scopes: z.array(scope), createdAt: instantSchema };

/** Whatever is not listed here stays out, such as an invite's hashed code. */
export const exportSchema = z.object({
    exportedAt: instantSchema,
    account: accountSchema.extend({
        privacyPolicyVersion: z.string(),
        consentedAt: instantSchema,
    }),
    ...choicesSchema.shape,
    lastSyncAt: instantSchema.nullable(),
    records: z.partialRecord(z.enum(TABLE_NAMES), z.array(z.unknown())),
    invites: z.array(
        z.object({
            ...made,
            label: z.string(),
            expiresAt: instantSchema,
            cancelledAt: instantSchema.nullable(),
            usedAt: instantSchema.nullable(),
        }),
    ),
    grants: z.array(
        z.object({
            ...made,
            patientId: idSchema,
            /** Null once that patient no longer shares with the person. */
            patientName: z.string().nullable(),
            viewerId: idSchema,
            viewerName: z.string(),
            mayAlert: z.boolean(),
            revokedAt: instantSchema.nullable(),
        }),
    ),
    alertChoices: z.array(
        z.object({ grantId: idSchema, kind: z.string(), since: instantSchema }),
    ),
    devices: z.array(
        z.object({
            syncedAt: instantSchema.nullable(),
            timeZone: z.string().nullable(),
        }),
    ),
    prints: z.array(
        z.object({
            viewerId: idSchema,
            printout: z.string(),
            readAt: instantSchema,
        }),
    ),
    accessHistory: z.array(
        z.object({ viewerId: idSchema, scope, readAt: instantSchema }),
    ),
});

const shortPart = exportSchema.omit({ records: true, accessHistory: true });

/** A month at a time, across any stretch without a line. */
async function* accessHistory({
    db,
    pause,
}: Reading): AsyncGenerator<{ items: string }> {
    const { hour, readAt } = accessLog;
    for (let after = NO_TIME; ; await pause?.()) {
        const lines = await db.orm
            .select()
            .from(accessLog)
            .where(
                sql`${hour} > ${after} and ${hour} < (select min(hour) from access_log where hour > ${after}) + interval '30 days'`,
            )
            .orderBy(hour, readAt);
        if (lines.length === 0) return;
        const shown = exportSchema.shape.accessHistory.encode(lines);
        yield { items: JSON.stringify(shown).slice(1, -1) };
        after = lines.at(-1)!.hour;
    }
}

async function namedGrants(
    db: Queries,
): Promise<z.input<typeof exportSchema>['grants']> {
    return db.orm
        .select({
            ...getTableColumns(shareGrants),
            patientName: sql<
                string | null
            >`(select name from my_patients() p where p.id = patient_id)`,
        })
        .from(shareGrants);
}

/** The listed medicines that the person's plans name. */
async function plannedMedicines(
    db: Queries,
    ownerId: string,
): Promise<string[]> {
    const id = sql<
        string | null
    >`${records.data} -> 'changes' ->> 'medicineId'`;
    const rows = await db.orm
        .selectDistinct({ id })
        .from(records)
        .where(
            and(
                eq(records.ownerId, ownerId),
                eq(records.tableName, 'plan-revisions'),
            ),
        );
    return rows.flatMap((row) => row.id ?? []);
}

/**
 * A person's own data as JSON text in parts, and none of what is shared with
 * them. Years of records at once would hold up everybody else's requests.
 */
export async function* exportAccount(
    services: Services,
    reading: Reading,
): AsyncGenerator<string> {
    const { db, userId: id, now } = reading;
    const { orm } = db;
    // The policies limit each of these tables to the person's own rows.
    const [consent] = await orm.select().from(accounts);
    const [syncState] = await orm.select().from(syncStates);
    const account = await readAccount(db, id);
    const { medicineIds = [], conditionIds } = account.profile ?? {};
    const planned = await plannedMedicines(db, id);
    const rest = shortPart.encode({
        exportedAt: now.toISOString(),
        account: { ...consent!, ...account },
        ...(await nameChoices(
            services,
            [...medicineIds, ...planned],
            conditionIds,
        )),
        lastSyncAt: syncState?.lastSyncAt ?? null,
        invites: await orm.select().from(shareInvites),
        grants: await namedGrants(db),
        alertChoices: await orm.select().from(alertChoices),
        devices: await orm.select().from(deviceSyncs),
        prints: await orm.select().from(printLog).orderBy(printLog.readAt),
    });
    yield `${JSON.stringify(rest).slice(0, -1)},"accessHistory":`;
    yield* jsonArray(accessHistory(reading));
    yield ',"records":';
    yield* exportRecords(reading);
    yield '}';
}
