import { deviceTimeZone } from '@/lib/timeZone';
import { listRecords, postSync } from '@/services/records';
import type {
    AnyRow,
    InstantRange,
    SyncAnswer,
    SyncRequest,
    TableName,
} from '@medication-reminder/core';
import type { AxiosInstance } from 'axios';

export interface Transport {
    sync(request: SyncRequest): Promise<SyncAnswer>;
    list(table: TableName, range: Partial<InstantRange>): Promise<AnyRow[]>;
}

/** Bound to one account, so its rows never go out under another's sign-in. */
export function createTransport(
    client: AxiosInstance,
    accountId: string,
): Transport {
    return {
        sync(request) {
            // The device that is written on is the one that is with the patient.
            const deviceZone = deviceTimeZone();
            const timeZone = request.changes.length ? deviceZone : undefined;
            return postSync(
                client,
                { ...request, timeZone, deviceZone },
                { accountId },
            );
        },
        list: (table, range) =>
            listRecords(client, table, range, { accountId }),
    };
}
