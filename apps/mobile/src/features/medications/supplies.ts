import { formatDay } from '@/i18n/dates';
import { sharedMemo } from '@/lib/sharedMemo';
import { useNow } from '@/lib/useNow';
import {
    CORRECTABLE_DAYS,
    countAsOf,
    DAY,
    gatherBy,
    likelyLeft,
    supplyMarksFrom,
    supplyStatus,
    toWallClock,
    type MedPlan,
    type Supply,
    type SupplyStatus,
} from '@medication-reminder/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDaysAround, useToday } from '../clock/ownerClock';
import { useRecordOwner, useRecords, type RecordEdit } from '../records';
import { amountText } from './amountWords';
import { useStays } from './useStays';

export interface SupplyLevel
    extends Supply, SupplyStatus, Pick<MedPlan, 'unit'> {
    likelyLeft: number;
}
export type SupplyCount = Pick<Supply, 'count' | 'unitsPerDose'>;

export interface PlanCount {
    plan: MedPlan;
    supply: Supply;
}

/** The plans' counts, of which the `outdated` no longer tell what is left. */
export function useCounts(
    plans: readonly MedPlan[],
): Record<'current' | 'outdated', PlanCount[]> {
    const now = useNow();
    const { rows } = useRecords('supplies');
    const { stays } = useStays();
    return useMemo(() => {
        const current: PlanCount[] = [];
        const outdated: PlanCount[] = [];
        for (const row of rows) {
            const plan = plans.find(({ id }) => id === row.id);
            if (!plan || plan.removed) continue;
            const supply = countAsOf(plan, row, supplyMarksFrom(now), stays);
            if (supply === 'outdated') outdated.push({ plan, supply: row });
            else if (supply !== 'usedUp') current.push({ plan, supply });
        }
        return { current, outdated };
    }, [rows, plans, now, stays]);
}

const levels = sharedMemo<SupplyLevel>();

function levelOf(
    ...subject: Required<Parameters<typeof supplyStatus>>
): SupplyLevel {
    const [plan, supply, recorded, now, stays] = subject;
    return levels(plan, [supply, now, ...stays, ...recorded], () => {
        const status = { ...supply, ...supplyStatus(...subject) };
        return {
            ...status,
            likelyLeft: likelyLeft(plan, status, recorded, now, stays),
            unit: plan.unit,
        };
    });
}

/** What is left, by plan id. Empty until the doses since the counts are loaded. */
export function useSupplies(
    plans: readonly MedPlan[],
): Map<string, SupplyLevel> {
    const now = useNow();
    const { stays } = useStays();
    const counts = useCounts(plans).current;
    const near = useDaysAround(0, 1);
    const earliest = Math.min(
        near.from.getTime(),
        ...counts.map(({ supply }) => Date.parse(supply.countedAt)),
    );
    const { rows: recorded, status } = useRecords('dose-events', {
        from: new Date(earliest - CORRECTABLE_DAYS * DAY),
        to: near.to,
    });
    const latest = useMemo(
        () => ({ counts: status === 'ready' ? counts : [], recorded }),
        [counts, recorded, status],
    );
    // The forecast runs through months of doses, so a mark's tick is drawn first.
    const known = useDeferredValue(latest);
    return useMemo(() => {
        const byPlan = gatherBy(known.recorded, ({ planId }) => planId);
        return new Map(
            known.counts.map(({ plan, supply }) => [
                plan.id,
                levelOf(plan, supply, byPlan.get(plan.id) ?? [], now, stays),
            ]),
        );
    }, [known, now, stays]);
}

/** Counts the supply as of now. Null stops counting it. */
export function supplyEdit(
    id: string,
    counted: SupplyCount | null,
): RecordEdit {
    const countedAt = new Date().toISOString();
    return counted
        ? { table: 'supplies', row: { id, countedAt, ...counted } }
        : { table: 'supplies', row: { id }, deleted: true };
}

/** Gives a function that words a level as "6 tablets left · runs out Sat, Mar 13". */
export function useSupplyText(): (level: SupplyLevel) => string {
    const { t } = useTranslation();
    const today = useToday();
    const { timeZone } = useRecordOwner();
    return ({ left, likelyLeft, runsOutAt, unit }) => {
        if (left === 0) return t('medications.supply.none');
        const date = runsOutAt && toWallClock(runsOutAt, timeZone).date;
        const day = date && formatDay(date, today);
        // Only unmarked doses used it up, so she may still have some.
        if (date && date < today && likelyLeft < left)
            return t('medications.supply.ranOut', { day });
        const amount = t(
            likelyLeft < left
                ? 'medications.supply.about'
                : 'medications.supply.left',
            { left: amountText(likelyLeft, unit) },
        );
        return day ? t('medications.supply.runsOut', { amount, day }) : amount;
    };
}
