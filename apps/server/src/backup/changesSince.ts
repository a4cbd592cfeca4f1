import {
    CONTENT_RESOURCES,
    type ContentResource,
} from '@medication-reminder/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { randomSecret } from '../accounts/keys';
import { hashPassword } from '../accounts/passwords';
import { accounts, deletedAccounts, passwords } from '../accounts/tables';
import { CONTENT_TABLES, shownAs, type ContentRow } from '../content/resources';
import type { Queries } from '../db/access';
import { contentIn, type Journal } from './journal';

// What has happened since a backup, and must hold after its restore.

/** What the database that is being replaced knows. */
export interface Known {
    deleted: string[];
    passwords: (typeof passwords.$inferSelect)[];
    content: Map<string, number>;
}

async function allContent({
    orm,
}: Queries): Promise<[ContentResource, ContentRow][]> {
    const all: [ContentResource, ContentRow][] = [];
    for (const [name, table] of Object.entries(CONTENT_TABLES))
        for (const row of await orm.select().from(table))
            all.push([name as ContentResource, row as ContentRow]);
    return all;
}

export async function readKnown(tx: Queries): Promise<Known> {
    const deleted = await tx.orm.select().from(deletedAccounts);
    const content = await allContent(tx);
    return {
        deleted: deleted.map(({ idHash }) => idHash),
        passwords: await tx.orm.select().from(passwords),
        content: new Map(content.map(([, row]) => [row.id, shownAs(row)])),
    };
}

/** Gives how many accounts it has deleted. */
export async function deleteAgain(
    tx: Queries,
    hashes: string[],
): Promise<number> {
    await tx.run({
        text: 'insert into deleted_accounts select unnest($1::text[]) on conflict do nothing',
        values: [hashes],
    });
    const deleted = await tx.orm
        .delete(accounts)
        .where(
            inArray(
                sql`account_id_hash(${accounts.id})`,
                tx.orm.select().from(deletedAccounts),
            ),
        )
        .returning({ id: accounts.id });
    return deleted.length;
}

/** `unknown` are those of which the old database knows nothing. */
export async function countAccounts(
    { orm }: Queries,
    known: Known,
): Promise<Record<'restored' | 'unknown', number>> {
    const ids = new Set(known.passwords.map(({ accountId }) => accountId));
    const restored = await orm.select({ id: accounts.id }).from(accounts);
    const unknown = restored.filter(({ id }) => !ids.has(id));
    return { restored: restored.length, unknown: unknown.length };
}

/**
 * The later password stands. One that only the log knows to have been replaced
 * is locked, since the log holds no new one. Gives how many are.
 */
export async function replacePasswordsAgain(
    tx: Queries,
    known: Known,
    { replacedPassword }: Journal,
): Promise<number> {
    const [, locked] = await tx.run(
        {
            text: `
                update passwords set hash = known.hash, changed_at = "changedAt"
                from json_to_recordset($1) as known ("accountId" uuid, hash text, "changedAt" timestamptz)
                where account_id = "accountId"
                    and coalesce("changedAt", 'epoch') >= coalesce(changed_at, 'epoch')`,
            values: [JSON.stringify(known.passwords)],
        },
        {
            text: `
                update passwords set hash = $2, changed_at = now()
                where encode(sha256(convert_to(hash, 'UTF8')), 'hex') in (select unnest($1::text[]))
                returning account_id`,
            values: [replacedPassword, await hashPassword(randomSecret())],
        },
    );
    return locked!.length;
}

/**
 * Hides what has been withdrawn, switched off or deleted, and an article whose
 * text has changed. `isWhole` says that what `known` lacks has been deleted.
 */
export async function hideAgain(
    tx: Queries,
    known: Known,
    journal: Journal,
    { isWhole }: { isWhole: boolean },
): Promise<number> {
    const logged = contentIn(journal);
    let hidden = 0;
    for (const [name, row] of await allContent(tx)) {
        const ifMissing =
            isWhole && CONTENT_RESOURCES[name].deletable ? 0 : undefined;
        const since = [
            logged.get(row.id),
            known.content.get(row.id) ?? ifMissing,
        ];
        const shown = shownAs(row);
        if (!shown || since.every((each = shown) => each === shown)) continue;
        const table = CONTENT_TABLES[name];
        await tx.orm
            .update(table)
            .set(
                name === 'articles'
                    ? { reviewStatus: 'draft' }
                    : { active: false },
            )
            .where(eq(table.id, row.id));
        hidden++;
    }
    return hidden;
}
