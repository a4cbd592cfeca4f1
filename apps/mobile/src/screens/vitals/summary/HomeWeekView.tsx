import { Divider, Figure, Figures, Inline, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { useToday } from '@/features/clock/ownerClock';
import {
    pressureText,
    progressText,
    sittingMeanText,
} from '@/features/vitals/homeWeekWords';
import { groupName } from '@/features/vitals/words';
import { formatDate, formatSpan } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { size } from '@/styles/tokens';
import { HOME_WEEK, type HomeWeek } from '@medication-reminder/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextRoom } from '../textRoom';

/** A week's dates and means, for use inside a card. */
export function HomeWeekMeans({ week }: { week: HomeWeek }): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <Stack gap="xxs">
                <Text variant="rowTitle">{formatSpan(week, useToday())}</Text>
                <Text variant="detail">{progressText(week)}</Text>
            </Stack>
            <Figures>
                {(['morning', 'evening', 'all'] as const).map((part) => (
                    <Figure
                        key={part}
                        leads={part === 'all'}
                        label={t(`vitals.homeWeek.means.${part}`)}
                        value={pressureText(week.means[part])}
                    />
                ))}
            </Figures>
        </>
    );
}

/** Each sitting's readings over their mean. */
export function HomeWeekSittings({ week }: { week: HomeWeek }): ReactNode {
    const { large } = useTextRoom();
    return (
        <Stack gap="sm">
            <Inline gap="xs">
                {!large && <View style={styles.date} />}
                {HOME_WEEK.sittings.map((name) => (
                    <Stack key={name} fill>
                        <Text center variant="caption" color="textSecondary">
                            {groupName(name)}
                        </Text>
                    </Stack>
                ))}
            </Inline>
            {week.days.map((day) => (
                <Fragment key={day.date}>
                    <Divider />
                    <Inline wrap gap="xs">
                        <Text
                            variant="label"
                            style={large ? styles.dateAbove : styles.date}
                        >
                            {formatDate(day.date, 'numeric')}
                        </Text>
                        {HOME_WEEK.sittings.map((name) => {
                            const mean = sittingMeanText(day[name]);
                            const values = day[name]
                                .map(pressureText)
                                .join('  ');
                            return (
                                <Stack
                                    key={name}
                                    {...groupNamed(
                                        listText([
                                            formatDate(day.date),
                                            groupName(name),
                                        ]),
                                    )}
                                    gap="xxs"
                                    fill
                                >
                                    <Text center variant="detail">
                                        {values || '–'}
                                    </Text>
                                    {mean && (
                                        <Text center variant="label">
                                            {mean}
                                        </Text>
                                    )}
                                </Stack>
                            );
                        })}
                    </Inline>
                </Fragment>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    date: { width: size.tile },
    dateAbove: { width: '100%' },
});
