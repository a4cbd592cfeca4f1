import { EmptyNote } from '@/components/state';
import { Notice, RowGroup, Section, SwitchRow, Text } from '@/components/ui';
import type { Share } from '@/features/sharedWithMe/shares';
import { useAlertSwitches } from '@/features/sharedWithMe/useAlertSwitches';
import { errorText } from '@/i18n/reasons';
import {
    ALERT_KINDS,
    ALERT_NIGHT,
    ALERT_SCOPES,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    share: Share;
    recheck: () => Promise<void>;
}

/** Offers only what the patient allows and shares, and what this service can deliver. */
export function AlertChoices({ share, recheck }: Props): ReactNode {
    const { t } = useTranslation();
    const { patient, scopes, mayAlert, alerts, alertChannel } = share;
    const switches = useAlertSwitches(share, recheck);
    const kinds = ALERT_KINDS.filter((kind) =>
        scopes.includes(ALERT_SCOPES[kind]),
    );
    const title = t('family.alerts.title');
    if (!alertChannel || !mayAlert || kinds.length === 0) {
        const missing = mayAlert ? 'needsScope' : 'notAllowed';
        const why = alertChannel ? missing : 'noChannel';
        return (
            <Section title={title}>
                <EmptyNote
                    message={t(`family.alerts.${why}`, { name: patient.name })}
                />
            </Section>
        );
    }
    return (
        <Section title={title}>
            <Text color="textSecondary">
                {t(`family.alerts.by.${alertChannel}`)}
            </Text>
            <RowGroup>
                {kinds.map((kind) => (
                    <SwitchRow
                        key={kind}
                        title={t(`family.alerts.kinds.${kind}`)}
                        detail={t(`family.alerts.help.${kind}`, ALERT_NIGHT)}
                        value={alerts.includes(kind)}
                        aria-busy={switches.isSaving(kind)}
                        onChange={() => switches.press(kind)}
                    />
                ))}
            </RowGroup>
            {!!switches.failure && (
                <Notice
                    tone="danger"
                    title={t('sharing.viewers.notChanged')}
                    message={errorText(switches.failure, 'family')}
                />
            )}
            <Notice tone="warning" message={t('family.alerts.noEmergency')} />
        </Section>
    );
}
