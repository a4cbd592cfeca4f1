import { Button, Inline, Notice } from '@/components/ui';
import {
    canRingWhenSilent,
    choose,
    useReminders,
    useTravel,
} from '@/features/reminders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TravelSheet } from './TravelSheet';
import { TroubleNotice } from './TroubleNotice';

/** Home's word on reminders: what is wrong, or bears on when to take a dose. */
export function ReminderNotices(): ReactNode {
    const { off, failed, needed, permission, choices } = useReminders();
    if (!permission && !failed) return null;
    // With nothing to be reminded of, only a refusal or a failure is worth a word.
    const isEarly =
        !needed &&
        (off === 'undetermined' ||
            (!off && permission === 'granted' && !failed));
    return (
        <>
            {!isEarly && <TroubleNotice />}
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
            {!travel.switching && travel.timeZone !== answeredIn && (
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
    if (!permission || !needed || off) return null;
    if (canRingWhenSilent && choices.ringWhenSilent === null)
        return (
            <Notice
                icon="volume-high"
                title={t('reminders.whenSilent.question')}
                message={t('reminders.whenSilent.help')}
            >
                <Answers
                    answers={[
                        [
                            t('reminders.whenSilent.quiet'),
                            { ringWhenSilent: false },
                        ],
                        [
                            t('reminders.whenSilent.ring'),
                            { ringWhenSilent: true },
                        ],
                    ]}
                />
            </Notice>
        );
    if (choices.showNames !== null) return null;
    return (
        <Notice
            icon="eye"
            title={t('reminders.privacy.question')}
            message={t('reminders.privacy.help')}
        >
            <Answers
                answers={[
                    [t('reminders.privacy.hide'), { showNames: false }],
                    [t('reminders.privacy.show'), { showNames: true }],
                ]}
            />
        </Notice>
    );
}

function Answers({
    answers,
}: {
    answers: [label: string, changes: Parameters<typeof choose>[0]][];
}): ReactNode {
    return (
        <Inline wrap gap="sm">
            {answers.map(([label, changes]) => (
                <Button
                    key={label}
                    grow
                    compact
                    variant="outline"
                    label={label}
                    onPress={() => choose(changes)}
                />
            ))}
        </Inline>
    );
}
