import { Button, Notice } from '@/components/ui';
import { openInviteInApp } from '@/device/inviteLinks';
import { operatorConfigQuery } from '@/features/catalog/queries';
import { usePendingInvite } from '@/features/sharedWithMe/pendingInvite';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Draws nothing where there is no app to open. */
export function OpenInApp({ code }: { code: string }): ReactNode {
    const { t } = useTranslation();
    const appId = useQuery({
        ...operatorConfigQuery,
        enabled: !!openInviteInApp,
    }).data?.androidAppId;
    if (!openInviteInApp || !appId || !code) return null;
    return (
        <Button
            compact
            variant="outline"
            icon="phone-portrait-outline"
            label={t('family.join.openInApp')}
            onPress={() => openInviteInApp?.(code, appId)}
        />
    );
}

/** Tells somebody who came by a link, signed out, that the code is kept. */
export function InviteWaiting(): ReactNode {
    const { t } = useTranslation();
    const code = usePendingInvite((invite) => invite.code);
    if (!code) return null;
    return (
        <Notice
            tone="primary"
            icon="mail-open"
            title={t('family.waiting.title')}
            message={t('family.waiting.message')}
        >
            <OpenInApp code={code} />
        </Notice>
    );
}
