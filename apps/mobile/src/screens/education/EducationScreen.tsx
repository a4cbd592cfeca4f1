import type { ReactNode } from 'react';

export function EducationScreen(): ReactNode {
    return null;
}
