import { LIMITS, type TableName } from '@medication-reminder/core';
import { expect, succeeded, type Person } from './fixtures';

/** Stores rows on the server, as another of the patient's devices would. */
export async function seedRows(
    patient: Person,
    table: TableName,
    rows: object[],
) {
    for (let start = 0; start < rows.length; start += LIMITS.batchRows) {
        const changes = rows
            .slice(start, start + LIMITS.batchRows)
            .map((row) => ({ table, row }));
        const { refused } = await succeeded(
            patient.post('/sync', { cursor: null, changes }),
        );
        expect(refused).toEqual([]);
    }
}
