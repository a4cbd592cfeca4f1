import type { AnyRow, TableName } from '@medication-reminder/core';
import type { Person, TestServer } from '../../testing';
import { writeRecords } from '../write';

/** Stores rows past today's schemas, as a later release would. */
export function storeAsNewerServer(
    server: TestServer,
    patient: Person,
    tables: Partial<Record<TableName, AnyRow[]>>,
) {
    const writes = Object.entries(tables).flatMap(([table, rows]) =>
        rows.map((row) => ({ table: table as TableName, row })),
    );
    return writeRecords(
        server.db.asUser(patient.user),
        patient.id,
        writes,
        server.clock.now(),
    );
}
