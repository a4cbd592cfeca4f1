import { z } from 'zod';

/**
 * The edition of the records that this code understands. It rises when an older
 * app would misread something new, and not for a field that it may ignore.
 */
export const RECORD_FORMAT = 2;

/** What a row needs, or a caller or server understands, if it does not say. */
export const FIRST_FORMAT = 1;

/** The request header in which a caller says what it understands. */
export const FORMAT_HEADER = 'record-format';

export const formatSchema = z.int().min(FIRST_FORMAT).max(1000);

/** Whether this code may act on a row, or on a plan made of such rows. */
export function isUnderstood({
    needs = FIRST_FORMAT,
}: {
    needs?: number;
}): boolean {
    return needs <= RECORD_FORMAT;
}

/** `choice`, unless only a newer app knows it. */
export function knownOr<Choice extends string>(
    choices: readonly Choice[],
    choice: string,
    fallback: Choice,
): Choice {
    return choices.find((known) => known === choice) ?? fallback;
}
