import { DAY } from '@medication-reminder/core';
import { lte } from 'drizzle-orm';
import { challenges, signIns } from './accounts/tables';
import { editorSignIns } from './admin/tables';
import { alerts } from './alerts/tables';
import type { Services } from './http/routes';
import { throttleCounts } from './throttles/tables';

/** Drops what has expired. Safe to run in several processes at once. */
export async function keepHouse({ db, clock }: Services): Promise<void> {
    const now = clock.now().toISOString();
    const { orm } = db.privileged('operate');
    await orm.delete(challenges).where(lte(challenges.expiresAt, now));
    await orm.delete(signIns).where(lte(signIns.expiresAt, now));
    await orm.delete(editorSignIns).where(lte(editorSignIns.expiresAt, now));
    await orm.delete(throttleCounts).where(lte(throttleCounts.resetsAt, now));
    // By then its causes are too old to be sent again.
    const twoDaysAgo = new Date(Date.parse(now) - 2 * DAY).toISOString();
    await orm.delete(alerts).where(lte(alerts.expiresAt, twoDaysAgo));
    await db.maintain();
}
