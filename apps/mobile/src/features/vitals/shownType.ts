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
    const { readOnly } = useRecordOwner();
    const [type, setType] = useKeptState<VitalType>(
        'vital',
        readOnly ? 'bp' : useShownType.getState().type,
    );
    // Copied into state, since React cannot draw a store's change in the background.
    useEffect(() => {
        if (!readOnly)
            return useShownType.subscribe((shown) => setType(shown.type));
    }, [readOnly, setType]);
    return [type, readOnly ? setType : showType];
}

/** The days of the table that is on screen, if one is. A report opens on them. */
export const useShownDays = create<{ days?: number }>(() => ({}));

export function useShowingDays(days: number): void {
    useEffect(() => {
        useShownDays.setState({ days });
        return () => useShownDays.setState({ days: undefined });
    }, [days]);
}
