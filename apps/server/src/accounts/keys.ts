import { sql } from 'drizzle-orm';
import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../db/database';
import { generatedSecrets } from '../db/tables';
import type { Settings } from '../settings';

export interface Keys {
    /** A keyed hash. No two purposes give the same one. */
    digest(purpose: string, text: string): string;
}

export function randomSecret(): string {
    return randomBytes(32).toString('base64url');
}

export function sha256(text: string): string {
    return createHash('sha256').update(text).digest('base64url');
}

/** A secret that is made once and then kept in the database. */
export async function generatedSecret(
    db: Database,
    name: string,
    candidate = randomSecret(),
): Promise<string> {
    const [kept] = await db
        .privileged('operate')
        .orm.insert(generatedSecrets)
        .values({ name, value: candidate })
        .onConflictDoUpdate({
            target: generatedSecrets.name,
            set: { name: sql`excluded.name` },
        })
        .returning();
    return kept?.value ?? candidate;
}

export async function loadKeys(
    db: Database,
    settings: Settings,
): Promise<Keys> {
    const secret = settings.tokenSecret ?? (await generatedSecret(db, 'token'));
    return {
        digest: (purpose, text) =>
            createHmac('sha256', secret)
                .update(`${purpose}\n${text}`)
                .digest('base64url'),
    };
}
