import { FieldError, MomentField } from '@/components/form';
import { Button, Sheet, Stack, Text } from '@/components/ui';
import { useMomentText, useToday } from '@/features/clock/ownerClock';
import { markDoses, unmarkDoses, type ShownDose } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { listText } from '@/i18n/lists';
import { reasonText } from '@/i18n/reasons';
import {
    checkTakenAt,
    doseTime,
    instantOf,
    isRecorded,
    toWallClock,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    /** One dose, or the missed ones of one instant. */
    doses: ShownDose[];
    onClose: () => void;
}

/** Records what really happened. It never offers to take a dose now. */
export function CorrectionSheet({ doses, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    const today = useToday();
    const momentText = useMomentText();
    const dose = doses[0]!;
    const [clock, setClock] = useState(() =>
        toWallClock(new Date(Math.min(doseTime(dose), Date.now())), timeZone),
    );
    const [problem, setProblem] = useState<string | null>(null);

    const finish = (saved: boolean): void =>
        saved ? onClose() : setProblem('not_saved');
    const saveTaken = async (): Promise<void> => {
        const takenAt = instantOf(clock, timeZone);
        if (!takenAt) return setProblem('invalid_instant');
        const reason = checkTakenAt(dose, takenAt, new Date());
        if (reason) setProblem(reason);
        else finish(await markDoses(doses, 'taken', takenAt));
    };

    return (
        <Sheet title={t('medications.correction.title')} onClose={onClose}>
            <Stack gap="xxs">
                <Text variant="panelTitle">
                    {listText(doses.map(({ name }) => name))}
                </Text>
                {!dose.asNeeded && (
                    <Text color="textSecondary">
                        {t('medications.correction.planned', {
                            when: momentText(dose.scheduledAt),
                        })}
                    </Text>
                )}
            </Stack>
            <Text variant="rowTitle">
                {t('medications.correction.takenAt')}
            </Text>
            <MomentField
                value={clock}
                max={today}
                onChange={(value) => {
                    setClock(value);
                    setProblem(null);
                }}
            />
            {problem && (
                <FieldError error={reasonText(problem, 'medications')} />
            )}
            <Button
                label={t('medications.correction.save')}
                onPress={saveTaken}
            />
            {!dose.asNeeded && dose.status !== 'skipped' && (
                <Button
                    variant="outline"
                    label={t('medications.correction.skip')}
                    onPress={() => markDoses(doses, 'skipped').then(finish)}
                />
            )}
            {isRecorded(dose) ? (
                <Button
                    variant="outline"
                    label={t('medications.correction.clear')}
                    onPress={() => unmarkDoses(doses).then(finish)}
                />
            ) : (
                <Text variant="detail">
                    {t('medications.today.noCatchingUp')}
                </Text>
            )}
        </Sheet>
    );
}
