import { Button, Inline, Notice } from '@/components/ui';
import {
    choose,
    systemPages,
    useReminders,
    useTravel,
    visitSystemPage,
} from '@/features/reminders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TravelSheet } from './TravelSheet';
import { TroubleNotice } from './TroubleNotice';

/** Home's word on reminders: what is wrong, or bears on when to take a dose. */
export function ReminderNotices(): ReactNode {
    const { off, failed, needed, permission, choices } = useReminders();
    if (!permission && !failed) return null;
    const notAskedYet = off === 'undetermined' && !needed;
    return (
        <>
            {!notAskedYet && <TroubleNotice />}
            <TravelQuestion answeredIn={choices.keptHomeTimeIn} />
        </>
    );
}

function TravelQuestion({
    answeredIn,
}: {
    answeredIn: string | null;
}): ReactNode {
    const { t } = useTranslation();
    const travel = useTravel();
    const [choosing, setChoosing] = useState(false);
    if (!travel) return null;
    return (
        <>
            {travel.timeZone !== answeredIn && (
                <Notice
                    icon="airplane"
                    title={t('reminders.travel.title')}
                    message={t('reminders.travel.message', {
                        home: travel.home,
                    })}
                    action={{
                        label: t('reminders.travel.choose'),
                        onPress: () => setChoosing(true),
                    }}
                />
            )}
            {choosing && (
                <TravelSheet
                    travel={travel}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
}

/** What the primer asks, for a device that allowed notifications without it. */
export function ReminderQuestion(): ReactNode {
    const { t } = useTranslation();
    const { off, needed, permission, choices } = useReminders();
    const { exactAlarmsSeen, showNames } = choices;
    if (!permission || !needed || off) return null;
    if (!exactAlarmsSeen && systemPages.includes('exactAlarms'))
        return (
            <Notice
                tone="warning"
                icon="alarm"
                title={t('reminders.system.exactAlarms.title')}
                message={t('reminders.system.exactAlarms.help')}
                action={{
                    label: t('reminders.system.open'),
                    onPress: () => visitSystemPage('exactAlarms'),
                }}
            />
        );
    if (showNames !== null) return null;
    return (
        <Notice
            icon="eye"
            title={t('reminders.privacy.question')}
            message={t('reminders.privacy.help')}
        >
            <Inline wrap gap="sm">
                {(['hide', 'show'] as const).map((option) => (
                    <Button
                        key={option}
                        grow
                        compact
                        variant="outline"
                        label={t(`reminders.privacy.${option}`)}
                        onPress={() => choose({ showNames: option === 'show' })}
                    />
                ))}
            </Inline>
        </Notice>
    );
}
