import type { Page } from '@medication-reminder/core';
import {
    HttpError,
    type DataProvider,
    type GetListParams,
    type RaRecord,
} from 'react-admin';
import { callApi } from './api';

// Content is a few hundred rows, so each list is fetched whole and searched here.

async function readAll<Row extends RaRecord>(resource: string): Promise<Row[]> {
    return (await callApi<Page<Row>>('GET', resource)).items;
}

const fold = (text: string): string =>
    text.normalize('NFKC').toLowerCase().trim();

function matches(
    row: RaRecord,
    { q = '', ...exact }: Record<string, string>,
): boolean {
    const names = [row.title, row.titleZh, row.name, row.nameZh].join('\n');
    return (
        fold(names).includes(fold(q)) &&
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
        if (!data) throw new HttpError('This no longer exists.', 404);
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
    create: async (resource, { data }) => ({
        data: await callApi('POST', resource, data),
    }),
    update: async (resource, { id, data }) => ({
        data: await callApi('PUT', `${resource}/${id}`, data),
    }),
    async delete(resource, { id, previousData }) {
        await callApi('DELETE', `${resource}/${id}`);
        return { data: previousData! };
    },
    getManyReference: notOffered,
    updateMany: notOffered,
    deleteMany: notOffered,
};
