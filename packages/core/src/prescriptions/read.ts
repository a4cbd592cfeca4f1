import { dateSchema, toHalfWidth } from '../common';
import { DRUG_CODE } from '../drugs';
import { readMinguoDate } from '../time';
import { PRESCRIPTION_LIMITS } from './schemas';

// The layout is unofficial: docs/prescriptions.md says what is known of it.

export interface PrescribedItem {
    code: string;
    /** Null unless the code holds a plain number. The same goes for `total`. */
    amount: number | null;
    frequency: string;
    route: string;
    /** For one pick-up. */
    total: number | null;
}

/** It holds nothing about the person: those fields are never read. */
export interface ScannedPrescription {
    date: string;
    days: number;
    refillable: boolean;
    items: PrescribedItem[];
}

export type ReadingRefusal =
    | 'bag_code'
    | 'electronic'
    | 'cut'
    | 'first_code_missing'
    | 'two_prescriptions'
    | 'no_drugs'
    | 'too_long'
    | 'not_a_prescription';

export type PrescriptionReading =
    | ({ ok: true } & ScannedPrescription)
    | { ok: false; reason: ReadingRefusal };

const HEADER = { kind: 1, date: 7, days: 9, length: 14 };
const DRUG_FIELDS = 5;
/** Several full QR codes. */
const LONGEST_TEXT = 20_000;

const STARTS_HEADER = /^\d{10}\s*;\s*[12]\s*;/;
const STARTS_DRUG = /^[A-Z][A-Z\d]{9}\s*;/;
const PLAIN_NUMBER = /^(?:\d{1,7}(?:\.\d{0,6})?|\.\d{1,6})$/;
/** A signed or packed payload, which only a pharmacy's system opens. */
const SEALED = /^[{[]|^[^;]*[A-Z\d+/=_-]{80}[^;]*$/;
/** The decoder leaves a `?` for whatever is not ASCII. */
const HAS_WORDS = /[^ -~]|\?/;
const LINK = /^[A-Z]+:\/\//;

const refuse = (reason: ReadingRefusal): PrescriptionReading => ({
    ok: false,
    reason,
});

const numberIn = (field: string): number | null =>
    PLAIN_NUMBER.test(field) ? Number(field) : null;

function fieldsOf(text: string): string[] {
    return text
        .replace(/;\s*$/, '')
        .split(';')
        .map((field) => field.trim());
}

/** A drug that the insurance does not pay for may have the hospital's own code. */
function isDrugAt(fields: string[], start: number): boolean {
    const [code = '', dose = '', , route = '', total] = fields.slice(
        start,
        start + DRUG_FIELDS,
    );
    if (total === undefined) return false;
    return DRUG_CODE.test(code)
        ? !DRUG_CODE.test(dose) && (total === '' || /^[\d.]/.test(total))
        : /^[A-Z\d-]{3,20}$/.test(code) &&
              /^[A-Z]+$/.test(route) &&
              [dose, total].every((field) => PLAIN_NUMBER.test(field));
}

/** The note before the drugs may hold semicolons, so they are found by their shape. */
function itemsIn(fields: string[]): PrescribedItem[] | ReadingRefusal {
    let start = HEADER.length;
    while (start < fields.length && !isDrugAt(fields, start)) start += 1;
    const note = fields.slice(HEADER.length, start);
    if (start >= fields.length)
        return fields.length < HEADER.length || note.some(Boolean)
            ? 'cut'
            : 'no_drugs';
    // A damaged first drug must not pass for a part of the note.
    const damaged = note.some(
        (field, index) =>
            DRUG_CODE.test(field) && PLAIN_NUMBER.test(note[index + 1] ?? ''),
    );
    if (damaged) return 'cut';

    const items: PrescribedItem[] = [];
    for (; fields.slice(start).some(Boolean); start += DRUG_FIELDS) {
        if (!isDrugAt(fields, start)) return 'cut';
        if (items.length === PRESCRIPTION_LIMITS.drugs) return 'too_long';
        const [code = '', dose = '', frequency = '', route = '', total = ''] =
            fields.slice(start);
        const numbers = { amount: numberIn(dose), total: numberIn(total) };
        items.push({ code, frequency, route, ...numbers });
    }
    return items;
}

/** A further code starts with a whole drug, or goes on where the last one was cut. */
function joined(texts: string[]): string {
    return texts.reduce(
        (whole, next) =>
            STARTS_DRUG.test(next) && /[^;]$/.test(whole)
                ? `${whole};${next}`
                : whole + next,
        '',
    );
}

function kindOfOther(text: string): ReadingRefusal {
    if (LINK.test(text)) return 'bag_code';
    if (SEALED.test(text)) return 'electronic';
    const fields = fieldsOf(text);
    const endsInDrugs = [1, 2, 3, 4, 5].some(
        (start) =>
            isDrugAt(fields, start) &&
            (fields.length - start) % DRUG_FIELDS === 0,
    );
    if ((STARTS_DRUG.test(text) || endsInDrugs) && !HAS_WORDS.test(text))
        return 'first_code_missing';
    return /[;|]|\b[A-Z]{1,2}\d{5}[A-Z\d]{3,4}\b/.test(text)
        ? 'bag_code'
        : 'not_a_prescription';
}

function readJoined(text: string): PrescriptionReading {
    if (!STARTS_HEADER.test(text)) return refuse(kindOfOther(text));
    const fields = fieldsOf(text);
    if (fields.length <= HEADER.days) return refuse('cut');
    const date = dateSchema.safeParse(
        readMinguoDate(fields[HEADER.date]!),
    ).data;
    const days = numberIn(fields[HEADER.days]!) ?? 0;
    if (
        !date ||
        !Number.isInteger(days) ||
        days < 1 ||
        days > PRESCRIPTION_LIMITS.days
    )
        return refuse('not_a_prescription');
    const items = itemsIn(fields);
    if (typeof items === 'string') return refuse(items);
    return {
        ok: true,
        date,
        days,
        refillable: fields[HEADER.kind] === '2',
        items,
    };
}

/** Takes the text of one prescription's codes. The one with the header may come last. */
export function readPrescription(
    texts: readonly string[],
): PrescriptionReading {
    if (texts.join('').length > LONGEST_TEXT) return refuse('too_long');
    const parts = [
        ...new Set(texts.map((text) => toHalfWidth(text).toUpperCase())),
    ].flatMap((text) => text.split(/\s*[\r\n]\s*/));
    const headed = parts.filter((part) => STARTS_HEADER.test(part));
    if (headed.length > 1) return refuse('two_prescriptions');
    const first = headed[0] ? parts.indexOf(headed[0]) : 0;
    return readJoined(
        joined([...parts.slice(first), ...parts.slice(0, first)]),
    );
}
