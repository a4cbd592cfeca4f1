import { usePlans, useStays } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import { i18n } from '@/i18n';
import { zoneName } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    journeyOf,
    MINUTE,
    reviewTravel,
    type Journey,
    type MedicineJourney,
    type TravelAnswer,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { revisionEdit } from '../medications/planActions';
import { useDosesForEdits } from '../medications/useSafeEdit';
import { choose } from './choices';

export interface Travel extends Journey {
    /** The plans' zone, as people call it. */
    home: string;
    timeZone: string;
}

/** Null while the plans' clocks agree with the device's. */
export function useTravel(): Travel | null {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { plans } = usePlans();
    const journey = useMemo(
        // A switch that was saved since `useNow` last ticked has started.
        () => journeyOf(plans, timeZone, new Date(now.getTime() + MINUTE)),
        [plans, timeZone, now],
    );
    return (
        journey && { ...journey, home: zoneName(journey.homeZone), timeZone }
    );
}

interface TravelAnswers {
    /** Null until the recorded doses have loaded. */
    medicines: Record<TravelAnswer, MedicineJourney>[] | null;
    /** False if it could not be saved. */
    answer(choice: TravelAnswer): Promise<boolean>;
}

export function useTravelAnswers({ plans, timeZone }: Travel): TravelAnswers {
    const now = useNow();
    const { rows: recorded, status } = useDosesForEdits();
    const { stays } = useStays();
    const medicines = useMemo(
        () =>
            status === 'ready'
                ? reviewTravel({ plans, recorded, now, stays }, timeZone)
                : null,
        [plans, recorded, stays, status, now, timeZone],
    );

    async function answer(choice: TravelAnswer): Promise<boolean> {
        // Worked out again, since an edit must not start before it is made.
        const edits = reviewTravel(
            { plans, recorded, stays, now: new Date() },
            timeZone,
        ).flatMap(({ [choice]: { plan, edit } }) =>
            edit
                ? revisionEdit(
                      plan.id,
                      { timeZone: edit.timeZone },
                      { effectiveAt: edit.effectiveAt },
                  )
                : [],
        );
        if (choice === 'keep') await choose({ keptHomeTimeIn: timeZone });
        return edits.length === 0 || saveAndTell(edits, i18n.t('common.saved'));
    }

    return { medicines, answer };
}
