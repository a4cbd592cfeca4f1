import { MessageCard, WhenLoaded } from '@/components/state';
import { Card, Notice, Screen, Text } from '@/components/ui';
import { operatorConfigQuery } from '@/features/catalog/queries';
import { loadOf } from '@/lib/load';
import { useQuery } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const TOPICS = ['server', 'device', 'readers', 'others', 'rights'] as const;

export function PrivacyPolicyScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('settings.privacy.title')}>
            <Policy />
        </Screen>
    );
}

function Policy(): ReactNode {
    const { t } = useTranslation();
    const query = useQuery(operatorConfigQuery);
    const config = query.data;
    if (!config) return <WhenLoaded {...loadOf(query)} />;
    const { privacyPolicyUrl: url, privacyPolicyVersion: version } = config;
    if (!url) return <SampleSummary />;
    return (
        <MessageCard
            icon="shield-checkmark"
            title={t('settings.privacy.version', { version })}
            message={t('settings.privacy.onWebsite')}
            action={{
                label: t('settings.privacy.open'),
                onPress: () => openBrowserAsync(url),
            }}
        />
    );
}

function SampleSummary(): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <Notice
                tone="warning"
                title={t('settings.privacy.sample')}
                message={t('settings.privacy.sampleDetail')}
            />
            {TOPICS.map((topic) => (
                <Card key={topic}>
                    <Text role="heading" aria-level={2} variant="section">
                        {t(`settings.privacy.topics.${topic}.title`)}
                    </Text>
                    <Text>{t(`settings.privacy.topics.${topic}.text`)}</Text>
                </Card>
            ))}
        </>
    );
}
