import {
    usePrompt,
    useReminderActions,
    useReminders,
} from '@/features/reminders';
import type { ReactNode } from 'react';
import { ReminderPrimer } from './ReminderPrimer';
import { ReminderPrompt } from './ReminderPrompt';

/** What reminders put on top of any screen. */
export function ReminderHost(): ReactNode {
    const { off, needed, choices } = useReminders();
    const prompt = usePrompt();
    useReminderActions();
    return (
        <>
            {prompt && <ReminderPrompt key={prompt.id} prompt={prompt} />}
            {needed && off === 'undetermined' && !choices.primerSeen && (
                <ReminderPrimer />
            )}
        </>
    );
}
