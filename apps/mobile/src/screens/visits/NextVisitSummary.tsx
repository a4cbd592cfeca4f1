import { WhenLoaded } from '@/components/state';
import { Row, Text } from '@/components/ui';
import { useVisits } from '@/features/visits/useVisits';
import { useVisitTime } from '@/features/visits/useVisitTime';
import { placeText } from '@/features/visits/visitForm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The next visit alone. It sits inside a viewer's card. */
export function NextVisitSummary(): ReactNode {
    const { t } = useTranslation();
    const visitTime = useVisitTime();
    const { upcoming, status, retry } = useVisits();
    const [next] = upcoming;
    return (
        <WhenLoaded brief status={status} retry={retry}>
            {next ? (
                <Row
                    flush
                    icon="calendar"
                    tone="secondary"
                    title={visitTime(next)}
                    detail={placeText(next)}
                />
            ) : (
                <Text color="textSecondary">{t('visits.noneAhead')}</Text>
            )}
        </WhenLoaded>
    );
}
