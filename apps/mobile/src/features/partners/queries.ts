import { keptOffline } from '@/lib/keptOffline';
import { fetchPartnerServices } from '@/services/partners';
import { queryOptions } from '@tanstack/react-query';

export const partnerServicesQuery = queryOptions({
    queryKey: ['partner-services'],
    queryFn: fetchPartnerServices,
    ...keptOffline,
    staleTime: 0,
});
