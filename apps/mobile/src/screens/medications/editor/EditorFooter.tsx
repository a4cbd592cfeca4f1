import { FieldError } from '@/components/form';
import { Button, Inline, Pill } from '@/components/ui';
import type { PlanValues } from '@/features/medications/planForm';
import type {
    PlanControl,
    PlanPreview,
} from '@/features/medications/usePlanEditor';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NextDose } from '../EditOutcomeNote';

const LABELS = [
    ['medicine', 'editor.name'],
    ['doseText', 'editor.dose'],
    ['weekdays', 'editor.weekdays'],
    ['everyDays', 'editor.everyDays'],
    ['times', 'editor.times'],
    ['startDate', 'editor.startDate'],
    ['endDate', 'editor.endDate'],
    ['count', 'supply.count'],
    ['unitsPerDose', 'supply.unitsPerDose'],
] as const satisfies [keyof PlanValues, string][];

interface Props {
    control: PlanControl;
    preview: PlanPreview | null;
    onSave: () => void;
}

/** Says beside Save what may have scrolled away: the next dose, or the first field to mend. */
export function EditorFooter({ control, preview, onSave }: Props): ReactNode {
    const { t } = useTranslation();
    const { errors, isSubmitting } = useFormState({ control });
    const [, wrong] = LABELS.find(([field]) => errors[field]) ?? [];
    return (
        <>
            {wrong ? (
                <FieldError
                    error={t('medications.editor.checkField', {
                        field: t(`medications.${wrong}`),
                    })}
                />
            ) : (
                preview && (
                    <Inline wrap gap="sm">
                        <NextDose dose={preview.doses[0]} />
                        {preview.gap && (
                            <Pill
                                tone="warning"
                                icon="alert-circle"
                                label={t(
                                    `medications.gap.label.${preview.gap.kind}`,
                                )}
                            />
                        )}
                    </Inline>
                )
            )}
            <Button
                label={t('common.save')}
                busy={isSubmitting}
                onPress={onSave}
            />
        </>
    );
}
