import { ReminderCheckScreen } from '@/screens/reminders/ReminderCheckScreen';

export const reminderRoutes = {
    ReminderCheck: { screen: ReminderCheckScreen, linking: 'reminders' },
};
