import { definitionOf, SECOND, type AnyRow } from '@medication-reminder/core';
import { learn, settledStamp, type ClockSample } from './clock';
import { rowOfEdit, type Edit } from './drafts';
import { identityOf, type QueuedChange } from './outbox';
import type { RecordStore } from './store';

const CLOCK_TRUSTED_FOR = 90 * SECOND;

function stampOf(row: AnyRow | undefined): number {
    return row ? Date.parse(row.updatedAt) : 0;
}

function latestStamp(changes: readonly QueuedChange[]): number {
    const latest = changes.reduce(
        (max, { row }) => (row.updatedAt > max ? row.updatedAt : max),
        '',
    );
    return latest ? Date.parse(latest) : 0;
}

/**
 * Gives writes the server's time. A stamp is final before it is first sent and
 * the server leaves it alone, so a resent or delayed write gains nothing.
 * Stamps rise from save to save, even if the clock stands still. The rows of one
 * save share theirs where they can, or thousands would run seconds ahead of it.
 */
export class Stamper {
    private checkedAt = -Infinity;

    constructor(private readonly store: RecordStore) {}

    stamp(edits: Edit[]): QueuedChange[] {
        const { platform, outbox, replica, manifest } = this.store;
        const deviceTime = platform.now();
        const queue = outbox.changes;
        const settled = queue.filter(({ provisional }) => !provisional);
        const isFinal =
            deviceTime >= this.checkedAt &&
            deviceTime <= this.checkedAt + CLOCK_TRUSTED_FOR &&
            settled.length === queue.length;
        const { clock } = manifest.data;
        const earliest = Math.max(clock.notBefore, latestStamp(settled) + 1);
        let stamp = latestStamp(queue);
        const stored = replica.find(edits);
        const stamped = new Set<string>();
        return edits.map((edit) => {
            const identity = identityOf(edit);
            const confirmed = stored.get(identity);
            // Revisions of one plan are ordered by their stamps.
            const rises =
                stamped.size === 0 ||
                stamped.has(identity) ||
                !!definitionOf(edit.table).immutable;
            stamped.add(identity);
            const current = outbox.rows.get(identity)?.row ?? confirmed;
            const notBefore = Math.max(earliest, stampOf(confirmed) + 1);
            stamp = Math.max(
                deviceTime + clock.offset,
                notBefore,
                stamp + Number(rises),
            );
            return {
                table: edit.table,
                row: rowOfEdit(edit, new Date(stamp).toISOString(), current),
                deleted: edit.deleted,
                provisional: isFinal ? undefined : { deviceTime, notBefore },
            };
        });
    }

    /** Learns the time from an answer, and makes provisional stamps final. */
    async checkClock(sample: ClockSample, pulled: AnyRow[]): Promise<void> {
        const { platform, outbox, manifest } = this.store;
        const clock = learn(manifest.data.clock, sample, pulled.map(stampOf));
        const { offset } = clock;
        const now = { offset, serverTime: platform.now() + offset };
        const settles = outbox.changes.some(({ provisional }) => provisional);
        let stamp = 0;
        let previous: string | undefined;
        if (settles)
            await outbox.rewrite((change) => {
                const { provisional, row, ...rest } = change;
                if (!provisional) {
                    stamp = Math.max(stamp, stampOf(row));
                    return change;
                }
                const settled = settledStamp(stampOf(row), provisional, now);
                stamp = Math.max(
                    settled,
                    stamp + Number(row.updatedAt !== previous),
                );
                previous = row.updatedAt;
                const updatedAt = new Date(stamp).toISOString();
                return { ...rest, row: { ...row, updatedAt } };
            });
        await (settles ? manifest.commit({ clock }) : manifest.note({ clock }));
        this.checkedAt = sample.sentAt;
    }

    /** Out of touch with the server, a change of the clock would go unseen. */
    distrustClock(): void {
        this.checkedAt = -Infinity;
    }
}
