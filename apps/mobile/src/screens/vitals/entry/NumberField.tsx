import { TextField } from '@/components/form';
import { Notice, Stack } from '@/components/ui';
import type { VitalFormState } from '@/features/vitals/useVitalForm';
import { refusalText, withUnit } from '@/features/vitals/words';
import {
    adviseOnRefusal,
    VITALS,
    type VitalField,
    type VitalType,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

export interface NumberSlot {
    name: VitalField | 'companion';
    type: VitalType;
    field: VitalField;
    label: string;
}

interface Props {
    slot: NumberSlot;
    control: VitalFormState['control'];
    autoFocus: boolean;
    /** No meter shows such a pair, so its being out of range is no emergency. */
    isSwapped: boolean;
    last: number | null | undefined;
    onInput: (input: TextInput | null) => void;
    onChangeText: (text: string) => void;
    /** Backspace was pressed in the empty field. */
    onBackOut: () => void;
    onSubmit: () => void;
}

export function NumberField({
    slot: { name, type, field, label },
    control,
    autoFocus,
    isSwapped,
    last,
    onInput,
    onChangeText,
    onBackOut,
    onSubmit,
}: Props): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref: register, value },
        fieldState: { error },
    } = useController({ control, name });
    const { unit, decimals, otherUnits } = VITALS[type];
    const { offer, urgent } = error
        ? adviseOnRefusal(type, field, value)
        : { offer: null, urgent: false };
    return (
        <Stack gap="sm">
            <TextField
                large
                ref={(input) => {
                    register(input);
                    onInput(input);
                }}
                label={label}
                unit={unit}
                value={value}
                hint={last ? t('vitals.form.last', { value: last }) : undefined}
                error={error && refusalText(type, field, error.message ?? '')}
                // Without a decimal key, 5.5 mmol/L would be typed as 55.
                inputMode={decimals > 0 || otherUnits ? 'decimal' : 'numeric'}
                autoFocus={autoFocus}
                autoComplete="off"
                submitBehavior="submit"
                blurOnSubmit={false}
                onChangeText={onChangeText}
                onSubmitEditing={onSubmit}
                onKeyPress={({ nativeEvent }) => {
                    if (nativeEvent.key === 'Backspace' && value === '')
                        onBackOut();
                }}
            />
            {offer && (
                <Notice
                    message={t('vitals.form.ifUnit', {
                        unit: offer.unit,
                        value: withUnit(type, offer.value),
                    })}
                    action={{
                        label: t('vitals.form.convert', {
                            value: withUnit(type, offer.value),
                        }),
                        onPress: () => onChangeText(String(offer.value)),
                    }}
                />
            )}
            {urgent && !isSwapped && (
                <Notice
                    tone="danger"
                    icon="warning"
                    message={t('vitals.medical.beyondRange')}
                />
            )}
        </Stack>
    );
}
