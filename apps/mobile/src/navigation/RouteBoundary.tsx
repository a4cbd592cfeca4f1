import { CrashBoundary } from '@/components/CrashBoundary';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A route that fails to draw leaves the tabs and the way back working. */
export function RouteBoundary({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    return (
        <CrashBoundary title={t('common.appName')}>{children}</CrashBoundary>
    );
}
