import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import {
    knownOr,
    PARTNER_CATEGORIES,
    type PartnerService,
} from '@medication-reminder/core';

export async function fetchPartnerServices(): Promise<PartnerService[]> {
    const partners = await readAllPages<PartnerService>(
        api,
        '/partner-services',
    );
    return partners.map((partner) => ({
        ...partner,
        category: knownOr(PARTNER_CATEGORIES, partner.category, 'living'),
    }));
}
