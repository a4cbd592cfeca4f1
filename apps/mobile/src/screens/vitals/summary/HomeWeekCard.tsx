import { WhenLoaded } from '@/components/state';
import { Button, Card, Section, Text } from '@/components/ui';
import { keepHomeWeek } from '@/features/measuring/actions';
import { useMeasuringPlans } from '@/features/measuring/useMeasuring';
import { useRecordOwner } from '@/features/records';
import { useHomeWeekFrom, useHomeWeeks } from '@/features/vitals/useHomeWeeks';
import { RECENT_DAYS } from '@/features/vitals/useReadings';
import { leadingWeek, type HomeWeek } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeWeeksSheet } from './HomeWeeksSheet';
import { HomeWeekMeans, HomeWeekSittings } from './HomeWeekView';

/** Its dates are its own, whichever days the table shows. */
export function HomeWeekCard(): ReactNode {
    const { t } = useTranslation();
    const { weeks, ...load } = useHomeWeeks(RECENT_DAYS);
    const [chosen, setChosen] = useState<string>();
    const [choosing, setChoosing] = useState(false);
    const leading = leadingWeek(weeks);
    return (
        <Section title={t('vitals.homeWeek.title')}>
            <Card>
                {chosen ? (
                    <ChosenWeek first={chosen} />
                ) : (
                    <WhenLoaded brief {...load}>
                        {leading && <Week week={leading} />}
                    </WhenLoaded>
                )}
                <Text variant="detail">{t('vitals.medical.homeWeek')}</Text>
                <StartButton />
                <Button
                    variant="outline"
                    label={t('vitals.homeWeek.others')}
                    onPress={() => setChoosing(true)}
                />
            </Card>
            {choosing && (
                <HomeWeeksSheet
                    first={chosen ?? leading?.first}
                    onChoose={setChosen}
                    onClose={() => setChoosing(false)}
                />
            )}
        </Section>
    );
}

function Week({ week }: { week: HomeWeek }): ReactNode {
    return (
        <>
            <HomeWeekMeans week={week} />
            <HomeWeekSittings week={week} />
        </>
    );
}

function ChosenWeek({ first }: { first: string }): ReactNode {
    const { t } = useTranslation();
    const { readOnly } = useRecordOwner();
    const { week, ...load } = useHomeWeekFrom(first);
    return (
        <WhenLoaded brief {...load}>
            <Week week={week} />
            {!readOnly && !week.started && week.done > 0 && (
                <Button
                    variant="tinted"
                    label={t('vitals.homeWeek.keep')}
                    onPress={() => keepHomeWeek(first)}
                />
            )}
        </WhenLoaded>
    );
}

function StartButton(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { readOnly } = useRecordOwner();
    const { rows: plans } = useMeasuringPlans();
    if (readOnly || plans.some(({ kind }) => kind === 'homeWeek')) return null;
    return (
        <Button
            variant="tinted"
            icon="alarm"
            label={t('vitals.homeWeek.start')}
            onPress={() =>
                navigation.navigate('MeasuringPlan', { kind: 'homeWeek' })
            }
        />
    );
}
