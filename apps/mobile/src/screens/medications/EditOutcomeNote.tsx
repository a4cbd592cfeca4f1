import { Notice, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { formatDuration } from '@/i18n/dates';
import type { Tone } from '@/styles/tokens';
import type { Dose, EditOutcome, UnusualGap } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NextDose({ dose }: { dose?: Dose | null }): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    return (
        <Text variant="rowTitle">
            {dose
                ? t('medications.nextDose', {
                      when: momentText(dose.scheduledAt),
                  })
                : t('medications.noNextDose')}
        </Text>
    );
}

export function GapWarning({
    gap,
    tone = 'warning',
}: {
    gap: UnusualGap;
    tone?: Tone;
}): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    return (
        <Notice
            tone={tone}
            message={t(`medications.gap.${gap.kind}`, {
                when: momentText(gap.doseAt),
                gap: formatDuration(gap.milliseconds),
            })}
        />
    );
}

interface Props {
    outcome: Pick<EditOutcome, 'nextDose' | 'gap'>;
}

/** The next dose after an edit, on this device's clock, and any unusual gap. */
export function EditOutcomeNote({
    outcome: { nextDose, gap },
}: Props): ReactNode {
    return (
        <>
            <NextDose dose={nextDose} />
            {gap && <GapWarning gap={gap} />}
        </>
    );
}
