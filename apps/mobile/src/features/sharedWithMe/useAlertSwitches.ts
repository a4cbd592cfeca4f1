import { currentLanguage } from '@/i18n';
import { toggled } from '@/lib/toggled';
import {
    useServerSwitches,
    type ServerSwitches,
} from '@/lib/useServerSwitches';
import { fetchGrant, putAlerts } from '@/services/sharing';
import type { AlertKind } from '@medication-reminder/core';
import type { Share } from './shares';

export function useAlertSwitches(
    { grantId, alerts }: Share,
    recheck: () => Promise<void>,
): ServerSwitches<AlertKind> {
    return useServerSwitches<AlertKind>({
        isOn: (kind) => alerts.includes(kind),
        async send(kind, on) {
            const { alerts: chosen } = await fetchGrant(grantId);
            if (chosen.includes(kind) === on) return;
            const kinds = toggled(chosen, kind);
            await putAlerts(grantId, { kinds, language: currentLanguage() });
        },
        refresh: recheck,
    });
}
