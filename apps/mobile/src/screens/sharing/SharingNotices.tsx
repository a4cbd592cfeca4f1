import type { ReactNode } from 'react';

export function SharingNotices(): ReactNode {
    return null;
}
