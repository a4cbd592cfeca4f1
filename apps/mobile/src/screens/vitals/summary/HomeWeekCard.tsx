import {
    Card,
    Figure,
    Figures,
    Icon,
    Inline,
    Section,
    Stack,
    Text,
} from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import {
    formatVital,
    HOME_WEEK,
    homeWeekOf,
    type HomeWeek,
    type VitalsRow,
    type VitalType,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** For no reading in a sitting, one, and both. */
const SITTING_ICONS = [
    'ellipse-outline',
    'contrast',
    'checkmark-circle',
] as const;
const PERIOD_ICONS = {
    morning: 'sunny-outline',
    evening: 'moon-outline',
} as const;

interface Props {
    type: VitalType;
    rows: VitalsRow[];
}

export function HomeWeekCard({ type, rows }: Props): ReactNode {
    const { t } = useTranslation();
    const { days, done, needed, means } = homeWeekOf(rows);
    return (
        <Section title={t('vitals.homeWeek.title')}>
            <Card>
                <Text variant="rowTitle">
                    {t('vitals.homeWeek.progress', { done, needed })}
                </Text>
                <Sittings days={days} />
                <Figures>
                    {(['morning', 'evening', 'all'] as const).map((part) => (
                        <Figure
                            key={part}
                            leads={part === 'all'}
                            label={t(`vitals.homeWeek.means.${part}`)}
                            value={
                                means[part]
                                    ? formatVital(type, means[part])
                                    : '–'
                            }
                        />
                    ))}
                </Figures>
                <Text variant="detail">{t('vitals.medical.homeWeek')}</Text>
            </Card>
        </Section>
    );
}

function Sittings({ days }: Pick<HomeWeek, 'days'>): ReactNode {
    const { t } = useTranslation();
    return (
        <Inline gap="xxs" style={styles.grid}>
            <Stack gap="sm">
                {HOME_WEEK.sittings.map((sitting) => (
                    <Icon key={sitting} name={PERIOD_ICONS[sitting]} />
                ))}
            </Stack>
            {days.map((day) => (
                <Stack
                    key={day.date}
                    accessible
                    role="img"
                    aria-label={t('vitals.homeWeek.day', {
                        ...day,
                        date: formatDate(day.date),
                    })}
                    gap="sm"
                    fill
                    style={styles.day}
                >
                    <Text variant="caption" color="textSecondary">
                        {formatDate(day.date, 'initial')}
                    </Text>
                    {HOME_WEEK.sittings.map((sitting) => (
                        <Icon
                            key={sitting}
                            name={
                                SITTING_ICONS[day[sitting]] ?? SITTING_ICONS[0]
                            }
                            color={day[sitting] > 0 ? 'success' : 'inputBorder'}
                        />
                    ))}
                </Stack>
            ))}
        </Inline>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'flex-end' },
    day: { alignItems: 'center' },
});
