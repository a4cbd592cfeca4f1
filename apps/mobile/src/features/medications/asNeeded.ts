import { ask, confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDuration, formatMoment } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import { useNow } from '@/lib/useNow';
import {
    asNeededDose,
    asNeededUse,
    isQuickRepeat,
    lastTakenAt,
    MINUTE,
    planState,
    type AsNeededUse,
    type MedPlan,
    type RecordedDose,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { callEmergency, emergencyChoice } from '../hotline/emergency';
import { untilAnswered } from '../vitals/danger';
import { amountText } from './amountWords';
import { markDoses } from './marking';
import { planInEffect, usePlans } from './usePlans';

/** Those in use, each with the fields that are in effect. */
export function useAsNeededPlans(): MedPlan[] {
    const now = useNow();
    return usePlans().plans.flatMap((plan) => {
        const fields = planInEffect(plan, now);
        return fields.asNeeded && planState(plan, now) === 'active'
            ? { ...plan, ...fields }
            : [];
    });
}

/** "2 of at most 3 tablets in 15 minutes" */
export function countText({ used, limit }: AsNeededUse, plan: MedPlan): string {
    return i18n.t('doses.asNeeded.count', {
        used: used,
        limit: amountText(limit.amount, plan.unit),
        duration: formatDuration(limit.minutes * MINUTE),
    });
}

async function answerLimit(use: AsNeededUse, plan: MedPlan): Promise<void> {
    const advise = (): Promise<'call' | 'close' | undefined> =>
        ask({
            icon: 'warning',
            tone: 'danger',
            title: i18n.t('doses.medical.limitTitle'),
            message: [countText(use, plan), i18n.t('doses.medical.limit')].join(
                '\n\n',
            ),
            choices: [
                emergencyChoice(),
                { label: i18n.t('common.ok'), value: 'close' },
            ],
        });
    const answer = await untilAnswered(advise);
    if (answer === 'call') await callEmergency();
}

/** Records a dose whatever the limit, and then says if the limit is reached. */
export async function takeAsNeeded(
    plan: MedPlan,
    recorded: readonly RecordedDose[],
): Promise<void> {
    const last = lastTakenAt(plan.id, recorded);
    const agreed =
        !isQuickRepeat(last, new Date(), plan) ||
        (await confirm({
            title: i18n.t('medications.asNeeded.again'),
            message: i18n.t('doses.lastTaken', {
                when: formatMoment(last!, new Date(), deviceTimeZone()),
            }),
            confirmLabel: i18n.t('medications.asNeeded.againConfirm'),
        }));
    if (!agreed) return;
    const now = new Date();
    const dose = asNeededDose(plan, randomUUID(), now);
    // She has taken it even if the save fails.
    await markDoses([dose], 'taken', now);
    const use = asNeededUse(
        plan,
        [...recorded, { ...dose, status: 'taken' }],
        now,
    );
    if (use?.reached) await answerLimit(use, plan);
}
