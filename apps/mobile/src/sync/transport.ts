import { TIMEOUT } from '@/api/createApiClient';
import { deviceTimeZone } from '@/lib/timeZone';
import { listRecords, postSync } from '@/services/records';
import {
    LIMITS,
    type AnyRow,
    type InstantRange,
    type SyncAnswer,
    type SyncRequest,
    type TableName,
} from '@medication-reminder/core';
import type { AxiosInstance } from 'axios';

export interface Transport {
    sync(request: SyncRequest): Promise<SyncAnswer>;
    list(table: TableName, range: Partial<InstantRange>): Promise<AnyRow[]>;
}

/** 240 kbit/s, a mobile link that has used up its plan. */
const SLOWEST_BYTES_PER_MS = 30;
/** Chinese takes three bytes a character. */
const BYTES_PER_CHARACTER = 3;

function timeToCarry(bytes: number): number {
    return TIMEOUT + Math.floor(bytes / SLOWEST_BYTES_PER_MS);
}

/** Bound to one account, so its rows never go out under another's sign-in. */
export function createTransport(
    client: AxiosInstance,
    accountId: string,
): Transport {
    // Most pulls are small and a dead link should show soon, so a pull gets
    // the time for a full page only after a failure, or amid full pages.
    let expectsPage = false;
    return {
        async sync(request) {
            // The device that is written on is the one that is with the patient.
            const deviceZone = deviceTimeZone();
            const timeZone = request.changes.length ? deviceZone : undefined;
            const timeout = timeToCarry(
                JSON.stringify(request.changes).length * BYTES_PER_CHARACTER +
                    (expectsPage ? LIMITS.pageBytes : 0),
            );
            expectsPage = true;
            const answer = await postSync(
                client,
                { ...request, timeZone, deviceZone },
                { accountId, timeout },
            );
            expectsPage = answer.more;
            return answer;
        },
        list: (table, range) =>
            listRecords(client, table, range, {
                accountId,
                timeout: timeToCarry(LIMITS.pageBytes),
            }),
    };
}
