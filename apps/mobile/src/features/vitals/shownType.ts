import type { VitalType } from '@medication-reminder/core';
import { create } from 'zustand';

/** The vital that the Health log shows. Saving a reading turns to its type. */
export const useShownType = create<{ type: VitalType }>(() => ({ type: 'bp' }));

export function showType(type: VitalType): void {
    useShownType.setState({ type });
}
