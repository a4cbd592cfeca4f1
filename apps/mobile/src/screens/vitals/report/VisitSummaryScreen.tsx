import { WhenLoaded } from '@/components/state';
import {
    Card,
    Inline,
    Pill,
    RowGroup,
    Screen,
    Section,
    Stack,
    Text,
} from '@/components/ui';
import type { ReportRecords } from '@/features/vitals/report/gather';
import {
    adherenceText,
    medicineLines,
} from '@/features/vitals/report/medicineWords';
import {
    aboutText,
    averageLines,
    summaryParts,
    type SummaryPart,
} from '@/features/vitals/report/summaryWords';
import { useReportScope } from '@/features/vitals/report/useReportScope';
import { useVisitSummary } from '@/features/vitals/report/useVisitSummary';
import { formatSpan } from '@/i18n/dates';
import { space } from '@/styles/tokens';
import { leadingWeek, TABLE_DAYS } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HomeWeekMeans, HomeWeekSittings } from '../summary/HomeWeekView';
import { ReportSpanPicker } from './ReportSpanPicker';

/** The report's opening, to hand across the desk. Nothing on it changes a record. */
export function VisitSummaryScreen({
    route,
}: StaticScreenProps<{ days?: number } | undefined>): ReactNode {
    const { t } = useTranslation();
    const scope = useReportScope(
        TABLE_DAYS.find((days) => days === Number(route.params?.days)),
    );
    const { records, ...load } = useVisitSummary(scope);
    return (
        <Screen title={t('report.summaryTitle')}>
            <WhenLoaded {...load} advice={t('vitals.errors.not_loaded')}>
                {records && <Summary records={records} />}
            </WhenLoaded>
            <Section title={t('vitals.range.label')}>
                <ReportSpanPicker scope={scope} />
            </Section>
        </Screen>
    );
}

function Summary({ records }: { records: ReportRecords }): ReactNode {
    const { t } = useTranslation();
    const { subject, span, homeWeeks } = records;
    const week = leadingWeek(homeWeeks);
    const averages = averageLines(records);
    return (
        <>
            <Stack gap="xxs">
                <Text variant="headline">{subject.owner.name}</Text>
                <Text color="textSecondary">
                    {[aboutText(records), formatSpan(span, span.last)]
                        .filter(Boolean)
                        .join(' · ')}
                </Text>
            </Stack>
            <RowGroup>
                {summaryParts(records).map((part) => (
                    <Part key={part.title} {...part} />
                ))}
                {averages.length > 0 && (
                    <Part title={t('vitals.summary.mean')} lines={averages} />
                )}
            </RowGroup>
            <Medicines records={records} />
            {week && (
                <Section title={t('vitals.homeWeek.title')}>
                    <Card>
                        <HomeWeekMeans week={week} />
                        <HomeWeekSittings week={week} />
                    </Card>
                </Section>
            )}
            <Text variant="detail">{t('report.ownEntries')}</Text>
        </>
    );
}

function Part({ title, lines }: SummaryPart): ReactNode {
    return (
        <Stack gap="xxs" style={styles.part}>
            <Text role="heading" aria-level={2} variant="label" color="primary">
                {title}
            </Text>
            {lines.map(({ lead, text, urgent }, index) => {
                const color = urgent ? 'danger' : 'text';
                return (
                    <Text key={index} color={color}>
                        {lead && (
                            <Text
                                variant="rowTitle"
                                color={color}
                            >{`${lead} `}</Text>
                        )}
                        {text}
                    </Text>
                );
            })}
        </Stack>
    );
}

function Medicines({ records }: { records: ReportRecords }): ReactNode {
    const { t } = useTranslation();
    const medicines = records.medicines.map(medicineLines);
    if (medicines.length === 0) return null;
    return (
        <Section title={t('report.medicines.title')}>
            <Text variant="detail">{adherenceText(records.adherence)}</Text>
            <RowGroup>
                {medicines.map(
                    ({ id, name, state, schedule, since, changes, taken }) => (
                        <Stack key={id} gap="xxs" style={styles.part}>
                            <Inline wrap gap="sm">
                                <Text variant="rowTitle">{name}</Text>
                                {state && <Pill label={state} />}
                            </Inline>
                            <Text>{schedule}</Text>
                            {changes && <Text variant="label">{changes}</Text>}
                            <Text variant="detail">
                                {[taken, since].filter(Boolean).join(' · ')}
                            </Text>
                        </Stack>
                    ),
                )}
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({ part: { paddingVertical: space.md } });
