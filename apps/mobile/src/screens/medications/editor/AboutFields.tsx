import { ChipsField } from '@/components/form';
import { Icon, Row } from '@/components/ui';
import { lookText } from '@/features/medications';
import { fieldsOf } from '@/features/medications/form/planForm';
import { listText } from '@/i18n/lists';
import {
    formOf,
    MEAL_TIMINGS,
    MEDICINE_FORMS,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../diary/PhotoField';
import { useDraft } from './draft';
import { LookFields } from './LookFields';
import { PlanTextField } from './PlanTextField';
import { SelectField } from './SelectField';

/** What tells this medicine from the others, folded away until she wants it. */
export function AboutFields(): ReactNode {
    const { t } = useTranslation();
    const { form, values, update } = useDraft();
    const { errors } = form.formState;
    const [open, setOpen] = useState(false);
    const fields = fieldsOf(values);
    const { strength, meal, purpose, look, instructions } = fields;
    const summary = listText([
        strength,
        meal && t(`dosing.meals.${meal}`),
        purpose,
        look && lookText(look),
        instructions,
    ]);
    const unsaid = { value: null, label: t('planEditor.about.unsaid') };
    if (!open && (errors.strength ?? errors.purpose ?? errors.instructions))
        setOpen(true);
    return (
        <>
            <Row
                flush
                title={t('planEditor.about.title')}
                detail={(!open && summary) || t('planEditor.about.help')}
                aria-expanded={open}
                trailing={
                    <Icon
                        name={open ? 'chevron-up' : 'chevron-down'}
                        color="primary"
                    />
                }
                onPress={() => setOpen(!open)}
            />
            {open && (
                <>
                    <PlanTextField
                        name="strength"
                        label={t('planEditor.about.strength')}
                        hint={t('planEditor.about.strengthHint')}
                    />
                    <SelectField
                        label={t('planEditor.about.form')}
                        options={[
                            unsaid,
                            ...MEDICINE_FORMS.map((value) => ({
                                value,
                                label: t(`planEditor.forms.${value}`),
                            })),
                        ]}
                        value={formOf(fields)}
                        onChange={(chosen) => update({ form: chosen })}
                    />
                    <ChipsField
                        label={t('planEditor.about.meal')}
                        options={[
                            ...MEAL_TIMINGS.map((value) => ({
                                value,
                                label: t(`dosing.meals.${value}`),
                            })),
                            unsaid,
                        ]}
                        value={meal}
                        onChange={(chosen) =>
                            update({ meal: chosen, mealFollowsTimes: false })
                        }
                    />
                    <PlanTextField
                        name="purpose"
                        label={t('planEditor.about.purpose')}
                    />
                    <PlanTextField
                        name="instructions"
                        multiline
                        label={t('planEditor.about.instructions')}
                    />
                    <LookFields
                        medicine={fields}
                        onChange={(chosen) => update({ look: chosen })}
                    />
                    <PhotoField
                        area="planEditor"
                        uri={values.photo}
                        onChange={(photo) => update({ photo })}
                    />
                </>
            )}
        </>
    );
}
