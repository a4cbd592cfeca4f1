import { showToast, type Action } from '@/components/ui';
import { i18n } from '@/i18n';
import { EMERGENCY_NUMBER } from '@/i18n/emergency';
import { seemsAbroad } from '@/lib/abroad';
import { openURL } from 'expo-linking';

export async function callEmergency(): Promise<void> {
    await openURL(`tel:${EMERGENCY_NUMBER}`).catch(() =>
        showToast(i18n.t('vitals.medical.cannotCall'), { failed: true }),
    );
}

/** A device in Taiwan may be set to another zone, so the button is always there. */
export function emergencyButton(): Action {
    const label = seemsAbroad()
        ? i18n.t('vitals.medical.callInTaiwan', { number: EMERGENCY_NUMBER })
        : i18n.t('vitals.medical.call');
    return { label, onPress: callEmergency };
}

/** The same button, for a dialog. */
export function emergencyChoice(): {
    label: string;
    value: 'call';
    variant: 'danger';
} {
    return { label: emergencyButton().label, value: 'call', variant: 'danger' };
}
