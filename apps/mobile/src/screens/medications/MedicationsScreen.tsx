import type { ReactNode } from 'react';

export function MedicationsScreen(): ReactNode {
    return null;
}
