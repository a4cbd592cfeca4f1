import {
    HOUR,
    LIMITS,
    TABLES,
    timeOfRow,
    type AnyRow,
    type Row,
    type TableName,
} from '@medication-reminder/core';
import type { Queries } from '../db/access';
import { isoTextOf } from '../db/columns';
import { HttpError } from '../http/errors';
import { IS_LONG } from './tables';
import { NO_TIME, type PlainStatement } from './write';

/** Who reads whose records, and when. */
export interface Reading {
    db: Queries;
    userId: string;
    ownerId: string;
    now: Date;
    /** Awaited often in long work, to let other requests through. */
    pause?(): Promise<void> | undefined;
}

export interface RowFilter {
    from?: string;
    to?: string;
    /** From `positionOf`: the first row wanted. */
    cursor?: string;
    /** Gives every row and not a page, or fails if they are more than `MOST_AT_ONCE`. */
    all?: boolean;
    /** The size of a page, if not the API's. */
    rows?: number;
}

/** Rows as the JSON text that PostgreSQL holds, which is never parsed here. */
export interface StoredPage {
    items: string;
    nextCursor: string | null;
}

// JSON text holds no line break of its own.
const SEPARATOR = ',\n';
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** Short and long rows have an index each, and the two are merged in order. */
const IN_RANGE = [`not ${IS_LONG}`, IS_LONG].map(
    (length) => `(
        select at, id, data from records
        where owner_id = $1 and table_name = $2 and ${length}
            and (at, id) >= ($3::timestamptz, $4::uuid) and at < $5::timestamptz
        order by at, id)`,
);

export const PAGE_ROWS = `
    select data from (${IN_RANGE.join(' union all ')}) as in_range
    order by at, id limit $6`;

/** For `all`. No patient has so many rows in the days that it is used for. */
const MOST_AT_ONCE = { rows: 10_000, bytes: 4_000_000 };

const PAGE = `
    select count, octet_length(items) as bytes, case when octet_length(items) <=
        case when $6 > ${MOST_AT_ONCE.rows} then ${MOST_AT_ONCE.bytes} else ${LIMITS.pageBytes} end
        then items end as items
    from (
        select count(*)::int as count, coalesce(string_agg(data::text, E',\\n'), '') as items
        from (${PAGE_ROWS}) as page
    ) as gathered`;

interface Gathered {
    count: number;
    bytes: number;
    /** Null if there are too many bytes. */
    items: string | null;
}

/** How many rows to ask for instead of these, which were too long to be sent. */
export function fewerThan({ count, bytes }: Omit<Gathered, 'items'>): number {
    return Math.max(1, Math.floor((count * LIMITS.pageBytes) / bytes / 4));
}

/** The same page, with the grant checked and the read written down. */
const SHARED_PAGE = `
    with granted as (select where $1::uuid = any (patients_sharing($8))),
    logged as (
        insert into access_log (patient_id, viewer_id, scope, hour, read_at)
        select $1, $7, $8, $9, $10 from granted on conflict do nothing
    )
    select page.* from granted, (${PAGE}) as page`;

/** A patient who does not exist gets the same answer. */
export function notShared(): HttpError {
    return new HttpError(403, 'not_shared', 'This is not shared with you.');
}

/** Positions sort, as text, in the order of a list. */
export function positionOf(table: TableName, row: AnyRow): string {
    return `${timeOfRow(table, row) ?? NO_TIME}_${row.id}`;
}

function sizeOf({ all, rows = LIMITS.pageRows }: RowFilter): number {
    return all ? MOST_AT_ONCE.rows : rows;
}

export function pageStatement(
    { userId, ownerId, now }: Omit<Reading, 'db'>,
    table: TableName,
    filter: RowFilter,
): PlainStatement {
    const { scope, timeField } = TABLES[table];
    const { from = NO_TIME, to = 'infinity' } = timeField ? filter : {};
    const first = `${from}_${FIRST_ID}`;
    const start =
        filter.cursor && filter.cursor > first ? filter.cursor : first;
    const limit = sizeOf(filter) + 1;
    const values = [ownerId, table, ...start.split('_'), to, limit];
    if (ownerId === userId) return { text: PAGE, values };

    if (!scope) throw notShared();
    const hour = new Date(Math.floor(now.getTime() / HOUR) * HOUR);
    const line = [userId, scope, hour.toISOString(), now.toISOString()];
    return { text: SHARED_PAGE, values: [...values, ...line] };
}

function withoutLast(table: TableName, items: string): StoredPage {
    const end = items.lastIndexOf(SEPARATOR);
    const next = JSON.parse(items.slice(end + SEPARATOR.length));
    return { items: items.slice(0, end), nextCursor: positionOf(table, next) };
}

/** A page of each table, all in one round trip unless the rows are long. */
export async function readPages<const Wanted extends [TableName, RowFilter][]>(
    reading: Reading,
    ...wanted: Wanted
): Promise<{ [Index in keyof Wanted]: StoredPage }> {
    const results = await reading.db.run<Gathered[][]>(
        ...wanted.map(([table, filter]) =>
            pageStatement(reading, table, filter),
        ),
    );
    const pages: StoredPage[] = [];
    for (const [index, [table, filter]] of wanted.entries()) {
        const page = results[index]?.[0];
        if (!page) throw notShared();
        const { count, items } = page;
        const isLast = count <= sizeOf(filter);
        if (filter.all && (items === null || !isLast))
            throw new HttpError(
                422,
                'too_many_rows',
                `This takes in at most ${MOST_AT_ONCE.rows} recent rows.`,
            );
        if (items === null)
            pages.push(
                ...(await readPages(reading, [
                    table,
                    { ...filter, rows: fewerThan(page) },
                ])),
            );
        else if (isLast) pages.push({ items, nextCursor: null });
        else pages.push(withoutLast(table, items));
    }
    return pages as { [Index in keyof Wanted]: StoredPage };
}

/** Few enough to be taken in without holding anybody up. */
export const PART = { rows: 250 };

/** A whole table in parts. `first` is its first part, if that has been read. */
export async function* partsOf(
    reading: Reading,
    table: TableName,
    first?: StoredPage,
): AsyncGenerator<StoredPage> {
    let part = first ?? (await readPages(reading, [table, PART]))[0];
    yield part;
    while (part.nextCursor) {
        await reading.pause?.();
        const cursor = part.nextCursor;
        // After long rows, a full part would be gathered only to be found too long.
        const rows = Math.min(
            PART.rows,
            2 * part.items.split(SEPARATOR).length,
        );
        [part] = await readPages(reading, [table, { rows, cursor }]);
        yield part;
    }
}

export function rowsOf<Table extends TableName>(
    page: StoredPage,
): Row<Table>[] {
    return JSON.parse(`[${page.items}]`);
}

/** A stored row, or the marker that stands for a deleted one. */
export const ROW_OR_MARKER = `coalesce(data, json_build_object(
    'id', id, 'profileId', owner_id, 'deleted', true, 'updatedAt',
    ${isoTextOf('updated_at')}))::text`;

export async function readTimeZone({
    db,
    ownerId,
}: Reading): Promise<string | null> {
    const [[found]] = await db.run<[{ zone: string }[]]>({
        text: `select time_zone as zone from profiles where id = $1
            union all select time_zone from my_patients() where id = $1`,
        values: [ownerId],
    });
    return found?.zone ?? null;
}
