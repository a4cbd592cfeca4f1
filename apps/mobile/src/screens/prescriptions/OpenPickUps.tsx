import { Row } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { pickUpText, usePickUps } from '@/features/prescriptions/usePickUps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A row for each pick-up that is open or overdue, or nothing. It sits inside a viewer's card. */
export function OpenPickUps(): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    return usePickUps()
        .filter(({ state }) => state !== 'ahead')
        .map((pickUp) => (
            <Row
                key={pickUp.prescription.id}
                flush
                icon="bag-add"
                tone={pickUp.state === 'overdue' ? 'warning' : 'info'}
                title={t(`pickUps.states.${pickUp.state}`)}
                detail={pickUpText(pickUp, today)}
            />
        ));
}
