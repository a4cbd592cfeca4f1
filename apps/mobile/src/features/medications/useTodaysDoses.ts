import { formatDay } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import {
    groupByInstant,
    isCarriedOver,
    toWallClock,
} from '@medication-reminder/core';
import { useDaysAround, useToday } from '../clock/ownerClock';
import { useRecordOwner } from '../records';
import { useDoses, type Doses, type ShownDose } from './useDoses';

interface TodaysDoses extends Doses {
    /** Last night's doses, while they are due or, until the morning, unmarked. */
    carriedOver: ShownDose[];
}

export function useTodaysDoses(): TodaysDoses {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const midnight = useDaysAround(0).from.getTime();
    const { doses, ...rest } = useDoses(useDaysAround(1));
    const dueAt = (dose: ShownDose): number => Date.parse(dose.scheduledAt);
    return {
        ...rest,
        doses: doses.filter((dose) => dueAt(dose) >= midnight),
        carriedOver: doses.filter(
            (dose) =>
                dueAt(dose) < midnight && isCarriedOver(dose, now, timeZone),
        ),
    };
}

export interface ShownGroup {
    at: string;
    time: string;
    doses: ShownDose[];
}

/** Doses by their time. A time that is not on `date` says its day too. */
export function useDoseGroups(doses: ShownDose[], date: string): ShownGroup[] {
    const today = useToday();
    const { timeZone } = useRecordOwner();
    return groupByInstant(doses).map(({ at, doses }) => {
        const clock = toWallClock(at, timeZone);
        const day =
            clock.date === date ? '' : `${formatDay(clock.date, today)} `;
        return { at, time: day + clock.time, doses };
    });
}
