import { Button, Card, CheckRow, Sheet, Stack, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { useMomentText, useToday } from '@/features/clock/ownerClock';
import { doseWords, useMedicineName } from '@/features/medications';
import type { StartQuestion } from '@/features/medications/useSafeEdit';
import { useRecordOwner } from '@/features/records';
import { formatDay } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    daysBetween,
    toWallClock,
    type EditOutcome,
    type EditReview,
    type EditStart,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditOutcomeNote, useNextDoseText } from '../EditOutcomeNote';

const STARTS = ['later', 'today'] as const;

/** The times alone would then show two answers that look alike. */
function differInAmounts({ today, later }: EditReview): boolean {
    return today.todaysDoses.some((dose) =>
        later.todaysDoses.some(
            (other) =>
                other.id === dose.id && doseWords(other) !== doseWords(dose),
        ),
    );
}

export function StartSheet({ review, answer }: StartQuestion): ReactNode {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState(review.suggested);
    const title = t('edits.start.title');
    return (
        <Sheet
            title={title}
            onClose={() => answer(null)}
            footer={
                <>
                    <Button
                        grow
                        variant="outline"
                        label={t('common.cancel')}
                        onPress={() => answer(null)}
                    />
                    <Button
                        grow
                        label={t('common.save')}
                        onPress={() => answer(chosen)}
                    />
                </>
            }
        >
            <Text color="textSecondary">{t('edits.start.message')}</Text>
            <Stack {...groupNamed(title, 'radiogroup')}>
                {STARTS.map((start) => (
                    <StartCard
                        key={start}
                        start={start}
                        outcome={review[start]}
                        withAmounts={differInAmounts(review)}
                        chosen={start === chosen}
                        onChoose={() => setChosen(start)}
                    />
                ))}
            </Stack>
        </Sheet>
    );
}

interface CardProps {
    start: EditStart;
    outcome: EditOutcome;
    withAmounts: boolean;
    chosen: boolean;
    onChoose: () => void;
}

function StartCard({
    start,
    outcome,
    withAmounts,
    chosen,
    onChoose,
}: CardProps): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const momentText = useMomentText();
    const nextDoseText = useNextDoseText();
    const { timeZone } = useRecordOwner();
    const { plan, effectiveAt, todaysDoses, nextDose, firstChanged } = outcome;
    const { date } = toWallClock(effectiveAt, timeZone);
    const title =
        start === 'today'
            ? t('edits.start.today')
            : t(
                  daysBetween(today, date) > 1
                      ? 'edits.start.on'
                      : 'edits.start.tomorrow',
                  {
                      day: formatDay(date, today),
                  },
              );
    const doses = todaysDoses.map((dose) => {
        const clock = toWallClock(dose.scheduledAt, timeZone).time;
        const time = withAmounts ? `${clock} ${doseWords(dose)}` : clock;
        if (dose.status === 'held') return t('edits.heldDose', { time });
        return dose.status === 'taken' ? t('edits.takenDose', { time }) : time;
    });
    const lines = [
        doses.length > 0
            ? t('edits.todaysDoses', { doses: listText(doses) })
            : t('edits.noDoseToday'),
        nextDoseText(nextDose),
        firstChanged &&
            firstChanged.id !== nextDose?.id &&
            t('edits.firstChanged', {
                when: momentText(firstChanged.scheduledAt),
            }),
    ];
    return (
        <Card tone={chosen ? 'primary' : undefined} aria-label={title}>
            <CheckRow
                flush
                role="radio"
                title={title}
                value={chosen}
                onChange={onChoose}
            />
            <Text>{lines.filter(Boolean).join('\n')}</Text>
            <EditOutcomeNote name={useMedicineName()(plan)} outcome={outcome} />
        </Card>
    );
}
