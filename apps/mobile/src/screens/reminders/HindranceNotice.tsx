import { Notice } from '@/components/ui';
import { choose, useReminders, visitSystemPage } from '@/features/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What would make an allowed reminder silent or late, for as long as it lasts. */
export function HindranceNotice(): ReactNode {
    const { t } = useTranslation();
    const { hindrances, choices } = useReminders();
    const ringAnyway = {
        label: t('reminders.whenSilent.ring'),
        onPress: () => choose({ ringWhenSilent: true }),
    };
    if (hindrances.includes('doNotDisturb'))
        return (
            <Notice
                tone="warning"
                icon="moon"
                title={t('reminders.doNotDisturb.title')}
                message={t('reminders.doNotDisturb.message')}
                action={
                    choices.ringWhenSilent === false ? ringAnyway : undefined
                }
            />
        );
    return (
        hindrances.includes('lateAlarms') && (
            <Notice
                tone="warning"
                icon="alarm"
                title={t('reminders.late')}
                message={t('reminders.system.exactAlarms.help')}
                action={{
                    label: t('reminders.system.open'),
                    onPress: () => visitSystemPage('exactAlarms'),
                }}
            />
        )
    );
}
