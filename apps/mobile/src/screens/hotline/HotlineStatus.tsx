import { Inline, Pill } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { hotlineStatus } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function HotlineStatus(): ReactNode {
    const { t } = useTranslation();
    const { open } = hotlineStatus(useNow());
    return (
        <Inline>
            {open ? (
                <Pill
                    tone="success"
                    icon="checkmark-circle"
                    label={t('hotline.open')}
                />
            ) : (
                <Pill tone="warning" icon="time" label={t('hotline.closed')} />
            )}
        </Inline>
    );
}
