import type { ReactNode } from 'react';

export function ExercisePanel(): ReactNode {
    return null;
}
