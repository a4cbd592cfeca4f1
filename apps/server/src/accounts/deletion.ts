import type { Account } from '@medication-reminder/core';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { noteDeletion } from '../backup/journal';
import { accounts, challenges, deletedAccounts } from './tables';

/** Every other row of the account goes with it, by its foreign key. */
export async function deleteAccount(
    app: FastifyInstance,
    { id, identifier }: Account,
): Promise<void> {
    const hash = await app.db
        .privileged('deleteAccount')
        .transaction(async ({ orm }) => {
            const [marker] = await orm
                .insert(deletedAccounts)
                .values({ idHash: sql`account_id_hash(${id})` })
                .onConflictDoNothing()
                .returning();
            await orm
                .delete(challenges)
                .where(eq(challenges.identifier, identifier));
            await orm.delete(accounts).where(eq(accounts.id, id));
            return marker?.idHash;
        });
    if (hash) noteDeletion(app, hash);
}
