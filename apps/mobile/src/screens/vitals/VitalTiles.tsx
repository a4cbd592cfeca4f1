import type { ReactNode } from 'react';

export function VitalTiles(): ReactNode {
    return null;
}
