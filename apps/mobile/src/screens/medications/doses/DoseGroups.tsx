import { Stack } from '@/components/ui';
import { leadingState, type ShownGroup } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { canCorrect, type DoseState } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { DoseGroupCard } from './DoseGroupCard';

/** A day of up to this many doses fits on a screen without folding. */
export const FEW_DOSES = 4;

const UNFOLDS = {
    none: () => false,
    toDo: (state, few) => few && (state === 'upcoming' || state === 'missed'),
    exceptions: (state, few) =>
        few || state === 'missed' || state === 'skipped',
} satisfies Record<string, (state: DoseState, few: boolean) => boolean>;

interface Props {
    groups: ShownGroup[];
    /** How many the whole day has. */
    dosesOfDay: number;
    /** Which groups start unfolded. */
    unfold: keyof typeof UNFOLDS;
}

/** One card for each time of day. */
export function DoseGroups({ groups, dosesOfDay, unfold }: Props): ReactNode {
    const now = useNow();
    const { timeZone, readOnly } = useRecordOwner();
    const few = dosesOfDay <= FEW_DOSES;
    return (
        <Stack gap="sm">
            {groups.map(({ at, time, doses }) => (
                <DoseGroupCard
                    key={at}
                    time={time}
                    doses={doses}
                    editable={!readOnly && canCorrect(doses[0]!, now, timeZone)}
                    roomy={few && unfold !== 'exceptions'}
                    startsOpen={UNFOLDS[unfold](leadingState(doses), few)}
                />
            ))}
        </Stack>
    );
}
