import { Notice } from '@/components/ui';
import { useMedicineName } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { listText } from '@/i18n/lists';
import { plansNeedingUpdate, type MedPlan } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Names those of `plans` that only a newer app can read. */
export function UpdateNotice({
    plans,
}: {
    plans: readonly MedPlan[];
}): ReactNode {
    const { t } = useTranslation();
    const nameOf = useMedicineName();
    const { readOnly } = useRecordOwner();
    const names = plansNeedingUpdate(plans).map((plan) => nameOf(plan));
    if (names.length === 0) return null;
    return (
        <Notice
            tone="danger"
            icon="cloud-download"
            title={t('sync.update.title')}
            message={t(readOnly ? 'sync.update.shared' : 'sync.update.own', {
                names: listText(names),
            })}
        />
    );
}
