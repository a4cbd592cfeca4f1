import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import type { PartnerService } from '@medication-reminder/core';

export const fetchPartnerServices = (): Promise<PartnerService[]> =>
    readAllPages(api, '/partner-services');
