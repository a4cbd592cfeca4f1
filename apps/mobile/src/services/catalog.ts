import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import type {
    Condition,
    Drug,
    DrugSearch,
    Medicine,
    OperatorConfig,
    Page,
} from '@medication-reminder/core';

export const fetchMedicines = (): Promise<Medicine[]> =>
    readAllPages(api, '/medicines');

export const fetchConditions = (): Promise<Condition[]> =>
    readAllPages(api, '/conditions');

export async function fetchOperatorConfig(): Promise<OperatorConfig> {
    return (await api.get<OperatorConfig>('/config')).data;
}

export async function searchDrugs(
    search: DrugSearch,
    signal: AbortSignal,
): Promise<Drug[]> {
    return (await api.post<Page<Drug>>('/drugs/search', search, { signal }))
        .data.items;
}
