import { useLeaveGuard } from '@/components/form';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { navigationRef } from '@/lib/navigationRef';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    dangerOf,
    formFor,
    isCurrent,
    latestReading,
    measuredAt,
    readingsFrom,
    vitalFormSchema,
    type EditedReading,
    type FormPreset,
    type VitalEntry,
    type VitalForm,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { offerAfterMeal } from '../measuring/actions';
import { saveRecords, useRecordOwner } from '../records';
import { offerUndo, readingsFromMinute, replacing } from './actions';
import { answerDanger } from './advice';
import { questionPulse, questionSlip } from './questions';
import { showType } from './shownType';
import { useLastReadings } from './useReadings';
import { valueText } from './words';

export interface EntryStart {
    type: VitalType;
    preset?: FormPreset;
    editing?: EditedReading;
}

export type VitalFormState = UseFormReturn<VitalForm, unknown, VitalEntry>;

export interface SavedValue {
    text: string;
    /** When it was measured, unless it was back-dated. */
    at: number | null;
}

interface VitalFormModel {
    form: VitalFormState;
    timeZone: string;
    lastOf: (type: VitalType) => VitalReading | undefined;
    /** The values saved while the form stayed open for another. */
    saved: SavedValue[];
    failure: string | undefined;
    save: (then: 'leave' | 'another') => Promise<void>;
}

export function useVitalForm({
    type,
    preset,
    editing,
}: EntryStart): VitalFormModel {
    const owner = useRecordOwner();
    const before = editing?.reading;
    const timeZone = before?.timeZone ?? owner.timeZone;
    const others = useLastReadings(type, before?.id);
    const form = useForm({
        resolver: zodResolver(
            vitalFormSchema(type, timeZone, () => new Date()),
        ),
        defaultValues: formFor(editing, preset),
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const [saved, setSaved] = useState<SavedValue[]>([]);
    const [failure, setFailure] = useState<string>();
    // State would change too late to stop the second press of a double tap.
    const stage = useRef<'typing' | 'saving' | 'left'>('typing');

    const lastOf: VitalFormModel['lastOf'] = (of) => latestReading(others, of);

    /** The entry once its likely slips are settled, or undefined to go on typing. */
    async function confirmed(
        entry: VitalEntry,
    ): Promise<VitalEntry | undefined> {
        const v1 =
            entry.v1 === before?.v1
                ? entry.v1
                : await questionSlip(type, entry.v1, lastOf(type)?.v1);
        if (v1 === undefined) return void form.setFocus('v1');
        const companion =
            entry.companion === (editing?.companion?.v1 ?? null)
                ? entry.companion
                : await questionPulse(entry.companion);
        if (companion === undefined) return void form.setFocus('companion');
        return { ...entry, v1, companion };
    }

    async function store(typed: VitalEntry, another: boolean): Promise<void> {
        const entry = await confirmed(typed);
        if (!entry) return;
        const now = new Date();
        const readings = readingsFrom(entry, {
            type,
            timeZone,
            editing,
            neighbours: entry.takenAt ? readingsFromMinute(entry.takenAt) : [],
            now,
            newId: randomUUID,
        }).map((row) => ({ ...row, updatedAt: now.toISOString() }));
        const replaced = [before ?? [], editing?.companion ?? []].flat();
        await saveRecords(replacing(replaced, readings));
        showType(type);

        const reading = readings[0]!;
        const changed = readings.filter(({ id, v1, v2 }) =>
            replaced.every(
                (old) => old.id !== id || old.v1 !== v1 || old.v2 !== v2,
            ),
        );
        const again = await answerDanger(changed);
        const current = isCurrent(reading, now);
        const text = valueText(type, reading);
        if (!editing && (another || again)) {
            const { when, glucoseContext, meal } = form.getValues();
            const keepsTime = !again || !current;
            form.reset(
                formFor(undefined, {
                    when: keepsTime ? when : null,
                    glucoseContext,
                    meal,
                }),
            );
            const at = current ? Date.parse(reading.takenAt) : null;
            return setSaved([...saved, { text, at }]);
        }
        const reminds =
            !editing && !dangerOf(reading) && (await offerAfterMeal(reading));
        stage.current = 'left';
        leave();
        if (again)
            navigationRef.navigate('VitalEntry', {
                type,
                ...(!current && measuredAt(reading)),
            });
        if (!reminds)
            offerUndo(
                i18n.t('vitals.form.saved', { value: text }),
                readings,
                replaced,
            );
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
