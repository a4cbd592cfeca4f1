import type { ReactNode } from 'react';

export function TodayProgress(): ReactNode {
    return null;
}
