import { i18n } from '@/i18n';
import {
    blanksOf,
    changedFields,
    hasSameStrength,
    newPlanFields,
    renewalChanges,
    UNSET_PLAN_FIELDS,
    usedFields,
    verdictOn,
    type Draft,
    type Lasting,
    type MedPlan,
    type Pairing,
    type PlanChanges,
    type PlanFields,
    type Verdict,
} from '@medication-reminder/core';
import { amountText, type SupplyCount } from '../medications';
import type { PlanEntry } from '../medications/form/planForm';
import type { Stock } from './useStock';

/** What the patient has said about one drug. */
export interface Answers {
    skipped?: boolean;
    /** Of another brand: it takes her plan's place, or is taken beside it. */
    brand?: 'replace' | 'both';
    /** The code was unclear, and the bag says what her plan says. */
    unchanged?: boolean;
    /** As she filled it in from the bag. */
    entry?: PlanEntry;
}

/** One drug of a scanned prescription, and what confirming would do about it. */
export interface Line {
    draft: Draft;
    /** Her plan for it, if she has one. */
    plan: MedPlan | null;
    planId: string;
    /** `added`: this very paper has been scanned before. */
    verdict: Verdict | 'added' | 'skipped';
    question: 'brand' | 'compare' | 'blanks' | null;
    /** Her plans that hold the same ingredient and would go on beside it. */
    overlaps: MedPlan[];
    /** All the fields of a new plan, or those of hers that change. */
    changes: PlanChanges;
    /** The plan as it would be. */
    fields: PlanFields;
    /** Null leaves the supply as it is. */
    supply: SupplyCount | null;
    /** What each pick-up adds. */
    total: number | null;
}

export interface LineSetting {
    lasting: Lasting;
    /** The medicines were collected just now, so all of each total is there. */
    stocked: boolean;
    today: string;
    timeZone: string;
    /** The plans that an earlier scan of this paper made or restocked. */
    added: string[];
    restocked: Stock['restocked'];
}

interface LineSource {
    pairing: Pairing;
    /** The draft before it was fitted to a plan. */
    alone: Draft;
    newId: string;
    answers: Answers;
}

const EYES = ['OD', 'OS', 'OU'] as const;

function proposal(
    draft: Draft,
    plan: MedPlan | null,
    renames: boolean,
    { lasting, today, timeZone }: LineSetting,
): PlanChanges {
    const { amount, unit } = draft.fields;
    const doseText = amount === null ? '' : amountText(amount, unit);
    if (plan)
        return renewalChanges({
            draft,
            plan,
            renames,
            doseText,
            lasting,
            today,
        });
    const eye = EYES.find((route) => route === draft.item.route);
    const instructions = eye && i18n.t(`scan.eyes.${eye}`);
    return {
        ...newPlanFields(draft, doseText, lasting),
        instructions,
        timeZone,
    };
}

function questionOn(
    { pairing, answers }: LineSource,
    draft: Draft,
    verdict: Line['verdict'],
): Line['question'] {
    if (verdict === 'added' || verdict === 'skipped') return null;
    if (pairing.otherBrand && !answers.brand) return 'brand';
    if (verdict === 'unclear') return 'compare';
    return verdict === 'new' && !answers.entry && blanksOf(draft).length > 0
        ? 'blanks'
        : null;
}

function verdictAfter(
    { skipped, entry, unchanged }: Answers,
    draft: Draft,
    plan: MedPlan | null,
    added: string[],
): Line['verdict'] {
    if (plan && added.includes(plan.id)) return 'added';
    if (skipped) return 'skipped';
    if (plan && entry) return 'changed';
    const verdict = verdictOn(draft, plan);
    return verdict === 'unclear' && unchanged ? 'same' : verdict;
}

export function lineOf(source: LineSource, setting: LineSetting): Line {
    const { pairing, alone, newId, answers } = source;
    const { brand, entry } = answers;
    const plan = brand === 'both' ? null : pairing.plan;
    const draft = plan ? pairing.draft : alone;
    const verdict = verdictAfter(answers, draft, plan, setting.added);

    const proposed = proposal(draft, plan, brand === 'replace', setting);
    const wanted = { ...proposed, ...entry?.fields };
    const changes = plan ? changedFields(plan, wanted) : usedFields(wanted);
    const fields = { ...(plan ?? UNSET_PLAN_FIELDS), ...changes } as PlanFields;

    // Tablets of another brand or strength are not added to those she has left.
    const continues = plan && !brand && hasSameStrength(draft, plan);
    const stockOf = (total: number): SupplyCount =>
        continues
            ? setting.restocked(plan.id, total)
            : { count: total, unitsPerDose: fields.amount ?? 1 };
    const collected =
        setting.stocked && draft.total ? stockOf(draft.total) : null;
    return {
        draft,
        plan,
        planId: plan?.id ?? newId,
        verdict,
        question: questionOn(source, draft, verdict),
        overlaps: [
            ...pairing.overlaps,
            ...(pairing.plan && !plan ? [pairing.plan] : []),
        ],
        changes,
        fields,
        supply: entry ? entry.supply : collected,
        total:
            draft.total ??
            ((!plan && setting.stocked && entry?.supply?.count) || null),
    };
}

export const isKept = ({ verdict }: Line): boolean =>
    verdict !== 'added' && verdict !== 'skipped';
