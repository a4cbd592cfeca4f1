import {
    ChipsField,
    Field,
    FormTextField,
    PickerField,
} from '@/components/form';
import { Chip, Inline, SwitchRow, Text } from '@/components/ui';
import { REPEATS } from '@/features/medications/planForm';
import type { PlanForm } from '@/features/medications/usePlanEditor';
import { formatWeekday } from '@/i18n/dates';
import { toggled } from '@/lib/toggled';
import { EVERY_WEEKDAY } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoneNote } from '../ZoneNote';
import { TimesField } from './TimesField';
import { usePlanField } from './usePlanField';

interface Props {
    form: PlanForm;
    timeZone: string | undefined;
}

export function ScheduleFields({ form, timeZone }: Props): ReactNode {
    const { t } = useTranslation();
    const { control } = form;
    const repeat = usePlanField(control, 'repeat');
    const { ref, ...weekdays } = usePlanField(control, 'weekdays');
    // The API also allows an interval that is limited to some weekdays.
    const byWeekday =
        repeat.value === 'weekdays' ||
        (repeat.value === 'interval' &&
            weekdays.value.length < EVERY_WEEKDAY.length);
    return (
        <>
            <ChipsField
                label={t('medications.repeat.label')}
                options={REPEATS.map((value) => ({
                    value,
                    label: t(`medications.repeat.${value}`),
                }))}
                value={repeat.value}
                onChange={(value) => {
                    if (value === repeat.value) return;
                    repeat.onChange(value);
                    form.setValue(
                        'weekdays',
                        value === 'weekdays' ? [] : EVERY_WEEKDAY,
                    );
                    form.clearErrors(['weekdays', 'everyDays', 'times']);
                }}
            />
            {byWeekday && (
                <Field
                    ref={ref}
                    label={t('medications.editor.weekdays')}
                    error={weekdays.error}
                >
                    <Inline wrap gap="sm">
                        {EVERY_WEEKDAY.map((day) => (
                            <Chip
                                key={day}
                                label={formatWeekday(day)}
                                selected={weekdays.value.includes(day)}
                                onPress={() =>
                                    weekdays.onChange(
                                        toggled(weekdays.value, day),
                                    )
                                }
                            />
                        ))}
                    </Inline>
                </Field>
            )}
            {repeat.value === 'interval' && (
                <FormTextField
                    control={control}
                    name="everyDays"
                    area="medications"
                    inputMode="numeric"
                    label={t('medications.editor.everyDays')}
                    hint={t('medications.editor.everyDaysHint')}
                    unit={t('medications.editor.days')}
                />
            )}
            {repeat.value === 'asNeeded' ? (
                <Text color="textSecondary">
                    {t('medications.editor.asNeededHelp')}
                </Text>
            ) : (
                <TimesField control={control} />
            )}
            {timeZone && <ZoneNote timeZone={timeZone} />}
            <DateFields form={form} />
        </>
    );
}

function DateFields({ form }: Pick<Props, 'form'>): ReactNode {
    const { t } = useTranslation();
    const start = usePlanField(form.control, 'startDate');
    const end = usePlanField(form.control, 'endDate');
    return (
        <>
            <PickerField
                mode="date"
                label={t('medications.editor.startDate')}
                {...start}
                onChange={(date) => {
                    start.onChange(date);
                    if (end.error) void form.trigger('endDate');
                }}
            />
            <SwitchRow
                flush
                title={t('medications.editor.hasEnd')}
                value={end.value !== null}
                onChange={(hasEnd) => end.onChange(hasEnd ? '' : null)}
            />
            {end.value !== null && (
                <PickerField
                    mode="date"
                    label={t('medications.editor.endDate')}
                    hint={t('medications.editor.endDateHint')}
                    {...end}
                    value={end.value}
                />
            )}
        </>
    );
}
