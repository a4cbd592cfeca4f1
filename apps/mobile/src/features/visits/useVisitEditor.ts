import { useLeaveGuard } from '@/components/form';
import { zodResolver } from '@hookform/resolvers/zod';
import { fromWallClock, type Visit } from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useRecordOwner } from '../records';
import { deleteVisit, saveVisit } from './actions';
import { useVisits } from './useVisits';
import { visitFormSchema, visitValuesOf, type VisitValues } from './visitForm';

export type VisitForm = UseFormReturn<VisitValues>;

interface VisitEditor {
    form: VisitForm;
    save: () => void;
    remove: () => void;
}

/** The editor of `visit`, or of a new one. */
export function useVisitEditor(visit: Visit | undefined): VisitEditor {
    const { timeZone } = useRecordOwner();
    const { rows } = useVisits();
    // One id, so that saving twice adds one visit.
    const [id] = useState(() => visit?.id ?? randomUUID());
    const form = useForm<VisitValues>({
        resolver: zodResolver(visitFormSchema.required()),
        defaultValues: visitValuesOf(visit, rows, timeZone),
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const save = form.handleSubmit(async ({ clock, ...fields }) => {
        const at = fromWallClock(clock, fields.timeZone).toISOString();
        const status = visit?.status ?? 'upcoming';
        if (await saveVisit({ ...fields, id, at, status }, visit, timeZone))
            leave();
    });
    const remove = async (): Promise<void> => {
        if (visit && (await deleteVisit(visit))) leave();
    };
    return { form, save, remove };
}
