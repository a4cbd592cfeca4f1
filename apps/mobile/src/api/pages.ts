import type { Page } from '@medication-reminder/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

/** Every item of a list, following `nextCursor` to the last page. */
export async function readAllPages<Item>(
    client: AxiosInstance,
    url: string,
    config: AxiosRequestConfig = {},
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const { data } = await client.get<Page<Item>>(url, {
            ...config,
            params: { ...config.params, cursor },
        });
        items.push(...data.items);
        cursor = data.nextCursor ?? undefined;
    } while (cursor);
    return items;
}
