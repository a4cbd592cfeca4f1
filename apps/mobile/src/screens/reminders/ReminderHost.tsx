import type { ReactNode } from 'react';

export function ReminderHost(): ReactNode {
    return null;
}
