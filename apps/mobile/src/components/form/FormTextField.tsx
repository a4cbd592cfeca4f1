import type { Area } from '@/i18n';
import { reasonText } from '@/i18n/reasons';
import type { ReactNode } from 'react';
import {
    useController,
    type Control,
    type FieldPath,
    type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    /** Whose `errors` word this field's reasons. */
    area?: Area;
}

/** A text field bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    area,
    ...rest
}: Props<Values, Output>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error && reasonText(error.message ?? '', area)}
            {...rest}
        />
    );
}
