import { Notice } from '@/components/ui';
import type { VitalFormState } from '@/features/vitals/useVitalForm';
import { fieldName } from '@/features/vitals/words';
import {
    formatVital,
    isCompleteNumber,
    measuresOf,
    splitPair,
    swappedPair,
    VITALS,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NumberField, type NumberSlot } from './NumberField';

interface Props {
    type: VitalType;
    form: VitalFormState;
    isNew: boolean;
    lastOf: (type: VitalType) => VitalReading | undefined;
    onSubmit: () => void;
}

/** The slash or space of a typed `120/80`, arriving after focus has moved. */
const LEADING_SEPARATOR = /^[\s/／]+/;

/** In the order of a meter's display. Focus moves on as each is complete. */
export function NumberFields({
    type,
    form,
    isNew,
    lastOf,
    onSubmit,
}: Props): ReactNode {
    const { t } = useTranslation();
    // The form's own setFocus waits a tick, in which a quick digit would stray.
    const inputs = useRef<(TextInput | null)[]>([]);
    const { companion } = VITALS[type];
    const slots: NumberSlot[] = measuresOf(type).map(([field]) => ({
        name: field,
        type,
        field,
        label: fieldName(type, field),
    }));
    if (companion)
        slots.push({
            name: 'companion',
            type: companion,
            field: 'v1',
            label: t('vitals.form.companion'),
        });

    const [v1, v2] = useWatch({ control: form.control, name: ['v1', 'v2'] });
    const swapped = form.formState.isSubmitted && swappedPair(type, { v1, v2 });

    function setText({ name }: Pick<NumberSlot, 'name'>, text: string): void {
        form.setValue(name, text, { shouldDirty: true });
        // Either pressure can mend or cause the other's error.
        if (form.formState.isSubmitted)
            void form.trigger(slots.map((slot) => slot.name));
    }

    function enter(slot: NumberSlot, index: number, typed: string): void {
        const next = slots[index + 1];
        const pair = index === 0 ? splitPair(type, typed) : null;
        if (pair && next) {
            setText(slot, pair.v1);
            setText(next, pair.v2);
            return inputs.current[index + 1]?.focus();
        }
        const text = index > 0 ? typed.replace(LEADING_SEPARATOR, '') : typed;
        setText(slot, text);
        const nextIsEmpty = next && form.getValues(next.name) === '';
        if (nextIsEmpty && isCompleteNumber(slot.type, slot.field, text))
            inputs.current[index + 1]?.focus();
    }

    function submitFrom(index: number): void {
        const next = slots[index + 1];
        if (next?.name === 'v2') inputs.current[index + 1]?.focus();
        else onSubmit();
    }

    const fields = slots.map((slot, index) => (
        <NumberField
            key={slot.name}
            slot={slot}
            control={form.control}
            autoFocus={index === 0}
            isSwapped={!!swapped && slot.name !== 'companion'}
            last={isNew ? lastOf(slot.type)?.[slot.field] : undefined}
            onInput={(input) => {
                inputs.current[index] = input;
            }}
            onChangeText={(text) => enter(slot, index, text)}
            onBackOut={() => inputs.current[index - 1]?.focus()}
            onSubmit={() => submitFrom(index)}
        />
    ));
    return (
        <>
            {fields.slice(0, 2)}
            {swapped && (
                <Notice
                    tone="warning"
                    message={t('vitals.slips.swapped')}
                    action={{
                        label: t('vitals.slips.swap', {
                            value: formatVital(type, swapped),
                        }),
                        onPress() {
                            for (const name of ['v1', 'v2'] as const)
                                setText({ name }, String(swapped[name]));
                        },
                    }}
                />
            )}
            {fields.slice(2)}
        </>
    );
}
