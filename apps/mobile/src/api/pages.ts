import type { Page } from '@medication-reminder/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

export const NOT_MODIFIED = 304;

/** Pages that were read before, by their query. Whoever holds it decides how long it lives. */
export type PageMemory = Map<string, { tag: string; page: Page<unknown> }>;

export interface ListConfig extends AxiosRequestConfig {
    /** With it, the server sends only the pages that have changed. */
    memory?: PageMemory;
}

async function readPage<Item>(
    client: AxiosInstance,
    url: string,
    { memory, ...config }: ListConfig,
): Promise<Page<Item>> {
    const key = JSON.stringify(config.params);
    const held = memory?.get(key);
    const { status, data, headers } = await client.get<Page<Item>>(url, {
        ...config,
        ...(held && {
            headers: { 'if-none-match': held.tag },
            validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
        }),
    });
    if (held && status === NOT_MODIFIED) return held.page as Page<Item>;
    if (memory && headers.etag)
        memory.set(key, { tag: headers.etag, page: data });
    return data;
}

/** Every item of a list, following `nextCursor` to the last page. */
export async function readAllPages<Item>(
    client: AxiosInstance,
    url: string,
    config: ListConfig = {},
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const page: Page<Item> = await readPage(client, url, {
            ...config,
            params: { ...config.params, cursor },
        });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
}
