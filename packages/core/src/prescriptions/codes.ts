import { gatherBy } from '../common';
import {
    readPrescription,
    type PrescriptionReading,
    type ReadingRefusal,
} from './read';

/** One QR code, or one pasted text. */
export interface Code {
    text: string;
    /** Its place in a Structured Append set, whose parts share a parity. */
    part?: { index: number; count: number; parity: number };
}

export type CodesReading =
    PrescriptionReading | { ok: false; reason: 'part_missing' };

const FOREIGN: ReadingRefusal[] = [
    'bag_code',
    'electronic',
    'not_a_prescription',
];
/** Another code can mend these. */
const INCOMPLETE = ['part_missing', 'first_code_missing', 'cut'];

function isForeign({ text, part }: Code): boolean {
    const reading = readPrescription([text]);
    return !part && !reading.ok && FOREIGN.includes(reading.reason);
}

function readCodes(codes: Code[]): CodesReading {
    const sets = gatherBy(codes, (code) =>
        code.part ? code.part.parity : code,
    );
    const texts: string[] = [];
    for (const set of sets.values()) {
        const parts = Array.from(
            { length: set[0]?.part?.count ?? 1 },
            (_, index) => set.find(({ part }) => (part?.index ?? 0) === index),
        );
        if (parts.includes(undefined))
            return { ok: false, reason: 'part_missing' };
        texts.push(parts.map((code) => code!.text).join(''));
    }
    return readPrescription(texts);
}

/**
 * Adds what one picture held to the codes so far. A code that is no part of a
 * prescription, such as the hospital's link beside it, is never kept.
 */
export function addCodes(
    held: Code[],
    found: Code[],
): { codes: Code[]; reading: CodesReading } {
    const useful = found.filter((code) => !isForeign(code));
    if (useful.length === 0)
        return { codes: held, reading: readCodes(found.slice(0, 1)) };
    const codes = [...held, ...useful];
    const reading = readCodes(codes);
    if (reading.ok || INCOMPLETE.includes(reading.reason))
        return { codes, reading };
    // A whole code takes the place of a cut one.
    return held.length > 0 && !readCodes(held).ok
        ? addCodes([], useful)
        : { codes: held, reading };
}
