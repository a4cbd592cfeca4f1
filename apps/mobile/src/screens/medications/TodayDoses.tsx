import type { ReactNode } from 'react';

export function TodayDoses(): ReactNode {
    return null;
}
