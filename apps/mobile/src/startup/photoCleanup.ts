import { readDeletions } from '@/database/deletions';
import type { RecordStore } from '@/database/store';
import { photoStore } from '@/device/photos/store';
import { readRecords } from '@/features/records';
import { useRecordsState } from '@/stores/records';
import { assemblePlans, DAY, HOUR } from '@medication-reminder/core';

/** An undo on another device can arrive late, and must still find its photo. */
const GRACE = DAY;

async function discardOfDeletedMeals(store: RecordStore): Promise<void> {
    const { accountId } = store;
    const held = await photoStore.list(accountId);
    if (held.length === 0) return;
    const deleted = (await readDeletions(store.storage))
        .filter(
            ({ table, row }) =>
                table === 'meal-logs' &&
                Date.parse(row.updatedAt) < store.now() - GRACE,
        )
        .map(({ row }) => row.id);
    const suspects = held.filter((id) => deleted.includes(id));
    if (suspects.length === 0) return;

    // A marker stays when its meal comes back, perhaps in another month.
    const { rows, status } = await readRecords('meal-logs');
    if (status !== 'ready') return;
    for (const rowId of suspects)
        if (!rows.some(({ id }) => id === rowId))
            await photoStore.discard({ accountId, rowId });
}

async function discardOfRemovedPlans(store: RecordStore): Promise<void> {
    const { accountId } = store;
    const held = await photoStore.list(accountId);
    if (held.length === 0) return;
    const { rows } = await readRecords('plan-revisions');
    for (const { id, removed, updatedAt } of assemblePlans(rows))
        if (
            removed &&
            held.includes(id) &&
            Date.parse(updatedAt) < store.now() - GRACE
        )
            await photoStore.discard({ accountId, rowId: id });
}

/** After a sync, once an hour at most, the photos of deleted meals and removed medicines go. */
export function startPhotoCleanup(): void {
    let cleanedAt = 0;
    useRecordsState.subscribe(({ open, status }, before) => {
        const { lastSyncAt } = before.status;
        if (!open || !lastSyncAt || lastSyncAt === status.lastSyncAt) return;
        if (Math.abs(open.store.now() - cleanedAt) < HOUR) return;
        cleanedAt = open.store.now();
        // Whatever fails is tried again the next time.
        void Promise.allSettled([
            discardOfDeletedMeals(open.store),
            discardOfRemovedPlans(open.store),
            photoStore.clearCopies(Date.now() - GRACE),
        ]);
    });
}
