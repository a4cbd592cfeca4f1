import {
    compareText,
    definitionOf,
    timeOfRow,
    type AnyRow,
    type InstantRange,
    type TableName,
} from '@medication-reminder/core';

/** Gives a test for the table's rows. One without a time is in every range. */
export function inRange(
    table: TableName,
    range?: InstantRange,
): (row: AnyRow) => boolean {
    const from = range?.from.toISOString();
    const to = range?.to.toISOString();
    return (row) => {
        const time = timeOfRow(table, row);
        return !time || !from || !to || (time >= from && time < to);
    };
}

/** The rows in the range that this app can show, oldest first. */
export function selectRows(
    table: TableName,
    rows: Iterable<AnyRow>,
    range?: InstantRange,
): AnyRow[] {
    const choices = Object.entries(definitionOf(table).choices ?? {});
    const isInRange = inRange(table, range);
    const timeOf = (row: AnyRow): string => timeOfRow(table, row) ?? '';
    const isKnown = (row: AnyRow): boolean =>
        choices.every(([field, known]) => known.includes(String(row[field])));
    return [...rows]
        .filter((row) => isInRange(row) && isKnown(row))
        .sort(
            (a, b) =>
                compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id),
        );
}

/** `next`, but made of the same objects as `previous` wherever they agree. */
export function keepIdentity(previous: AnyRow[], next: AnyRow[]): AnyRow[] {
    const known = new Map(previous.map((row) => [row.id, row]));
    const rows = next.map((row) => {
        const old = known.get(row.id);
        const agrees =
            old && (old === row || JSON.stringify(old) === JSON.stringify(row));
        return agrees ? old : row;
    });
    const unchanged =
        rows.length === previous.length &&
        rows.every((row, index) => row === previous[index]);
    return unchanged ? previous : rows;
}
