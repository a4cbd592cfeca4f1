import { Button, showToast } from '@/components/ui';
import { useCallNumber } from '@/features/sharedWithMe/callNumbers';
import type { Share } from '@/features/sharedWithMe/shares';
import { dialerUrl } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The first press asks for the number, since no share gives contact details. */
export function CallButton({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { grantId, patient } = share;
    const number = useCallNumber(grantId);
    const call = (): void => {
        if (!number) return navigation.navigate('ShareSettings', { grantId });
        openURL(dialerUrl(number)).catch(() =>
            showToast(t('hotline.noDialer', { number }), { failed: true }),
        );
    };
    return (
        <Button
            compact
            variant="onBrand"
            icon="call"
            label={t('family.call.action')}
            aria-label={t('family.call.label', { name: patient.name })}
            onPress={call}
        />
    );
}
