import type { ComponentProps, ReactNode } from 'react';
import { Chips, type ChoiceProps } from '../ui';
import { Field } from './Field';

/** One of a few options, as a field of a form. */
export function ChipsField<Value>({
    options,
    value,
    onChange,
    ...field
}: ChoiceProps<Value> &
    Omit<ComponentProps<typeof Field>, 'children'>): ReactNode {
    return (
        <Field {...field}>
            <Chips
                label={field.label}
                options={options}
                value={value}
                onChange={onChange}
            />
        </Field>
    );
}
