import type { Load } from '@/lib/load';
import { useNow } from '@/lib/useNow';
import {
    isOpen,
    isTooEarly,
    lastTakenDoses,
    MISSED_AFTER,
    takenSoonBefore,
    wasJustMarked,
    type MedPlan,
} from '@medication-reminder/core';
import { useMemo } from 'react';
import { useDaysAround, useToday } from '../clock/ownerClock';
import { useRecords } from '../records';
import type { ShownDose } from './useDoses';
import { useStays } from './useStays';
import {
    useDoseGroups,
    useTodaysDoses,
    type ShownGroup,
} from './useTodaysDoses';

/** Far enough for the last dose of a weekly medicine. */
const DAYS_BACK = 8;

interface Arrangement {
    /** Of the last two hours. By the clock, so that marking moves no row. */
    due: ShownGroup[];
    /** Older ones, with a dose that is missed or was just marked. */
    late: ShownGroup[];
    /** The coming one, once it is near or nothing else is left to do. */
    next: ShownGroup | undefined;
    others: ShownGroup[];
}

export interface Checklist extends Arrangement, Load {
    plans: MedPlan[];
    /** Today's planned doses, without last night's. */
    today: ShownDose[];
}

function arrange(groups: ShownGroup[], now: Date): Arrangement {
    const age = ({ at }: ShownGroup): number => now.getTime() - Date.parse(at);
    const due = groups.filter(
        (group) => age(group) >= 0 && age(group) < MISSED_AFTER,
    );
    const late = groups.filter(
        (group) =>
            age(group) >= MISSED_AFTER &&
            group.doses.some(
                (dose) => isOpen(dose) || wasJustMarked(dose, now),
            ),
    );
    const anyOpen = (some: ShownGroup[]): boolean =>
        some.some(({ doses }) => doses.some(isOpen));
    const coming = groups.find((group) => age(group) < 0 && anyOpen([group]));
    const isNext =
        coming &&
        !anyOpen(due) &&
        !(anyOpen(late) && isTooEarly(coming.doses[0]!, now));
    const next = isNext ? coming : undefined;
    const shown = [...due, ...late, next];
    const others = groups.filter((group) => !shown.includes(group));
    return { due, late, next, others };
}

/** Today's planned doses, parted into what Home leads with and the rest. */
export function useChecklist(): Checklist {
    const now = useNow();
    const { current: stay } = useStays();
    const { doses, carriedOver, ...rest } = useTodaysDoses();
    const { rows } = useRecords('dose-events', useDaysAround(DAYS_BACK, 1));
    const lastTaken = useMemo(() => lastTakenDoses(rows), [rows]);
    const listed = [...carriedOver, ...doses]
        .filter(({ asNeeded }) => !asNeeded)
        .map((dose) => {
            const last = isOpen(dose) && takenSoonBefore(dose, lastTaken, now);
            return last ? { ...dose, lastTakenAt: last.toISOString() } : dose;
        });
    const groups = useDoseGroups(listed, useToday());
    return {
        ...rest,
        ...(stay
            ? { due: [], late: [], next: undefined, others: groups }
            : arrange(groups, now)),
        today: doses.filter(({ asNeeded }) => !asNeeded),
    };
}
