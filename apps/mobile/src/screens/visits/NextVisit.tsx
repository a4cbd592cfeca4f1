import type { ReactNode } from 'react';

export function NextVisit(): ReactNode {
    return null;
}
