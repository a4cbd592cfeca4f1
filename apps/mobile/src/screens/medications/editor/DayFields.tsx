import { Field, PickerField } from '@/components/form';
import { Chip, Inline } from '@/components/ui';
import { formatWeekday } from '@/i18n/dates';
import { toggled } from '@/lib/toggled';
import { EVERY_WEEKDAY } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft, usePlanField } from './draft';
import { CountField } from './PlanTextField';

/** Which days have doses. A plan from the API may have several of these at once. */
export function DayFields(): ReactNode {
    const { t } = useTranslation();
    const { weekdays, everyDays, monthDay } = useDraft().values;
    return (
        <>
            {weekdays && <WeekdaysField />}
            {everyDays !== null && (
                <CountField
                    name="everyDays"
                    label={t('medications.editor.everyDays')}
                    hint={t('medications.editor.everyDaysHint')}
                    unit={t('medications.editor.days')}
                />
            )}
            {monthDay !== null && (
                <>
                    <CountField
                        name="monthDay"
                        label={t('planEditor.monthDay')}
                        hint={t('planEditor.monthDayHint')}
                    />
                    <CountField
                        name="everyMonths"
                        label={t('planEditor.everyMonths')}
                        unit={t('planEditor.months')}
                    />
                </>
            )}
        </>
    );
}

function WeekdaysField(): ReactNode {
    const { t } = useTranslation();
    const { ref, value, onChange, error } = usePlanField('weekdays');
    const days = value ?? [];
    return (
        <Field ref={ref} label={t('medications.editor.weekdays')} error={error}>
            <Inline wrap gap="sm">
                {EVERY_WEEKDAY.map((day) => (
                    <Chip
                        key={day}
                        label={formatWeekday(day)}
                        selected={days.includes(day)}
                        onPress={() => onChange(toggled(days, day))}
                    />
                ))}
            </Inline>
        </Field>
    );
}

export function HourlyFields(): ReactNode {
    const { t } = useTranslation();
    const firstTime = usePlanField('firstTime');
    return (
        <>
            <CountField
                name="hours"
                label={t('planEditor.hours')}
                unit={t('planEditor.spans.hours')}
            />
            <PickerField
                mode="time"
                label={t('planEditor.firstTime')}
                {...firstTime}
            />
        </>
    );
}
