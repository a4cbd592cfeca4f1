import type { ReactNode } from 'react';

export function ChooseRoleScreen(): ReactNode {
    return null;
}
