import { api } from '@/api/client';
import { selectRows } from '@/database/selection';
import { listRecords } from '@/services/records';
import {
    TABLES,
    type InstantRange,
    type Profile,
    type Row,
    type Scope,
    type TableName,
} from '@medication-reminder/core';
import { readRecords, type RecordOwner } from '../../records';

/** Whose records a report shows, and how much of them its maker may see. */
export interface ReportSubject {
    owner: RecordOwner;
    scopes: readonly Scope[];
    /** Null for a relative, who is never told age, sex or conditions. */
    profile: Profile | null;
}

/**
 * A table outside the scopes is empty. Otherwise it is whole, or this rejects:
 * an export with holes in it would mislead a doctor.
 */
export async function readWhole<Table extends TableName>(
    { owner, scopes }: ReportSubject,
    table: Table,
    range?: InstantRange,
): Promise<Row<Table>[]> {
    if (!scopes.some((scope) => scope === TABLES[table].scope)) return [];
    if (owner.readOnly) {
        const query = { ...range, patientId: owner.id };
        const shared = await listRecords(api, table, query, {});
        return selectRows(table, shared, range) as Row<Table>[];
    }
    const { rows, status } = await readRecords(table, range);
    if (status === 'ready') return rows;
    throw Object.assign(new Error(`${table} did not load`), {
        reason: 'not_loaded',
    });
}
