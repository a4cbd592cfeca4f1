import { FieldError } from '@/components/form';
import { Button, Inline, Pill } from '@/components/ui';
import type { PlanPreview } from '@/features/medications/usePlanPreview';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NextDose } from '../EditOutcomeNote';
import { useDraft } from './draft';
import { firstWrongField } from './fieldOrder';

interface Props {
    preview: PlanPreview | null;
    onSave: () => void;
}

/** Says beside Save what may have scrolled away: the next dose, or the first field to mend. */
export function EditorFooter({ preview, onSave }: Props): ReactNode {
    const { t } = useTranslation();
    const { form, values } = useDraft();
    const { errors, isSubmitting } = useFormState({ control: form.control });
    const { name, label } = firstWrongField(errors) ?? {};
    const hasDays = values.pattern === 'taper' || values.pattern === 'cycle';
    const wrong = name === 'steps' && !hasDays ? 'planEditor.amount' : label;
    return (
        <>
            {wrong ? (
                <FieldError
                    error={t('medications.editor.checkField', {
                        field: t(wrong),
                    })}
                />
            ) : (
                preview && (
                    <Inline wrap gap="sm">
                        <NextDose dose={preview.next} />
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
