import { useLeaveGuard } from '@/components/form';
import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { errorText } from '@/i18n/reasons';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    measuringFormOf,
    measuringFormSchema,
    newMeasuringForm,
    toWallClock,
    type MeasuringForm,
    type MeasuringPlan,
    type PlannedKind,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveRecord, useRecordOwner } from '../records';
import { useShownType } from '../vitals/shownType';
import { stopMeasuring } from './actions';

export type MeasuringFormState = UseFormReturn<
    MeasuringForm,
    unknown,
    Omit<MeasuringPlan, 'updatedAt'>
>;

interface MeasuringFormModel {
    form: MeasuringFormState;
    failure: string | undefined;
    save: () => Promise<void>;
    stop: () => Promise<void>;
}

export function useMeasuringForm(
    kind: PlannedKind,
    saved: MeasuringPlan | undefined,
): MeasuringFormModel {
    const now = toWallClock(new Date(), useRecordOwner().timeZone);
    const [id] = useState(() => saved?.id ?? randomUUID());
    const form = useForm({
        resolver: zodResolver(measuringFormSchema(id, kind)),
        defaultValues: saved
            ? measuringFormOf(saved)
            : newMeasuringForm(kind, useShownType.getState().type, now),
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const [failure, setFailure] = useState<string>();

    const save = form.handleSubmit(async (plan) => {
        try {
            await saveRecord('measuring-plans', plan);
        } catch (error) {
            return setFailure(errorText(error));
        }
        leave();
        showToast(
            plan.startDate > now.date
                ? i18n.t('measuring.begins', {
                      day: formatDay(plan.startDate, now.date),
                  })
                : i18n.t('common.saved'),
        );
    });

    async function stop(): Promise<void> {
        if (saved && (await stopMeasuring(saved))) leave();
    }

    return { form, failure, save, stop };
}
