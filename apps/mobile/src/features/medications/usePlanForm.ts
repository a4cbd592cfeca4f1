import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { planFormSchema, type PlanEntry } from './form/planForm';
import type { Update } from './form/updates';
import type { PlanValues } from './form/values';

/** What the editor's fields read and write. */
export interface PlanDraft {
    form: UseFormReturn<PlanValues, unknown, PlanEntry>;
    values: PlanValues;
    /** The values of a stored plan as it was opened. */
    stored: PlanValues | undefined;
    update: (update: Update) => void;
}

export function usePlanForm(
    defaultValues: PlanValues,
    stored: PlanValues | undefined,
): PlanDraft {
    const form = useForm({
        resolver: zodResolver(planFormSchema),
        defaultValues,
    });
    const { isSubmitted } = form.formState;
    const values = useWatch({ control: form.control }) as PlanValues;

    function update(changed: Update): void {
        for (const [name, value] of Object.entries(changed))
            form.setValue(name as keyof PlanValues, value, {
                shouldDirty: true,
            });
        // One field can mend another, or take it off the screen.
        if (isSubmitted) void form.trigger();
    }

    return { form, values, stored, update };
}
