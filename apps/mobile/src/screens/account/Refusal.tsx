import { Notice } from '@/components/ui';
import type { Area } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { useHasSignInEnded } from '@/stores/session';
import type { ReactNode } from 'react';
import { SignInAgainNotice } from './SignInAgainNotice';

interface Props {
    error: Error | null;
    area?: Area;
}

export function Refusal({ error, area = 'account' }: Props): ReactNode {
    const hasEnded = useHasSignInEnded();
    if (hasEnded && error && 'reason' in error && error.reason === 'signed_out')
        return <SignInAgainNotice />;
    return error && <Notice tone="danger" message={errorText(error, area)} />;
}
