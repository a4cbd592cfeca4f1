import { z } from 'zod';
import { isTimeZone } from '../time/zoneNames';
import { LIMITS } from './limits';

// Messages are stable snake_case reasons, which the app translates.

function inSupportedYears(iso: string): boolean {
    const year = Number(iso.slice(0, 4));
    return year >= LIMITS.earliestYear && year <= LIMITS.latestYear;
}

export const idSchema = z.guid('invalid_id').toLowerCase();

/** Normalised to UTC with milliseconds, so that instants compare as text. */
export const instantSchema = z
    .string('invalid_instant')
    // ISO 8601 lets the seconds be left out, and zod does not.
    .overwrite((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
    .check(
        z.iso.datetime({ offset: true, error: 'invalid_instant', abort: true }),
    )
    .overwrite((text) =>
        /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString(),
    )
    .refine(inSupportedYears, { error: 'year_out_of_range', abort: true });

export const dateSchema = z.iso
    .date({ error: 'invalid_date', abort: true })
    .refine(inSupportedYears, 'year_out_of_range');

export const timeOfDaySchema = z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');

export const timeZoneSchema = z.string().refine(isTimeZone, 'unknown_zone');

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function textSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `too_long:${maxLength}`)
        .refine((text) => !UNSTORABLE.test(text), 'invalid_text');
}

export const nameSchema = textSchema(LIMITS.nameLength).min(1, 'required');
export const noteSchema = textSchema(LIMITS.noteLength).default('');

/** What every synced row has. The owner comes from the token. */
export const rowFields = { id: idSchema, updatedAt: instantSchema };
