import { useKeptState } from '@/lib/keptState';
import type { VitalType } from '@medication-reminder/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useRecordOwner } from '../records';

/** The vital that the Health log shows. Saving a reading turns to its type. */
export const useShownType = create<{ type: VitalType }>(() => ({ type: 'bp' }));

export function showType(type: VitalType): void {
    useShownType.setState({ type });
}

/** The vital shown of the record owner. A choice on a shared page stays on that page. */
export function useOwnersType(): [VitalType, (type: VitalType) => void] {
    const own = useShownType().type;
    const shared = useKeptState<VitalType>('vital', 'bp');
    return useRecordOwner().readOnly ? shared : [own, showType];
}

/** The days of the table that is on screen, if one is. A report opens on them. */
export const useShownDays = create<{ days?: number }>(() => ({}));

export function useShowingDays(days: number): void {
    useEffect(() => {
        useShownDays.setState({ days });
        return () => useShownDays.setState({ days: undefined });
    }, [days]);
}
