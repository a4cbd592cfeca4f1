import { Notice } from '@/components/ui';
import { errorText } from '@/i18n/reasons';
import type { ReactNode } from 'react';

export function Refusal({ error }: { error: Error | null }): ReactNode {
    return (
        error && <Notice tone="danger" message={errorText(error, 'account')} />
    );
}
