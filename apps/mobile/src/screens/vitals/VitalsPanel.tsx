import { WhenLoaded } from '@/components/state';
import { Notice, Stack } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useOwnersType, useShowingDays } from '@/features/vitals/shownType';
import {
    useVitalsTable,
    type VitalsTable,
} from '@/features/vitals/useReadings';
import { useKeptState } from '@/lib/keptState';
import { space } from '@/styles/tokens';
import {
    DAY_PERIODS,
    HOME_WEEK,
    VITALS,
    YEAR_STEPS,
} from '@medication-reminder/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MeasuringLink } from '../measuring/MeasuringLink';
import { ChartCard } from './chart/ChartCard';
import { LatestCard } from './LatestCard';
import { RangePicker, type Range } from './RangePicker';
import { HomeWeekCard } from './summary/HomeWeekCard';
import { SummaryCard } from './summary/SummaryCard';
import { TableLegend } from './table/TableHead';
import { useTableLayout } from './table/useTableLayout';
import { VitalsList } from './table/VitalsList';
import { useTextRoom } from './textRoom';
import { TypeTabs } from './TypeTabs';

/** The vitals of the record owner. It fills its space and scrolls by itself. */
export function VitalsPanel(): ReactNode {
    const [type, showType] = useOwnersType();
    const [range, setRange] = useKeptState<Range>('range', {
        days: 7,
        stepsBack: 0,
    });
    const { days } = range;
    useShowingDays(days);
    const table = useVitalsTable({ type, ...range });
    const [layout, layoutPicker] = useTableLayout(type, days);
    const hasReadings = table.rows.some((row) =>
        DAY_PERIODS.some((period) => row[period].length > 0),
    );
    // Empty cells would claim that nothing was measured on unloaded days.
    const showsTable = hasReadings || table.status === 'ready';
    // A week is read day by day. Below a longer table, the summary would be lost.
    const isWeek = days === HOME_WEEK.days;
    const step = YEAR_STEPS.find((known) => known === layout);
    const legend = hasReadings && !step && <TableLegend type={type} />;
    const summary = showsTable && <SummaryCard type={type} rows={table.rows} />;

    // With large text the tabs scroll away, or little of the page would show.
    const { large } = useTextRoom();
    const tabs = <TypeTabs deferred value={type} onChange={showType} />;

    const above = (
        <Stack gap="sm" style={styles.above}>
            {large && tabs}
            <LatestCard type={type} />
            <RangePicker table={table} range={range} onChange={setRange} />
            {hasReadings ? (
                <>
                    <MissingNotice table={table} />
                    <ChartCard type={type} table={table} step={step} />
                </>
            ) : (
                <NoReadings table={table} />
            )}
            {!isWeek && summary}
            {showsTable && layoutPicker}
            {!isWeek && legend}
        </Stack>
    );
    const below = isWeek ? (
        <Stack style={styles.below}>
            {legend}
            {summary}
            {VITALS[type].homeWeek && <HomeWeekCard />}
            <MeasuringLink />
        </Stack>
    ) : null;
    return (
        <View style={styles.panel}>
            {!large && <View style={styles.tabs}>{tabs}</View>}
            <VitalsList
                type={type}
                layout={layout}
                rows={showsTable ? table.rows : []}
                above={above}
                below={below}
            />
        </View>
    );
}

function MissingNotice({ table }: { table: VitalsTable }): ReactNode {
    const { t } = useTranslation();
    if (table.status !== 'unavailable') return null;
    return (
        <Notice
            tone="warning"
            message={t('vitals.range.partial')}
            action={{ label: t('common.retry'), onPress: table.retry }}
        />
    );
}

function NoReadings({ table }: { table: VitalsTable }): ReactNode {
    const { t } = useTranslation();
    const { readOnly } = useRecordOwner();
    return (
        <WhenLoaded {...table}>
            <Notice
                tone="neutral"
                title={t('vitals.range.empty')}
                message={readOnly ? undefined : t('vitals.range.emptyHelp')}
            />
        </WhenLoaded>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    tabs: { paddingHorizontal: space.xl },
    above: { paddingVertical: space.sm },
    below: { paddingTop: space.md },
});
