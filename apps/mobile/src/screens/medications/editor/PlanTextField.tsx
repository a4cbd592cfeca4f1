import { TextField, type TextFieldProps } from '@/components/form';
import type { PlanValues } from '@/features/medications/form/values';
import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useFieldState, usePlanField } from './draft';

interface Props extends TextFieldProps {
    name: FieldPathByValue<PlanValues, string | null> & keyof PlanValues;
}

export function PlanTextField({ name, ...rest }: Props): ReactNode {
    const { ref, value, onChange, error } = usePlanField(name);
    return (
        <TextField
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            error={error}
            {...rest}
        />
    );
}

/** For a whole number. */
export function CountField(props: Props): ReactNode {
    return <PlanTextField inputMode="numeric" {...props} />;
}

/** For a text within a step, at a path such as `steps.1.days`. */
export function StepTextField({
    path,
    ...rest
}: TextFieldProps & { path: string }): ReactNode {
    return <TextField {...useFieldState(path)} {...rest} />;
}
