import { WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { askWhenCollected } from '@/features/prescriptions/askWhenCollected';
import type { Scanned } from '@/features/prescriptions/useReview';
import { useStock } from '@/features/prescriptions/useStock';
import {
    prescriptionIdOf,
    type ScannedPrescription,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Capture } from './Capture';
import { Review } from './Review';

/** Both steps are one route, since nothing that was scanned may be in an address. */
export function ScanScreen(): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const stock = useStock();
    const [scanned, setScanned] = useState<Scanned>();

    async function review(paper: ScannedPrescription): Promise<void> {
        const id = prescriptionIdOf(paper);
        const isKnown = stock.prescriptions.some((row) => row.id === id);
        const collected = isKnown
            ? 'today'
            : await askWhenCollected(paper, today);
        if (collected) setScanned({ paper, collected });
    }

    if (scanned) return <Review scanned={scanned} stock={stock} />;
    return (
        <Screen title={t('scan.title')}>
            <WhenLoaded status={stock.status} retry={stock.retry}>
                <Capture onWhole={review} />
            </WhenLoaded>
        </Screen>
    );
}
