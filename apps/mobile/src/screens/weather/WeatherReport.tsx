import { Inline, Pill, Row, Stack, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useLanguage } from '@/i18n';
import { findCity, nameIn, type Weather } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const AIR = {
    1: { level: 'good', tone: 'success' },
    2: { level: 'fair', tone: 'success' },
    3: { level: 'moderate', tone: 'warning' },
    4: { level: 'poor', tone: 'danger' },
    5: { level: 'veryPoor', tone: 'danger' },
} as const;

interface Props {
    weather: Weather;
    city: string | null;
    fetchedAt: Date;
    outdated: boolean;
}

export function WeatherReport({
    weather,
    city,
    fetchedAt,
    outdated,
}: Props): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const time = useMomentText()(fetchedAt);
    const named = city && findCity(city);
    const { tempC, description, humidity, aqi, pm25, sample } = weather;
    return (
        <>
            <Row
                flush
                icon="thermometer"
                tone="info"
                title={named ? nameIn(language, named) : t('weather.nearYou')}
                detail={description}
                trailing={<Text variant="number">{Math.round(tempC)}°C</Text>}
            />
            <Inline wrap gap="sm">
                <Pill
                    icon="leaf"
                    tone={AIR[aqi].tone}
                    label={t('weather.air', {
                        level: t(`weather.airLevels.${AIR[aqi].level}`),
                    })}
                />
                {sample && <Pill tone="warning" label={t('weather.sample')} />}
            </Inline>
            <Stack gap="xxs">
                <Text variant="detail">
                    {t('weather.details', { humidity, pm25 })}
                </Text>
                <Text variant="detail" color={outdated ? 'warning' : undefined}>
                    {t(outdated ? 'weather.outdated' : 'weather.updated', {
                        time,
                    })}
                </Text>
            </Stack>
        </>
    );
}
