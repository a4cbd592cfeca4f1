import { formatDay } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    CORRECTABLE_DAYS,
    DAY,
    likelyLeft,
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

/** An older count says little, and would have years of doses loaded. */
const COUNT_LASTS = 366 * DAY;

export interface SupplyLevel
    extends Supply, SupplyStatus, Pick<MedPlan, 'unit'> {
    likelyLeft: number;
}
export type SupplyCount = Pick<Supply, 'count' | 'unitsPerDose'>;

/** What is left, by plan id. Empty until the doses since the counts are loaded. */
export function useSupplies(
    plans: readonly MedPlan[],
): Map<string, SupplyLevel> {
    const now = useNow();
    const { rows } = useRecords('supplies');
    const { stays } = useStays();
    const counts = useMemo(
        () =>
            rows.flatMap((supply) => {
                const plan = plans.find(({ id }) => id === supply.id);
                const age = now.getTime() - Date.parse(supply.countedAt);
                return plan && !plan.removed && age < COUNT_LASTS
                    ? { plan, supply }
                    : [];
            }),
        [rows, plans, now],
    );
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
    return useMemo(
        () =>
            new Map(
                known.counts.map(({ plan, supply }) => {
                    const status = {
                        ...supply,
                        ...supplyStatus(
                            plan,
                            supply,
                            known.recorded,
                            now,
                            stays,
                        ),
                    };
                    return [
                        plan.id,
                        {
                            ...status,
                            likelyLeft: likelyLeft(
                                plan,
                                status,
                                known.recorded,
                                now,
                                stays,
                            ),
                            unit: plan.unit,
                        },
                    ];
                }),
            ),
        [known, now, stays],
    );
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
