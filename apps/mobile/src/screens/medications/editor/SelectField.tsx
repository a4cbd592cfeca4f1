import {
    Field,
    useBoxStyles,
    type ErrorTarget,
    type FieldProps,
} from '@/components/form';
import { Icon, Text, Touchable, type Option } from '@/components/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from './ChoiceSheet';

interface Props<Value> extends FieldProps {
    ref?: ErrorTarget;
    options: readonly Option<Value>[];
    value: Value | null;
    onChange: (value: Value) => void;
}

/** A box that shows a choice, and opens the others. */
export function SelectField<Value>({
    options,
    value,
    onChange,
    ...field
}: Props<Value>): ReactNode {
    const { t } = useTranslation();
    const box = useBoxStyles();
    const [open, setOpen] = useState(false);
    const shown =
        options.find((option) => option.value === value)?.label ??
        t('common.choose');
    return (
        <Field {...field}>
            <Touchable
                aria-label={`${field.label}: ${shown}`}
                accessibilityHint={field.error}
                style={[box.box, !!field.error && box.invalid]}
                onPress={() => setOpen(true)}
            >
                <Icon name="chevron-down" color="hint" />
                <Text color={value === null ? 'textSecondary' : 'text'}>
                    {shown}
                </Text>
            </Touchable>
            {open && (
                <ChoiceSheet
                    title={field.label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </Field>
    );
}
