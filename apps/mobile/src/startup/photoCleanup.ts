import { readDeletions } from '@/database/deletions';
import type { RecordStore } from '@/database/store';
import { photoStore } from '@/device/photos/store';
import { readRecords } from '@/features/records';
import { useRecordsState } from '@/stores/records';
import { DAY, HOUR } from '@medication-reminder/core';

/** An undo on another device can arrive late, and must still find its photo. */
const GRACE = DAY;

async function discardDeleted(store: RecordStore): Promise<void> {
    const { accountId } = store;
    const deleted = (await readDeletions(store.storage))
        .filter(
            ({ table, row }) =>
                table === 'meal-logs' &&
                Date.parse(row.updatedAt) < store.now() - GRACE,
        )
        .map(({ row }) => row.id);
    if (deleted.length === 0) return;
    const held = await photoStore.list(accountId);
    const suspects = held.filter((id) => deleted.includes(id));
    if (suspects.length === 0) return;

    // A marker stays when its meal comes back, perhaps in another month.
    const { rows, status } = await readRecords('meal-logs');
    if (status !== 'ready') return;
    for (const mealId of suspects)
        if (!rows.some(({ id }) => id === mealId))
            await photoStore.discard({ accountId, mealId });
}

/** After a sync, once an hour at most, the photos of deleted meals go. */
export function startPhotoCleanup(): void {
    let cleanedAt = 0;
    useRecordsState.subscribe(({ open, status }, before) => {
        const { lastSyncAt } = before.status;
        if (!open || !lastSyncAt || lastSyncAt === status.lastSyncAt) return;
        if (Math.abs(open.store.now() - cleanedAt) < HOUR) return;
        cleanedAt = open.store.now();
        // Whatever fails is tried again the next time.
        void Promise.allSettled([
            discardDeleted(open.store),
            photoStore.clearCopies(Date.now() - GRACE),
        ]);
    });
}
