import { ChipsField, MomentField } from '@/components/form';
import { Text } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import type { VitalFormState } from '@/features/vitals/useVitalForm';
import { groupName } from '@/features/vitals/words';
import { zoneName } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    likelyMeal,
    MAIN_MEALS,
    needsMeal,
    toWallClock,
    VITALS,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props {
    form: VitalFormState;
}

interface TimedProps extends Props {
    timeZone: string;
    editing?: VitalReading;
}

/** Nothing is chosen at first: a wrong context would spoil its mean. */
export function ContextField({
    type,
    form: { control },
}: Props & { type: VitalType }): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref, ...field },
        fieldState,
    } = useController({
        control,
        name: 'glucoseContext',
    });
    const { contexts } = VITALS[type];
    if (!contexts) return null;
    const reason = fieldState.error?.message;
    return (
        <ChipsField
            ref={ref}
            label={t('vitals.form.context')}
            error={reason && reasonText(reason, 'vitals')}
            options={contexts.map((context) => ({
                value: context,
                label: groupName(context),
            }))}
            value={field.value}
            onChange={field.onChange}
        />
    );
}

/** Asked only before or after a meal. Follows the time until it is touched. */
export function MealField({
    form: { control },
    timeZone,
    editing,
}: TimedProps): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const [context, when] = useWatch({
        control,
        name: ['glucoseContext', 'when'],
    });
    const { field } = useController({ control, name: 'meal' });
    if (!needsMeal(context)) return null;
    const { time } = when ?? toWallClock(editing?.takenAt ?? now, timeZone);
    return (
        <ChipsField
            label={t('vitals.form.meal')}
            options={MAIN_MEALS.map((meal) => ({
                value: meal,
                label: t(`vitals.meals.${meal}`),
            }))}
            value={field.value ?? likelyMeal(context, time)}
            onChange={field.onChange}
        />
    );
}

/** Follows the clock until it is touched. */
export function WhenField({
    form: { control },
    timeZone,
    editing,
}: TimedProps): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const here = useRecordOwner().timeZone;
    const {
        field: { ref, ...field },
        fieldState,
    } = useController({ control, name: 'when' });
    const reason = fieldState.error?.message;
    return (
        <>
            <MomentField
                ref={ref}
                value={
                    field.value ??
                    toWallClock(editing?.takenAt ?? now, timeZone)
                }
                max={toWallClock(now, timeZone).date}
                error={reason && reasonText(reason)}
                onChange={field.onChange}
            />
            {timeZone !== here && (
                <Text variant="detail">
                    {t('vitals.form.zone', { zone: zoneName(timeZone) })}
                </Text>
            )}
        </>
    );
}
