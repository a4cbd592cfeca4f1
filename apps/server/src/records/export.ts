import { TABLE_NAMES } from '@medication-reminder/core';
import { jsonArray } from './lists';
import { partsOf, type Reading } from './read';

/** All of a person's own rows by table, as JSON text in parts. */
export async function* exportRecords(reading: Reading): AsyncGenerator<string> {
    for (const [index, table] of TABLE_NAMES.entries()) {
        yield `${index === 0 ? '{' : ','}"${table}":`;
        yield* jsonArray(partsOf(reading, table));
    }
    yield '}';
}
