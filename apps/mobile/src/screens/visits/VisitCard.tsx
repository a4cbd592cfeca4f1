import {
    Button,
    Card,
    Inline,
    Pill,
    Row,
    Text,
    type IconName,
} from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { markAttended } from '@/features/visits/actions';
import { useVisitTime } from '@/features/visits/useVisitTime';
import { placeText } from '@/features/visits/visitForm';
import { useNow } from '@/lib/useNow';
import type { Tone } from '@/styles/tokens';
import {
    daysBetween,
    toWallClock,
    visitReminderAt,
    visitState,
    type Visit,
    type VisitState,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VisitSummaryButton } from '../vitals/report/SummaryButton';
import { SaveToCalendar } from './SaveToCalendar';

const LOOKS: Record<VisitState, { tone: Tone; icon: IconName }> = {
    upcoming: { tone: 'secondary', icon: 'calendar' },
    unconfirmed: { tone: 'warning', icon: 'help-circle' },
    noWord: { tone: 'info', icon: 'help-circle' },
    attended: { tone: 'success', icon: 'checkmark-circle' },
    missed: { tone: 'danger', icon: 'close-circle' },
};

interface Props {
    visit: Visit;
    /** In place of opening the form. */
    onPress?: () => void;
}

export function VisitCard({ visit, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const visitTime = useVisitTime();
    const { readOnly, allSyncedAt } = useRecordOwner();
    const state = visitState(visit, useNow(), allSyncedAt);
    const { tone, icon } = LOOKS[state];
    const edit = (): void =>
        navigation.navigate('VisitForm', { visitId: visit.id });
    return (
        <Card stripe={tone} aria-label={visit.hospital}>
            <Row
                flush
                icon="calendar"
                tone={tone}
                title={visitTime(visit)}
                detail={placeText(visit)}
                onPress={readOnly ? undefined : (onPress ?? edit)}
            />
            {!!visit.notes && <Text>{visit.notes}</Text>}
            {state === 'upcoming' ? (
                <Countdown visit={visit} />
            ) : (
                <Inline wrap style={{ justifyContent: 'space-between' }}>
                    <Pill
                        tone={tone}
                        icon={icon}
                        label={t(`visits.state.${state}`)}
                    />
                    {!readOnly && state !== 'attended' && (
                        <Button
                            compact
                            variant="tinted"
                            icon="checkmark"
                            label={t('visits.attend')}
                            onPress={() => markAttended(visit, true)}
                        />
                    )}
                </Inline>
            )}
            {readOnly && state === 'upcoming' && (
                <SaveToCalendar visit={visit} />
            )}
            <VisitSummaryButton visit={visit} />
        </Card>
    );
}

function Countdown({ visit }: Pick<Props, 'visit'>): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const { readOnly, timeZone } = useRecordOwner();
    const dateOf = (at: Date | string): string =>
        toWallClock(at, visit.timeZone ?? timeZone).date;
    const days = daysBetween(dateOf(now), dateOf(visit.at));
    // Today and tomorrow are named in the title.
    const farOff = days > 1;
    const willRing = !readOnly && visitReminderAt(visit) > now;
    if (!farOff && !willRing) return null;
    return (
        <Inline wrap gap="sm">
            {farOff && (
                <Pill tone="secondary" label={t('visits.inDays', { days })} />
            )}
            {willRing && (
                <Pill
                    icon="notifications"
                    label={t(`visits.leads.${visit.leadMinutes}`)}
                />
            )}
        </Inline>
    );
}
