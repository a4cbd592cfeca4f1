import { WhenLoaded } from '@/components/state';
import { Card, Row, Section } from '@/components/ui';
import { useVisits } from '@/features/visits/useVisits';
import { useNow } from '@/lib/useNow';
import { visitStatus } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitCard } from './VisitCard';

/** On Home. A visit just past stays until it is marked, or becomes missed. */
export function NextVisit(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const { upcoming, past, status, retry } = useVisits();
    const unmarked = past.filter(
        (visit) => visitStatus(visit, now) === 'upcoming',
    );
    const openList = (): void => navigation.navigate('Visits');
    return (
        <Section
            title={t('visits.next')}
            action={{ label: t('visits.all'), onPress: openList }}
        >
            <WhenLoaded status={status} retry={retry}>
                {[...unmarked, ...upcoming.slice(0, 1)].map((visit) => (
                    <VisitCard
                        key={visit.id}
                        visit={visit}
                        onPress={openList}
                    />
                ))}
                {upcoming.length === 0 && (
                    <Card stripe="secondary">
                        <Row
                            flush
                            icon="add"
                            tone="secondary"
                            title={t('visits.add')}
                            detail={t('visits.noneAhead')}
                            onPress={() => navigation.navigate('VisitForm')}
                        />
                    </Card>
                )}
            </WhenLoaded>
        </Section>
    );
}
