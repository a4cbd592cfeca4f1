import { useLeaveGuard } from '@/components/form';
import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    usedFields,
    type Medicine,
    type MedPlan,
    type PlanChanges,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useToday } from '../clock/ownerClock';
import { keepPhoto, removePhoto } from '../photos/photos';
import { useRecordOwner, type RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { changesOf } from './form/changes';
import { type PlanEntry } from './form/planForm';
import { blankValues } from './form/values';
import { valuesOf } from './form/valuesOf';
import { planMedicineOf } from './names';
import { allowsDuplicate, removePlan, revisionEdit } from './planActions';
import { supplyEdit, useSupplies } from './supplies';
import { usePlanForm, type PlanDraft } from './usePlanForm';
import { usePlanPreview, type PlanPreview } from './usePlanPreview';
import { usePlans } from './usePlans';
import { useSafeEdit, type StartQuestion } from './useSafeEdit';

interface PlanEditor {
    draft: PlanDraft;
    preview: PlanPreview | null;
    question: StartQuestion | null;
    /** Once it is saved, calls `then`, or else leaves the screen. */
    save: (then?: () => void) => void;
    remove: () => void;
}

export interface EditorSubject {
    /** Undefined for a new plan, which may start with `medicine` chosen. */
    plan: MedPlan | undefined;
    medicine: Medicine | undefined;
    photo: string | null;
}

export function usePlanEditor({
    plan,
    medicine,
    photo,
}: EditorSubject): PlanEditor {
    const now = useNow();
    const today = useToday();
    const { id: accountId, timeZone } = useRecordOwner();
    const { plans } = usePlans();
    const edited = useMemo(() => (plan ? [plan] : []), [plan]);
    const level = useSupplies(edited).get(plan?.id ?? '');
    const safeEdit = useSafeEdit();
    // Changes count from the plan as it was opened, so that an edit synced in
    // the meantime is not undone. One id means that saving twice adds one plan.
    const [{ id, before, opened }] = useState(() => {
        const values = plan
            ? { ...valuesOf(plan, level), photo }
            : blankValues(now, timeZone, medicine && planMedicineOf(medicine));
        return {
            id: plan?.id ?? randomUUID(),
            before: values,
            opened: plan && { plan, values },
        };
    });
    const stored = plan && opened && { plan, opened };
    const draft = usePlanForm(before, opened?.values);
    const { form, values } = draft;
    const leave = useLeaveGuard(form.formState.isDirty);
    const preview = usePlanPreview(values, stored, safeEdit);

    /** Null if the patient goes back to the form. */
    async function revisionsFor(
        changes: PlanChanges,
    ): Promise<RecordEdit[] | null> {
        if (plan) return safeEdit.editsFor(plan, changes);
        const first = { ...changes, timeZone, active: true, removed: false };
        return [revisionEdit(id, first, { id })];
    }

    /** After the plan, so that a photo which cannot be stored costs no reminder. */
    async function savePhoto(): Promise<void> {
        if (values.photo === before.photo) return;
        const key = { accountId, rowId: id };
        await (
            values.photo ? keepPhoto(key, values.photo) : removePhoto(key)
        ).catch(() =>
            showToast(i18n.t('planEditor.photo.notSaved'), { failed: true }),
        );
    }

    async function store({ fields, supply }: PlanEntry): Promise<boolean> {
        const changes = opened
            ? changesOf(opened, values, today)
            : usedFields(fields);
        const renamed = changes.medicineId ?? changes.customName;
        if (renamed && !(await allowsDuplicate(plans, { ...fields, id })))
            return false;
        const edits = await revisionsFor(changes);
        if (!edits) return false;
        const recounted =
            values.count !== before.count ||
            (supply && values.unitsPerDose !== before.unitsPerDose);
        if (recounted) edits.push(supplyEdit(id, supply));
        if (!(await saveAndTell(edits, i18n.t('common.saved')))) return false;
        await savePhoto();
        return true;
    }

    const save = (then = leave): Promise<void> =>
        form.handleSubmit(async (entry) => {
            if (await store(entry)) then();
        })();

    const remove = async (): Promise<void> => {
        if (plan && (await removePlan(plan))) leave();
    };

    return {
        draft,
        preview,
        question: safeEdit.question,
        save,
        remove,
    };
}
