import { gatherBy, toHalfWidth } from '../common';
import type { VitalType } from '../vitals';
import { yearOf } from './dates';
import {
    AVERAGE,
    given,
    isOnlyUnit,
    meaningOf,
    plainWords,
    vitalOf,
    type Meaning,
    type Role,
} from './meanings';
import type { Sheet } from './sheets';
import { readWhen } from './when';

export interface Column extends Meaning {
    role: Role;
    index: number;
    /** Tables may stand side by side, each with a date of its own. */
    table: number;
    /** How many columns like it stand before it. */
    round: number;
}

/** What a header says of the rows below it. */
export interface Layout {
    columns: Column[];
    /** From a title, for columns and dates that do not say. */
    vital?: VitalType;
    year?: number;
}

export interface DataRow {
    layout: Layout;
    cells: string[];
    row: number;
    sheet?: string;
}

const NUMBERS = /^\d[\d\s.,/]*$/;

export const holdsValues = ({ role }: Pick<Meaning, 'role'>): boolean =>
    role === 'value' || !!vitalOf(role);
const isWhen = ({ role }: Meaning): boolean =>
    role === 'date' || role === 'time';
const isData = (cell: string): boolean =>
    NUMBERS.test(toHalfWidth(cell)) || !!readWhen(cell)?.date;

/** A label in an upper row stands over the columns up to the next one, as a merged cell does. */
function spread(row: string[], width: number): Meaning[] {
    let over: Meaning = {};
    return Array.from({ length: width }, (_, index) => {
        const cell = row[index]?.trim();
        if (cell) over = meaningOf(cell) ?? {};
        return cell || holdsValues(over) || !over.role || over.role === 'unused'
            ? over
            : {};
    });
}

function columnsOf(header: string[][]): Column[] {
    const width = Math.max(...header.map((row) => row.length));
    const lowest = header.at(-1)!;
    const uppers = header.slice(0, -1).map((row) => spread(row, width));
    const columns: Column[] = [];
    let table = 0;
    for (let index = 0; index < width; index++) {
        const label = lowest[index]?.trim() ?? '';
        const own = meaningOf(label);
        const above = uppers.map((row) => row[index]!);
        // An unknown label under "morning" is no reading, and nor is a column with no label at all.
        if (!own && (label || header.every((row) => !row[index]?.trim())))
            continue;
        const meaning: Meaning = Object.assign({}, ...above, own);
        if (above.some(({ role }) => role === 'unused') && !isWhen(meaning))
            continue;
        const {
            period,
            context,
            numbered,
            role = period || context || numbered ? 'value' : 'unused',
        } = meaning;
        if (role === 'unused') continue;
        const ofTable = columns.filter((column) => column.table === table);
        if (
            role === 'date' &&
            ofTable.some(holdsValues) &&
            ofTable.some((column) => column.role === 'date')
        )
            table += 1;
        columns.push({ ...meaning, role, index, table, round: 0 });
    }
    const alike = gatherBy(columns, ({ table, role, period, context, meal }) =>
        [table, role, period, context, meal].join(),
    );
    return [...alike.values()]
        .flatMap((same) =>
            same
                .sort((a, b) => (a.numbered ?? 0) - (b.numbered ?? 0))
                .map((column, round) => ({ ...column, round })),
        )
        .sort((a, b) => a.index - b.index);
}

/** It names groups of columns, such as morning and evening, and is no title. */
function headsGroups(row: string[], below: string[]): boolean {
    const labels = row.map((cell) => meaningOf(cell) ?? {});
    const filled = row.filter((cell) => cell.trim()).length;
    if (filled === 1 && row[0]?.trim()) return false;
    return labels.some(
        (label, index) =>
            label.period ||
            label.context ||
            label.numbered ||
            (isWhen(label) && !below[index]?.trim()) ||
            (holdsValues(label) &&
                !holdsValues(meaningOf(below[index] ?? '') ?? {}) &&
                !!meaningOf(below[index] ?? '')?.period),
    );
}

/** The lowest of these rows that, with the rows over it, names a date and a value. */
function headerIn(labels: string[][]): Column[] | null {
    for (let last = labels.length - 1; last >= 0; last--) {
        let first = last;
        while (first > 0 && headsGroups(labels[first - 1]!, labels[first]!))
            first--;
        const columns = columnsOf(labels.slice(first, last + 1));
        if (columns.some(isWhen) && columns.some(holdsValues)) return columns;
    }
    return null;
}

function titleOf(cells: string[]): Omit<Layout, 'columns'> {
    const title = toHalfWidth(cells.join(' '));
    const [, year] =
        /\b(20\d\d|1\d\d(?= ?年))(?= ?年|\s|$)(?! ?年\s*(生|次|\d+\s*月\s*\d))/.exec(
            title,
        ) ?? [];
    return given({
        vital: vitalOf(meaningOf(title)?.role),
        year: year ? yearOf(year) : undefined,
    });
}

const MOST_HEADER_ROWS = 4;

/** The rows below each header of a sheet. A header may come again, as for each month. */
export function dataRowsOf({ name: sheet, rows }: Sheet): DataRow[] {
    const found: DataRow[] = [];
    let layout: Layout | undefined;
    let title = titleOf([sheet ?? '']);
    let labels: { cells: string[]; row: number }[] = [];
    const settle = (): void => {
        const columns = headerIn(
            labels.slice(-MOST_HEADER_ROWS).map(({ cells }) => cells),
        );
        if (columns) layout = { ...title, columns };
        else if (layout) {
            // A title between two months may bring a new year.
            if (title.year !== layout.year)
                layout = { ...layout, year: title.year };
            for (const label of labels) found.push({ ...label, layout, sheet });
        }
        labels = [];
    };
    rows.forEach((cells, index) => {
        const filled = cells.filter((cell) => cell.trim());
        if (filled.length === 0) return;
        const above = labels.at(-1);
        if (
            above &&
            filled.every((cell) => isOnlyUnit(cell) || !/[\p{L}\d]/u.test(cell))
        ) {
            above.cells = above.cells.map(
                (label, column) => `${label} ${cells[column] ?? ''}`,
            );
            return;
        }
        const isTitle =
            filled.length === 1 &&
            !readWhen(filled[0]!)?.date &&
            !NUMBERS.test(filled[0]!);
        if (isTitle) title = { ...title, ...titleOf(filled) };
        const isAverage = layout && AVERAGE.test(plainWords(filled[0]!));
        const countsRounds =
            filled.every(
                (cell) => /^[123]$/.test(cell.trim()) || !isData(cell),
            ) && labels.length > 0;
        if (!isAverage && (countsRounds || !filled.some(isData)))
            return void labels.push({ cells, row: index + 1 });
        if (labels.length > 0) settle();
        if (layout) found.push({ layout, cells, row: index + 1, sheet });
    });
    settle();
    return found;
}
