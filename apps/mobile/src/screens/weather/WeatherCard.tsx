import { Button, Card, Inline, Notice, Section, Text } from '@/components/ui';
import { useWeather } from '@/features/weather/useWeather';
import { errorText } from '@/i18n/reasons';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceSheet } from './PlaceSheet';
import { WeatherReport } from './WeatherReport';

export function WeatherCard(): ReactNode {
    const { t } = useTranslation();
    const local = useWeather();
    const [choosing, setChoosing] = useState(false);
    const { needsPlace, weather, locationError } = local;
    const choose = (): void => setChoosing(true);
    if (local.hidden) return null;

    return (
        <Section
            title={t('weather.title')}
            action={
                needsPlace
                    ? undefined
                    : { label: t('weather.changePlace'), onPress: choose }
            }
        >
            <Card>
                {locationError && (
                    <Notice
                        tone="warning"
                        message={errorText(locationError, 'weather')}
                    />
                )}
                {needsPlace ? (
                    <>
                        {!locationError && (
                            <Text color="textSecondary">
                                {t('weather.invitation')}
                            </Text>
                        )}
                        <Inline wrap gap="sm">
                            <Button
                                compact
                                grow
                                variant="tinted"
                                label={t('weather.chooseCity')}
                                onPress={choose}
                            />
                            <Button
                                compact
                                grow
                                variant="outline"
                                label={t('weather.useLocation')}
                                onPress={local.followDevice}
                            />
                        </Inline>
                    </>
                ) : weather ? (
                    <WeatherReport
                        weather={weather}
                        city={local.city}
                        fetchedAt={local.fetchedAt}
                        outdated={local.failed}
                    />
                ) : local.failed ? (
                    <>
                        <Text color="textSecondary">{t('weather.failed')}</Text>
                        <Button
                            compact
                            variant="outline"
                            label={t('common.retry')}
                            onPress={local.retry}
                        />
                    </>
                ) : (
                    <Text color="textSecondary">{t('common.loading')}</Text>
                )}
            </Card>
            {choosing && (
                <PlaceSheet
                    city={local.city}
                    onCity={local.chooseCity}
                    onLocation={local.followDevice}
                    onClose={() => setChoosing(false)}
                />
            )}
        </Section>
    );
}
