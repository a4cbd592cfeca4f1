import { MomentField, useLeaveGuard } from '@/components/form';
import {
    Button,
    Notice,
    Screen,
    showError,
    showToast,
    Text,
} from '@/components/ui';
import type { Undo } from '@/features/diary/entries';
import { showDiaryDay } from '@/features/diary/useDiaryWeek';
import { useRecordOwner } from '@/features/records';
import { zoneName } from '@/i18n/dates';
import { errorText, reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import { toWallClock, type WallClock } from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import {
    useController,
    useFormState,
    type FieldPath,
    type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type TimedForm = { at: WallClock | null };

interface Props<Form extends TimedForm, Entry> extends PropsWithChildren {
    title: string;
    /** Where the entry happened. */
    timeZone: string;
    form: UseFormReturn<Form, unknown, Entry>;
    onSave: (entry: Entry) => Promise<void>;
    /** Follows the time, which it would otherwise push out of sight. */
    attachment?: ReactNode;
    /** Left out for a new entry. */
    saved?: { at: string; onDelete: () => Promise<Undo> };
}

/** What the meal and exercise forms share: the time, saving and deleting. */
export function EntryScreen<
    Form extends TimedForm,
    Entry extends { at: string },
>({
    title,
    timeZone,
    form: { control, handleSubmit },
    onSave,
    attachment,
    saved,
    children,
}: Props<Form, Entry>): ReactNode {
    const { t } = useTranslation();
    const here = useRecordOwner().timeZone;
    const now = useNow();
    const {
        field: { ref, ...field },
        fieldState,
    } = useController({
        control,
        name: 'at' as FieldPath<Form>,
    });
    const leave = useLeaveGuard(useFormState({ control }).isDirty);
    const write = useMutation({
        mutationFn: (work: () => Promise<Undo | void>) => work(),
        onSuccess: (undo) => {
            if (undo)
                showToast(t('common.deleted'), {
                    onUndo: () =>
                        void undo().catch((error) => showError(error, 'diary')),
                });
            else showToast(t('common.saved'));
            leave();
        },
    });
    const busy = write.isPending || write.isSuccess;

    return (
        <Screen
            title={title}
            footer={
                <>
                    {write.error && (
                        <Notice
                            tone="danger"
                            message={errorText(write.error, 'diary')}
                        />
                    )}
                    <Button
                        label={t('common.save')}
                        busy={busy}
                        onPress={handleSubmit((entry) =>
                            write.mutate(async () => {
                                await onSave(entry);
                                showDiaryDay(
                                    toWallClock(entry.at, timeZone).date,
                                );
                            }),
                        )}
                    />
                </>
            }
        >
            {children}
            <MomentField
                ref={ref}
                value={
                    (field.value as TimedForm['at']) ??
                    toWallClock(saved?.at ?? now, timeZone)
                }
                onChange={field.onChange}
                max={toWallClock(now, timeZone).date}
                error={
                    fieldState.error &&
                    reasonText(fieldState.error.message ?? '')
                }
            />
            {timeZone !== here && (
                <Text variant="detail">
                    {t('diary.zone', { zone: zoneName(timeZone) })}
                </Text>
            )}
            {attachment}
            {saved && (
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('common.delete')}
                    disabled={busy}
                    onPress={() => write.mutate(saved.onDelete)}
                />
            )}
        </Screen>
    );
}
