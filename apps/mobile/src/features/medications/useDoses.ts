import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    doseState,
    listDoses,
    planAt,
    type Dose,
    type DoseState,
    type InstantRange,
    type PlanFields,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecordOwner, useRecords } from '../records';
import { useMedicineName } from './names';
import { planInEffect, usePlans, type Plans } from './usePlans';
import { useStays } from './useStays';

/** A dose with what a screen says of it. */
export interface ShownDose extends Dose {
    name: string;
    state: DoseState;
    /** On a due dose whose plan was changed or stopped after it fell due. */
    caution?: string;
}

export interface Doses extends Plans {
    /** Empty until `ready`: a dose whose record has not arrived would read as missed. */
    doses: ShownDose[];
}

/** An edit never rewrites a dose that is already due, so the list must not hide the edit. */
function cautionFor(
    dose: ShownDose,
    { active, removed, doseText }: PlanFields,
    name: string,
): string | undefined {
    if (removed || !active) return i18n.t('medications.caution.stopped');
    if (name === dose.name && doseText === dose.doseText) return undefined;
    return i18n.t('medications.caution.changed', {
        to: name === dose.name ? doseText : `${name} · ${doseText}`,
    });
}

/** The record owner's doses, of one plan or of all, kept up with the clock. */
export function useDoses(range: InstantRange, planId?: string): Doses {
    const now = useNow();
    const nameOf = useMedicineName();
    const { lastSyncAt, allSyncedAt } = useRecordOwner();
    const { plans, ...planLoad } = usePlans();
    const { rows, ...doseLoad } = useRecords('dose-events', range);
    const { stays, ...stayLoad } = useStays();
    const loads = [planLoad, stayLoad, doseLoad];
    const { status } =
        loads.find((load) => load.status !== 'ready') ?? doseLoad;
    const [from, to] = [range.from.getTime(), range.to.getTime()];

    const doses = useMemo(() => {
        if (status !== 'ready') return [];
        const chosen = plans.filter(({ id }) => !planId || id === planId);
        const byId = new Map(chosen.map((plan) => [plan.id, plan]));
        const span = { from: new Date(from), to: new Date(to), now, stays };
        return listDoses(chosen, rows, span).map((dose): ShownDose => {
            const plan = byId.get(dose.planId)!;
            const name = nameOf(planAt(plan, dose.scheduledAt));
            const shown = {
                ...dose,
                name,
                state: doseState(dose, now, lastSyncAt, allSyncedAt),
            };
            if (shown.state !== 'overdue') return shown;
            const current = planInEffect(plan, now);
            return {
                ...shown,
                caution: cautionFor(shown, current, nameOf(current)),
            };
        });
    }, [
        status,
        plans,
        planId,
        rows,
        stays,
        from,
        to,
        now,
        nameOf,
        lastSyncAt,
        allSyncedAt,
    ]);

    const retry = (): void => loads.forEach((load) => load.retry());
    return { doses, plans, status, retry };
}
