import {
    assemblePlans,
    byCreation,
    gatherBy,
    type MedPlan,
    type PlanRevision,
} from '@medication-reminder/core';
import { partsOf, rowsOf, type Reading, type StoredPage } from './read';

export type OwnedPlan = MedPlan & { profileId: string };

const REVISIONS_OF_PLAN = `
    select data from records
    where owner_id = $1 and table_name = 'plan-revisions' and data ->> 'planId' = $2`;

function assemble(
    { ownerId }: Reading,
    revisions: PlanRevision[],
): OwnedPlan[] {
    return assemblePlans(revisions).map((plan) => ({
        ...plan,
        profileId: ownerId,
    }));
}

/** Oldest first, removed plans included. `first` is as for `partsOf`. */
export async function readPlans(
    reading: Reading,
    first?: StoredPage,
): Promise<OwnedPlan[]> {
    const revisions: PlanRevision[] = [];
    for await (const part of partsOf(reading, 'plan-revisions', first))
        revisions.push(...rowsOf<'plan-revisions'>(part));
    const plans: OwnedPlan[] = [];
    for (const own of gatherBy(revisions, ({ planId }) => planId).values()) {
        await reading.pause?.();
        plans.push(...assemble(reading, own));
    }
    return plans.sort(byCreation);
}

/** One of the reader's own plans, removed or not. */
export async function readPlan(
    reading: Reading,
    planId: string,
): Promise<OwnedPlan | undefined> {
    const [rows] = await reading.db.run<[{ data: PlanRevision }[]]>({
        text: REVISIONS_OF_PLAN,
        values: [reading.ownerId, planId],
    });
    return assemble(
        reading,
        rows.map(({ data }) => data),
    )[0];
}
