import type { ReactNode } from 'react';

export function PartnersLink(): ReactNode {
    return null;
}
