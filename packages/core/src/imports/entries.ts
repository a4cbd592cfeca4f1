import { gatherBy } from '../common';
import { VITAL_TYPES } from '../vitals';
import { holdsValues, type DataRow } from './layouts';
import { AVERAGE, plainWords } from './meanings';
import type { ImportAnswers, SkippedRow } from './types';
import {
    cellOf,
    columnFor,
    isFlagged,
    writtenIn,
    type Written,
} from './values';
import { readClock, readWhen, type When } from './when';

/** A reading as written, with its date. The file as a whole settles what both mean. */
export interface Entry extends Written {
    source: DataRow;
    /** A row's note goes with its main reading, and not with the pulse. */
    hasNote: boolean;
    when: When;
    /** The cell that holds the date. */
    dateText: string;
}

export type Skip = Pick<SkippedRow, 'reason' | 'text'>;

type Dated = Pick<Entry, 'when' | 'dateText'>;

/** `above` is the date of the row above, for one that stands in a merged cell. */
function datedOf(
    row: DataRow,
    { column, period }: Written,
    above: Dated | undefined,
): Dated | Skip {
    const dateText = cellOf(row, columnFor(row, 'date', column));
    const timeText = cellOf(row, columnFor(row, 'time', column));
    const [day, clock] = [readWhen(dateText), readClock(timeText)];
    if (dateText && !day?.date && day?.instant === undefined)
        return { reason: 'unreadable_date', text: dateText };
    if (!clock && /\d/.test(timeText))
        return { reason: 'unreadable_time', text: timeText };
    const when =
        day && clock
            ? { ...clock, date: day.date ?? clock.date }
            : (day ?? clock ?? {});
    if (when.date || when.instant !== undefined)
        return { when, dateText: dateText || timeText };
    const continues = above?.when.date && (clock || (period && !column.period));
    return continues
        ? { ...above, when: { ...when, date: above.when.date } }
        : { reason: 'no_date' };
}

function whyNone(row: DataRow): string | undefined {
    const { cells, layout } = row;
    const labels = [
        cells.find((cell) => cell.trim()) ?? '',
        ...layout.columns
            .filter(({ role }) => role === 'occasion' || role === 'time')
            .map((column) => cellOf(row, column)),
    ];
    if (
        labels.some(
            (label) => label.length < 20 && AVERAGE.test(plainWords(label)),
        )
    )
        return 'average';
    const control = layout.columns.find(({ role }) => role === 'control');
    return isFlagged(row, control) ? 'control_test' : undefined;
}

/** Gives a function that reads the rows of a file, in their order. */
export function entryReader(
    answers: ImportAnswers,
): (row: DataRow) => (Entry | Skip)[] {
    const above = new Map<number, Dated>();
    return (row) => {
        const reason = whyNone(row);
        if (reason) return [{ reason }];
        const written = writtenIn(row, answers);
        // A day with no morning reading still dates the evening row below it.
        for (const [table, [column]] of gatherBy(
            row.layout.columns.filter(holdsValues),
            ({ table }) => table,
        )) {
            const dateText = cellOf(row, columnFor(row, 'date', column!));
            const when = dateText ? readWhen(dateText) : undefined;
            if (when !== undefined)
                above.set(table, { when: when ?? {}, dateText });
        }
        if (written.length === 0) return [{ reason: 'no_value' }];
        const mainType = VITAL_TYPES.find((type) =>
            written.some((one) => one.type === type),
        );
        const main = written.find(({ type }) => type === mainType);
        return written.map((one) => {
            const dated = datedOf(row, one, above.get(one.column.table));
            return 'reason' in dated
                ? dated
                : Object.assign(one, dated, {
                      source: row,
                      hasNote: one === main,
                  });
        });
    };
}
