import { Row, RowGroup, Section, showError } from '@/components/ui';
import { operatorConfigQuery } from '@/features/catalog/queries';
import { useOffersBiometrics } from '@/features/lock/biometrics';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthPlatformRow } from '../healthPlatform/HealthPlatformRow';
import { BiometricsOffer } from '../lock/BiometricsOffer';

export function DeviceSection({
    isPatient,
}: {
    isPatient: boolean;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <Section title={t('settings.links')}>
            <RowGroup>
                {useOffersBiometrics() ? (
                    <BiometricsOffer />
                ) : (
                    <Row
                        icon="finger-print"
                        tone="neutral"
                        title={t('lock.offer')}
                        detail={t('lock.unavailable')}
                    />
                )}
                {isPatient && <HealthPlatformRow />}
                <MessagingRow />
            </RowGroup>
        </Section>
    );
}

function MessagingRow(): ReactNode {
    const { t } = useTranslation();
    const { data: config } = useQuery(operatorConfigQuery);
    const url = config?.messagingUrl;
    const row = {
        icon: 'chatbubble-ellipses',
        title: t('settings.messaging'),
    } as const;
    if (!url)
        return (
            <Row
                {...row}
                tone="neutral"
                detail={t(
                    config
                        ? 'settings.messagingUnset'
                        : 'settings.messagingOffline',
                )}
            />
        );
    return (
        <Row
            {...row}
            role="link"
            tone="success"
            detail={t('settings.messagingDetail')}
            onPress={() => openURL(url).catch(showError)}
        />
    );
}
