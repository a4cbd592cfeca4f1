import { foldText } from '../common';
import {
    isInUse,
    planState,
    readAmount,
    type MedPlan,
    type PlanState,
} from '../doses';
import { ingredientNames } from '../drugs';
import { blanksOf, type Draft, type DraftFields } from './drafts';
import { dayPartOf } from './usualTimes';

export interface Pairing {
    /** Beside a plan it takes over her own times and days, where the code leaves them open. */
    draft: Draft;
    plan: MedPlan | null;
    /** The plan is for the same ingredients under another name. */
    otherBrand: boolean;
    /** Her other plans that hold one of its ingredients. */
    overlaps: MedPlan[];
}

/** `unclear`: the code says too little to tell whether it is the same. */
export type Verdict = 'new' | 'same' | 'changed' | 'unclear';

export interface Comparison {
    pairings: Pairing[];
    /** Perhaps from another doctor, so never stopped unasked. */
    unlisted: MedPlan[];
}

type Medicine = Pick<DraftFields, 'medicineName' | 'customName' | 'drug'>;

const COMPARED: PlanState[] = ['active', 'notStarted', 'paused'];

/** The second character and the last three vary with the pack, not the product. */
const licenceOf = (code: string): string => code[0] + code.slice(2, 7);

/** `脈優錠5mg Amlodipine` holds 脈優 and amlodipine. */
function wordsOf({ medicineName, customName }: Medicine): string[] {
    return [medicineName?.name, medicineName?.nameZh, customName]
        .join(' ')
        .normalize('NFKC')
        .toLowerCase()
        .split(/[^a-z一-鿿]+|[膜糖]衣|錠|膠囊/);
}

function mentions(plan: MedPlan, name: string): boolean {
    const words = wordsOf(plan);
    const wanted = wordsOf({
        customName: name,
        medicineName: null,
        drug: null,
    }).filter(Boolean);
    return wanted.length > 0 && wanted.every((word) => words.includes(word));
}

const ingredientsOf = ({ drug }: Medicine): string[] =>
    ingredientNames(drug?.ingredients ?? '');

/** A plan that was typed has no ingredients, but is often named after one. */
function holds(plan: MedPlan, ingredient: string): boolean {
    return plan.drug
        ? ingredientsOf(plan).includes(ingredient)
        : mentions(plan, ingredient);
}

function hasSameIngredients({ fields }: Draft, plan: MedPlan): boolean {
    const wanted = ingredientsOf(fields);
    return (
        wanted.length > 0 &&
        wanted.every((ingredient) => holds(plan, ingredient)) &&
        (!plan.drug || ingredientsOf(plan).length === wanted.length)
    );
}

function isSameProduct({ item }: Draft, { drug }: MedPlan): boolean {
    return (
        !!drug &&
        (drug.code === item.code ||
            (drug.code.length === 10 &&
                licenceOf(drug.code) === licenceOf(item.code)))
    );
}

function hasSameName(draft: Draft, plan: MedPlan): boolean {
    const { medicineName } = draft.fields;
    return (
        !!medicineName &&
        (!plan.drug || hasSameIngredients(draft, plan)) &&
        (mentions(plan, medicineName.name) ||
            mentions(plan, medicineName.nameZh))
    );
}

function fitted(draft: Draft, plan: MedPlan): Draft {
    const { fields, frequency } = draft;
    const partsOf = (times: string[]): string => times.map(dayPartOf).join();
    const mealMoved = !!fields.meal && !!plan.meal && fields.meal !== plan.meal;
    const keepsTimes =
        plan.times.length === fields.times.length &&
        !mealMoved &&
        (!frequency?.named || partsOf(plan.times) === partsOf(fields.times));
    const keepsDays =
        frequency?.weekly?.days.length === 0 &&
        frequency.weekly.count === plan.weekdays.length;
    const keepsRound =
        fields.everyDays === plan.everyDays &&
        fields.monthly?.every === plan.monthly?.every;
    const { medicineId, medicineName, customName, strength, form, drug } = plan;
    // Offline, or missing from the table, it is still known by its code.
    const known = !fields.customName && {
        medicineId,
        medicineName,
        customName,
        strength,
        form,
        drug,
    };
    return {
        ...draft,
        fields: {
            ...fields,
            ...known,
            unit: fields.unit ?? plan.unit,
            meal: fields.meal ?? plan.meal,
            ...(keepsTimes && { times: plan.times }),
            ...(keepsDays && { weekdays: plan.weekdays }),
            ...(keepsRound &&
                !plan.course && {
                    startDate: plan.startDate,
                    monthly: plan.monthly,
                }),
        },
    };
}

/** Unless both are known and differ. `5毫克` is `5 mg`. */
export function hasSameStrength({ fields }: Draft, plan: MedPlan): boolean {
    const figures = (text: string): string | undefined =>
        foldText(text)
            .match(/\d*\.?\d+/g)
            ?.map(Number)
            .join();
    const hers =
        plan.strength ??
        /[\d.]+(?=\s*(?:mg|毫克))/i.exec(plan.customName ?? '')?.[0];
    return (
        !fields.strength || !hers || figures(fields.strength) === figures(hers)
    );
}

export function verdictOn(draft: Draft, plan: MedPlan | null): Verdict {
    if (!plan) return 'new';
    if (blanksOf(draft).length > 0) return 'unclear';
    const { fields } = draft;
    const amount = plan.amount ?? readAmount(plan.doseText)?.amount;
    const isSame =
        plan.active &&
        !plan.course &&
        amount === fields.amount &&
        hasSameStrength(draft, plan) &&
        (plan.meal ?? fields.meal) === fields.meal &&
        (
            ['asNeeded', 'times', 'weekdays', 'everyDays', 'monthly'] as const
        ).every(
            (field) =>
                JSON.stringify(plan[field]) === JSON.stringify(fields[field]),
        );
    return isSame ? 'same' : 'changed';
}

/** Closest first. One medicine may fill two lines, and each then finds its own plan. */
const MATCHES = [isSameProduct, hasSameName, hasSameIngredients].flatMap(
    (matches) => [
        (draft: Draft, plan: MedPlan): boolean =>
            matches(draft, plan) &&
            verdictOn(fitted(draft, plan), plan) === 'same',
        matches,
    ],
);

export function comparePrescription(
    drafts: readonly Draft[],
    plans: readonly MedPlan[],
    now: Date,
): Comparison {
    // A paused plan is matched only after those in use.
    const current = plans
        .filter((plan) => COMPARED.includes(planState(plan, now)))
        .sort((a, b) => Number(b.active) - Number(a.active));
    const free = new Set(current);
    const paired = new Map<Draft, MedPlan>();
    for (const matches of MATCHES)
        for (const draft of drafts.filter((each) => !paired.has(each))) {
            const plan = [...free].find((each) => matches(draft, each));
            if (!plan) continue;
            paired.set(draft, plan);
            free.delete(plan);
        }

    const inUse = current.filter((plan) => isInUse(plan, now));
    const unlisted = inUse.filter((plan) => free.has(plan));
    const pairings = drafts.map((draft): Pairing => {
        const plan = paired.get(draft) ?? null;
        return {
            draft: plan ? fitted(draft, plan) : draft,
            plan,
            otherBrand:
                !!plan &&
                !isSameProduct(draft, plan) &&
                !hasSameName(draft, plan),
            // Two that she takes already, and that one doctor lists again, are no news.
            overlaps: (plan ? unlisted : inUse).filter((other) =>
                ingredientsOf(draft.fields).some((name) => holds(other, name)),
            ),
        };
    });
    return { pairings, unlisted };
}
