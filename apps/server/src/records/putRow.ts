import { HttpError } from '../http/errors';
import { requireAllWritten, type Written } from './limits';
import { ROW_OR_MARKER, type Reading } from './read';
import {
    refusalOf,
    writeStatement,
    type PlainStatement,
    type Write,
} from './write';

const WINNER = `
    select ${ROW_OR_MARKER} as row from records
    where owner_id = $1 and table_name = $2 and id = $3`;

export function putStatements(
    ownerId: string,
    write: Write,
    now: Date,
): PlainStatement[] {
    return [
        writeStatement(ownerId, [write], { now }),
        { text: WINNER, values: [ownerId, write.table, write.row.id] },
    ];
}

/** Gives, as JSON text, the row that won, or the marker of a later delete. */
export async function putRow(
    { db, ownerId, now }: Reading,
    write: Write,
): Promise<string> {
    const refusal = refusalOf(write, now);
    if (refusal)
        throw new HttpError(422, refusal, 'The time lies in the future.');
    const [[written], [winner]] = await db.run<[[Written], [{ row: string }]]>(
        ...putStatements(ownerId, write, now),
    );
    requireAllWritten(written);
    return winner.row;
}
