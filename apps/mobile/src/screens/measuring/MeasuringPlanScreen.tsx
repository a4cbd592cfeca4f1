import { ChipsField, Field, PickerField, SaveButton } from '@/components/form';
import { WhenLoaded } from '@/components/state';
import { Button, Chip, Inline, Notice, Screen, Text } from '@/components/ui';
import {
    useMeasuringForm,
    type MeasuringFormState,
} from '@/features/measuring/useMeasuringForm';
import { useRecords } from '@/features/records';
import { vitalName } from '@/features/vitals/words';
import { formatWeekday } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import { toggled } from '@/lib/toggled';
import { useHeld } from '@/lib/useHeld';
import {
    EVERY_WEEKDAY,
    PLANNED_KINDS,
    VITAL_TYPES,
    type MeasuringPlan,
    type PlannedKind,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MeasuringTimes } from './MeasuringTimes';

const LENGTHS = [7, 14, 30];

export function MeasuringPlanScreen({
    route: { params },
}: StaticScreenProps<{ kind: PlannedKind; id?: string }>): ReactNode {
    const { t } = useTranslation();
    const { rows, ...load } = useRecords('measuring-plans');
    const saved = useHeld(rows.find(({ id }) => id === params?.id));
    const kind =
        PLANNED_KINDS.find((known) => known === (saved ?? params)?.kind) ??
        'times';
    const title = t(`measuring.kinds.${kind}.name`);
    if (saved || !params?.id || load.status === 'ready')
        return <PlanForm title={title} kind={kind} saved={saved} />;
    return (
        <Screen title={title}>
            <WhenLoaded {...load} />
        </Screen>
    );
}

interface FormProps {
    title: string;
    kind: PlannedKind;
    saved: MeasuringPlan | undefined;
}

function PlanForm({ title, kind, saved }: FormProps): ReactNode {
    const { t } = useTranslation();
    const { form, failure, save, stop } = useMeasuringForm(kind, saved);
    const { control } = form;
    return (
        <Screen
            title={title}
            footer={
                <>
                    {failure && <Notice tone="danger" message={failure} />}
                    <SaveButton control={control} onPress={save} />
                </>
            }
        >
            {kind === 'homeWeek' && <Text>{t('vitals.medical.homeWeek')}</Text>}
            {kind === 'pairs' && <Text>{t('measuring.pairs')}</Text>}
            {kind === 'times' && (
                <Controller
                    control={control}
                    name="type"
                    render={({ field: { value, onChange } }) => (
                        <ChipsField
                            label={t('vitals.kind')}
                            options={VITAL_TYPES.map((type) => ({
                                value: type,
                                label: vitalName(type),
                            }))}
                            value={value}
                            onChange={onChange}
                        />
                    )}
                />
            )}
            <MeasuringTimes kind={kind} control={control} />
            {kind === 'homeWeek' ? (
                <FirstDay control={control} />
            ) : (
                <Days control={control} />
            )}
            {saved && (
                <Button
                    variant="danger"
                    label={t('measuring.form.stop')}
                    onPress={stop}
                />
            )}
        </Screen>
    );
}

type FieldProps = Pick<MeasuringFormState, 'control'>;

function FirstDay({ control }: FieldProps): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'startDate' });
    return (
        <PickerField
            ref={ref}
            mode="date"
            label={t('measuring.form.firstDay')}
            value={value}
            error={error && reasonText(error.message ?? '')}
            onChange={onChange}
        />
    );
}

function Days({ control }: FieldProps): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref, value: weekdays, onChange },
        fieldState: { error },
    } = useController({ control, name: 'weekdays' });
    const { field: days } = useController({ control, name: 'days' });
    const lengths = [...new Set([...LENGTHS, days.value, null])];
    return (
        <>
            <Field
                ref={ref}
                label={t('measuring.form.weekdays')}
                error={error && reasonText(error.message ?? '', 'measuring')}
            >
                <Inline wrap gap="sm">
                    {EVERY_WEEKDAY.map((weekday) => (
                        <Chip
                            key={weekday}
                            label={formatWeekday(weekday)}
                            selected={weekdays.includes(weekday)}
                            onPress={() =>
                                onChange(toggled(weekdays, weekday).sort())
                            }
                        />
                    ))}
                </Inline>
            </Field>
            <ChipsField<number | null>
                label={t('measuring.form.length')}
                options={lengths.map((length) => ({
                    value: length,
                    label: length
                        ? t('vitals.range.days', { days: length })
                        : t('measuring.form.endless'),
                }))}
                value={days.value}
                onChange={days.onChange}
            />
        </>
    );
}
