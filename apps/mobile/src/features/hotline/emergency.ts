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

/** None abroad, where the app does not know the number. */
export function emergencyButton(): Action | undefined {
    if (seemsAbroad()) return undefined;
    return { label: i18n.t('vitals.medical.call'), onPress: callEmergency };
}

/** The same button, for a dialog. */
export function emergencyChoices(): {
    label: string;
    value: 'call';
    variant: 'danger';
}[] {
    const button = emergencyButton();
    return button
        ? [{ label: button.label, value: 'call', variant: 'danger' }]
        : [];
}
