import type { ReactNode } from 'react';

export function CallButton(): ReactNode {
    return null;
}
