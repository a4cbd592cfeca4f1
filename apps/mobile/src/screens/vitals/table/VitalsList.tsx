import { useRecordOwner } from '@/features/records';
import { useTargets } from '@/features/vitals/useReadings';
import { groupName } from '@/features/vitals/words';
import { formatDay } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { space } from '@/styles/tokens';
import {
    periodOf,
    readingsIn,
    stretchesOf,
    timeForCell,
    toWallClock,
    YEAR_STEPS,
    type Stretch,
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
import { MealHead, MealRow } from './MealGrid';
import { StretchHead, StretchRow } from './StretchRow';
import { TableHead } from './TableHead';
import { TableRow, type Cell } from './TableRow';
import type { TableLayout } from './useTableLayout';

interface Props {
    type: VitalType;
    layout: TableLayout;
    rows: VitalsRow[];
    above: ReactElement;
    below: ReactElement | null;
}

/** The scrolling page: the table's rows are virtualised and its head sticks. */
export function VitalsList({
    type,
    layout,
    rows,
    above,
    below,
}: Props): ReactNode {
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

    const step = YEAR_STEPS.find((known) => known === layout);
    const data = useMemo<(VitalsRow | Stretch)[]>(
        () => (step ? stretchesOf(type, rows, step) : rows),
        [type, rows, step],
    );
    const [Head, DayRow] =
        layout === 'meals' ? [MealHead, MealRow] : [TableHead, TableRow];

    const adderFor = useCallback(
        ({ date, period }: Cell): (() => void) | undefined => {
            const usual = date === now.date ? periodOf(now.time) : 'morning';
            const when = timeForCell(date, period ?? usual, now);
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
                sections={data.length > 0 ? [{ data }] : []}
                keyExtractor={(row) => ('date' in row ? row.date : row.first)}
                // It would go on sticking over whatever follows the table.
                stickySectionHeadersEnabled={!below}
                windowSize={5}
                contentContainerStyle={styles.content}
                ListHeaderComponent={above}
                ListFooterComponent={below}
                renderSectionHeader={() =>
                    step ? <StretchHead step={step} /> : <Head />
                }
                renderItem={({ item, index }) => {
                    const place = {
                        today: now.date,
                        isLast: index === data.length - 1,
                    };
                    return 'date' in item ? (
                        <DayRow
                            {...place}
                            row={item}
                            targets={targets}
                            onOpen={setOpen}
                            adderFor={adderFor}
                        />
                    ) : (
                        <StretchRow
                            {...place}
                            type={type}
                            step={step!}
                            stretch={item}
                        />
                    );
                }}
            />
            {opened && (
                <CellSheet
                    title={[
                        formatDay(open.date, now.date),
                        open.period && groupName(open.period),
                    ]
                        .filter(Boolean)
                        .join(' · ')}
                    readings={readingsIn(
                        [opened],
                        open.period && [open.period],
                    )}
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
