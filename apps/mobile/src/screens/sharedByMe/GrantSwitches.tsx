import { Divider, Notice, SwitchRow, Text } from '@/components/ui';
import { scopeName, scopeTile } from '@/features/sharedByMe/scopes';
import { useGrantSwitches } from '@/features/sharedByMe/useGrantSwitches';
import { listText } from '@/i18n/lists';
import { errorText } from '@/i18n/reasons';
import { SCOPES, type GivenGrant } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function GrantSwitches({ grant }: { grant: GivenGrant }): ReactNode {
    const { t } = useTranslation();
    const { press, isSaving, failure } = useGrantSwitches(grant);
    const { scopes, mayAlert, alerts, alertChannel } = grant;
    const saving = t('sharing.viewers.saving');
    const chosen = listText(
        alerts.map((kind) => t(`family.alerts.kinds.${kind}`)),
    );
    return (
        <>
            {SCOPES.map((scope) => (
                <SwitchRow
                    key={scope}
                    flush
                    {...scopeTile(scope)}
                    title={scopeName(scope)}
                    detail={isSaving(scope) ? saving : undefined}
                    value={scopes.includes(scope)}
                    onChange={() => press(scope)}
                />
            ))}
            {/* A consent once given can be taken back, whatever the service now sends. */}
            {(alertChannel || mayAlert) && (
                <>
                    <Divider />
                    <SwitchRow
                        flush
                        icon="notifications"
                        tone="info"
                        title={t('sharing.alerts.allow')}
                        detail={isSaving('mayAlert') ? saving : undefined}
                        value={mayAlert}
                        onChange={() => press('mayAlert')}
                    />
                    {mayAlert && (
                        <Text variant="label">
                            {chosen && alertChannel
                                ? t('sharing.alerts.chosen', { kinds: chosen })
                                : t('sharing.alerts.noneChosen')}
                        </Text>
                    )}
                    <Text variant="detail">{t('sharing.alerts.help')}</Text>
                </>
            )}
            {!!failure && (
                <Notice
                    tone="danger"
                    title={t('sharing.viewers.notChanged')}
                    message={errorText(failure, 'sharing')}
                />
            )}
        </>
    );
}
