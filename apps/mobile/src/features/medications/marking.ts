import { ask } from '@/components/ui';
import { tapLightly } from '@/device/haptics';
import { currentLanguage, i18n } from '@/i18n';
import { formatDuration, formatMoment } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { deviceTimeZone } from '@/lib/timeZone';
import {
    assemblePlans,
    CORRECTABLE_DAYS,
    DAY,
    groupByInstant,
    isTooEarly,
    planAt,
    recordDose,
    unmarkedBefore,
    type Dose,
    type DoseMark,
    type MedPlan,
} from '@medication-reminder/core';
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

async function readPlans(): Promise<MedPlan[]> {
    return assemblePlans((await readRecords('plan-revisions')).rows);
}

async function namesOf(doses: readonly Dose[]): Promise<string> {
    if (doses.length > MOST_NAMED)
        return i18n.t('medications.medicines', { count: doses.length });
    const plans = await readPlans();
    return listText(
        doses.flatMap(({ planId, scheduledAt }) => {
            const plan = plans.find(({ id }) => id === planId);
            return plan
                ? medicineNameOf(planAt(plan, scheduledAt), currentLanguage())
                : [];
        }),
    );
}

/** What a mark says beyond its status and time. */
export type MarkDetails = Partial<
    Pick<Dose, 'amount' | 'unit' | 'doseText' | 'skipReason'>
>;

/** Records all or none, and says what it marked, with undo. False if it could not save. */
export async function markDoses(
    doses: readonly Dose[],
    status: DoseMark,
    actedAt = new Date(),
    details: MarkDetails = {},
): Promise<boolean> {
    const mark = nameOfMark(doses, status);
    useMarking.setState(mark);
    const saved = await saveAndTell(
        doses.map((dose) => marked({ ...dose, ...details }, status, actedAt)),
        i18n.t(`medications.marked.${status}`, { names: await namesOf(doses) }),
        () => doses.map(asItWas),
        { atTop: true },
    );
    if (useMarking.getState() === mark) useMarking.setState(null);
    if (saved) tapLightly();
    return saved;
}

/** Of each medicine, the dose before, if nobody marked it. */
async function earlierDoses(
    doses: readonly Dose[],
    now: Date,
): Promise<Dose[]> {
    const from = new Date(now.getTime() - CORRECTABLE_DAYS * DAY);
    const [plans, { rows: stays }, recorded] = await Promise.all([
        readPlans(),
        readRecords('stays'),
        readRecords('dose-events', { from, to: now }),
    ]);
    if (recorded.status !== 'ready') return [];
    return doses.flatMap((dose) => {
        const plan = plans.find(({ id }) => id === dose.planId)!;
        return unmarkedBefore(plan, dose, recorded.rows, { now, stays }) ?? [];
    });
}

/** The doses that she means: the coming ones, the earlier ones, or none. */
async function questionEarly(
    coming: readonly Dose[],
    status: DoseMark,
    now: Date,
): Promise<readonly Dose[] | undefined> {
    const earlier = status === 'taken' ? await earlierDoses(coming, now) : [];
    const wait = formatDuration(Date.parse(coming[0]!.scheduledAt) - +now);
    const lines: string[] = [i18n.t('medications.early.message', { wait })];
    for (const { at, doses } of groupByInstant(earlier))
        lines.push(
            i18n.t('doses.early.earlier', {
                doses: `${formatMoment(at, now, deviceTimeZone())} ${await namesOf(doses)}`,
            }),
        );
    const choices: { label: string; value: readonly Dose[] | undefined }[] =
        earlier.length > 0
            ? [
                  { label: i18n.t('doses.early.markEarlier'), value: earlier },
                  { label: i18n.t('doses.early.markComing'), value: coming },
              ]
            : [{ label: i18n.t(`medications.early.${status}`), value: coming }];
    return ask({
        icon: 'time',
        tone: 'warning',
        title: i18n.t('medications.early.title'),
        message: lines.join('\n\n'),
        choices: [
            ...choices,
            { label: i18n.t('common.cancel'), value: undefined },
        ],
    });
}

/** Marks doses as of now, asking first if that is far too early. */
export async function markDosesNow(
    doses: readonly Dose[],
    status: DoseMark,
    details?: MarkDetails,
): Promise<boolean> {
    const now = new Date();
    const meant = doses.some((dose) => isTooEarly(dose, now))
        ? await questionEarly(doses, status, now)
        : doses;
    return !!meant && markDoses(meant, status, new Date(), details);
}

export async function unmarkDoses(doses: readonly Dose[]): Promise<boolean> {
    return saveAndTell(
        doses.map(unmarked),
        i18n.t('medications.marked.cleared', { names: await namesOf(doses) }),
        () => doses.map(asItWas),
        { atTop: true },
    );
}
