import { Inline, Stack, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import type { RunOfDays } from '@/features/medications/days';
import { formatDay } from '@/i18n/dates';
import { space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** What is taken on which days, a line for each run of like days. */
export function DayRuns({ runs }: { runs: RunOfDays[] }): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    return (
        <Stack role="list" gap="sm">
            {runs.map(({ first, last, text }) => (
                <Inline key={first} role="listitem" wrap style={styles.run}>
                    <Text color="textSecondary">
                        {[...new Set([first, last])]
                            .map((date) => formatDay(date, today))
                            .join(' – ')}
                    </Text>
                    <Text
                        variant={text ? 'rowTitle' : 'body'}
                        color={text ? 'text' : 'textSecondary'}
                    >
                        {text || t('planEditor.preview.none')}
                    </Text>
                </Inline>
            ))}
        </Stack>
    );
}

const styles = StyleSheet.create({
    run: { justifyContent: 'space-between', rowGap: 0, columnGap: space.md },
});
