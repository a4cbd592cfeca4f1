import { Button, Row, RowGroup, Section, showToast } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { serverNow } from '@/features/records';
import { useCancelInvite } from '@/features/sharedByMe/mutations';
import { useOpenInvites } from '@/features/sharedByMe/queries';
import { scopeList } from '@/features/sharedByMe/scopes';
import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import { errorText } from '@/i18n/reasons';
import { HOUR, MINUTE, type OpenInvite } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function timeLeft({ expiresAt }: OpenInvite): string {
    const left = Date.parse(expiresAt) - +serverNow();
    return left > HOUR
        ? i18n.t('sharing.open.hoursLeft', { count: Math.round(left / HOUR) })
        : i18n.t('sharing.open.minutesLeft', {
              count: Math.max(0, Math.ceil(left / MINUTE)),
          });
}

export function OpenInvites(): ReactNode {
    const { t } = useTranslation();
    const { data: invites = [] } = useOpenInvites();
    if (invites.length === 0) return null;
    return (
        <Section title={t('sharing.open.title')}>
            <RowGroup>
                {invites.map((invite) => (
                    <InviteRow key={invite.id} invite={invite} />
                ))}
            </RowGroup>
        </Section>
    );
}

function InviteRow({ invite }: { invite: OpenInvite }): ReactNode {
    const { t } = useTranslation();
    const cancel = useCancelInvite();
    const scopes = scopeList(invite.scopes);
    const { label, createdAt, barredFor } = invite;
    const made = t('sharing.open.made', { when: useMomentText()(createdAt) });
    const lines = [
        label && scopes,
        `${made} · ${timeLeft(invite)}`,
        barredFor.length > 0 &&
            t('sharing.open.barred', { names: listText(barredFor) }),
    ];
    const cancelInvite = (): Promise<void> =>
        cancel.mutateAsync(invite.id).then(
            () => showToast(t('sharing.open.cancelled')),
            (error) => {
                const cause = errorText(error, 'sharing');
                showToast(t('sharing.open.notCancelled', { cause }), {
                    failed: true,
                });
            },
        );
    return (
        <Row
            title={label || scopes}
            detail={lines.filter(Boolean).join('\n')}
            trailing={
                <Button
                    compact
                    variant="outline"
                    label={t('common.cancel')}
                    aria-label={t('sharing.open.cancel', {
                        scopes: label || scopes,
                    })}
                    busy={cancel.isPending}
                    onPress={cancelInvite}
                />
            }
        />
    );
}
