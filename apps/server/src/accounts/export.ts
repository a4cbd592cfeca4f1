import {
    accountSchema,
    idSchema,
    instantSchema,
    SCOPES,
    TABLE_NAMES,
} from '@medication-reminder/core';
import { z } from 'zod';
import { alertChoices } from '../alerts/tables';
import type { Queries } from '../db/access';
import { exportRecords } from '../records/export';
import { accessLog, syncStates } from '../records/tables';
import {
    deviceSyncs,
    printLog,
    shareGrants,
    shareInvites,
} from '../sharing/tables';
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
            viewerId: idSchema,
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

const withoutRecords = exportSchema.omit({ records: true });

/**
 * A person's own data as JSON text, and none of what is shared with them.
 * Parsing years of records would hold up everybody else's requests.
 */
export async function exportAccount(
    db: Queries,
    id: string,
    now: Date,
): Promise<string> {
    const { orm } = db;
    // The policies limit each of these tables to the person's own rows.
    const [consent] = await orm.select().from(accounts);
    const [syncState] = await orm.select().from(syncStates);
    const rest = withoutRecords.encode({
        exportedAt: now.toISOString(),
        account: { ...consent!, ...(await readAccount(db, id)) },
        lastSyncAt: syncState?.lastSyncAt ?? null,
        invites: await orm.select().from(shareInvites),
        grants: await orm.select().from(shareGrants),
        alertChoices: await orm.select().from(alertChoices),
        devices: await orm.select().from(deviceSyncs),
        prints: await orm.select().from(printLog).orderBy(printLog.readAt),
        accessHistory: await orm
            .select()
            .from(accessLog)
            .orderBy(accessLog.readAt),
    });
    const records = await exportRecords(db, id, now);
    return `${JSON.stringify(rest).slice(0, -1)},"records":${records}}`;
}
