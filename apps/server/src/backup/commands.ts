import { inArray, sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import {
    accounts,
    challenges,
    deletedAccounts,
    signIns,
} from '../accounts/tables';
import { editors } from '../admin/tables';
import type { Queries } from '../db/access';
import type { Database } from '../db/database';
import { LOCK_SCHEMA } from '../db/migrate';
import { cursorEpoch } from '../db/tables';
import { isUnused } from '../db/unused';
import { shareGrants, shareInvites } from '../sharing/tables';
import { StartupError } from '../startupError';
import { dumpLines, loadDump } from './dump';
import { readLines, writeLines } from './files';

/** Any of these may have been ended after the backup was made. */
const ENDED_BY_RESTORE = [
    shareGrants,
    shareInvites,
    signIns,
    challenges,
    editors,
];
const LOGGED_DELETION = /deletedAccount\\?":\\?"([\da-f]{64})/;

export async function backUp(
    db: Database,
    [file = '']: string[],
): Promise<void> {
    if (existsSync(file))
        throw new StartupError(`${file} exists. Give the backup a new name.`);
    await db.privileged('operate').snapshot(async (tx) => {
        // A scheduled job that lacks its settings would save a new database.
        if (await isUnused(tx))
            throw new StartupError(
                'This database is empty, so nothing was saved. Check DATABASE_URL or DATA_DIR.',
            );
        await writeLines(file, dumpLines(tx));
    });
    console.log(`Saved ${file}`);
}

async function deletionsLoggedIn(logs: string[]): Promise<string[]> {
    const hashes: string[] = [];
    for (const log of logs) {
        const gzipped = log.endsWith('.gz');
        for await (const line of readLines(log, { gzipped })) {
            const hash = LOGGED_DELETION.exec(line)?.[1];
            if (hash) hashes.push(hash);
        }
    }
    return hashes;
}

async function deleteAgain(tx: Queries, hashes: string[]): Promise<number> {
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

/**
 * Deletions since the backup are read from the database being replaced and,
 * for when that is lost, from the server's logs.
 */
export async function restore(
    db: Database,
    [file = '', ...logs]: string[],
): Promise<void> {
    const logged = await deletionsLoggedIn(logs);
    const deleted = await db.privileged('operate').transaction(async (tx) => {
        await tx.script(`${LOCK_SCHEMA}; lock table deleted_accounts`);
        const known = await tx.orm.select().from(deletedAccounts);
        await loadDump(tx, readLines(file, { gzipped: true }));
        for (const table of ENDED_BY_RESTORE) await tx.orm.delete(table);
        await tx.orm.update(cursorEpoch).set({ epoch: sql`default` });
        return deleteAgain(tx, [...logged, ...known.map((row) => row.idHash)]);
    });
    console.log(
        `Restored ${file}. Accounts deleted again: ${deleted}. Everybody must sign in and share again, and editors must be added again.`,
    );
}
