import { Button, Card, Divider, Notice, Row } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { sendTestReminder, useReminders } from '@/features/reminders';
import { useNow } from '@/lib/useNow';
import { useHasSignInEnded } from '@/stores/session';
import { reminderOutlook } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';

/** The next reminder, how far they are set, and a way to try one. */
export function ScheduleCard(): ReactNode {
    const { t } = useTranslation();
    const hasEnded = useHasSignInEnded();
    const now = useNow();
    const momentText = useMomentText();
    const { permission, planned, failed } = useReminders();
    if (failed) return null;
    if (!permission)
        return hasEnded ? (
            <SignInAgainNotice />
        ) : (
            <Notice
                title={t('reminders.check.waiting')}
                message={t('reminders.check.waitingHelp')}
            />
        );

    const { next, last, runsOut } = reminderOutlook(planned, now);
    return (
        <Card>
            <Row
                flush
                icon="alarm"
                tone="warning"
                title={t('reminders.check.next')}
                detail={
                    next
                        ? `${momentText(next.at)} · ${t(`reminders.notification.${next.kind}`)}`
                        : t('reminders.check.nothing')
                }
            />
            {last && (
                <>
                    <Divider />
                    <Row
                        flush
                        icon="calendar"
                        tone="secondary"
                        title={t('reminders.check.until', {
                            when: momentText(last.at),
                        })}
                        detail={t(
                            runsOut
                                ? 'reminders.check.untilHelp'
                                : 'reminders.check.allSet',
                        )}
                    />
                </>
            )}
            <Button
                variant="tinted"
                icon="paper-plane"
                label={t('reminders.check.test')}
                onPress={sendTestReminder}
            />
        </Card>
    );
}
