import type { ReactNode } from 'react';

export function FamilyScreen(): ReactNode {
    return null;
}
