import { Field, FormTextField, useBoxStyles } from '@/components/form';
import { Button, Icon, Inline, Notice, Text, Touchable } from '@/components/ui';
import { useMedicineName, usePlans } from '@/features/medications';
import type { PlanForm } from '@/features/medications/usePlanEditor';
import { useNow } from '@/lib/useNow';
import { duplicatePlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicinePicker } from './MedicinePicker';
import { usePlanField } from './usePlanField';

const USUAL_DOSES = ['half', 'one', 'two'] as const;

interface Props {
    form: PlanForm;
    planId: string | undefined;
}

export function MedicineFields({ form, planId }: Props): ReactNode {
    const { t } = useTranslation();
    const box = useBoxStyles();
    const nameOf = useMedicineName();
    const [picking, setPicking] = useState(false);
    const { ref, value, onChange, error } = usePlanField(
        form.control,
        'medicine',
    );
    const dose = usePlanField(form.control, 'doseText');
    const duplicate = duplicatePlan(
        usePlans().plans,
        { ...value, id: planId },
        useNow(),
    );
    const name = (value.medicineId ?? value.customName) && nameOf(value);
    return (
        <>
            <Field ref={ref} label={t('medications.editor.name')} error={error}>
                <Touchable
                    style={[box.box, !!error && box.invalid]}
                    accessibilityHint={error ?? t('medications.editor.name')}
                    onPress={() => setPicking(true)}
                >
                    <Icon name="search" color="hint" />
                    <Text
                        variant={name ? 'rowTitle' : 'body'}
                        color={name ? 'text' : 'textSecondary'}
                    >
                        {name ?? t('medications.editor.choose')}
                    </Text>
                </Touchable>
            </Field>
            {duplicate && (
                <Notice
                    tone="warning"
                    message={t('medications.editor.duplicate', {
                        name: nameOf(duplicate),
                    })}
                />
            )}
            <FormTextField
                control={form.control}
                name="doseText"
                label={t('medications.editor.dose')}
                hint={t('medications.editor.doseHint')}
            />
            <Inline wrap gap="sm">
                {USUAL_DOSES.map((usual) => {
                    const label = t(`medications.editor.doses.${usual}`);
                    return (
                        <Button
                            key={usual}
                            compact
                            variant="tinted"
                            style={{ flexGrow: 1 }}
                            label={label}
                            onPress={() => dose.onChange(label)}
                        />
                    );
                })}
            </Inline>
            {picking && (
                <MedicinePicker
                    onClose={() => setPicking(false)}
                    onPick={(medicine) => {
                        setPicking(false);
                        onChange(medicine);
                    }}
                />
            )}
        </>
    );
}
