import { FieldError } from '@/components/form';
import { Button, Sheet, Stack, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import {
    joinParts,
    lookText,
    markDoses,
    markDosesNow,
    unmarkDoses,
    usePlans,
    type ShownDose,
} from '@/features/medications';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    isRecorded,
    isTooEarly,
    moveChoiceOf,
    SKIP_REASONS,
    type DoseMark,
    type SkipReason,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseChoices, type Step } from './DoseChoices';
import { DoseFace } from './DoseFace';
import { MoveForm } from './MoveForm';
import { TakenForm } from './TakenForm';

interface Props {
    /** One dose, or the missed ones of one instant. */
    doses: ShownDose[];
    onClose: () => void;
}

/** Records what really happened. It never suggests taking a dose. */
export function DoseSheet({ doses, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const momentText = useMomentText();
    const dose = doses[0]!;
    const plan = usePlans().plans.find(({ id }) => id === dose.planId);
    const move =
        plan && doses.length === 1 ? moveChoiceOf(plan, dose, now) : null;
    const [step, setStep] = useState<Step>(dose.asNeeded ? 'taken' : 'choose');
    const [failed, setFailed] = useState(false);
    const finish = (saved: boolean): void =>
        saved ? onClose() : setFailed(true);
    const markNow = async (
        status: DoseMark,
        skipReason?: SkipReason,
    ): Promise<void> => {
        const details = { skipReason };
        if (isRecorded(dose) || !isTooEarly(dose, now))
            return finish(await markDoses(doses, status, new Date(), details));
        // Its question may be answered with another dose, or with none.
        onClose();
        await markDosesNow(doses, status, details);
    };
    const { look, purpose } = dose.medicine;
    const about = joinParts([
        doses.length === 1 && look && lookText(look),
        doses.length === 1 && purpose,
        !dose.asNeeded &&
            t('doses.sheet.planned', { when: momentText(dose.scheduledAt) }),
    ]);

    return (
        <Sheet title={t('doses.sheet.title')} onClose={onClose}>
            <Stack gap="sm">
                {doses.map((one) => (
                    <DoseFace key={one.id} dose={one} />
                ))}
                {!!about && <Text color="textSecondary">{about}</Text>}
            </Stack>
            {failed && <FieldError error={reasonText('not_saved')} />}
            {step === 'choose' && (
                <DoseChoices
                    doses={doses}
                    movable={!!move}
                    onStep={setStep}
                    onDone={finish}
                    onTakeNow={() => markNow('taken')}
                />
            )}
            {step === 'taken' && <TakenForm doses={doses} onDone={finish} />}
            {step === 'move' && plan && move && (
                <MoveForm
                    plan={plan}
                    dose={dose}
                    choice={move}
                    onDone={finish}
                />
            )}
            {step === 'skipped' && (
                <>
                    <Text variant="rowTitle">{t('doses.sheet.why')}</Text>
                    <Stack gap="sm">
                        {SKIP_REASONS.map((reason) => (
                            <Button
                                key={reason}
                                compact
                                variant="outline"
                                label={t(`doses.reasons.${reason}`)}
                                onPress={() => markNow('skipped', reason)}
                            />
                        ))}
                        <Button
                            variant="tinted"
                            label={t('doses.sheet.noReason')}
                            onPress={() => markNow('skipped')}
                        />
                    </Stack>
                </>
            )}
            {isRecorded(dose) && (step === 'choose' || dose.asNeeded) && (
                <Button
                    variant="outline"
                    label={t('doses.sheet.clear')}
                    onPress={() => unmarkDoses(doses).then(finish)}
                />
            )}
            {dose.status === 'missed' && step === 'choose' && (
                <Text variant="detail">
                    {t('medications.today.noCatchingUp')}
                </Text>
            )}
        </Sheet>
    );
}
