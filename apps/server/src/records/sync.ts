import {
    definitionOf,
    isTableName,
    isTimeZone,
    LIMITS,
    RECORD_FORMAT,
    rowFields,
    TABLE_NAMES,
    type AnyRow,
    type SyncAnswer,
    type SyncRequest,
} from '@medication-reminder/core';
import { z } from 'zod';
import { keepUnknownFields } from './formats';
import { limitMet, type Written } from './limits';
import { fewerThan, ROW_OR_MARKER, type Reading } from './read';
import {
    refusalOf,
    writeStatement,
    type PlainStatement,
    type Write,
} from './write';

// A batch meets one schema hundreds of times, so compiling them pays.
const markerSchema = z.compile(z.object(rowFields));
const rowSchemas = Object.fromEntries(
    TABLE_NAMES.map((table) => [table, z.compile(definitionOf(table).schema)]),
);

interface Pulled {
    epoch: string;
    head: number;
    count: number;
    last: number | null;
    bytes: number;
    /** Null if there are too many bytes. */
    changes: string | null;
}

// A first sync takes the whole history if that is at most one page.
const PULL = `
    select state.*, count, last, octet_length(changes) as bytes,
        case when octet_length(changes) <= ${LIMITS.pageBytes} then changes end as changes
    from (
        select replace(epoch::text, '-', '') as epoch, seq as head
        from cursor_epoch, sync_states where owner_id = $1 limit 1
    ) as state, lateral (
        select count(*)::int as count, max(seq) as last, coalesce(string_agg(
            '{"table":"' || table_name || '","row":' || ${ROW_OR_MARKER} || case
                when data is null then ',"deleted":true}'
                when moved then ',"moved":true}'
                else '}' end, ','), '') as changes
        from (
            select * from records
            where owner_id = $1 and seq > $3
                and coalesce(state.epoch = $2, state.head <= ${LIMITS.pageRows})
            order by seq limit $4
        ) as changed
    ) as page`;

const SET_ZONE =
    'update profiles set time_zone = $2 where id = $1 and time_zone <> $2';

/** The change as it may be written, or the reason why not. */
function admit(
    { table, row, deleted }: SyncRequest['changes'][number],
    now: Date,
    keepsUnknown: boolean,
): Write | string {
    if (!isTableName(table)) return 'unknown_table';
    const schema = deleted ? markerSchema : rowSchemas[table]!;
    const { data, error } = schema.safeParse(row);
    if (error) {
        const message = error.issues[0]?.message ?? '';
        return /^[a-z_]+(:\d+)?$/.test(message) ? message : 'invalid_input';
    }
    const write = { table, row: data as AnyRow, deleted };
    const unkept =
        keepsUnknown && !deleted
            ? keepUnknownFields(row, write.row)
            : undefined;
    return unkept ?? refusalOf(write, now) ?? write;
}

function parseCursor(
    cursor: string | null,
): [epoch: string | null, seq: number] {
    const [epoch = null, seq = 0] = cursor?.split('.') ?? [];
    return [epoch, Number(seq)];
}

function pullStatement(
    ownerId: string,
    cursor: string | null,
    rows: number,
): PlainStatement {
    return { text: PULL, values: [ownerId, ...parseCursor(cursor), rows] };
}

/** Validates a request, and gives the statements that answer it. */
export function planSync(
    { ownerId, now }: Pick<Reading, 'ownerId' | 'now'>,
    { cursor, changes, holdsMore, timeZone }: SyncRequest,
    { keepsUnknown = false } = {},
): {
    statements: PlainStatement[];
    refused: SyncAnswer['refused'];
    /** By their position in the request. */
    writes: Map<number, Write>;
} {
    const writes = new Map<number, Write>();
    const refused: SyncAnswer['refused'] = [];
    changes.forEach((change, index) => {
        const result = admit(change, now, keepsUnknown);
        if (typeof result === 'string') refused.push({ index, reason: result });
        else writes.set(index, result);
    });
    const statements = [
        writeStatement(ownerId, [...writes.values()], {
            now,
            caughtUp: !holdsMore,
        }),
        pullStatement(ownerId, cursor, LIMITS.pageRows),
    ];
    if (timeZone && isTimeZone(timeZone))
        statements.push({ text: SET_ZONE, values: [ownerId, timeZone] });
    return { statements, refused, writes };
}

function reloadFor(
    { cursor, changes }: SyncRequest,
    { epoch, head, bytes }: Pulled,
    refusals: number,
): SyncAnswer['reload'] {
    if (!cursor)
        return head > LIMITS.pageRows || bytes > LIMITS.pageBytes
            ? 'long_history'
            : null;
    const [knownEpoch, knownSeq] = parseCursor(cursor);
    // A cursor past the head shows a restore that did not start a new epoch.
    const headBefore = head - changes.length + refusals;
    return knownEpoch !== epoch || knownSeq > headBefore ? 'restored' : null;
}

/** Pushes and pulls in one round trip. Gives the answer as JSON text. */
export async function sync(
    reading: Reading,
    request: SyncRequest,
    options: { keepsUnknown?: boolean; alongside?: PlainStatement } = {},
): Promise<string> {
    const { statements, refused, writes } = planSync(reading, request, options);
    if (options.alongside) statements.push(options.alongside);
    const [[written], [first]] = await reading.db.run<[[Written], [Pulled]]>(
        ...statements,
    );
    const reload = reloadFor(request, first, refused.length);
    for (const [index, write] of writes) {
        const reason = limitMet(written, write);
        if (reason) refused.push({ index, reason });
    }
    let [pulled, rows]: [Pulled, number] = [first, LIMITS.pageRows];
    while (!reload && pulled.changes === null) {
        rows = fewerThan(pulled);
        [[pulled]] = await reading.db.run<[[Pulled]]>(
            pullStatement(reading.ownerId, request.cursor, rows),
        );
    }
    const { epoch, head, count, last, changes } = pulled;
    const more = !reload && count === rows && last !== head;
    const rest: Omit<SyncAnswer, 'changes'> = {
        format: RECORD_FORMAT,
        serverTime: reading.now.toISOString(),
        cursor: `${epoch}.${more ? last : head}`,
        more,
        refused,
        reload,
    };
    return `{"changes":[${reload ? '' : changes}],${JSON.stringify(rest).slice(1)}`;
}
