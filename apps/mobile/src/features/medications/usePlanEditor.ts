import { useLeaveGuard } from '@/components/form';
import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    changedFields,
    nextDoses,
    type Dose,
    type Medicine,
    type MedPlan,
    type PlanChanges,
    type UnusualGap,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
    useForm,
    useWatch,
    type Control,
    type UseFormReturn,
} from 'react-hook-form';
import { useRecordOwner, type RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { planMedicineOf } from './names';
import { allowsDuplicate, removePlan, revisionEdit } from './planActions';
import {
    blankValues,
    planFormSchema,
    previewPlan,
    valuesOf,
    type PlanEntry,
    type PlanValues,
} from './planForm';
import { supplyEdit, useSupplies } from './supplies';
import { usePlans } from './usePlans';
import { useSafeEdit, type StartQuestion } from './useSafeEdit';

const PREVIEWED_DOSES = 4;

export type PlanForm = UseFormReturn<PlanValues, unknown, PlanEntry>;
export type PlanControl = Control<PlanValues, unknown, PlanEntry>;

export interface PlanPreview {
    doses: Dose[];
    gap: UnusualGap | null;
}

interface PlanEditor {
    form: PlanForm;
    /** Null while the schedule is incomplete, or has no times. */
    preview: PlanPreview | null;
    question: StartQuestion | null;
    save: () => void;
    remove: () => void;
}

/** The editor of `plan`, or of a new one, which may start with `medicine` chosen. */
export function usePlanEditor(
    plan: MedPlan | undefined,
    medicine?: Medicine,
): PlanEditor {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { plans } = usePlans();
    const level = useSupplies(plans).get(plan?.id ?? '');
    const { recorded, outcomeOf, editsFor, question } = useSafeEdit();
    // Changes count from the plan as it was opened, so that an edit synced in
    // the meantime is not undone. One id means that saving twice adds one plan.
    const [opened] = useState(() => ({
        plan,
        id: plan?.id ?? randomUUID(),
        values: plan
            ? valuesOf(plan, level)
            : blankValues(now, timeZone, medicine && planMedicineOf(medicine)),
    }));
    const form = useForm({
        resolver: zodResolver(planFormSchema),
        defaultValues: opened.values,
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const values = useWatch({ control: form.control }) as PlanValues;

    const changesIn = (fields: PlanChanges): PlanChanges =>
        opened.plan ? changedFields(opened.plan, fields) : fields;

    function preview(): PlanPreview | null {
        const draft = previewPlan(values, now, plan?.timeZone ?? timeZone);
        if (!draft || draft.asNeeded) return null;
        const changes = plan && changesIn({ ...draft, active: undefined });
        const outcome = changes && outcomeOf(plan, changes);
        const span = { now, count: PREVIEWED_DOSES };
        return {
            doses: nextDoses([outcome?.plan ?? draft], recorded, span),
            gap: outcome?.gap ?? null,
        };
    }

    /** Null if the patient goes back to the form. */
    async function revisionsFor(
        changes: PlanChanges,
    ): Promise<RecordEdit[] | null> {
        if (plan) return editsFor(plan, changes);
        const { id } = opened;
        const first = { ...changes, timeZone, active: true, removed: false };
        return [revisionEdit(id, first, { id })];
    }

    const save = form.handleSubmit(async ({ fields, supply }) => {
        const { id, values: before } = opened;
        const changes = changesIn(fields);
        const renamed = changes.medicineId ?? changes.customName;
        if (renamed && !(await allowsDuplicate(plans, { ...fields, id })))
            return;
        const edits = await revisionsFor(changes);
        if (!edits) return;
        const recounted =
            values.count !== before.count ||
            (supply && values.unitsPerDose !== before.unitsPerDose);
        if (recounted) edits.push(supplyEdit(id, supply));
        if (await saveAndTell(edits, i18n.t('common.saved'))) leave();
    });

    const remove = async (): Promise<void> => {
        if (plan && (await removePlan(plan))) leave();
    };

    return { form, preview: preview(), question, save, remove };
}
