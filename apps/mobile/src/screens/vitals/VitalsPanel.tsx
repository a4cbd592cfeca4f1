import type { ReactNode } from 'react';

export function VitalsPanel(): ReactNode {
    return null;
}
