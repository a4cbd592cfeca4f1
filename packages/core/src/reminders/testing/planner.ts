import { planReminders, type ReminderInput } from '../planReminders';

/** Plans reminders at `now` on iOS, from nothing but what it is given. */
export const plannerAt = (now: Date) => (input: Partial<ReminderInput>) =>
    planReminders({
        plans: [],
        recorded: [],
        visits: [],
        now,
        capacity: 64,
        ...input,
    });
