import { api } from '@/api/client';
import { MINUTE } from '@medication-reminder/core';

/** Years of records are many megabytes, too many for the usual 10 seconds. */
const EXPORT_TIMEOUT = 5 * MINUTE;

export async function fetchExport(): Promise<unknown> {
    return (await api.get('/account/export', { timeout: EXPORT_TIMEOUT })).data;
}

export async function requestDeletion(password: string): Promise<void> {
    await api.delete('/account', { data: { password } });
}
