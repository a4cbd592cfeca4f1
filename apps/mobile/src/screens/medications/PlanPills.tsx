import { Inline, Pill } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { formatDate } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    finalDate,
    isInUse,
    planState,
    type MedPlan,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Whatever is out of the ordinary about a plan today. */
export function PlanPills({
    plan,
    low,
}: {
    plan: MedPlan;
    low: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const today = useToday();
    const state = planState(plan, now);
    const lastDate = finalDate(plan);
    const dated = (
        key: 'notStarted' | 'until' | 'ended',
        date: string,
    ): ReactNode => (
        <Pill
            key={key}
            label={t(`medications.plan.${key}`, {
                date: formatDate(
                    date,
                    date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full',
                ),
            })}
        />
    );
    const pills = [
        state === 'paused' && (
            <Pill
                key="paused"
                tone="warning"
                icon="pause"
                label={t('medications.plan.paused')}
            />
        ),
        state === 'notStarted' && dated('notStarted', plan.startDate),
        lastDate && dated(state === 'ended' ? 'ended' : 'until', lastDate),
        low && isInUse(plan, now) && (
            <Pill
                key="low"
                tone="warning"
                icon="alert-circle"
                label={t('medications.supply.low')}
            />
        ),
    ].filter(Boolean);
    return (
        pills.length > 0 && (
            <Inline wrap gap="xs">
                {pills}
            </Inline>
        )
    );
}
