import type { ReactNode } from 'react';

export function HealthLogScreen(): ReactNode {
    return null;
}
