import { useNow } from '@/lib/useNow';
import {
    finalDate,
    listDoses,
    nextDoses,
    rangeOfDates,
    shiftDate,
    toWallClock,
    type Dose,
    type MedPlan,
    type UnusualGap,
} from '@medication-reminder/core';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner } from '../records';
import { daysOfDoses, runsOf, type RunOfDays } from './days';
import { changesOf, type Opened } from './form/changes';
import { previewPlan } from './form/planForm';
import type { PlanValues } from './form/values';
import type { SafeEdit } from './useSafeEdit';
import { useStays } from './useStays';

const PREVIEWED_DAYS = 14;

export interface PlanPreview {
    /** None while she is in hospital. */
    next: Dose | undefined;
    /** Two weeks from the day of the next dose, held or not, or up to the plan's end. */
    runs: RunOfDays[];
    lastDate: string | null;
    gap: UnusualGap | null;
}

/** What saving `values` would give. Null while the schedule is incomplete, or has no times. */
export function usePlanPreview(
    values: PlanValues,
    stored: { plan: MedPlan; opened: Opened } | undefined,
    { recorded, outcomeOf }: SafeEdit,
): PlanPreview | null {
    const now = useNow();
    const today = useToday();
    const { timeZone } = useRecordOwner();
    const { stays } = useStays();
    const draft = previewPlan(values, now, stored?.plan.timeZone ?? timeZone);
    if (!draft || draft.asNeeded) return null;
    const outcome =
        stored &&
        outcomeOf(stored.plan, changesOf(stored.opened, values, today));
    const plan = outcome?.plan ?? draft;
    const [next] = nextDoses([plan], recorded, { now, stays, count: 1 });
    const planned = next ?? nextDoses([plan], recorded, { now, count: 1 })[0];
    const lastDate = finalDate(plan);
    const gap = outcome?.gap ?? null;
    if (!planned) return { next, runs: [], lastDate, gap };

    const first = toWallClock(planned.scheduledAt, timeZone).date;
    const { to } = rangeOfDates(
        first,
        shiftDate(first, PREVIEWED_DAYS - 1),
        timeZone,
    );
    const doses = listDoses([plan], recorded, { from: now, to, now });
    const days = daysOfDoses(doses, first, PREVIEWED_DAYS, timeZone).filter(
        (day) => day.doses.length > 0 || !lastDate || day.date <= lastDate,
    );
    return {
        next,
        runs: runsOf(days),
        lastDate,
        gap,
    };
}
