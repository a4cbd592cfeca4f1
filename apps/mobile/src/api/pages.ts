import type { Page } from '@medication-reminder/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ApiError } from './errors';

/** Every item of a list, following `nextCursor` to the last page. */
export async function readAllPages<Item>(
    client: AxiosInstance,
    url: string,
    config: AxiosRequestConfig = {},
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const { data } = await client.get<Page<Item> | null>(url, {
            ...config,
            params: { ...config.params, cursor },
        });
        // A hotel's sign-in page answers 200 to anything.
        if (!Array.isArray(data?.items)) throw new ApiError(0, 'unreachable');
        items.push(...data.items);
        cursor = data.nextCursor ?? undefined;
    } while (cursor);
    return items;
}
