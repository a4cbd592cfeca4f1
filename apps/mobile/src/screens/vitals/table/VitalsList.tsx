import { useRecordOwner } from '@/features/records';
import { useTargets } from '@/features/vitals/useReadings';
import { groupName } from '@/features/vitals/words';
import { formatDay } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { space } from '@/styles/tokens';
import {
    timeForCell,
    toWallClock,
    type VitalsRow,
    type VitalType,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import {
    useCallback,
    useMemo,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { CellSheet } from './CellSheet';
import { TableHead } from './TableHead';
import { TableRow, type Cell } from './TableRow';

interface Props {
    type: VitalType;
    rows: VitalsRow[];
    above: ReactElement;
    below: ReactElement;
}

/** The scrolling page: the table's rows are virtualised and its head sticks. */
export function VitalsList({ type, rows, above, below }: Props): ReactNode {
    const navigation = useNavigation();
    const { readOnly, timeZone } = useRecordOwner();
    const minute = useNow();
    const now = useMemo(
        () => toWallClock(minute, timeZone),
        [minute, timeZone],
    );
    const targets = useTargets();
    const [open, setOpen] = useState<Cell>();
    const opened = open && rows.find((row) => row.date === open.date);

    const adderFor = useCallback(
        ({ date, period }: Cell): (() => void) | undefined => {
            const when = timeForCell(date, period, now);
            if (readOnly || !when) return undefined;
            const params = when === 'now' ? { type } : { type, ...when };
            return () => navigation.navigate('VitalEntry', params);
        },
        [navigation, now, readOnly, type],
    );

    return (
        <>
            <SectionList
                tabIndex={0}
                sections={rows.length > 0 ? [{ data: rows }] : []}
                keyExtractor={(row) => row.date}
                stickySectionHeadersEnabled
                windowSize={5}
                contentContainerStyle={styles.content}
                ListHeaderComponent={above}
                ListFooterComponent={below}
                renderSectionHeader={() => <TableHead />}
                renderItem={({ item: row, index }) => (
                    <TableRow
                        row={row}
                        today={now.date}
                        isLast={index === rows.length - 1}
                        targets={targets}
                        onOpen={setOpen}
                        adderFor={adderFor}
                    />
                )}
            />
            {opened && (
                <CellSheet
                    title={`${formatDay(open.date, now.date)} · ${groupName(open.period)}`}
                    readings={opened[open.period]}
                    onAdd={adderFor(open)}
                    onClose={() => setOpen(undefined)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.xl, paddingBottom: space.xxl },
});
