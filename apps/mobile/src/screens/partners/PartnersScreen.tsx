import { MessageCard, WhenLoaded } from '@/components/state';
import { Screen, Section, Text } from '@/components/ui';
import { partnerServicesQuery } from '@/features/partners/queries';
import { loadOf } from '@/lib/load';
import { PARTNER_CATEGORIES } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartnerCard } from './PartnerCard';

export function PartnersScreen(): ReactNode {
    return (
        <Screen title={useTranslation().t('partners.title')}>
            <PartnerList />
        </Screen>
    );
}

function PartnerList(): ReactNode {
    const { t } = useTranslation();
    const query = useQuery(partnerServicesQuery);
    const partners = query.data;
    if (!partners) return <WhenLoaded {...loadOf(query)} />;
    if (partners.length === 0)
        return (
            <MessageCard
                icon="storefront"
                title={t('partners.empty')}
                message={t('partners.emptyHelp')}
            />
        );
    return (
        <>
            <Text color="textSecondary">{t('partners.outside')}</Text>
            {PARTNER_CATEGORIES.map((category) => {
                const listed = partners.filter(
                    (partner) => partner.category === category,
                );
                return (
                    listed.length > 0 && (
                        <Section
                            key={category}
                            title={t(`partners.categories.${category}`)}
                        >
                            {listed.map((partner) => (
                                <PartnerCard
                                    key={partner.id}
                                    partner={partner}
                                />
                            ))}
                        </Section>
                    )
                );
            })}
        </>
    );
}
