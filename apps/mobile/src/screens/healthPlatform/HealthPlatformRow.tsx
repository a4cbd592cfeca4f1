import { Row, showError, SwitchRow } from '@/components/ui';
import { healthPlatform } from '@/device/healthPlatform';
import {
    IMPORT_DAYS,
    switchHealthPlatform,
    useHasHealthPlatform,
    useHealthImport,
} from '@/features/healthPlatform/link';
import { useDeviceLinks } from '@/features/settings/deviceLinks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function HealthPlatformRow(): ReactNode {
    const { t } = useTranslation();
    const available = useHasHealthPlatform();
    const linked = useDeviceLinks((links) => links.healthPlatform);
    const outcome = useHealthImport((state) => state.outcome);
    const {
        mutate,
        isPending,
        data: allowed,
    } = useMutation({
        mutationFn: switchHealthPlatform,
        onError: (error) => showError(error),
    });
    const name = t(`healthPlatform.names.${healthPlatform.name}`);
    const row = { icon: 'heart', tone: 'danger', title: name } as const;

    if (available === false && !linked)
        return (
            <Row
                {...row}
                detail={t(`healthPlatform.unavailable.${healthPlatform.name}`)}
            />
        );
    const status = allowed === false ? 'denied' : outcome;
    return (
        <SwitchRow
            {...row}
            detail={t(`healthPlatform.status.${status}`, {
                name,
                days: IMPORT_DAYS,
            })}
            value={linked}
            disabled={isPending || available === undefined}
            onChange={(on) => mutate(on)}
        />
    );
}
