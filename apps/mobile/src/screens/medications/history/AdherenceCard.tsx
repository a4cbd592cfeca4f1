import { WhenLoaded } from '@/components/state';
import {
    Card,
    Inline,
    Pill,
    ProgressBar,
    Section,
    Segments,
    Text,
} from '@/components/ui';
import { useDaysAround } from '@/features/clock/ownerClock';
import { useDoses } from '@/features/medications';
import { stateTally } from '@/features/medications/tally';
import { useRecordOwner } from '@/features/records';
import { useKeptState } from '@/lib/keptState';
import { adherenceOf } from '@medication-reminder/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATE_LOOKS } from '../doses/stateLooks';

const PERIODS = [7, 30, 90];
const COUNTED = ['taken', 'skipped', 'missed'] as const;

export function AdherenceCard({
    planId,
}: {
    planId: string | undefined;
}): ReactNode {
    const { t } = useTranslation();
    const [days, setDays] = useKeptState('adherence days', 7);
    const { doses, status, retry } = useDoses(useDaysAround(days - 1), planId);
    const { percent, unheard, ...counts } = adherenceOf(
        doses,
        useRecordOwner().allSyncedAt,
    );
    const title = t('medications.history.adherence');
    return (
        <Section title={title}>
            <Segments
                deferred
                label={t('medications.history.period')}
                options={PERIODS.map((value) => ({
                    value,
                    label: t('medications.history.days', { days: value }),
                }))}
                value={days}
                onChange={setDays}
            />
            <WhenLoaded status={status} retry={retry}>
                <Card>
                    <Text variant="number">
                        {percent === null ? '–' : `${percent}%`}
                    </Text>
                    {percent === null ? (
                        unheard === 0 && (
                            <Text color="textSecondary">
                                {t('medications.history.nothingDue')}
                            </Text>
                        )
                    ) : (
                        <>
                            <ProgressBar label={title} share={percent / 100} />
                            <Inline wrap gap="sm">
                                {COUNTED.map((state) => (
                                    <Pill
                                        key={state}
                                        {...STATE_LOOKS[state]}
                                        {...(counts[state] === 0 && {
                                            tone: 'neutral',
                                        })}
                                        label={stateTally(
                                            state,
                                            counts[state],
                                            'doses',
                                        )}
                                    />
                                ))}
                            </Inline>
                        </>
                    )}
                    {unheard > 0 && (
                        <Text color="textSecondary">
                            {t('family.unheard', { count: unheard })}
                        </Text>
                    )}
                </Card>
            </WhenLoaded>
        </Section>
    );
}
