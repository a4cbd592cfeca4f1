import { Button, Chips, Sheet } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { CITIES, nameIn } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    city: string | null;
    onCity: (city: string) => void;
    onLocation: () => void;
    onClose: () => void;
}

export function PlaceSheet({
    city,
    onCity,
    onLocation,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    return (
        <Sheet title={t('weather.chooseCity')} onClose={onClose}>
            <Button
                variant="outline"
                icon="locate"
                label={t('weather.useLocation')}
                onPress={() => {
                    onClose();
                    onLocation();
                }}
            />
            <Chips
                label={t('weather.cities')}
                options={CITIES.map((each) => ({
                    value: each.name,
                    label: nameIn(language, each),
                }))}
                value={city}
                onChange={(chosen) => {
                    onClose();
                    onCity(chosen);
                }}
            />
        </Sheet>
    );
}
