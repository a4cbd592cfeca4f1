import { Button, Row, RowGroup, Section, showToast } from '@/components/ui';
import { serverNow } from '@/features/records';
import { useCancelInvite } from '@/features/sharedByMe/mutations';
import { useOpenInvites } from '@/features/sharedByMe/queries';
import { scopeList } from '@/features/sharedByMe/scopes';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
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
    // Draws the time left anew each minute.
    useNow();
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
            title={scopes}
            detail={timeLeft(invite)}
            trailing={
                <Button
                    compact
                    variant="outline"
                    label={t('common.cancel')}
                    aria-label={t('sharing.open.cancel', { scopes })}
                    busy={cancel.isPending}
                    onPress={cancelInvite}
                />
            }
        />
    );
}
