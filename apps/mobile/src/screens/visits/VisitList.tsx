import { EmptyNote, MessageCard, WhenLoaded } from '@/components/state';
import { Button, Section, Stack } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useVisits } from '@/features/visits/useVisits';
import { useKeptState } from '@/lib/keptState';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitCard } from './VisitCard';

const PAGE = 10;

/** The record owner's visits. It sits inside a scrolling screen. */
export function VisitList(): ReactNode {
    const { t } = useTranslation();
    const { readOnly } = useRecordOwner();
    const { rows, upcoming, past, ...load } = useVisits();
    const [shown, setShown] = useKeptState('past visits', PAGE);
    return (
        <WhenLoaded {...load}>
            {rows.length === 0 ? (
                <MessageCard
                    icon="calendar"
                    tone="secondary"
                    title={t('visits.empty.title')}
                    message={readOnly ? undefined : t('visits.empty.message')}
                />
            ) : (
                <Stack>
                    <Section title={t('visits.upcoming')}>
                        {upcoming.length === 0 && (
                            <EmptyNote message={t('visits.noneAhead')} />
                        )}
                        {upcoming.map((visit) => (
                            <VisitCard key={visit.id} visit={visit} />
                        ))}
                    </Section>
                    {past.length > 0 && (
                        <Section title={t('visits.past')}>
                            {past.slice(0, shown).map((visit) => (
                                <VisitCard key={visit.id} visit={visit} />
                            ))}
                            {past.length > shown && (
                                <Button
                                    variant="outline"
                                    label={t('visits.showMore')}
                                    onPress={() => setShown(shown + PAGE)}
                                />
                            )}
                        </Section>
                    )}
                </Stack>
            )}
        </WhenLoaded>
    );
}
