import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    asPlannedAt,
    doseState,
    listDoses,
    medicineOf,
    planAt,
    rangeOfMarks,
    stayAt,
    verbOf,
    type Dose,
    type DoseState,
    type DoseVerb,
    type InstantRange,
    type MedPlan,
    type PlanFields,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useRecordOwner, useRecords } from '../records';
import { changeText } from './doseText';
import { useMedicineName } from './names';
import { freshNow, usePlans, type Plans } from './usePlans';
import { useStays } from './useStays';

/** A dose with what a screen says of it. */
export interface ShownDose extends Dose {
    name: string;
    state: DoseState;
    medicine: PlanFields;
    verb: DoseVerb;
    /** On a dose whose plan was changed or stopped while it was due. */
    caution?: string;
    /** On an open dose that would follow the last one unusually soon. */
    lastTakenAt?: string;
}

export interface Doses extends Plans {
    /** Empty until `ready`: a dose whose record has not arrived would read as missed. */
    doses: ShownDose[];
}

type Described = Pick<ShownDose, 'medicine' | 'caution'> & Dose;

/** A due dose follows an edit at once, and says so. */
function whileDue(plan: MedPlan, listed: Dose, now: Date): Described {
    const was = planAt(plan, listed.scheduledAt);
    const medicine = planAt(plan, now);
    if (medicine.removed || !medicine.active)
        return { ...listed, medicine: was, status: 'held' };
    const first = asPlannedAt(plan, listed, new Date(listed.scheduledAt));
    const dose = asPlannedAt(plan, listed, now);
    const caution = changeText([was, first], [medicine, dose]);
    return { ...dose, medicine, caution };
}

/** The record owner's doses, of one plan or of all, kept up with the clock. */
export function useDoses(range: InstantRange, planId?: string): Doses {
    const now = useNow();
    const nameOf = useMedicineName();
    const { lastSyncAt, allSyncedAt } = useRecordOwner();
    const { plans, ...planLoad } = usePlans();
    const { rows, ...doseLoad } = useRecords(
        'dose-events',
        rangeOfMarks(plans, range),
    );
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
        const verbs = new Map<PlanFields, DoseVerb>();
        return listDoses(chosen, rows, span).map((listed): ShownDose => {
            const plan = byId.get(listed.planId)!;
            const dose: Described =
                doseState(listed, now) === 'overdue'
                    ? whileDue(plan, listed, freshNow(now))
                    : { ...listed, medicine: medicineOf(plan, listed, now) };
            if (
                dose.status === 'held' &&
                !stayAt(stays, Date.parse(dose.scheduledAt))
            )
                dose.caution = i18n.t('doses.medical.stopped');
            const verb = verbs.get(dose.medicine) ?? verbOf(dose.medicine);
            verbs.set(dose.medicine, verb);
            return {
                ...dose,
                name: nameOf(dose.medicine),
                verb,
                state: doseState(dose, now, lastSyncAt, allSyncedAt),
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
