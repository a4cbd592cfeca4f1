import type { ReactNode } from 'react';

export function AudienceSwitch(): ReactNode {
    return null;
}
