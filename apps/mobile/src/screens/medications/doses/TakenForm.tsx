import { MomentField, TextField } from '@/components/form';
import { Button, Text } from '@/components/ui';
import {
    amountText,
    markDoses,
    type MarkDetails,
    type ShownDose,
} from '@/features/medications';
import { usePastMoment } from '@/features/medications/usePastMoment';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    checkTakenAt,
    DAY,
    doseTime,
    readAmount,
    readTakenAmount,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    doses: ShownDose[];
    onDone: (saved: boolean) => void;
}

/** When it was really taken and, for one dose, how much. */
export function TakenForm({ doses, onDone }: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const dose = doses[0]!;
    const moment = usePastMoment(
        dose.status === 'taken' || now.getTime() - doseTime(dose) > DAY
            ? new Date(doseTime(dose))
            : undefined,
    );
    const { amount, unit } =
        (dose.amount === null && readAmount(dose.doseText)) || dose;
    const [typed, setTyped] = useState(String(amount ?? ''));
    const [problem, setProblem] = useState<string>();

    const readDetails = (): MarkDetails | undefined => {
        if (typed === String(amount ?? '')) return {};
        const read = readTakenAmount(typed, unit);
        setProblem('reason' in read ? read.reason : undefined);
        if ('reason' in read) return undefined;
        return { ...read, doseText: amountText(read.amount, read.unit) };
    };
    const save = async (): Promise<void> => {
        const at = moment.read((time) => checkTakenAt(dose, time, new Date()));
        const details = readDetails();
        if (at && details) onDone(await markDoses(doses, 'taken', at, details));
    };

    return (
        <>
            <Text variant="rowTitle">{t('doses.sheet.takenAt')}</Text>
            <MomentField
                {...moment.field}
                error={moment.problem && reasonText(moment.problem, 'doses')}
            />
            {doses.length === 1 && (
                <TextField
                    label={t('doses.sheet.amount')}
                    unit={
                        unit
                            ? t(`dosing.units.${unit}`, { count: 2 })
                            : undefined
                    }
                    inputMode="decimal"
                    selectTextOnFocus
                    value={typed}
                    error={problem && reasonText(problem, 'doses')}
                    onChangeText={setTyped}
                />
            )}
            <Button label={t('common.save')} onPress={save} />
        </>
    );
}
