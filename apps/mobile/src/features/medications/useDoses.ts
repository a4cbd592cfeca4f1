import { useNow } from '@/lib/useNow';
import {
    doseState,
    listDoses,
    planAt,
    type Dose,
    type DoseState,
    type InstantRange,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecordOwner, useRecords } from '../records';
import { useMedicineName } from './names';
import { usePlans, type Plans } from './usePlans';

/** A dose with what a screen says of it. */
export interface ShownDose extends Dose {
    name: string;
    state: DoseState;
}

export interface Doses extends Plans {
    /** Empty until `ready`: a dose whose record has not arrived would read as missed. */
    doses: ShownDose[];
}

/** The record owner's doses, of one plan or of all, kept up with the clock. */
export function useDoses(range: InstantRange, planId?: string): Doses {
    const now = useNow();
    const nameOf = useMedicineName();
    const { lastSyncAt } = useRecordOwner();
    const { plans, ...planLoad } = usePlans();
    const { rows, ...doseLoad } = useRecords('dose-events', range);
    const { status } = planLoad.status === 'ready' ? doseLoad : planLoad;
    const [from, to] = [range.from.getTime(), range.to.getTime()];

    const doses = useMemo(() => {
        if (status !== 'ready') return [];
        const chosen = plans.filter(({ id }) => !planId || id === planId);
        const byId = new Map(chosen.map((plan) => [plan.id, plan]));
        const span = { from: new Date(from), to: new Date(to), now };
        return listDoses(chosen, rows, span).map((dose) => ({
            ...dose,
            name: nameOf(planAt(byId.get(dose.planId)!, dose.scheduledAt)),
            state: doseState(dose, now, lastSyncAt),
        }));
    }, [status, plans, planId, rows, from, to, now, nameOf, lastSyncAt]);

    const retry = (): void => {
        planLoad.retry();
        doseLoad.retry();
    };
    return { doses, plans, status, retry };
}
