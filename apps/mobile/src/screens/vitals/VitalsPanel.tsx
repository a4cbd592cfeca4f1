import { MessageCard, WhenLoaded } from '@/components/state';
import { Notice, Stack } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useOwnersType } from '@/features/vitals/shownType';
import {
    useVitalsTable,
    type VitalsTable,
} from '@/features/vitals/useReadings';
import { useKeptState } from '@/lib/keptState';
import { space } from '@/styles/tokens';
import {
    HOME_WEEK,
    readingsIn,
    VITALS,
    type VitalType,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from './chart/ChartCard';
import { LatestCard } from './LatestCard';
import { VITAL_LOOKS } from './look';
import { RangePicker, type Range } from './RangePicker';
import { ReportSheet } from './ReportSheet';
import { HomeWeekCard } from './summary/HomeWeekCard';
import { SummaryCard } from './summary/SummaryCard';
import { TableTitle } from './table/TableHead';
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
    const [reporting, setReporting] = useState(false);
    const table = useVitalsTable({ type, ...range });
    const hasReadings = readingsIn(table.rows).length > 0;
    // Empty cells would claim that nothing was measured on unloaded days.
    const showsTable = hasReadings || table.status === 'ready';
    // A week is read day by day. Below a longer table, the summary would be lost.
    const isWeek = range.days === HOME_WEEK.days;
    const summary = showsTable && <SummaryCard type={type} rows={table.rows} />;

    // With large text the tabs scroll away, or little of the page would show.
    const { large } = useTextRoom();
    const tabs = <TypeTabs value={type} onChange={showType} />;

    const above = (
        <Stack style={styles.above}>
            {large && tabs}
            <LatestCard type={type} onReport={() => setReporting(true)} />
            <RangePicker table={table} range={range} onChange={setRange} />
            {hasReadings ? (
                <>
                    <MissingNotice table={table} />
                    <ChartCard type={type} table={table} />
                </>
            ) : (
                <NoReadings type={type} table={table} />
            )}
            {!isWeek && summary}
            {showsTable && <TableTitle withLegend={hasReadings} />}
        </Stack>
    );
    const below = (
        <Stack style={styles.below}>
            {isWeek && summary}
            {isWeek && showsTable && VITALS[type].homeWeek && (
                <HomeWeekCard type={type} rows={table.rows} />
            )}
        </Stack>
    );
    return (
        <View style={styles.panel}>
            {!large && <View style={styles.tabs}>{tabs}</View>}
            <VitalsList
                type={type}
                rows={showsTable ? table.rows : []}
                above={above}
                below={below}
            />
            {reporting && <ReportSheet onClose={() => setReporting(false)} />}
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

function NoReadings({
    type,
    table,
}: {
    type: VitalType;
    table: VitalsTable;
}): ReactNode {
    const { t } = useTranslation();
    const { readOnly } = useRecordOwner();
    if (table.status !== 'ready') return <WhenLoaded {...table} />;
    return (
        <MessageCard
            {...VITAL_LOOKS[type]}
            title={t('vitals.range.empty')}
            message={readOnly ? undefined : t('vitals.range.emptyHelp')}
        />
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
    tabs: { paddingHorizontal: space.xl },
    above: { paddingVertical: space.md },
    below: { paddingTop: space.xxl },
});
