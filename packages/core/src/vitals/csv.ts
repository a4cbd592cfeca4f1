import Papa from 'papaparse';
import {
    contextOf,
    VITALS,
    type GlucoseContext,
    type MainMeal,
    type VitalType,
} from './definitions';
import type { VitalReading } from './schemas';
import { latestFirst, measuredAt, periodOf, type DayPeriod } from './table';

const COLUMNS = [
    'date',
    'time',
    'period',
    'type',
    'v1',
    'v2',
    'unit',
    'context',
    'note',
    'source',
    'timeZone',
    'meal',
    'sensor',
    'instant',
    'id',
] as const;
type CsvColumn = (typeof COLUMNS)[number];

export interface CsvWords {
    column: (column: CsvColumn) => string;
    type: (type: VitalType) => string;
    period: (period: DayPeriod) => string;
    context: (context: GlucoseContext) => string;
    meal: (meal: MainMeal) => string;
    source: (source: VitalReading['source']) => string;
}

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Excel runs `=1+1` and turns `1/2` into a date. A leading tab stops both and
 * does not show, where the usual apostrophe would.
 */
function keptAsText(text: string): string {
    return /^\P{L}/u.test(text) ? `\t${text}` : text;
}

/** One row for each reading, oldest first, at the time where it was made. */
export function vitalsToCsv(
    readings: readonly VitalReading[],
    words: CsvWords,
): string {
    const rows = [...readings]
        .sort((a, b) => latestFirst(b, a))
        .map((reading) => {
            const { date, time } = measuredAt(reading);
            const context = contextOf(reading);
            const cells: Record<CsvColumn, string | number | null> = {
                date,
                time,
                period: words.period(periodOf(time)),
                type: words.type(reading.type),
                v1: reading.v1,
                v2: reading.v2,
                unit: VITALS[reading.type].unit,
                context: context && words.context(context),
                note: keptAsText(reading.note),
                source: words.source(reading.source),
                timeZone: reading.timeZone,
                meal: reading.meal ? words.meal(reading.meal) : null,
                sensor: reading.sensor ? 1 : null,
                instant: reading.takenAt,
                id: reading.id,
            };
            return COLUMNS.map((column) => cells[column]);
        });
    const csv = Papa.unparse([COLUMNS.map(words.column), ...rows], {
        quotes: (cell) => typeof cell === 'string',
    });
    return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
