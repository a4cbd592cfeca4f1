import {
    assemblePlans,
    changedFields,
    DAY,
    derivedId,
    firstRevision,
    reviewEdit,
    type MedPlan,
    type PlanChanges,
    type PlanRevision,
} from '@medication-reminder/core';
import type { Access } from '../db/access';
import { readPages, rowsOf, type Reading } from './read';
import { honestStamp, writeRecords } from './write';

export type OwnedPlan = MedPlan & { profileId: string };

/** Removed plans included. */
export async function readPlans(reading: Reading): Promise<OwnedPlan[]> {
    const [page] = await readPages(reading, ['plan-revisions', { all: true }]);
    return assemblePlans(rowsOf<'plan-revisions'>(page)).map((plan) => ({
        ...plan,
        profileId: reading.ownerId,
    }));
}

/** As in the app, a change that could repeat a dose waits for tomorrow. */
async function revisionOf(
    reading: Reading,
    plan: MedPlan,
    changes: PlanChanges,
    updatedAt: string,
): Promise<PlanRevision[]> {
    if (Object.keys(changes).length === 0) return [];
    const madeAt = new Date(updatedAt);
    const from = new Date(madeAt.getTime() - 2 * DAY).toISOString();
    const [page] = await readPages(reading, ['dose-events', { from }]);
    const review = reviewEdit(
        plan,
        changes,
        rowsOf<'dose-events'>(page),
        madeAt,
    );
    // The id follows from the edit, so sending it again adds nothing.
    const edit = { planId: plan.id, updatedAt, changes };
    const effectiveAt = review[review.suggested].effectiveAt.toISOString();
    return [{ id: derivedId(JSON.stringify(edit)), ...edit, effectiveAt }];
}

/** Reads a plan, adds revisions and reads it again, with no writer between. */
function revise(
    reading: Reading & { db: Access },
    planId: string,
    decide: (reading: Reading, stored?: MedPlan) => Promise<PlanRevision[]>,
): Promise<OwnedPlan | undefined> {
    const { ownerId, now } = reading;
    return reading.db.transaction(async (db) => {
        const inside = { ...reading, db };
        const read = async (): Promise<OwnedPlan | undefined> =>
            (await readPlans(inside)).find(({ id }) => id === planId);
        // Even an empty write takes the owner's lock.
        await writeRecords(db, ownerId, [], now);
        const rows = await decide(inside, await read());
        const table = 'plan-revisions' as const;
        await writeRecords(
            db,
            ownerId,
            rows.map((row) => ({ table, row })),
            now,
        );
        return read();
    });
}

/** The fields that differ from the plan as it stood at the stamp are the edit. */
export function putPlan(
    reading: Reading & { db: Access },
    plan: MedPlan,
): Promise<OwnedPlan | undefined> {
    const updatedAt = honestStamp(plan.updatedAt, reading.now);
    return revise(reading, plan.id, async (inside, stored) => {
        if (!stored) return [firstRevision({ ...plan, revisions: [] })];
        const [then] = assemblePlans(
            stored.revisions.filter((row) => row.updatedAt <= updatedAt),
        );
        if (!then) return [];
        return revisionOf(inside, then, changedFields(then, plan), updatedAt);
    });
}

export async function removePlan(
    reading: Reading & { db: Access },
    planId: string,
    stamp: string,
): Promise<void> {
    const updatedAt = honestStamp(stamp, reading.now);
    await revise(reading, planId, async (inside, stored) =>
        stored && !stored.removed && stored.updatedAt <= updatedAt
            ? revisionOf(inside, stored, { removed: true }, updatedAt)
            : [],
    );
}
