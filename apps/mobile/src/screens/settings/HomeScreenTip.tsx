import { Notice } from '@/components/ui';
import { isErasedUnlessOnHomeScreen } from '@/device/lastingStorage';
import { usePreferences } from '@/stores/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Draws nothing but in the browser of an iPhone or iPad. */
export function HomeScreenTip(): ReactNode {
    const { t } = useTranslation();
    const closed = usePreferences((chosen) => chosen.homeScreenTipClosed);
    if (!isErasedUnlessOnHomeScreen || closed) return null;
    return (
        <Notice
            icon="phone-portrait-outline"
            title={t('webApp.tip.title')}
            message={t('webApp.tip.message')}
            action={{
                label: t('common.ok'),
                onPress: () =>
                    usePreferences.setState({ homeScreenTipClosed: true }),
            }}
        />
    );
}
