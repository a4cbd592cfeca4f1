import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import type { DoseState } from '@medication-reminder/core';
import type { ShownDose } from './useDoses';

/** What most needs attention comes first. */
export const DOSE_STATES = [
    'missed',
    'overdue',
    'noWord',
    'upcoming',
    'held',
    'recorded',
    'skipped',
    'taken',
] as const satisfies DoseState[];

/** The one state that stands for these doses: `taken` only if all were. */
export function leadingState(doses: readonly ShownDose[]): DoseState {
    return (
        DOSE_STATES.find((state) =>
            doses.some((dose) => dose.state === state),
        ) ?? 'taken'
    );
}

/** "5 taken". Chinese needs a word after the number, for medicines or for doses. */
export function stateTally(
    state: DoseState,
    number: number,
    of: 'medicines' | 'doses',
): string {
    return i18n.t(`medications.tally.${state}`, {
        doses: i18n.t(`medications.counted.${of}`, { number }),
    });
}

/** "1 missed, 5 taken". They count as medicines until one of those comes twice. */
export function tallyText(doses: readonly ShownDose[]): string {
    const medicines = new Set(doses.map(({ planId }) => planId));
    const of = medicines.size === doses.length ? 'medicines' : 'doses';
    return listText(
        DOSE_STATES.flatMap((state) => {
            const { length } = doses.filter((dose) => dose.state === state);
            return length > 0 ? stateTally(state, length, of) : [];
        }),
    );
}
