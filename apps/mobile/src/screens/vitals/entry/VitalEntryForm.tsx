import { confirmLeaving, FormTextField, SaveButton } from '@/components/form';
import { Button, Notice, Screen } from '@/components/ui';
import { useVitalForm, type EntryStart } from '@/features/vitals/useVitalForm';
import { vitalName } from '@/features/vitals/words';
import { listText } from '@/i18n/lists';
import { VITALS, type VitalType } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TypeTabs } from '../TypeTabs';
import { ContextField, WhenField } from './CircumstanceFields';
import { NumberFields } from './NumberFields';

interface Props extends EntryStart {
    onChangeType?: (type: VitalType) => void;
}

export function VitalEntryForm({ onChangeType, ...start }: Props): ReactNode {
    const { t } = useTranslation();
    const { type, editing } = start;
    const { form, timeZone, lastOf, saved, failure, save } =
        useVitalForm(start);
    const { isDirty } = form.formState;

    async function changeType(next: VitalType): Promise<void> {
        if (next !== type && (!isDirty || (await confirmLeaving())))
            onChangeType?.(next);
    }

    return (
        <Screen
            title={editing ? t('vitals.form.editTitle') : vitalName(type)}
            footer={
                <>
                    {failure && <Notice tone="danger" message={failure} />}
                    <SaveButton
                        control={form.control}
                        onPress={() => save('leave')}
                    />
                </>
            }
        >
            {onChangeType && <TypeTabs value={type} onChange={changeType} />}
            {saved.length > 0 && (
                <Notice
                    tone="success"
                    icon="checkmark-circle"
                    title={t('vitals.form.saved', { value: listText(saved) })}
                    message={
                        VITALS[type].homeWeek
                            ? t('vitals.medical.secondReading')
                            : undefined
                    }
                />
            )}
            <NumberFields
                key={saved.length}
                type={type}
                form={form}
                isNew={!editing}
                lastOf={lastOf}
                onSubmit={() => save('leave')}
            />
            <ContextField type={type} form={form} />
            {VITALS[type].homeWeek && !editing && saved.length === 0 && (
                <Button
                    variant="tinted"
                    icon="add"
                    label={t('vitals.form.second')}
                    onPress={() => save('another')}
                />
            )}
            <WhenField form={form} timeZone={timeZone} editing={editing} />
            <FormTextField
                multiline
                control={form.control}
                name="note"
                label={t('vitals.form.note')}
            />
        </Screen>
    );
}
