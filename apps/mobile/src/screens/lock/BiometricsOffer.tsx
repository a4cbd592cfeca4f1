import { showToast, SwitchRow } from '@/components/ui';
import {
    switchBiometrics,
    useOffersBiometrics,
} from '@/features/lock/biometrics';
import { useDeviceLinks } from '@/features/settings/deviceLinks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Renders nothing where the device has no face or fingerprint set up. */
export function BiometricsOffer(): ReactNode {
    const { t } = useTranslation();
    const offered = useOffersBiometrics();
    const enabled = useDeviceLinks((links) => links.biometrics);
    const { mutate, isPending } = useMutation({
        mutationFn: switchBiometrics,
        onSuccess: (outcome) => {
            if (outcome === 'failed' || outcome === 'unavailable')
                showToast(t(`lock.notEnabled.${outcome}`), { failed: true });
        },
        onError: () =>
            showToast(t('common.errors.not_saved'), { failed: true }),
    });
    if (!offered) return null;
    return (
        <SwitchRow
            icon="finger-print"
            tone="secondary"
            title={t('lock.offer')}
            detail={t('lock.offerDetail')}
            value={enabled}
            disabled={isPending}
            onChange={(on) => mutate(on)}
        />
    );
}
