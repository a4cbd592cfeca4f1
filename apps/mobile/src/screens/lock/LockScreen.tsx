import type { ReactNode } from 'react';

export function LockScreen(): ReactNode {
    return null;
}
