import type { ReactNode } from 'react';

export function ReminderNotices(): ReactNode {
    return null;
}
