import type { ReactNode } from 'react';

export function ReminderCheckScreen(): ReactNode {
    return null;
}
