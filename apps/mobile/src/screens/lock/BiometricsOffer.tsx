import type { ReactNode } from 'react';

export function BiometricsOffer(): ReactNode {
    return null;
}
