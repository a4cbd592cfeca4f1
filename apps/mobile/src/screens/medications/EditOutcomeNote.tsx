import { Notice, Text } from '@/components/ui';
import { useMomentText, useToday } from '@/features/clock/ownerClock';
import { useStays } from '@/features/medications';
import { formatDay, formatDuration } from '@/i18n/dates';
import type { Dose, UnusualDay, UnusualGap } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Gives a function that says when the next dose is, or why there is none. */
export function useNextDoseText(): (dose?: Dose | null) => string {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { current } = useStays();
    return (dose) =>
        dose
            ? t('medications.nextDose', { when: momentText(dose.scheduledAt) })
            : t(current ? 'stays.held' : 'medications.noNextDose');
}

export function NextDose({ dose }: { dose?: Dose | null }): ReactNode {
    return <Text variant="rowTitle">{useNextDoseText()(dose)}</Text>;
}

function useGapText(): (gap: UnusualGap) => string {
    const { t } = useTranslation();
    const momentText = useMomentText();
    return ({ kind, doseAt, milliseconds }) =>
        t(`medications.gap.${kind}`, {
            when: momentText(doseAt),
            gap: formatDuration(milliseconds),
        });
}

export function GapWarning({ gap }: { gap: UnusualGap }): ReactNode {
    return <Notice tone="warning" message={useGapText()(gap)} />;
}

interface Props {
    /** Left out inside a card that already names the medicine. */
    name?: string;
    outcome: { gap: UnusualGap | null; day: UnusualDay | null };
}

/** What is unusual about a medicine's doses after an edit, if anything is. */
export function EditOutcomeNote({
    name,
    outcome: { gap, day },
}: Props): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const gapText = useGapText();
    if (!gap && !day) return null;
    const lines = [
        day &&
            t('edits.dayCount', {
                day: formatDay(day.date, today),
                count: day.count,
                usual: day.usual,
            }),
        gap && gapText(gap),
    ];
    return (
        <Notice
            tone={gap?.kind === 'short' ? 'danger' : 'warning'}
            title={name}
            message={lines.filter(Boolean).join('\n')}
        />
    );
}
