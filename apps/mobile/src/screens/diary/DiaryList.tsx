import { MessageCard, WhenLoaded } from '@/components/state';
import {
    Button,
    Pager,
    RowGroup,
    Section,
    type Action,
    type IconName,
} from '@/components/ui';
import type { DiaryWeek } from '@/features/diary/useDiaryWeek';
import { useRecordOwner } from '@/features/records';
import { formatDay, formatSpan } from '@/i18n/dates';
import { space } from '@/styles/tokens';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

interface Props<Entry> {
    week: DiaryWeek<Entry>;
    add: Action;
    empty: { icon: IconName; title: string; message: string };
    renderEntry: (entry: Entry) => ReactNode;
}

export function DiaryList<Entry extends { id: string }>({
    week,
    add,
    empty,
    renderEntry,
}: Props<Entry>): ReactNode {
    const { readOnly } = useRecordOwner();
    const { days, status, retry, today } = week;
    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {!readOnly && <Button icon="add" {...add} />}
            <WeekPager week={week} />
            <WhenLoaded status={status} retry={retry}>
                {days.length === 0 && (
                    <MessageCard
                        {...empty}
                        message={readOnly ? undefined : empty.message}
                    />
                )}
            </WhenLoaded>
            {days.map(({ date, entries }) => (
                <Section key={date} title={formatDay(date, today)}>
                    <RowGroup>
                        {entries.map((entry) => (
                            <Fragment key={entry.id}>
                                {renderEntry(entry)}
                            </Fragment>
                        ))}
                    </RowGroup>
                </Section>
            ))}
        </ScrollView>
    );
}

function WeekPager({ week }: { week: DiaryWeek<unknown> }): ReactNode {
    const { t } = useTranslation();
    const { last, today, turn } = week;
    return (
        <Pager
            title={formatSpan(week, today)}
            earlierLabel={t('diary.earlier')}
            laterLabel={t('diary.later')}
            atLatest={last === today}
            onTurn={turn}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        gap: space.md,
        paddingHorizontal: space.xl,
        paddingTop: space.sm,
        paddingBottom: space.xxl,
    },
});
