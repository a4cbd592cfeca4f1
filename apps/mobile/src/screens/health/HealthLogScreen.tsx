import { Screen } from '@/components/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthLog } from './HealthLog';

export function HealthLogScreen(): ReactNode {
    return (
        <Screen title={useTranslation().t('common.tabs.Health')} scroll={false}>
            <HealthLog />
        </Screen>
    );
}
