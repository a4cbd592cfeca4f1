import { Row } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useRecordOwner } from '@/features/records';
import type { Stay } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaySheet } from './StaySheet';

/** A stay and its dates, which the patient can press to correct. */
export function StayRow({ stay }: { stay: Stay }): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { readOnly } = useRecordOwner();
    const [open, setOpen] = useState(false);
    const from = momentText(stay.from);
    return (
        <>
            <Row
                flush
                icon="bed"
                tone="info"
                title={t('stays.title')}
                detail={
                    stay.to
                        ? t('stays.span', { from, to: momentText(stay.to) })
                        : t('stays.since', { when: from })
                }
                onPress={readOnly ? undefined : () => setOpen(true)}
            />
            {open && <StaySheet stay={stay} onClose={() => setOpen(false)} />}
        </>
    );
}
