import { confirm, showError, showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { seemsAbroad } from '@/lib/abroad';
import {
    dialerUrl,
    HOTLINE_HOURS,
    hotlineStatus,
    isTollFree,
    type OperatorConfig,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { operatorConfigQuery } from '../catalog/queries';

export function hoursText(separator: string): string {
    return HOTLINE_HOURS.map(({ from, to }) => `${from}–${to}`).join(separator);
}

/** The number, and what a call to it costs from here. */
export function numberText({ hotlineNumber, sample }: OperatorConfig): string {
    // Keeps the number on one line.
    const number = hotlineNumber.replace(/ /g, '\u00a0');
    if (sample) return i18n.t('hotline.sampleNumber', { number });
    const kind = isTollFree(hotlineNumber) ? 'tollFree' : 'charged';
    return i18n.t(
        seemsAbroad() ? `hotline.abroad.${kind}` : `hotline.${kind}`,
        { number },
    );
}

function confirmCallWhileClosed(): Promise<boolean> {
    return confirm({
        icon: 'time',
        tone: 'warning',
        title: i18n.t('hotline.closedTitle'),
        message: i18n.t('hotline.closedMessage', {
            hours: hoursText(i18n.t('common.listSeparator')),
        }),
        confirmLabel: i18n.t('hotline.callAnyway'),
    });
}

async function dial(number: string): Promise<void> {
    if (!hotlineStatus(new Date()).open && !(await confirmCallWhileClosed()))
        return;
    await openURL(dialerUrl(number, seemsAbroad())).catch(() =>
        showToast(i18n.t('hotline.noDialer', { number }), { failed: true }),
    );
}

interface Hotline {
    /** Undefined until this device has reached the server once. */
    config?: OperatorConfig;
    isLoading: boolean;
    call: () => Promise<void>;
}

export function useHotline(): Hotline {
    const query = useQuery(operatorConfigQuery);
    return {
        config: query.data,
        isLoading: query.isLoading,
        call: async () => {
            const { data, error } = query.data ? query : await query.refetch();
            if (data) await dial(data.hotlineNumber);
            else showError(error);
        },
    };
}
