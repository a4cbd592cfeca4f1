import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { SECOND } from '../time';
import { meaningOf } from './meanings';
import { IMPORT_LIMITS, Unsettled } from './types';

export interface Sheet {
    name?: string;
    rows: string[][];
}

/** What Excel and the health apps save in Taiwan. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Big5'];
const SNIFFED_BYTES = 256 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_ROWS = 50;
const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

function textOf(bytes: Uint8Array): string {
    const found = analyse(bytes.subarray(0, SNIFFED_BYTES));
    return new TextDecoder(
        found.find(({ name }) => ENCODINGS.includes(name))?.name,
    ).decode(bytes);
}

/** A title above the header misleads a count of separators, so the header's words decide. */
function csvSheet(text: string): Sheet {
    const parse = (delimiter: string, preview: number): string[][] =>
        Papa.parse<string[]>(text, {
            delimiter,
            preview,
            newline: '\n',
            fastMode: false,
        }).data;
    const namedColumns = (separator: string): number =>
        Math.max(
            0,
            ...parse(separator, HEAD_ROWS).map(
                (row) => row.filter((cell) => meaningOf(cell)).length,
            ),
        );
    const counts = SEPARATORS.map(namedColumns);
    return {
        rows: parse(
            SEPARATORS[counts.indexOf(Math.max(...counts))]!,
            IMPORT_LIMITS.rows + HEAD_ROWS,
        ),
    };
}

/** A date cell holds its wall-clock time as UTC, and a time alone falls in 1899. */
function cellText(cell: unknown): string {
    if (!(cell instanceof Date)) return String(cell ?? '');
    const iso = new Date(
        Math.round(cell.getTime() / SECOND) * SECOND,
    ).toISOString();
    const [date, time] = [iso.slice(0, 10), iso.slice(11, 19)];
    if (date < '1905') return time;
    return time === '00:00:00' ? date : `${date} ${time}`;
}

async function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
    const { readWorkbook, unzipSync, zipSync } =
        await import('./workbookLibraries');
    let unpacked = 0;
    const parts = unzipSync(bytes, {
        filter({ name, originalSize }) {
            if (!/\.(xml|rels)$/.test(name)) return false;
            unpacked += originalSize;
            if (unpacked > MAX_UNPACKED_BYTES)
                throw new Unsettled({ refusal: 'file_too_large' });
            return true;
        },
    });
    // The reader unpacks large parts in a Worker, which a phone lacks, but takes stored ones as they are.
    const sheets = await readWorkbook(
        zipSync(parts, { level: 0 }).buffer as ArrayBuffer,
    );
    return sheets.map(({ sheet, data }) => ({
        name: sheets.length > 1 ? sheet : undefined,
        rows: data.map((row) => row.map(cellText)),
    }));
}

/** Every cell as text. */
export async function sheetsOf(
    bytes: Uint8Array,
    name: string,
): Promise<Sheet[]> {
    // Android may give a picked file no name, and a workbook is a zip archive.
    const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
    if (!isZip && !/\.(xlsx?|pdf)$/i.test(name))
        return [
            csvSheet(
                textOf(bytes)
                    .replace(/\r\n?/g, '\n')
                    .replace(/\0/g, '')
                    // Some apps put a space before a quoted cell. Within one, quotes come in twos.
                    .replace(/([,;]) +"(?!")/g, '$1"'),
            ),
        ];
    return workbookSheets(bytes).catch((error: unknown) => {
        throw error instanceof Unsettled
            ? error
            : new Unsettled({ refusal: 'unreadable_file' });
    });
}
