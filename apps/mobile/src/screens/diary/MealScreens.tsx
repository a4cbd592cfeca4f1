import { ChipsField, FormTextField } from '@/components/form';
import {
    deleteMeal,
    saveMeal,
    useEntryZone,
    type EntryAddress,
} from '@/features/diary/entries';
import { usePhoto } from '@/features/photos/photos';
import { serverNow, useRecordOwner } from '@/features/records';
import { useNow } from '@/lib/useNow';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    likelyMealType,
    MEAL_TYPES,
    mealFormSchema,
    toWallClock,
    type MealLog,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryScreen } from './EntryScreen';
import { PhotoField } from './PhotoField';
import { SavedEntry } from './SavedEntry';

export function AddMealScreen(): ReactNode {
    return (
        <MealEditor
            title={useTranslation().t('diary.meal.add')}
            savedPhoto={null}
        />
    );
}

export function EditMealScreen({
    route,
}: StaticScreenProps<EntryAddress>): ReactNode {
    const title = useTranslation().t('diary.meal.edit');
    const photo = usePhoto(route.params.id);
    return (
        <SavedEntry table="meal-logs" title={title} address={route.params}>
            {(saved) =>
                !photo.loading && (
                    <MealEditor
                        title={title}
                        saved={saved}
                        savedPhoto={photo.uri}
                    />
                )
            }
        </SavedEntry>
    );
}

interface Props {
    title: string;
    saved?: MealLog;
    savedPhoto: string | null;
}

function MealEditor({ title, saved, savedPhoto }: Props): ReactNode {
    const { t } = useTranslation();
    const { id: accountId } = useRecordOwner();
    const { timeZone, stored } = useEntryZone(saved);
    const [id] = useState(() => saved?.id ?? randomUUID());
    const { time } = toWallClock(useNow(), timeZone);
    const form = useForm({
        resolver: zodResolver(
            mealFormSchema({ timeZone, now: serverNow, savedAt: saved?.at }),
        ),
        defaultValues: {
            mealType: saved?.mealType ?? likelyMealType(time),
            description: saved?.description ?? '',
            photo: savedPhoto,
            at: null,
        },
    });
    return (
        <EntryScreen
            title={title}
            timeZone={timeZone}
            form={form}
            attachment={
                <Controller
                    control={form.control}
                    name="photo"
                    render={({ field: { value, onChange } }) => (
                        <PhotoField uri={value} onChange={onChange} />
                    )}
                />
            }
            onSave={(entry) =>
                saveMeal(
                    accountId,
                    { id, ...entry, timeZone: stored },
                    savedPhoto,
                )
            }
            saved={
                saved && {
                    at: saved.at,
                    onDelete: () => deleteMeal(accountId, saved),
                }
            }
        >
            <Controller
                control={form.control}
                name="mealType"
                render={({ field: { value, onChange } }) => (
                    <ChipsField
                        label={t('diary.meal.type')}
                        options={MEAL_TYPES.map((type) => ({
                            value: type,
                            label: t(`diary.meal.types.${type}`),
                        }))}
                        value={value}
                        onChange={onChange}
                    />
                )}
            />
            <FormTextField
                control={form.control}
                name="description"
                area="diary"
                label={t('diary.meal.description')}
                placeholder={t('diary.meal.descriptionExample')}
                multiline
            />
        </EntryScreen>
    );
}
