import {
    assemblePlans,
    changedFields,
    DAY,
    derivedId,
    EDIT_LOOKS_BACK_DAYS,
    isUnderstood,
    reviewEdit,
    revisionsOf,
    type MedPlan,
    type PlanChanges,
    type PlanRevision,
} from '@medication-reminder/core';
import type { Access } from '../db/access';
import { HttpError } from '../http/errors';
import { readPages, rowsOf, type Reading } from './read';
import { readPlan, type OwnedPlan } from './readPlans';
import { honestStamp, writeRecords } from './write';

/** Nobody can be asked here, so it starts when the app would suggest. */
async function revisionOf(
    reading: Reading,
    plan: MedPlan,
    changes: PlanChanges,
    updatedAt: string,
): Promise<PlanRevision[]> {
    if (Object.keys(changes).length === 0) return [];
    const madeAt = new Date(updatedAt);
    const from = new Date(
        madeAt.getTime() - EDIT_LOOKS_BACK_DAYS * DAY,
    ).toISOString();
    const [page] = await readPages(reading, [
        'dose-events',
        { from, all: true },
    ]);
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
        // Even an empty write takes the owner's lock.
        await writeRecords(db, ownerId, [], now);
        const rows = await decide(inside, await readPlan(inside, planId));
        const table = 'plan-revisions' as const;
        await writeRecords(
            db,
            ownerId,
            rows.map((row) => ({ table, row })),
            now,
        );
        return readPlan(inside, planId);
    });
}

/**
 * A plan's revisions say which version its writer read, so a stale copy changes
 * only what was edited in it. Otherwise every field that differs is the edit.
 */
function editIn(plan: MedPlan, current: MedPlan): PlanChanges {
    const [read] = assemblePlans(plan.revisions);
    const edited = read ? changedFields(read, plan) : {};
    const changes = changedFields(
        current,
        Object.keys(edited).length > 0 ? edited : plan,
    );
    // A caller may hand back an amount that it knows nothing of, beside a new text.
    if (changes.amount === current.amount) delete changes.amount;
    const keepsOldName =
        'medicineId' in changes && !('medicineName' in changes);
    return keepsOldName ? { ...changes, medicineName: null } : changes;
}

/** Stores the revisions that the plan brings, and then its edit as one more. */
export function putPlan(
    reading: Reading & { db: Access },
    sent: MedPlan,
    { keeps }: { keeps: (keyof PlanChanges)[] },
): Promise<OwnedPlan | undefined> {
    const updatedAt = honestStamp(sent.updatedAt, reading.now);
    const revisions = sent.revisions.filter(({ planId }) => planId === sent.id);
    const plan = { ...sent, revisions };
    return revise(reading, plan.id, async (inside, stored) => {
        const known = stored?.revisions ?? [];
        const knownIds = new Set(known.map(({ id }) => id));
        const brought = revisionsOf(plan).filter(({ id }) => !knownIds.has(id));
        const all = [...known, ...brought];
        if (assemblePlans(all).length === 0)
            throw new HttpError(
                422,
                'invalid_revisions',
                'The first revision must hold every field.',
            );
        const [then] = assemblePlans(
            all.filter((row) => row.updatedAt <= updatedAt),
        );
        if (!then) return brought;
        if (!isUnderstood(then))
            throw new HttpError(
                409,
                'newer_plan',
                'A newer app wrote this plan, and only that can edit it.',
            );
        const changes = editIn(plan, then);
        for (const field of keeps) delete changes[field];
        return [
            ...brought,
            ...(await revisionOf(inside, then, changes, updatedAt)),
        ];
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
