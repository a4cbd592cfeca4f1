import { usePlans } from '@/features/medications';
import { useRecordOwner, useRecords } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import { i18n } from '@/i18n';
import { zoneName } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    reviewTravel,
    type EditStart,
    type TravelReview,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useDaysAround } from '../clock/ownerClock';
import { revisionEdit } from '../medications/planActions';
import { choose } from './choices';

export type TravelAnswer = 'keep' | EditStart;

export interface Travel {
    review: TravelReview;
    /** The plans' zone, as people call it. */
    home: string;
    timeZone: string;
    /** False if it could not be saved. */
    answer(choice: TravelAnswer): Promise<boolean>;
}

/** Null while the plans' clocks agree with the device's. */
export function useTravel(): Travel | null {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { plans } = usePlans();

    const { rows: recorded, status } = useRecords(
        'dose-events',
        useDaysAround(3, 3),
    );
    const review = useMemo(
        () => reviewTravel({ plans, recorded, now }, timeZone),
        [plans, recorded, now, timeZone],
    );
    if (!review || status !== 'ready') return null;

    async function answer(choice: TravelAnswer): Promise<boolean> {
        if (choice === 'keep') {
            await choose({ keptHomeTimeIn: timeZone });
            return true;
        }
        // Worked out again, since an edit must not start before it is made.
        const fresh = reviewTravel(
            { plans, recorded, now: new Date() },
            timeZone,
        );
        return saveAndTell(
            (fresh?.[choice].edits ?? []).map(({ planId, effectiveAt }) =>
                revisionEdit(planId, { timeZone }, { effectiveAt }),
            ),
            i18n.t('common.saved'),
        );
    }

    return { review, home: zoneName(review.homeZone), timeZone, answer };
}
