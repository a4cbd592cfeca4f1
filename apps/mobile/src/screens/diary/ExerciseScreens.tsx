import { ChipsField, FormTextField } from '@/components/form';
import {
    deleteExercise,
    useEntryZone,
    type EntryAddress,
} from '@/features/diary/entries';
import { saveRecord, serverNow } from '@/features/records';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    exerciseFormSchema,
    INTENSITIES,
    type ExerciseLog,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryScreen } from './EntryScreen';
import { SavedEntry } from './SavedEntry';

export function AddExerciseScreen(): ReactNode {
    return <ExerciseEditor title={useTranslation().t('diary.exercise.add')} />;
}

export function EditExerciseScreen({
    route,
}: StaticScreenProps<EntryAddress>): ReactNode {
    const title = useTranslation().t('diary.exercise.edit');
    return (
        <SavedEntry table="exercise-logs" title={title} address={route.params}>
            {(saved) => <ExerciseEditor title={title} saved={saved} />}
        </SavedEntry>
    );
}

interface Props {
    title: string;
    saved?: ExerciseLog;
}

function ExerciseEditor({ title, saved }: Props): ReactNode {
    const { t } = useTranslation();
    const { timeZone, stored } = useEntryZone(saved);
    const [id] = useState(() => saved?.id ?? randomUUID());
    const form = useForm({
        resolver: zodResolver(
            exerciseFormSchema({
                timeZone,
                now: serverNow,
                savedAt: saved?.at,
            }),
        ),
        defaultValues: {
            activity: saved?.activity ?? '',
            minutes: saved ? String(saved.minutes) : '',
            intensity: saved?.intensity ?? 'moderate',
            at: null,
        },
    });
    return (
        <EntryScreen
            title={title}
            timeZone={timeZone}
            form={form}
            onSave={(entry) =>
                saveRecord('exercise-logs', { id, ...entry, timeZone: stored })
            }
            saved={
                saved && { at: saved.at, onDelete: () => deleteExercise(saved) }
            }
        >
            <FormTextField
                control={form.control}
                name="activity"
                label={t('diary.exercise.activity')}
                placeholder={t('diary.exercise.activityExample')}
            />
            <FormTextField
                control={form.control}
                name="minutes"
                area="diary"
                label={t('diary.exercise.minutes')}
                unit={t('diary.exercise.unit')}
                inputMode="numeric"
                large
            />
            <Controller
                control={form.control}
                name="intensity"
                render={({ field: { value, onChange } }) => (
                    <ChipsField
                        label={t('diary.exercise.intensity')}
                        hint={t(`diary.exercise.feels.${value}`)}
                        options={INTENSITIES.map((level) => ({
                            value: level,
                            label: t(`diary.exercise.intensities.${level}`),
                        }))}
                        value={value}
                        onChange={onChange}
                    />
                )}
            />
        </EntryScreen>
    );
}
