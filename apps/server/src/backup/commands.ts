import { sql } from 'drizzle-orm';
import { existsSync } from 'node:fs';
import { challenges, signIns } from '../accounts/tables';
import { editors } from '../admin/tables';
import type { Database } from '../db/database';
import { LOCK_SCHEMA } from '../db/migrate';
import { cursorEpoch } from '../db/tables';
import { isUnused } from '../db/unused';
import { shareGrants, shareInvites } from '../sharing/tables';
import { StartupError } from '../startupError';
import {
    countAccounts,
    deleteAgain,
    hideAgain,
    readKnown,
    replacePasswordsAgain,
} from './changesSince';
import { epochOf, gapsSince, type Origin } from './coverage';
import { dumpLines, loadDump } from './dump';
import { readLines, writeLines } from './files';
import { readJournal, type Journal } from './journal';

/** Any of these may have been ended after the backup was made. */
const ENDED_BY_RESTORE = [
    shareGrants,
    shareInvites,
    signIns,
    challenges,
    editors,
];
const ACCEPT = '--accept-unknown-changes';

export async function backUp(
    db: Database,
    [file = '']: string[],
): Promise<void> {
    if (existsSync(file))
        throw new StartupError(`${file} exists. Give the backup a new name.`);
    const madeAt = Date.now();
    await db.privileged('operate').snapshot(async (tx) => {
        // A scheduled job that lacks its settings would save a new database.
        if (await isUnused(tx))
            throw new StartupError(
                'This database is empty, so nothing was saved. Check DATABASE_URL or DATA_DIR.',
            );
        const origin = { epoch: await epochOf(tx), madeAt };
        await writeLines(file, dumpLines(tx, origin));
    });
    console.log(`Saved ${file}`);
}

/** Why the logs may not hold every change since the backup, if they may not. */
function doubtAbout({ places }: Journal, origin?: Origin): string | undefined {
    if (!origin) return 'the backup is too old to be checked against the logs';
    const gaps = gapsSince(origin, places, Date.now()).map(
        ({ from, to }) =>
            `from ${new Date(from).toISOString()} to ${new Date(to).toISOString()}`,
    );
    return gaps.length > 0
        ? `the logs do not cover the time ${gaps.join(', or ')}`
        : undefined;
}

/**
 * What has changed since the backup is read from the database being replaced
 * and, for when that is lost, from the server's logs.
 */
export async function restore(db: Database, args: string[]): Promise<void> {
    const [file = '', ...logs] = args.filter((arg) => arg !== ACCEPT);
    const journal = await readJournal(logs);
    const report = await db.privileged('operate').transaction(async (tx) => {
        await tx.script(
            `${LOCK_SCHEMA}; lock table deleted_accounts, passwords`,
        );
        const known = await readKnown(tx);
        const origin = await loadDump(tx, readLines(file, { gzipped: true }));
        for (const table of ENDED_BY_RESTORE) await tx.orm.delete(table);
        await tx.orm.update(cursorEpoch).set({ epoch: sql`default` });
        const deleted = await deleteAgain(tx, [
            ...journal.deletedAccount,
            ...known.deleted,
        ]);
        const { restored, unknown } = await countAccounts(tx, known);
        const doubt = unknown > 0 && doubtAbout(journal, origin);
        if (doubt && !args.includes(ACCEPT))
            throw new StartupError(
                `This database knows nothing of ${unknown} of the backup's accounts, and ${doubt}. Deleted accounts and replaced passwords could come back. Name every server's logs since the backup. If they are lost, or no server ran then, add ${ACCEPT}. Nothing was changed.`,
            );
        const locked = await replacePasswordsAgain(tx, known, journal);
        const hidden = await hideAgain(tx, known, journal, {
            isWhole: unknown === 0 && restored > 0,
        });
        return `Accounts deleted again: ${deleted}. Passwords that need a reset: ${locked}. Content hidden again: ${hidden}.`;
    });
    console.log(
        `Restored ${file}. ${report} Everybody must sign in and share again, and editors must be added again.`,
    );
}
