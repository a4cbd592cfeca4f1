import { keptOffline } from '@/lib/keptOffline';
import {
    fetchConditions,
    fetchMedicines,
    fetchOperatorConfig,
} from '@/services/catalog';
import { queryOptions } from '@tanstack/react-query';

export const medicinesQuery = queryOptions({
    queryKey: ['medicines'],
    queryFn: fetchMedicines,
    ...keptOffline,
});

export const conditionsQuery = queryOptions({
    queryKey: ['conditions'],
    queryFn: fetchConditions,
    ...keptOffline,
});

export const operatorConfigQuery = queryOptions({
    queryKey: ['config'],
    queryFn: fetchOperatorConfig,
    ...keptOffline,
});
