import type { ErrorTarget } from '@/components/form';
import type { PlanValues } from '@/features/medications/planForm';
import type { PlanControl } from '@/features/medications/usePlanEditor';
import { reasonText } from '@/i18n/reasons';
import { useController } from 'react-hook-form';

interface PlanField<Value> {
    ref: ErrorTarget;
    value: Value;
    onChange: (value: Value) => void;
    error: string | undefined;
}

/** One of the editor's values, with its error in words. */
export function usePlanField<Name extends keyof PlanValues>(
    control: PlanControl,
    name: Name,
): PlanField<PlanValues[Name]> {
    const { field, fieldState } = useController({ control, name });
    const reason = fieldState.error?.message;
    return {
        ref: field.ref,
        value: field.value as PlanValues[Name],
        onChange: field.onChange,
        error: reason && reasonText(reason, 'medications'),
    };
}
