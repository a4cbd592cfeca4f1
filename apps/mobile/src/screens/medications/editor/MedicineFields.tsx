import { Field, useBoxStyles } from '@/components/form';
import { Icon, Notice, Text, Touchable } from '@/components/ui';
import {
    useMedicineName,
    usePlans,
    type PickedMedicine,
} from '@/features/medications';
import { useNow } from '@/lib/useNow';
import { duplicatePlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanRow } from '../../prescriptions/entries';
import { useDraft, usePlanField } from './draft';
import { MedicinePicker } from './MedicinePicker';

interface Props {
    planId: string | undefined;
    /** The medicine that was saved just before, whose toast the picker would cover. */
    lastAdded: string | undefined;
}

export function MedicineFields({ planId, lastAdded }: Props): ReactNode {
    const { t } = useTranslation();
    const box = useBoxStyles();
    const nameOf = useMedicineName();
    const { values, update } = useDraft();
    const { ref, value, error } = usePlanField('medicine');
    const name = (value.medicineId ?? value.customName) && nameOf(value);
    // A new plan begins with its name.
    const [picking, setPicking] = useState(!name);
    const duplicate = duplicatePlan(
        usePlans().plans,
        { ...value, id: planId },
        useNow(),
    );

    function pick({
        strength,
        form,
        drug = null,
        ...medicine
    }: PickedMedicine): void {
        setPicking(false);
        update({
            medicine,
            drug,
            strength: strength ?? values.strength,
            form: form ?? values.form,
        });
    }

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
            {picking && (
                <MedicinePicker
                    shortcut={!planId && !name && <ScanRow replaces />}
                    onClose={() => setPicking(false)}
                    onPick={pick}
                >
                    {lastAdded && !name && (
                        <Notice
                            tone="success"
                            icon="checkmark-circle"
                            message={t('planEditor.added', { name: lastAdded })}
                        />
                    )}
                </MedicinePicker>
            )}
        </>
    );
}
