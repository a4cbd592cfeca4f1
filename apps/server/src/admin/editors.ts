import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { hashPassword } from '../accounts/passwords';
import type { Database } from '../db/database';
import { editors } from './tables';

export function normalizeEmail(typed: string): string {
    return typed.normalize('NFKC').trim().toLowerCase();
}

/** Gives a new random password. Any earlier one, and its sign-ins, end. */
export async function setUpEditor(
    db: Database,
    typed: string,
): Promise<string> {
    const email = normalizeEmail(typed);
    const password = randomBytes(15).toString('base64url');
    const passwordHash = await hashPassword(password);
    await db.privileged('operate').transaction(async ({ orm }) => {
        await orm.delete(editors).where(eq(editors.email, email));
        await orm.insert(editors).values({ email, passwordHash });
    });
    return password;
}

/** False if there is no such editor. Their past approvals keep their address. */
export async function removeEditor(
    db: Database,
    typed: string,
): Promise<boolean> {
    const removed = await db
        .privileged('operate')
        .orm.delete(editors)
        .where(eq(editors.email, normalizeEmail(typed)))
        .returning({ email: editors.email });
    return removed.length > 0;
}
