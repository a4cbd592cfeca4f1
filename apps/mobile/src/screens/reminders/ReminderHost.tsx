import {
    usePrompt,
    useReminders,
    useTappedReminder,
} from '@/features/reminders';
import { navigationRef } from '@/lib/navigationRef';
import { useEffect, type ReactNode } from 'react';
import { ReminderPrimer } from './ReminderPrimer';
import { ReminderPrompt } from './ReminderPrompt';

/** Shows what a tapped notification is about, also if it launched the app. */
function useOpenTappedReminder(): void {
    const tapped = useTappedReminder((state) => state.tapped);
    useEffect(() => {
        if (!tapped) return;
        const open = (): void => {
            useTappedReminder.setState({ tapped: null });
            if (tapped.kind === 'visit')
                return navigationRef.navigate('Visits');
            if (tapped.kind === 'renew' || tapped.kind === 'test')
                return navigationRef.navigate('ReminderCheck');
            const screen = tapped.kind === 'refill' ? 'Medications' : 'Home';
            navigationRef.navigate('Tabs', { screen }, { pop: true });
        };
        return navigationRef.isReady()
            ? open()
            : navigationRef.addListener('ready', open);
    }, [tapped]);
}

/** What reminders put on top of any screen. */
export function ReminderHost(): ReactNode {
    const { off, needed, choices } = useReminders();
    const prompt = usePrompt();
    useOpenTappedReminder();
    return (
        <>
            {prompt && <ReminderPrompt key={prompt.id} prompt={prompt} />}
            {needed && off === 'undetermined' && !choices.primerSeen && (
                <ReminderPrimer />
            )}
        </>
    );
}
