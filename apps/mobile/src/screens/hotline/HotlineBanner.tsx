import type { ReactNode } from 'react';

export function HotlineBanner(): ReactNode {
    return null;
}
