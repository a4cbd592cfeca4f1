import { compareText, gatherBy } from '../common';
import { derivedId } from './ids';
import {
    planFieldsSchema,
    type MedPlan,
    type PlanFields,
    type PlanRevision,
} from './schemas';

export type PlanChanges = Partial<PlanFields>;

const FIELDS = planFieldsSchema.keyof().options;
const changesSchema = planFieldsSchema.partial();

/** The first revision leads whatever its stamp; ties break alike everywhere. */
function byWriting(a: PlanRevision, b: PlanRevision): number {
    return (
        Number(b.id === b.planId) - Number(a.id === a.planId) ||
        compareText(a.updatedAt, b.updatedAt) ||
        compareText(a.effectiveAt, b.effectiveAt) ||
        compareText(a.id, b.id)
    );
}

/** The plan fields that `source` sets, and nothing else that it holds. */
export function givenFields(source: PlanChanges): PlanChanges {
    return Object.fromEntries(
        FIELDS.filter((field) => source[field] !== undefined).map((field) => [
            field,
            source[field],
        ]),
    );
}

function isComplete(changes: PlanChanges): changes is PlanFields {
    return FIELDS.every((field) => changes[field] !== undefined);
}

/** The row that stores a new plan. */
export function firstRevision(plan: MedPlan): PlanRevision {
    return (
        plan.revisions.find(({ id }) => id === plan.id) ?? {
            id: plan.id,
            planId: plan.id,
            effectiveAt: plan.createdAt,
            updatedAt: plan.updatedAt,
            changes: givenFields(plan),
        }
    );
}

/** Every revision, the first one included, in the order of writing. */
export function revisionsOf(plan: MedPlan): PlanRevision[] {
    return [
        firstRevision(plan),
        ...plan.revisions.filter(({ id }) => id !== plan.id).sort(byWriting),
    ];
}

function assemblePlan(revisions: PlanRevision[]): MedPlan[] {
    const [first] = revisions.sort(byWriting);
    if (!first || first.id !== first.planId || !isComplete(first.changes))
        return [];
    const plan: MedPlan = {
        ...first.changes,
        id: first.id,
        createdAt: first.effectiveAt,
        updatedAt: first.updatedAt,
        revisions,
    };
    for (const { changes, updatedAt } of revisions) {
        Object.assign(plan, givenFields(changes));
        if (updatedAt > plan.updatedAt) plan.updatedAt = updatedAt;
    }
    return [plan];
}

/**
 * Oldest plan first, removed ones included, since their history still shows.
 * A plan whose first revision has not arrived is left out.
 */
export function assemblePlans(revisions: readonly PlanRevision[]): MedPlan[] {
    const byPlan = gatherBy(revisions, ({ planId }) => planId);
    return [...byPlan.values()]
        .flatMap(assemblePlan)
        .sort(
            (a, b) =>
                compareText(a.createdAt, b.createdAt) ||
                compareText(a.id, b.id),
        );
}

/** Those of `fields` that differ from the plan as last written. */
export function changedFields(plan: MedPlan, fields: PlanChanges): PlanChanges {
    const wanted = changesSchema.parse(fields);
    const current = changesSchema.parse(plan);
    for (const field of FIELDS)
        if (JSON.stringify(wanted[field]) === JSON.stringify(current[field]))
            delete wanted[field];
    return givenFields(wanted);
}

/**
 * The plan with one more revision, which counts as written after the others.
 * It is the last of `revisions`.
 */
export function revisePlan(
    plan: MedPlan,
    changes: PlanChanges,
    effectiveAt: Date,
): MedPlan {
    const earlier = revisionsOf(plan);
    const lastStamp = earlier.reduce(
        (latest, { updatedAt }) => Math.max(latest, Date.parse(updatedAt)),
        Date.parse(plan.updatedAt),
    );
    const content = {
        planId: plan.id,
        effectiveAt: effectiveAt.toISOString(),
        updatedAt: new Date(lastStamp + 1).toISOString(),
        changes: givenFields(changesSchema.parse(changes)),
    };
    const revision = { id: derivedId(JSON.stringify(content)), ...content };
    return {
        ...plan,
        ...revision.changes,
        updatedAt: revision.updatedAt,
        revisions: [...earlier, revision],
    };
}
