import { foldText, type Page } from '@medication-reminder/core';
import {
    HttpError,
    type DataProvider,
    type GetListParams,
    type Identifier,
    type RaRecord,
} from 'react-admin';
import { callApi } from './api';
import { unsavedChanges } from './forms/unsavedChanges';

// Content is a few hundred rows, so each list is fetched whole and searched here.

/** A row that a colleague has deleted stays in sight while it has unsaved changes. */
async function readAll<Row extends RaRecord>(resource: string): Promise<Row[]> {
    const { items } = await callApi<Page<Row>>('GET', resource);
    const deleted = unsavedChanges
        .rowsOf(resource)
        .filter(({ id }) => !items.some((item) => item.id === id))
        .map((row) => ({ ...(row as Row), deleted: true }));
    return [...items, ...deleted];
}

function matches(
    row: RaRecord,
    { q = '', ...exact }: Record<string, string>,
): boolean {
    const names = [row.title, row.titleZh, row.name, row.nameZh].join('|');
    return (
        foldText(names).includes(foldText(q)) &&
        Object.entries(exact).every(([field, value]) => row[field] === value)
    );
}

function pageOf<Row extends RaRecord>(
    rows: Row[],
    {
        filter = {},
        sort = { field: 'id', order: 'ASC' },
        pagination,
    }: GetListParams,
): { data: Row[]; total: number } {
    const key = (row: Row): string => String(row[sort.field] ?? '');
    const found = rows
        .filter((row) => matches(row, filter))
        .sort(
            (a, b) =>
                key(a).localeCompare(key(b)) ||
                String(a.id).localeCompare(String(b.id)),
        );
    if (sort.order === 'DESC') found.reverse();
    const { page = 1, perPage = found.length } = pagination ?? {};
    return {
        data: found.slice((page - 1) * perPage, page * perPage),
        total: found.length,
    };
}

async function write<Row>(
    method: string,
    resource: string,
    id?: Identifier,
    body?: Partial<RaRecord>,
): Promise<{ data: Row }> {
    const path = id ? `${resource}/${id}` : resource;
    const query = body?.deleted ? '?addIfDeleted=true' : '';
    const data = await callApi<Row>(method, path + query, body);
    unsavedChanges.clear(resource, id);
    // react-admin lays the answer over the row that it holds.
    return { data: { ...data, deleted: false } };
}

const notOffered = (): Promise<never> =>
    Promise.reject(new Error('Change one row at a time.'));

export const dataProvider: DataProvider = {
    getList: async (resource, params) =>
        pageOf(await readAll(resource), params),
    async getOne<Row extends RaRecord>(
        resource: string,
        { id }: { id: Row['id'] },
    ) {
        const data = (await readAll<Row>(resource)).find(
            (row) => row.id === id,
        );
        if (!data) throw new HttpError('errors.not_found', 404);
        return { data };
    },
    async getMany<Row extends RaRecord>(
        resource: string,
        { ids }: { ids: Row['id'][] },
    ) {
        return {
            data: (await readAll<Row>(resource)).filter(({ id }) =>
                ids.includes(id),
            ),
        };
    },
    create: (resource, { data }) => write('POST', resource, undefined, data),
    update: (resource, { id, data }) => write('PUT', resource, id, data),
    async delete(resource, { id, previousData }) {
        await write('DELETE', resource, id);
        return { data: previousData! };
    },
    getManyReference: notOffered,
    updateMany: notOffered,
    deleteMany: notOffered,
};
