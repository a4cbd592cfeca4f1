import { compareText } from '../common';
import {
    finalDate,
    lengthOf,
    readAmount,
    rhythmOf,
    type CourseStep,
    type MedPlan,
    type PlanFields,
} from '../doses';
import { lastDateOf } from '../doses/schedule';
import { timelineOf } from '../doses/timeline';
import { HOUR, shiftDate, toWallClock } from '../time';

/**
 * `recorded` is a plan's first day in the app, on which the medicine need not
 * have been new. `step` is the next step of a taper, and `finished` a last day.
 */
export type ChangeKind =
    | 'recorded'
    | 'changed'
    | 'step'
    | 'paused'
    | 'resumed'
    | 'stopped'
    | 'finished';

export interface MedicineChange {
    date: string;
    kind: ChangeKind;
    /** What held until then, for `changed`. */
    before?: PlanFields;
    /** What is taken from then on, for `step`. */
    step?: CourseStep;
}

interface Day {
    date: string;
    fields: PlanFields;
}

/** What held for less than this was a typo. */
const LASTING = HOUR;

/** What the plan began as, and then what held at the end of each day with an edit. */
function editedDays(plan: MedPlan): Day[] {
    const days: Day[] = [];
    for (const { from, to, fields } of timelineOf(plan)) {
        if (to - from < LASTING) continue;
        const { date } = toWallClock(new Date(from), fields.timeZone);
        const begins = days[0]?.date ?? fields.startDate;
        const isEarly = days.length <= 1 && date < begins;
        if (isEarly || (days.length > 1 && days.at(-1)!.date === date))
            days.pop();
        days.push({
            date: isEarly && fields.startDate > date ? fields.startDate : date,
            fields,
        });
    }
    return days;
}

/** The same for one prescription however it is spelt, and whatever its zone. */
function regimenOf(fields: PlanFields): string {
    const { doseText, amount, asNeeded, weekdays, everyDays, monthly } = fields;
    const dose = amount ?? readAmount(doseText)?.amount ?? null;
    const { steps, repeats } = rhythmOf({ ...fields, amount: dose });
    return JSON.stringify([
        fields.medicineId,
        fields.course ? null : (dose ?? doseText),
        steps.map(({ days, doses }) => [
            days,
            doses.map((one) => [one.time, one.amount]),
        ]),
        [repeats, asNeeded, weekdays, everyDays, monthly?.day, monthly?.every],
    ]);
}

function kindOfEdit(before: PlanFields, after: PlanFields): ChangeKind | null {
    if (after.removed) return before.removed ? null : 'stopped';
    if (!after.active) return before.active ? 'paused' : null;
    // A strength that is merely filled in is no change.
    const newStrength =
        !!before.strength &&
        !!after.strength &&
        before.strength !== after.strength;
    if (newStrength || regimenOf(before) !== regimenOf(after)) return 'changed';
    return before.removed || !before.active ? 'resumed' : null;
}

function stepsOf({ date, fields }: Day, until?: string): MedicineChange[] {
    const { course, startDate, active, removed } = fields;
    if (!course || course.repeats || !active || removed) return [];
    const last = lastDateOf(fields);
    return course.steps.flatMap((step, index) => {
        const earlier = { ...course, steps: course.steps.slice(0, index) };
        const begins = shiftDate(startDate, lengthOf(earlier));
        const holds =
            begins > date &&
            begins <= (last ?? begins) &&
            (!until || begins < until);
        return index > 0 && holds ? { date: begins, kind: 'step', step } : [];
    });
}

/** Everything that has changed, or is set to change, earliest first. */
export function medicineChanges(plan: MedPlan): MedicineChange[] {
    const days = editedDays(plan);
    const [first] = days;
    // One that was removed on its first day was entered by mistake.
    if (!first || (plan.removed && days.at(-1)!.date <= first.date)) return [];
    const changes: MedicineChange[] = [{ date: first.date, kind: 'recorded' }];
    days.forEach((day, index) => {
        const before = days[index - 1]?.fields;
        const kind = before && kindOfEdit(before, day.fields);
        if (kind === 'changed') changes.push({ date: day.date, kind, before });
        else if (kind) changes.push({ date: day.date, kind });
        changes.push(...stepsOf(day, days[index + 1]?.date));
    });
    const last = finalDate(plan);
    const stopped = plan.removed && days.at(-1)!.date;
    // Tidying away a course that has run out does not stop it a second time.
    const all: MedicineChange[] =
        last && (!stopped || last < stopped)
            ? [
                  ...changes.filter(({ date }) => date <= last),
                  { date: last, kind: 'finished' },
              ]
            : changes;
    return all.sort((a, b) => compareText(a.date, b.date));
}
