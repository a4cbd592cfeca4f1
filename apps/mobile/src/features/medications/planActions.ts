import { confirm } from '@/components/ui';
import { currentLanguage, i18n } from '@/i18n';
import {
    duplicatePlan,
    type MedPlan,
    type PlanChanges,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { medicineNameOf, type PlanMedicine } from './names';

const nameOf = (medicine: PlanMedicine): string =>
    medicineNameOf(medicine, currentLanguage());

/** A plan's first revision takes the plan's own id. */
export function revisionEdit(
    planId: string,
    changes: PlanChanges,
    { id = randomUUID(), effectiveAt = new Date() } = {},
): RecordEdit {
    return {
        table: 'plan-revisions',
        row: { id, planId, changes, effectiveAt: effectiveAt.toISOString() },
    };
}

/** True unless another plan has this medicine and the patient backs out. */
export async function allowsDuplicate(
    plans: readonly MedPlan[],
    candidate: PlanMedicine & { id?: string },
): Promise<boolean> {
    const other = duplicatePlan(plans, candidate, new Date());
    return (
        !other ||
        confirm({
            icon: 'copy',
            tone: 'warning',
            title: i18n.t('medications.editor.duplicateTitle'),
            message: i18n.t('medications.editor.duplicate', {
                name: nameOf(other),
            }),
            confirmLabel: i18n.t('medications.editor.duplicateConfirm'),
        })
    );
}

/** Undo reaches back to the same instant, so no dose is lost in between. */
function switchPlan(
    plan: MedPlan,
    field: 'active' | 'removed',
    told: 'wasPaused' | 'wasResumed' | 'wasRemoved',
): Promise<boolean> {
    const effectiveAt = new Date();
    const setTo = (value: boolean): RecordEdit[] => [
        revisionEdit(plan.id, { [field]: value }, { effectiveAt }),
    ];
    return saveAndTell(
        setTo(!plan[field]),
        i18n.t(`medications.plan.${told}`, { name: nameOf(plan) }),
        () => setTo(plan[field]),
    );
}

export async function pauseOrResume(
    plan: MedPlan,
    plans: readonly MedPlan[],
): Promise<void> {
    if (plan.active || (await allowsDuplicate(plans, plan)))
        await switchPlan(
            plan,
            'active',
            plan.active ? 'wasPaused' : 'wasResumed',
        );
}

export async function removePlan(plan: MedPlan): Promise<boolean> {
    const agreed = await confirm({
        title: i18n.t('medications.editor.removeTitle', { name: nameOf(plan) }),
        message: i18n.t('medications.editor.removeMessage'),
        confirmLabel: i18n.t('medications.editor.removeConfirm'),
        destructive: true,
    });
    return agreed && switchPlan(plan, 'removed', 'wasRemoved');
}
