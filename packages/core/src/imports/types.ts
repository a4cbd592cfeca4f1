import type { VitalReading, VitalType } from '../vitals';

export const IMPORT_LIMITS = { megabytes: 20, rows: 100_000 } as const;
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

export const DATE_ORDERS = ['ymd', 'mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the person said, where the file did not. */
export interface ImportAnswers {
    dateOrder?: DateOrder;
    /** Of the first date in the file. */
    year?: number;
    /** What a column of bare numbers holds. */
    vital?: VitalType;
    weightUnit?: string;
    glucoseUnit?: string;
}

export interface ImportQuestion {
    about: keyof ImportAnswers;
    /** A cell that shows what is unclear. */
    example: string;
    /** For a question about dates, `date` is what the example would then mean. */
    choices: { answer: string | number; date?: string }[];
}

export interface ImportOptions {
    name: string;
    /** Of the times that name none. */
    timeZone: string;
    now: Date;
    answers?: ImportAnswers;
    /** From 0 to 1. It is awaited, so that a screen can draw meanwhile. */
    onProgress?: (share: number) => Promise<void> | void;
}

export interface SkippedRow {
    /** As a spreadsheet numbers it. */
    row: number;
    reason: string;
    /** The cell at fault. */
    text?: string;
    /** Only in a workbook of several. */
    sheet?: string;
}

export type ImportRefusal =
    'file_too_large' | 'too_many_rows' | 'unreadable_file' | 'no_columns';

export interface ReadingsFile {
    /** Empty while there is a question. */
    readings: VitalReading[];
    skipped: SkippedRow[];
    question: ImportQuestion | null;
    /** Why the file as a whole was not read. */
    refusal: ImportRefusal | null;
    /** How many of the readings had no clock time, and were given a usual one. */
    untimed: number;
}

/** Thrown by whichever step finds that the file cannot be read as it is. */
export class Unsettled extends Error {
    constructor(
        readonly outcome:
            { refusal: ImportRefusal } | { question: ImportQuestion },
    ) {
        super('The file cannot be read as it is');
    }
}
