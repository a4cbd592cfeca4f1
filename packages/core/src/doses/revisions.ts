import { compareText, FIRST_FORMAT, gatherBy, isUnderstood } from '../common';
import { derivedId } from './ids';
import {
    EVERY_WEEKDAY,
    OPTIONAL_PLAN_FIELDS,
    planFieldsSchema,
    REQUIRED_PLAN_FIELDS,
    UNSET_PLAN_FIELDS,
    type MedPlan,
    type PlanFields,
    type PlanRevision,
} from './schemas';

export type PlanChanges = Partial<PlanFields>;

const FIELDS = planFieldsSchema.keyof().options;
const changesSchema = planFieldsSchema.partial();

/** A choice that only a newer app knows reads as not given. */
const CHOICES = ['unit', 'form', 'meal', 'look'] as const;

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
function givenFields(source: PlanChanges): PlanChanges {
    return Object.fromEntries(
        FIELDS.filter((field) => source[field] !== undefined).map((field) => [
            field,
            source[field],
        ]),
    );
}

/**
 * What a revision does to its plan. An app that knows no amounts rewrites the
 * dose's text alone, and the amount that went with the old text then lapses.
 */
function effectOf({ changes }: Pick<PlanRevision, 'changes'>): PlanChanges {
    const given = givenFields(changes);
    for (const field of CHOICES)
        if (
            given[field] &&
            !changesSchema.shape[field].safeParse(given[field]).success
        )
            given[field] = null;
    return 'doseText' in given ? { amount: null, ...given } : given;
}

/** A new plan stores only those of the optional fields that it uses. */
export function usedFields(source: PlanChanges): PlanChanges {
    const fields = givenFields(source);
    for (const field of OPTIONAL_PLAN_FIELDS)
        if (fields[field] === null) delete fields[field];
    return fields;
}

/** The row that stores a new plan. */
export function firstRevision(plan: MedPlan): PlanRevision {
    return (
        plan.revisions.find(({ id }) => id === plan.id) ?? {
            id: plan.id,
            planId: plan.id,
            effectiveAt: plan.createdAt,
            updatedAt: plan.updatedAt,
            changes: usedFields(plan),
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

/** Enough to name a plan whose first revision a newer app spelt otherwise. */
function blankFields({ effectiveAt }: PlanRevision): PlanFields {
    return {
        ...UNSET_PLAN_FIELDS,
        medicineId: null,
        medicineName: null,
        customName: null,
        doseText: '',
        asNeeded: false,
        times: [],
        weekdays: EVERY_WEEKDAY,
        everyDays: 1,
        startDate: effectiveAt.slice(0, 10),
        endDate: null,
        timeZone: 'UTC',
        active: true,
        removed: false,
    };
}

/** Of a revision beyond this code, only what has never changed its meaning. */
function readable(revision: PlanRevision): PlanChanges {
    if (isUnderstood(revision)) return effectOf(revision);
    const { medicineId, medicineName, customName, timeZone, removed } =
        revision.changes;
    return givenFields({
        medicineId,
        medicineName,
        customName,
        timeZone,
        removed,
    });
}

/** The plan's fields before its first revision, and what each revision does. */
export function historyOf(plan: MedPlan): {
    blank: PlanFields;
    steps: { effectiveAt: string; changes: PlanChanges }[];
} {
    return {
        blank: blankFields(firstRevision(plan)),
        steps: revisionsOf(plan).map((revision) => ({
            effectiveAt: revision.effectiveAt,
            changes: readable(revision),
        })),
    };
}

function assemblePlan(revisions: PlanRevision[]): MedPlan[] {
    const [first] = revisions.sort(byWriting);
    if (!first || first.id !== first.planId) return [];
    const isComplete = REQUIRED_PLAN_FIELDS.every(
        (field) => first.changes[field] !== undefined,
    );
    if (!isComplete && isUnderstood(first)) return [];
    const plan: MedPlan = {
        ...blankFields(first),
        id: first.id,
        createdAt: first.effectiveAt,
        updatedAt: first.updatedAt,
        revisions,
    };
    for (const revision of revisions) {
        const { updatedAt, needs = FIRST_FORMAT } = revision;
        Object.assign(plan, readable(revision));
        if (updatedAt > plan.updatedAt) plan.updatedAt = updatedAt;
        if (needs > (plan.needs ?? FIRST_FORMAT)) plan.needs = needs;
    }
    return [plan];
}

export function byCreation(a: MedPlan, b: MedPlan): number {
    return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/**
 * Oldest plan first, removed ones included, since their history still shows.
 * A plan whose first revision has not arrived is left out.
 */
export function assemblePlans(revisions: readonly PlanRevision[]): MedPlan[] {
    const byPlan = gatherBy(revisions, ({ planId }) => planId);
    return [...byPlan.values()].flatMap(assemblePlan).sort(byCreation);
}

/** Those of `fields` that differ from the plan as last written. */
export function changedFields(plan: MedPlan, fields: PlanChanges): PlanChanges {
    const wanted = changesSchema.parse(fields);
    const current = changesSchema.parse(plan);
    const changes = { ...wanted };
    for (const field of FIELDS)
        if (JSON.stringify(wanted[field]) === JSON.stringify(current[field]))
            delete changes[field];
    // A new text would otherwise make the amount lapse.
    if (changes.doseText !== undefined && wanted.amount)
        changes.amount = wanted.amount;
    return givenFields(changes);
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
        ...effectOf(revision),
        updatedAt: revision.updatedAt,
        revisions: [...earlier, revision],
    };
}
