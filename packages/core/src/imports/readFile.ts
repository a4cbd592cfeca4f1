import { toWallClock } from '../time';
import { settleDates } from './dates';
import { entryReader, type Entry, type Skip } from './entries';
import { dataRowsOf, type DataRow } from './layouts';
import { isUntimed, readingMaker } from './readings';
import { sheetsOf } from './sheets';
import {
    IMPORT_LIMITS,
    MAX_IMPORT_BYTES,
    Unsettled,
    type ImportOptions,
    type ReadingsFile,
    type SkippedRow,
} from './types';
import { settleUnits } from './values';

const NOTHING: ReadingsFile = {
    readings: [],
    skipped: [],
    question: null,
    refusal: null,
    untimed: 0,
};
const STEP = 2000;

async function dataRows(bytes: Uint8Array, name: string): Promise<DataRow[]> {
    if (bytes.byteLength > MAX_IMPORT_BYTES)
        throw new Unsettled({ refusal: 'file_too_large' });
    const sheets = await sheetsOf(bytes, name);
    if (
        sheets.reduce((sum, { rows }) => sum + rows.length, 0) >
        IMPORT_LIMITS.rows
    )
        throw new Unsettled({ refusal: 'too_many_rows' });
    const rows = sheets.flatMap(dataRowsOf);
    if (rows.length === 0) throw new Unsettled({ refusal: 'no_columns' });
    return rows;
}

async function readRows(
    rows: DataRow[],
    options: ImportOptions,
): Promise<ReadingsFile> {
    const { answers = {}, now, timeZone, onProgress } = options;
    const file: ReadingsFile = { ...NOTHING, readings: [] };
    const skips = new Map<DataRow, Map<string, SkippedRow>>();
    const skip = (source: DataRow, { reason, text }: Skip): void => {
        const { row, sheet } = source;
        const ofRow = skips.get(source) ?? new Map<string, SkippedRow>();
        skips.set(
            source,
            ofRow.set(`${reason} ${text}`, {
                row,
                reason,
                ...(text && { text }),
                ...(sheet && { sheet }),
            }),
        );
    };
    /** Each of the two passes is half of the work. */
    async function pass<Item>(
        items: Item[],
        before: number,
        read: (item: Item) => void,
    ): Promise<void> {
        for (const [index, item] of items.entries()) {
            if (index % STEP === 0)
                await onProgress?.(before + index / items.length / 2);
            read(item);
        }
    }

    const entries: Entry[] = [];
    const entriesOf = entryReader(answers);
    await pass(rows, 0, (row) => {
        for (const found of entriesOf(row))
            if ('reason' in found) skip(row, found);
            else entries.push(found);
    });

    const dated = entries.filter(({ when }) => when.date);
    const dates = settleDates(
        dated.map(({ when, dateText, source }) => ({
            written: when.date!,
            text: dateText,
            year: source.layout.year,
        })),
        answers,
        toWallClock(now, timeZone).date,
    );
    const dateOf = new Map(dated.map((entry, index) => [entry, dates[index]]));
    const readingOf = readingMaker(options, settleUnits(entries, answers));
    await pass(entries, 0.5, (entry) => {
        const made = readingOf(entry, dateOf.get(entry) ?? null);
        if ('reason' in made) return skip(entry.source, made);
        file.readings.push(made);
        if (isUntimed(entry)) file.untimed += 1;
    });
    return {
        ...file,
        skipped: rows.flatMap((row) => [...(skips.get(row)?.values() ?? [])]),
    };
}

export async function readFile(
    bytes: Uint8Array,
    options: ImportOptions,
): Promise<ReadingsFile> {
    try {
        return await readRows(await dataRows(bytes, options.name), options);
    } catch (error) {
        if (error instanceof Unsettled) return { ...NOTHING, ...error.outcome };
        throw error;
    }
}
