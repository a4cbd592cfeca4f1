import { PickerField } from '@/components/form';
import { Button, Notice, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { moveDose } from '@/features/medications/planActions';
import { formatDate } from '@/i18n/dates';
import type { Dose, MedPlan, MoveChoice } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    plan: MedPlan;
    dose: Dose;
    choice: MoveChoice;
    onDone: (saved: boolean) => void;
}

export function MoveForm({ plan, dose, choice, onDone }: Props): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { first, last, time, nextAt } = choice;
    const [date, setDate] = useState(first);
    const allowed = date >= first && date <= last;
    return (
        <>
            <Notice tone="warning" message={t('doses.medical.move')} />
            <PickerField
                mode="date"
                label={t('doses.move.date')}
                hint={t('doses.move.hint', { time })}
                error={
                    allowed
                        ? undefined
                        : t('doses.move.outside', {
                              first: formatDate(first),
                              last: formatDate(last),
                          })
                }
                value={date}
                max={last}
                onChange={setDate}
            />
            {nextAt && (
                <Text>
                    {t('doses.move.next', { when: momentText(nextAt) })}
                </Text>
            )}
            <Button
                label={t('doses.move.save')}
                disabled={!allowed}
                onPress={() =>
                    moveDose(plan, dose, { date, time }).then(onDone)
                }
            />
        </>
    );
}
