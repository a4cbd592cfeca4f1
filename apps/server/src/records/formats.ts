import {
    FIRST_FORMAT,
    FORMAT_HEADER,
    formatSchema,
    type AnyRow,
} from '@medication-reminder/core';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { prepare } from '../db/statements';
import { HttpError } from '../http/errors';
import type { Reading } from './read';
import { tablesWhere } from './tables';

// Phones update late, and servers too. See docs/sync.md#formats.

const MAX_UNKNOWN_LENGTH = 4000;
/** As JSON writes a NUL or half of a surrogate pair, which PostgreSQL refuses. */
const UNSTORABLE = /(?<!\\)(?:\\\\)*\\u(?:0000|d[89a-f])/;

const { text: BEYOND_FIRST } = prepare(sql`
    select from records
    where owner_id = $1 and table_name in ${tablesWhere((table) => !!table.needs)}
        and data ->> 'needs' <> ${sql.raw(`'${FIRST_FORMAT}'`)}
    limit 1`);

/** An app that says what it understands also looks at what each row needs. */
export function checksFormats({
    headers,
}: Pick<FastifyRequest, 'headers'>): boolean {
    const { data = FIRST_FORMAT } = formatSchema.safeParse(
        Number(headers[FORMAT_HEADER]),
    );
    return data > FIRST_FORMAT;
}

/**
 * Refuses a caller who would misread this patient's rows. The policies hide
 * those of a patient who does not share them, so the refusal tells nothing.
 */
export async function requireReadable(
    request: Pick<FastifyRequest, 'headers'>,
    { db, ownerId }: Reading,
): Promise<void> {
    if (checksFormats(request)) return;
    const [found] = await db.run<[object[]]>({
        text: BEYOND_FIRST,
        values: [ownerId],
    });
    if (found.length > 0)
        throw new HttpError(
            426,
            'update_required',
            'This app would misread these records. Update it.',
        );
}

const isTree = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null;

/** Copies what the schema dropped, at any depth, and lists it in `copied`. */
function copyUnknown(sent: unknown, parsed: unknown, copied: unknown[]): void {
    if (!isTree(sent) || !isTree(parsed)) return;
    // A schema may sort a list or drop its repeats; its items are then kept as sent.
    if (Array.isArray(sent) && Array.isArray(parsed)) {
        if (
            !sent.some(isTree) ||
            JSON.stringify(sent).length <= JSON.stringify(parsed).length
        )
            return;
        parsed.splice(0, Infinity, ...sent);
        return void copied.push(sent);
    }
    for (const [field, value] of Object.entries(sent))
        if (field in parsed) copyUnknown(value, parsed[field], copied);
        else copied.push(field, (parsed[field] = value));
}

/** Gives a parsed row the fields that only a newer app knows, or says why not. */
export function keepUnknownFields(
    sent: unknown,
    parsed: AnyRow,
): string | undefined {
    const copied: unknown[] = [];
    copyUnknown(sent, parsed, copied);
    if (copied.length === 0) return undefined;
    const text = JSON.stringify(copied);
    if (text.length > MAX_UNKNOWN_LENGTH)
        return `too_long:${MAX_UNKNOWN_LENGTH}`;
    return UNSTORABLE.test(text) ? 'invalid_text' : undefined;
}
