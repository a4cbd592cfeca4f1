import { LIMITS } from '../common';
import { EVERY_WEEKDAY, type MedicineForm, type PlanFields } from '../doses';
import { fieldsOfDrug, isPill, type Drug, type DrugFields } from '../drugs';
import { shiftDate, type WallClock } from '../time';
import { dosesIn, mealIn, readFrequency, type Frequency } from './frequency';
import type { PrescribedItem } from './read';
import { PRESCRIPTION_LIMITS } from './schemas';
import { shiftHours, type UsualTimes } from './usualTimes';

export type DraftFields = DrugFields &
    Pick<
        PlanFields,
        | 'amount'
        | 'meal'
        | 'asNeeded'
        | 'times'
        | 'weekdays'
        | 'everyDays'
        | 'monthly'
        | 'startDate'
    >;

/** One drug of a prescription, for the patient to check. What is not certain is blank. */
export interface Draft {
    item: PrescribedItem;
    frequency: Frequency | null;
    fields: DraftFields;
    /** What one pick-up holds, in the unit of the dose. */
    total: number | null;
}

export type Blank = 'name' | 'amount' | 'times' | 'weekdays';

export interface DraftSetting {
    days: number;
    usual: UsualTimes;
    now: WallClock;
}

const UNKNOWN_DRUG: DrugFields = {
    medicineId: null,
    medicineName: null,
    customName: null,
    strength: null,
    form: null,
    unit: null,
    drug: null,
};

const FORM_BY_ROUTE = new Map<string, MedicineForm>([
    ['SL', 'sublingual'],
    ['SC', 'injection'],
    ['INHL', 'inhaler'],
    ['OD', 'eyeDrops'],
    ['OS', 'eyeDrops'],
    ['OU', 'eyeDrops'],
    ['EXT', 'cream'],
    ['TOPI', 'cream'],
    ['SKIN', 'cream'],
]);

function medicineOf({ route }: PrescribedItem, drug?: Drug): DrugFields {
    const fields = drug ? fieldsOfDrug(drug) : UNKNOWN_DRUG;
    const byRoute = FORM_BY_ROUTE.get(route) ?? null;
    // The table calls many a tablet for under the tongue simply a tablet.
    const routeKnowsBetter =
        fields.form === 'tablet' && byRoute === 'sublingual';
    return {
        ...fields,
        form: routeKnowsBetter ? byRoute : (fields.form ?? byRoute),
    };
}

function timesOf(
    { parts, everyHours }: Frequency,
    meal: PlanFields['meal'],
    usual: UsualTimes,
): string[] {
    const side = meal === 'before' ? 'before' : 'after';
    if (!everyHours) return parts.map((part) => usual[part][side]).sort();
    // Counted from bedtime, the night's gap is as long as it can be.
    const anchor = usual[everyHours < 12 ? 'bedtime' : 'morning'][side];
    return Array.from({ length: 24 / everyHours }, (_, index) =>
        shiftHours(anchor, index * everyHours),
    ).sort();
}

/** Hospitals write other doses in packs, millilitres or milligrams, each its own way. */
function checkedAmount(
    { amount, total }: PrescribedItem,
    frequency: Frequency | null,
    days: number,
): number | null {
    if (!amount || !total || !frequency || amount > LIMITS.amount) return null;
    return Math.abs(amount * dosesIn(frequency, days) - total) < 1e-6
        ? amount
        : null;
}

export function draftOf(
    item: PrescribedItem,
    drug: Drug | undefined,
    { days, usual, now }: DraftSetting,
): Draft {
    const medicine = medicineOf(item, drug);
    const pill = isPill(medicine.unit);
    const frequency = readFrequency(item.frequency);
    const meal = mealIn(item.frequency, item.route);
    const times = frequency ? timesOf(frequency, meal, usual) : [];
    const {
        everyDays = 1,
        everyMonths,
        weekly,
        asNeeded = false,
    } = frequency ?? {};
    // Started today, a rare medicine whose time has passed would wait a whole round.
    const waits =
        (everyDays > 1 || everyMonths) &&
        times.every((time) => time <= now.time);
    const startDate = shiftDate(now.date, waits ? 1 : 0);
    const isCount =
        pill && item.total && item.total <= PRESCRIPTION_LIMITS.total;
    return {
        item,
        frequency,
        total: isCount ? item.total : null,
        fields: {
            ...medicine,
            amount: pill ? checkedAmount(item, frequency, days) : null,
            meal,
            asNeeded,
            times,
            weekdays: weekly?.days ?? EVERY_WEEKDAY,
            everyDays,
            monthly: everyMonths
                ? { day: Number(startDate.slice(-2)), every: everyMonths }
                : null,
            startDate,
        },
    };
}

/** What she must still fill in from the bag. */
export function blanksOf({ fields }: Draft): Blank[] {
    const isBlank: Record<Blank, boolean> = {
        name: !fields.customName && !fields.medicineId,
        amount: fields.amount === null,
        times: !fields.asNeeded && fields.times.length === 0,
        weekdays: !fields.asNeeded && fields.weekdays.length === 0,
    };
    return (Object.keys(isBlank) as Blank[]).filter((blank) => isBlank[blank]);
}
