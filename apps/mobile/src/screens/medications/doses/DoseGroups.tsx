import { Stack } from '@/components/ui';
import {
    leadingState,
    useDoseGroups,
    type ShownDose,
} from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { canCorrect, type DoseState } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { DoseGroupCard } from './DoseGroupCard';

/** Up to this many doses fit on a screen without folding. */
const FEW_DOSES = 4;

interface Props {
    doses: ShownDose[];
    date: string;
    /** Which groups start unfolded. */
    unfold: keyof typeof UNFOLDS;
}

interface Place {
    state: DoseState;
    /** The first group still to come, while none is due. */
    isNext: boolean;
    fewDoses: boolean;
}

const UNFOLDS = {
    toDo: ({ state, isNext, fewDoses }) =>
        state === 'overdue' ||
        isNext ||
        (fewDoses && state !== 'taken' && state !== 'skipped'),
    exceptions: ({ state, fewDoses }) =>
        fewDoses || state === 'missed' || state === 'skipped',
} satisfies Record<string, (place: Place) => boolean>;

/** One card for each time of day. */
export function DoseGroups({ doses, date, unfold }: Props): ReactNode {
    const now = useNow();
    const { timeZone, readOnly } = useRecordOwner();
    const groups = useDoseGroups(doses, date);
    const states = groups.map((group) => leadingState(group.doses));
    const next = states.includes('overdue') ? -1 : states.indexOf('upcoming');
    return (
        <Stack gap="sm">
            {groups.map(({ at, ...group }, index) => (
                <DoseGroupCard
                    key={at}
                    {...group}
                    editable={
                        !readOnly && canCorrect(group.doses[0]!, now, timeZone)
                    }
                    startsOpen={UNFOLDS[unfold]({
                        state: states[index]!,
                        isNext: index === next,
                        fewDoses: doses.length <= FEW_DOSES,
                    })}
                />
            ))}
        </Stack>
    );
}
