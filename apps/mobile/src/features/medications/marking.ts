import { confirm } from '@/components/ui';
import { tapLightly } from '@/device/haptics';
import { currentLanguage, i18n } from '@/i18n';
import { formatDuration } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    asNeededDose,
    assemblePlans,
    isTooEarly,
    planAt,
    recordDose,
    type Dose,
    type DoseMark,
    type MedPlan,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { readRecords, type RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { medicineNameOf } from './names';

const MOST_NAMED = 3;

/** The mark that is being stored. */
const useMarking = create<string | null>(() => null);

function nameOfMark(doses: readonly Dose[], status: DoseMark): string {
    return [status, ...doses.map(({ id }) => id)].join();
}

export function useIsMarking(
    doses: readonly Dose[],
    status: DoseMark,
): boolean {
    return useMarking((mark) => mark === nameOfMark(doses, status));
}

function marked(dose: Dose, status: DoseMark, at: Date): RecordEdit {
    // An as-needed dose has no time but the one at which it was taken.
    const scheduledAt = dose.asNeeded ? at.toISOString() : dose.scheduledAt;
    const row = recordDose({ ...dose, scheduledAt }, status, at);
    return { table: 'dose-events', row };
}

function unmarked({ id }: Pick<Dose, 'id'>): RecordEdit {
    return { table: 'dose-events', row: { id }, deleted: true };
}

function asItWas(dose: Dose): RecordEdit {
    const { status, actedAt } = dose;
    return actedAt && (status === 'taken' || status === 'skipped')
        ? marked(dose, status, new Date(actedAt))
        : unmarked(dose);
}

async function namesOf(doses: readonly Dose[]): Promise<string> {
    if (doses.length > MOST_NAMED)
        return i18n.t('medications.medicines', { count: doses.length });
    const plans = assemblePlans((await readRecords('plan-revisions')).rows);
    return listText(
        doses.flatMap(({ planId, scheduledAt }) => {
            const plan = plans.find(({ id }) => id === planId);
            return plan
                ? medicineNameOf(planAt(plan, scheduledAt), currentLanguage())
                : [];
        }),
    );
}

/** Records all or none, and says what it marked, with undo. False if it could not save. */
export async function markDoses(
    doses: readonly Dose[],
    status: DoseMark,
    actedAt = new Date(),
): Promise<boolean> {
    const mark = nameOfMark(doses, status);
    useMarking.setState(mark);
    const saved = await saveAndTell(
        doses.map((dose) => marked(dose, status, actedAt)),
        i18n.t(`medications.marked.${status}`, { names: await namesOf(doses) }),
        () => doses.map(asItWas),
        { atTop: true },
    );
    if (useMarking.getState() === mark) useMarking.setState(null);
    if (saved) tapLightly();
    return saved;
}

/** Marks doses of one instant as of now, asking first if that is far too early. */
export async function markDosesNow(
    doses: readonly Dose[],
    status: DoseMark,
): Promise<boolean> {
    const now = new Date();
    const early = doses.find((dose) => isTooEarly(dose, now));
    const agreed =
        !early ||
        (await confirm({
            icon: 'time',
            tone: 'warning',
            title: i18n.t('medications.early.title'),
            message: i18n.t('medications.early.message', {
                wait: formatDuration(
                    Date.parse(early.scheduledAt) - now.getTime(),
                ),
            }),
            confirmLabel: i18n.t(`medications.early.${status}`),
        }));
    return agreed && markDoses(doses, status);
}

export async function unmarkDoses(doses: readonly Dose[]): Promise<boolean> {
    return saveAndTell(
        doses.map(unmarked),
        i18n.t('medications.marked.cleared', { names: await namesOf(doses) }),
        () => doses.map(asItWas),
        { atTop: true },
    );
}

export async function takeAsNeeded(plan: MedPlan): Promise<void> {
    await markDoses([asNeededDose(plan, randomUUID(), new Date())], 'taken');
}
