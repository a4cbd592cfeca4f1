import { usePlans } from '@/features/medications';
import { useRecordOwner, useRecords } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    rangeOfDates,
    reviewTravel,
    shiftDate,
    TAIPEI,
    toWallClock,
    type EditStart,
    type TravelReview,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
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

export function placeOf(timeZone: string): string {
    return timeZone === TAIPEI
        ? i18n.t('reminders.travel.taiwan')
        : timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

/** Null while the plans' clocks agree with the device's. */
export function useTravel(): Travel | null {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { plans } = usePlans();
    const today = toWallClock(now, timeZone).date;
    const { rows: recorded, status } = useRecords(
        'dose-events',
        rangeOfDates(shiftDate(today, -3), shiftDate(today, 3), timeZone),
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
            (fresh?.[choice].edits ?? []).map(({ planId, effectiveAt }) => ({
                table: 'plan-revisions',
                row: {
                    id: randomUUID(),
                    planId,
                    effectiveAt: effectiveAt.toISOString(),
                    changes: { timeZone },
                },
            })),
            i18n.t('common.saved'),
        );
    }

    return { review, home: placeOf(review.homeZone), timeZone, answer };
}
