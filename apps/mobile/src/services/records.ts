import { ApiError } from '@/api/errors';
import { readAllPages, type ListConfig } from '@/api/pages';
import {
    syncAnswerSchema,
    type AnyRow,
    type InstantRange,
    type SyncAnswer,
    type SyncRequest,
    type TableName,
} from '@medication-reminder/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

function withoutOwner({ profileId: _owner, ...row }: AnyRow): AnyRow {
    return row;
}

/** The stored rows of a table: one's own, or those that a patient shares. */
export async function listRecords(
    client: AxiosInstance,
    table: TableName,
    filter: Partial<InstantRange> & { patientId?: string },
    config: ListConfig,
): Promise<AnyRow[]> {
    const params = { ...filter, recordedOnly: true };
    const rows = await readAllPages<AnyRow>(client, `/${table}`, {
        ...config,
        params,
    });
    return rows.map(withoutOwner);
}

export async function postSync(
    client: AxiosInstance,
    request: SyncRequest,
    config: AxiosRequestConfig,
): Promise<SyncAnswer> {
    const { data } = await client.post('/sync', request, config);
    const { data: answer } = syncAnswerSchema.safeParse(data);
    if (!answer) throw new ApiError(0, 'unreachable');
    for (const change of answer.changes) change.row = withoutOwner(change.row);
    return answer;
}
