import { useLeaveGuard } from '@/components/form';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { navigationRef } from '@/lib/navigationRef';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    formFor,
    latestReading,
    readingsFrom,
    vitalFormSchema,
    type VitalEntry,
    type VitalForm,
    type VitalReading,
    type VitalType,
    type WallClock,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveRecords, useRecordOwner } from '../records';
import { offerUndo } from './actions';
import { answerDanger, questionSlip } from './questions';
import { showType } from './shownType';
import { useLastReadings } from './useReadings';
import { valueText } from './words';

export interface EntryStart {
    type: VitalType;
    /** For a back-dated reading. */
    when?: WallClock;
    editing?: VitalReading;
}

export type VitalFormState = UseFormReturn<VitalForm, unknown, VitalEntry>;

interface VitalFormModel {
    form: VitalFormState;
    timeZone: string;
    lastOf: (type: VitalType) => VitalReading | undefined;
    /** The values saved while the form stayed open for another. */
    saved: string[];
    failure: string | undefined;
    save: (then: 'leave' | 'another') => Promise<void>;
}

export function useVitalForm({
    type,
    when,
    editing,
}: EntryStart): VitalFormModel {
    const owner = useRecordOwner();
    const timeZone = editing?.timeZone ?? owner.timeZone;
    const others = useLastReadings(type, editing?.id);
    const form = useForm({
        resolver: zodResolver(
            vitalFormSchema(type, timeZone, () => new Date()),
        ),
        defaultValues: formFor(editing, when),
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const [saved, setSaved] = useState<string[]>([]);
    const [failure, setFailure] = useState<string>();
    // State would change too late to stop the second press of a double tap.
    const stage = useRef<'typing' | 'saving' | 'left'>('typing');

    const lastOf: VitalFormModel['lastOf'] = (of) => latestReading(others, of);

    async function store(entry: VitalEntry, another: boolean): Promise<void> {
        const v1 =
            entry.v1 === editing?.v1
                ? entry.v1
                : await questionSlip(type, entry.v1, lastOf(type)?.v1);
        if (v1 === undefined) return form.setFocus('v1');

        const readings = readingsFrom(
            { ...entry, v1 },
            { type, timeZone, editing, now: new Date(), newId: randomUUID },
        );
        await saveRecords(readings.map((row) => ({ table: 'vitals', row })));
        showType(type);

        const changed = v1 !== editing?.v1 || entry.v2 !== editing.v2;
        const measureAgain = changed && (await answerDanger(readings));
        const value = valueText(type, { v1, v2: entry.v2 });
        if (!editing && (another || measureAgain)) {
            const sameTime = measureAgain ? null : form.getValues('when');
            form.reset(formFor(undefined, sameTime));
            return setSaved([...saved, value]);
        }
        stage.current = 'left';
        leave();
        if (measureAgain) navigationRef.navigate('VitalEntry', { type });
        offerUndo(i18n.t('vitals.form.saved', { value }), readings, editing);
    }

    async function save(then: 'leave' | 'another'): Promise<void> {
        if (stage.current !== 'typing') return;
        stage.current = 'saving';
        setFailure(undefined);
        try {
            await form.handleSubmit((entry) =>
                store(entry, then !== 'leave'),
            )();
        } catch (error) {
            setFailure(errorText(error));
        }
        if (stage.current === 'saving') stage.current = 'typing';
    }

    return { form, timeZone, lastOf, saved, failure, save };
}
