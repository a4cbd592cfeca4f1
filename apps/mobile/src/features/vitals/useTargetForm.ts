import { useLeaveGuard } from '@/components/form';
import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    contextsOf,
    findTarget,
    offeredTarget,
    targetFormSchema,
    targetIdFor,
    type TargetForm,
    type TargetLimits,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { saveRecords } from '../records';

/** One target for each of the type's contexts, in their order. */
export type TargetFormState = UseFormReturn<
    { targets: TargetForm[] },
    unknown,
    { targets: TargetLimits[] }
>;

interface TargetFormModel {
    form: TargetFormState;
    failure: string | undefined;
    fillOffered: () => void;
    save: () => Promise<void>;
}

function asTyped(limits: TargetLimits | null): TargetForm {
    return {
        low: String(limits?.low ?? ''),
        high: String(limits?.high ?? ''),
        low2: String(limits?.low2 ?? ''),
        high2: String(limits?.high2 ?? ''),
    };
}

export function useTargetForm(
    type: VitalType,
    stored: VitalTarget[],
): TargetFormModel {
    const contexts = contextsOf(type);
    const form = useForm({
        resolver: zodResolver(
            z.object({ targets: z.array(targetFormSchema(type)) }),
        ),
        defaultValues: {
            targets: contexts.map((context) =>
                asTyped(findTarget(stored, type, context)),
            ),
        },
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const [failure, setFailure] = useState<string>();

    function fillOffered(): void {
        contexts.forEach((context, index) => {
            const offer = offeredTarget(type, context);
            if (offer)
                form.setValue(`targets.${index}`, asTyped(offer), {
                    shouldDirty: true,
                    shouldValidate: true,
                });
        });
    }

    const save = form.handleSubmit(async ({ targets }) => {
        const rows = contexts.map((glucoseContext, index) => ({
            id: targetIdFor(type, glucoseContext),
            type,
            glucoseContext,
            ...targets[index],
        }));
        try {
            await saveRecords(
                rows.map((row) => ({ table: 'vital-targets', row })),
            );
        } catch (error) {
            return setFailure(errorText(error));
        }
        leave();
        showToast(i18n.t('common.saved'));
    });

    return { form, failure, fillOffered, save };
}
