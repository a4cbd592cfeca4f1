import type { ReactNode } from 'react';

export function PrivacyPolicyScreen(): ReactNode {
    return null;
}
