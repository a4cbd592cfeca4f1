import type { ReactNode } from 'react';

export function MealsPanel(): ReactNode {
    return null;
}
