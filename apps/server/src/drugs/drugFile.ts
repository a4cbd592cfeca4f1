import {
    DRUG_CODE,
    readMinguoDate,
    toHalfWidth,
} from '@medication-reminder/core';
import { CsvError, parse } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { StartupError } from '../startupError';
import type { drugs } from './tables';

// 健保用藥品項查詢項目檔 has one row for each period of a product's price, in no order.

export type DrugRow = typeof drugs.$inferSelect;

export interface DrugFile {
    drugs: DrugRow[];
    rows: number;
    /** Why each row that was left out could not be read. */
    skipped: string[];
}

const COLUMNS = {
    code: '藥品代號',
    name: '藥品英文名稱',
    nameZh: '藥品中文名稱',
    ingredients: '成分',
    form: '劑型',
    price: '支付價',
    from: '有效起日',
    to: '有效迄日',
};
type Column = keyof typeof COLUMNS;
type Cells = Record<Column, string>;

/** The table has the odd bad row, and more than this share means a damaged file. */
const SKIPPED_SHARE = 0.001;
const PROGRESS_ROWS = 25_000;
/** Seen in the real table: an ingredient's ten-digit code in place of its name. */
const CORRUPT_INGREDIENTS = /(?:^|\+)\d{10}\b/;

export const refusal = (cause: string): StartupError =>
    new StartupError(`${cause} Nothing was changed.`);

function columnsIn(header: string[]): (Column | false)[] {
    const known = Object.entries(COLUMNS) as [Column, string][];
    const missing = Object.values(COLUMNS).filter(
        (title) => !header.includes(title),
    );
    if (missing.length > 0)
        throw refusal(
            `The first line lacks the columns ${missing.join(', ')}. Give the CSV file of 健保用藥品項查詢項目檔 as downloaded: unzipped, in UTF-8, with commas.`,
        );
    return header.map(
        (title) => known.find(([, each]) => each === title)?.[0] ?? false,
    );
}

/** The row in force is the highest, then the latest past one, then the nearest future one. */
function standingOf(from: string, to: string, today: string): number {
    const start = Date.parse(from);
    if (from > today) return -Math.abs(start);
    return (to >= today ? 2e14 : 1e14) + start;
}

interface Best {
    drug: DrugRow;
    standing: number;
    /** Of the row that gave the ingredients. */
    ingredientsStanding: number;
}

/** Gives the reason if the row cannot be read. */
function consider(
    best: Map<string, Best>,
    cells: Cells,
    today: string,
): string | undefined {
    const code = toHalfWidth(cells.code).toUpperCase();
    if (!DRUG_CODE.test(code)) return `"${cells.code}" is no drug code`;
    const [from, to] = [
        readMinguoDate(cells.from),
        readMinguoDate(cells.to || '9991231'),
    ];
    if (!from || !to)
        return `"${from ? cells.to : cells.from}" is no Minguo date such as 1160111`;
    if (
        /[\0\uFFFD]/.test(
            cells.name + cells.nameZh + cells.ingredients + cells.form,
        )
    )
        return 'its text is not UTF-8';

    const standing = standingOf(from, to, today);
    const { name, nameZh, form } = cells;
    const paid = from <= today && today <= to && /[1-9]/.test(cells.price);
    const known = best.get(code) ?? {
        drug: { code, name, nameZh, form, paid, ingredients: '' },
        standing,
        ingredientsStanding: -Infinity,
    };
    if (standing > known.standing) {
        known.standing = standing;
        Object.assign(known.drug, { name, nameZh, form, paid });
    }
    if (
        standing > known.ingredientsStanding &&
        !CORRUPT_INGREDIENTS.test(cells.ingredients)
    ) {
        known.ingredientsStanding = standing;
        known.drug.ingredients = cells.ingredients;
    }
    best.set(code, known);
    return undefined;
}

function explained(error: unknown, file: string): unknown {
    if (error instanceof CsvError)
        return refusal(
            `${file} is cut short or damaged at line ${error.lines} (${error.code}). Download it again.`,
        );
    const { syscall, code } = error as NodeJS.ErrnoException;
    return syscall ? refusal(`Cannot read ${file} (${code}).`) : error;
}

/** Streams the file, and keeps one row for each product. */
export async function readDrugFile(
    file: string,
    today: string,
    onProgress: (rows: number) => void,
): Promise<DrugFile> {
    const best = new Map<string, Best>();
    const skipped: string[] = [];
    let rows = 0;
    const parser = parse({
        bom: true,
        columns: (header: string[]) =>
            columnsIn(header.map((title) => title.trim())),
        // Names hold quotes, which not every release of the file escapes.
        relax_quotes: true,
        record_delimiter: ['\r\n', '\n', '\r'],
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
        max_record_size: 100_000,
    }).on('data', (cells: Cells) => {
        for (const column of Object.keys(cells) as Column[])
            cells[column] = cells[column].trim();
        const problem = consider(best, cells, today);
        rows += 1;
        if (problem) skipped.push(`Row ${rows}: ${problem}.`);
        if (rows % PROGRESS_ROWS === 0) onProgress(rows);
    });
    await pipeline(createReadStream(file), parser).catch((error: unknown) => {
        throw explained(error, file);
    });
    if (rows === 0) throw refusal(`${file} holds no drugs.`);
    if (skipped.length > rows * SKIPPED_SHARE)
        throw refusal(
            `${skipped.length} of ${rows} rows cannot be read. ${skipped[0]}`,
        );
    return {
        drugs: Array.from(best.values(), ({ drug }) => drug),
        rows,
        skipped,
    };
}
