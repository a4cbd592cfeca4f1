import { gatherBy } from '../common';
import {
    adherenceOf,
    isRecorded,
    planAt,
    planState,
    type Adherence,
    type Dose,
    type LastSync,
    type MedPlan,
    type PlanFields,
    type PlanState,
} from '../doses';
import type { DateSpan } from '../vitals';
import {
    asNeededDays,
    totalOf,
    type AsNeededDay,
    type AsNeededTotal,
} from './asNeededDays';
import { medicineChanges, type MedicineChange } from './medicineChanges';

/** What became of one medicine over a report's days. */
export interface MedicineStory {
    id: string;
    /** As they hold now. */
    fields: PlanFields;
    state: PlanState;
    /** From the report's first day on, so some may lie ahead. */
    changes: MedicineChange[];
    adherence: Adherence;
    /** Left to the ward during a stay. */
    held: number;
    /** Null for a medicine that is only ever taken on schedule. */
    asNeeded: (AsNeededTotal & { days: AsNeededDay[] }) | null;
}

interface StoryCircumstances {
    span: DateSpan;
    now: Date;
    timeZone: string;
    lastSyncAt?: LastSync;
}

const isOver = ({ state }: MedicineStory): boolean =>
    state === 'ended' || state === 'removed';

/** Present medicines, then those that ended within the span. `doses` are the span's. */
export function medicineStories(
    plans: readonly MedPlan[],
    doses: readonly Dose[],
    { span, now, timeZone, lastSyncAt }: StoryCircumstances,
): MedicineStory[] {
    const dosesOf = gatherBy(doses, ({ planId }) => planId);
    return plans
        .flatMap((plan) => {
            const own = dosesOf.get(plan.id) ?? [];
            const fields = planAt(plan, now);
            const taken = own.filter(
                ({ asNeeded, status }) => asNeeded && status === 'taken',
            );
            const story: MedicineStory = {
                id: plan.id,
                fields,
                state: planState(plan, now),
                changes: medicineChanges(plan).filter(
                    ({ date }) => date >= span.first,
                ),
                adherence: adherenceOf(own, lastSyncAt),
                held: own.filter(({ status }) => status === 'held').length,
                asNeeded:
                    fields.asNeeded || taken.length > 0
                        ? {
                              ...totalOf(taken),
                              days: asNeededDays(plan, taken, timeZone),
                          }
                        : null,
            };
            const leftTrace = story.changes.length > 0 || own.some(isRecorded);
            return !isOver(story) || leftTrace ? story : [];
        })
        .sort((a, b) => Number(isOver(a)) - Number(isOver(b)));
}
