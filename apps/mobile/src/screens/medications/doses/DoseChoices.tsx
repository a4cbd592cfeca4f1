import { Button } from '@/components/ui';
import { doneText, markDoses, type ShownDose } from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { DAY, isTooEarly, sharedVerb } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type Step = 'choose' | 'taken' | 'skipped' | 'move';

interface Props {
    doses: ShownDose[];
    onTakeNow: () => void;
    movable: boolean;
    onStep: (step: Step) => void;
    onDone: (saved: boolean) => void;
}

/** The first step of a dose's sheet. */
export function DoseChoices({
    doses,
    movable,
    onStep,
    onDone,
    onTakeNow,
}: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const dose = doses[0]!;
    const verb = doneText(sharedVerb(doses.map((one) => one.verb)));
    const due = new Date(dose.scheduledAt);
    const untaken = dose.status !== 'taken';
    const early = isTooEarly(dose, now);
    const isOld = now.getTime() - due.getTime() > DAY;
    return (
        <>
            {untaken && (
                <Button
                    variant={isOld || early ? 'outline' : 'primary'}
                    label={t('doses.sheet.justNow', { verb })}
                    onPress={onTakeNow}
                />
            )}
            {untaken && due <= now && (
                <Button
                    variant={isOld ? 'primary' : 'outline'}
                    label={t('doses.sheet.onTime', { verb })}
                    onPress={() => markDoses(doses, 'taken', due).then(onDone)}
                />
            )}
            {!(untaken && early) && (
                <Button
                    variant="outline"
                    label={t('doses.sheet.otherwise')}
                    onPress={() => onStep('taken')}
                />
            )}
            <Button
                variant="outline"
                label={t(
                    dose.status === 'skipped'
                        ? 'doses.sheet.addReason'
                        : 'doses.sheet.skip',
                )}
                onPress={() => onStep('skipped')}
            />
            {movable && (
                <Button
                    variant="outline"
                    label={t('doses.move.open')}
                    onPress={() => onStep('move')}
                />
            )}
        </>
    );
}
