import { Stack, Text } from '@/components/ui';
import {
    leadingState,
    useDoseGroups,
    type ShownDose,
} from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { useNow } from '@/lib/useNow';
import {
    canCorrect,
    isTooEarly,
    MISSED_AFTER,
    type DoseState,
} from '@medication-reminder/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
    /** The group about to fall due. Never one right after a marked group, which it would look like. */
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

/** One card for each time of day. In a to-do list, those of the last two hours lead. */
export function DoseGroups({ doses, date, unfold }: Props): ReactNode {
    const now = useNow();
    const { timeZone, readOnly } = useRecordOwner();
    const { t } = useTranslation();
    const byTime = useDoseGroups(doses, date);
    // By the clock and not by state, so that marking moves no card.
    const current = byTime.filter(({ at }) => {
        const age = now.getTime() - Date.parse(at);
        return unfold === 'toDo' && age >= 0 && age < MISSED_AFTER;
    });
    const groups = [...new Set([...current, ...byTime])];
    const reordered = groups[0] !== byTime[0];
    const states = groups.map((group) => leadingState(group.doses));
    const next = current.length > 0 ? -1 : states.indexOf('upcoming');
    return (
        <Stack gap="sm">
            {groups.map(({ at, ...group }, index) => (
                <Fragment key={at}>
                    {reordered && index === current.length && (
                        <Text variant="label" color="textSecondary">
                            {t('medications.today.otherTimes')}
                        </Text>
                    )}
                    <DoseGroupCard
                        {...group}
                        editable={
                            !readOnly &&
                            canCorrect(group.doses[0]!, now, timeZone)
                        }
                        startsOpen={UNFOLDS[unfold]({
                            state: states[index]!,
                            isNext:
                                index === next &&
                                !isTooEarly(group.doses[0]!, now),
                            fewDoses: doses.length <= FEW_DOSES,
                        })}
                    />
                </Fragment>
            ))}
        </Stack>
    );
}
