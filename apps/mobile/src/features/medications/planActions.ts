import { confirm } from '@/components/ui';
import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    duplicatePlan,
    moveTo,
    resumesAt,
    startOfDate,
    type Dose,
    type MedPlan,
    type PlanChanges,
    type PlanRevision,
    type WallClock,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { allowsPause, askHowToResume } from './courseQuestions';
import { medicineNameOf, type PlanMedicine } from './names';

const nameOf = (medicine: PlanMedicine): string =>
    medicineNameOf(medicine, currentLanguage());

/** A plan's first revision takes the plan's own id. */
export function revisionEdit(
    planId: string,
    changes: PlanChanges,
    {
        id = randomUUID(),
        effectiveAt = new Date(),
        move,
    }: { id?: string; effectiveAt?: Date; move?: PlanRevision['move'] } = {},
): RecordEdit {
    return {
        table: 'plan-revisions',
        row: {
            id,
            planId,
            changes,
            effectiveAt: effectiveAt.toISOString(),
            ...(move && { move }),
        },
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
            destructive: true,
        })
    );
}

/** In use, paused, or paused until a date. */
type Use = boolean | Date;

function currentUse(plan: MedPlan): Use {
    return resumesAt(plan, new Date()) ?? plan.active;
}

/** Undo reaches back to the same instant, so no dose is lost in between. */
function switchPlan(
    plan: MedPlan,
    use: Use,
    told: string,
    changes: PlanChanges = {},
): Promise<boolean> {
    const now = new Date();
    const setTo = (wanted: Use, also: PlanChanges): RecordEdit[] => [
        revisionEdit(
            plan.id,
            { ...also, active: wanted === true },
            { effectiveAt: now },
        ),
        ...(wanted instanceof Date
            ? [revisionEdit(plan.id, { active: true }, { effectiveAt: wanted })]
            : []),
    ];
    const before = currentUse(plan);
    const undone = changes.startDate ? { startDate: plan.startDate } : {};
    return saveAndTell(setTo(use, changes), told, () => setTo(before, undone));
}

/** With a date, its doses come back by themselves from that day on. */
export async function pausePlan(
    plan: MedPlan,
    resumeOn?: string,
): Promise<boolean> {
    const name = nameOf(plan);
    if (!resumeOn)
        return switchPlan(
            plan,
            false,
            i18n.t('medications.plan.wasPaused', { name }),
        );
    const until = startOfDate(resumeOn, plan.timeZone);
    const told = i18n.t('doses.paused.dated', {
        name,
        day: formatDate(resumeOn),
    });
    return (
        (await allowsPause(plan, name, until)) && switchPlan(plan, until, told)
    );
}

export async function pauseOrResume(
    plan: MedPlan,
    plans: readonly MedPlan[],
): Promise<boolean> {
    const name = nameOf(plan);
    if (currentUse(plan) === true)
        return (await allowsPause(plan, name)) && pausePlan(plan);
    const changes =
        (await allowsDuplicate(plans, plan)) &&
        (await askHowToResume(plan, name));
    const told = i18n.t('medications.plan.wasResumed', { name });
    return !!changes && switchPlan(plan, true, told, changes);
}

/** Moves one missed dose to a day of its `moveChoiceOf`. */
export function moveDose(
    plan: MedPlan,
    dose: Dose,
    to: WallClock,
): Promise<boolean> {
    const edits = (move: PlanRevision['move']): RecordEdit[] => [
        revisionEdit(plan.id, {}, { move }),
    ];
    const move = moveTo(plan, dose, to);
    return saveAndTell(
        edits(move),
        i18n.t('doses.move.done', {
            name: nameOf(plan),
            when: `${formatDate(to.date)} ${to.time}`,
        }),
        () => edits({ ...move, to: dose.scheduledAt }),
    );
}

export async function removePlan(plan: MedPlan): Promise<boolean> {
    const agreed = await confirm({
        title: i18n.t('medications.editor.removeTitle', { name: nameOf(plan) }),
        message: i18n.t('medications.editor.removeMessage'),
        confirmLabel: i18n.t('medications.editor.removeConfirm'),
        destructive: true,
    });
    const effectiveAt = new Date();
    const setTo = (removed: boolean): RecordEdit[] => [
        revisionEdit(plan.id, { removed }, { effectiveAt }),
    ];
    const told = i18n.t('medications.plan.wasRemoved', { name: nameOf(plan) });
    return agreed && saveAndTell(setTo(true), told, () => setTo(false));
}
