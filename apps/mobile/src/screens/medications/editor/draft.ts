import type { PlanValues } from '@/features/medications/form/values';
import type { PlanDraft } from '@/features/medications/usePlanForm';
import { reasonText } from '@/i18n/reasons';
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { get, type FieldError } from 'react-hook-form';
import { firstWrongField } from './fieldOrder';

export const DraftContext = createContext<PlanDraft | null>(null);

export function useDraft(): PlanDraft {
    return use(DraftContext)!;
}

type Focusable = { focus(): void } | null;

interface FieldState {
    ref: (target: Focusable) => void;
    error: string | undefined;
}

/**
 * The error at a path such as `steps.1.days`, in words. A refused save moves to
 * the first wrong field on the screen, which need not be the first that was drawn.
 */
export function useFieldState(path: string): FieldState {
    const { errors, submitCount } = useDraft().form.formState;
    const target = useRef<Focusable>(null);
    const moveHere = useEffectEvent(() => {
        if (firstWrongField(errors)?.path === path) target.current?.focus();
    });
    useEffect(() => moveHere(), [submitCount]);
    const reason = (get(errors, path) as FieldError | undefined)?.message;
    return {
        ref: (node) => {
            target.current = node;
        },
        error: reason && reasonText(reason, 'medications'),
    };
}

interface PlanField<Value> extends FieldState {
    value: Value;
    onChange: (value: Value) => void;
}

export function usePlanField<Name extends keyof PlanValues>(
    name: Name,
): PlanField<PlanValues[Name]> {
    const { values, update } = useDraft();
    return {
        ...useFieldState(name),
        value: values[name],
        onChange: (value) => update({ [name]: value }),
    };
}
