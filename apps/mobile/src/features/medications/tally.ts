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

/** "1 missed, 5 taken" */
export function tallyText(doses: readonly ShownDose[]): string {
    return listText(
        DOSE_STATES.flatMap((state) => {
            const { length } = doses.filter((dose) => dose.state === state);
            return length > 0
                ? i18n.t(`medications.tally.${state}`, { doses: length })
                : [];
        }),
    );
}
