import { confirmLeaving, FormTextField, SaveButton } from '@/components/form';
import { Button, Later, Notice, Screen } from '@/components/ui';
import { useVitalForm, type EntryStart } from '@/features/vitals/useVitalForm';
import { vitalName } from '@/features/vitals/words';
import {
    VITALS,
    type VitalType,
    type WallClock,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeTabs } from '../TypeTabs';
import { ContextField, MealField, WhenField } from './CircumstanceFields';
import { NumberFields } from './NumberFields';
import { SavedNotice } from './SavedNotice';

interface Props extends EntryStart {
    /** Save then stays for the sitting's second reading. */
    inSitting?: boolean;
    /** A chosen time goes along to the other type. */
    onChangeType?: (type: VitalType, when: WallClock | null) => void;
}

export function VitalEntryForm({
    inSitting,
    onChangeType,
    ...start
}: Props): ReactNode {
    const { t } = useTranslation();
    const { type, editing } = start;
    const { form, timeZone, lastOf, saved, failure, save } =
        useVitalForm(start);
    const { when: _kept, ...typed } = form.formState.dirtyFields;
    const takesSecond = VITALS[type].homeWeek && !editing && saved.length === 0;
    const submit = (): Promise<void> =>
        save(inSitting && takesSecond ? 'another' : 'leave');

    async function changeType(next: VitalType): Promise<void> {
        const isDirty = Object.keys(typed).length > 0;
        if (next !== type && (!isDirty || (await confirmLeaving())))
            onChangeType?.(next, form.getValues('when'));
    }

    return (
        <Screen
            opensKeyboard
            title={editing ? t('vitals.form.editTitle') : vitalName(type)}
            footer={
                <>
                    {failure && <Notice tone="danger" message={failure} />}
                    <SaveButton control={form.control} onPress={submit} />
                </>
            }
        >
            {onChangeType && !inSitting && (
                <TypeTabs value={type} onChange={changeType} />
            )}
            {inSitting && takesSecond && (
                <Notice message={t('vitals.form.firstOfTwo')} />
            )}
            {saved.length > 0 && (
                <SavedNotice
                    key={`saved ${saved.length}`}
                    type={type}
                    saved={saved}
                />
            )}
            <NumberFields
                key={saved.length}
                type={type}
                form={form}
                isNew={!editing}
                lastOf={lastOf}
                onSubmit={submit}
            />
            <Later>
                <ContextField type={type} form={form} />
                <MealField
                    form={form}
                    timeZone={timeZone}
                    editing={editing?.reading}
                />
                {takesSecond && !inSitting && (
                    <Button
                        variant="tinted"
                        icon="add"
                        label={t('vitals.form.second')}
                        onPress={() => save('another')}
                    />
                )}
                <WhenField
                    form={form}
                    timeZone={timeZone}
                    editing={editing?.reading}
                />
                <FormTextField
                    multiline
                    control={form.control}
                    name="note"
                    label={t('vitals.form.note')}
                />
            </Later>
        </Screen>
    );
}
