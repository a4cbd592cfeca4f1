import { Field, PickerField } from '@/components/form';
import { Button, Chip, IconButton, Inline, Stack } from '@/components/ui';
import type { MeasuringFormState } from '@/features/measuring/useMeasuringForm';
import { groupName } from '@/features/vitals/words';
import { reasonText } from '@/i18n/reasons';
import {
    HOME_WEEK,
    LIMITS,
    MAIN_MEALS,
    PERIOD_TIMES,
    USUAL_MEAL_TIMES,
    type MainMeal,
    type PlannedKind,
} from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface Props extends Pick<MeasuringFormState, 'control'> {
    kind: PlannedKind;
}

/** A week's two sittings, the chosen meals, or as many times as are wanted. */
export function MeasuringTimes({ kind, control }: Props): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref, value: times, onChange },
        fieldState: { error },
    } = useController({ control, name: 'times' });
    // An error without a message of its own is one of the times'.
    const reason = error?.message ?? error?.root?.message ?? 'invalid_time';
    const isEmpty = kind === 'pairs' && reason === 'times_required';

    function labelOf(index: number, meal?: MainMeal): string {
        if (meal)
            return t('measuring.form.mealTime', {
                meal: t(`vitals.meals.${meal}`),
            });
        const sitting = kind === 'homeWeek' && HOME_WEEK.sittings[index];
        return sitting
            ? groupName(sitting)
            : t('measuring.form.time', { place: index + 1 });
    }

    function toggleMeal(pressed: MainMeal): void {
        onChange(
            MAIN_MEALS.flatMap((meal) => {
                const chosen = times.filter((one) => one.meal === meal);
                if (meal !== pressed) return chosen;
                const time = USUAL_MEAL_TIMES[meal];
                return chosen.length > 0 ? [] : { meal, time };
            }),
        );
    }

    const setTime = (index: number, time: string): void =>
        onChange(
            times.map((old, at) => (at === index ? { ...old, time } : old)),
        );

    return (
        <Field
            ref={ref}
            label={t(`measuring.form.${kind === 'pairs' ? 'meals' : 'times'}`)}
            error={
                error &&
                reasonText(isEmpty ? 'meals_required' : reason, 'measuring')
            }
        >
            <Stack>
                {kind === 'pairs' && (
                    <Inline wrap gap="sm">
                        {MAIN_MEALS.map((meal) => (
                            <Chip
                                key={meal}
                                label={t(`vitals.meals.${meal}`)}
                                selected={times.some(
                                    (one) => one.meal === meal,
                                )}
                                onPress={() => toggleMeal(meal)}
                            />
                        ))}
                    </Inline>
                )}
                {times.map(({ time, meal }, index) => (
                    <Inline key={meal ?? index} gap="xs" style={styles.line}>
                        <Stack fill>
                            <PickerField
                                mode="time"
                                label={labelOf(index, meal)}
                                value={time}
                                onChange={(picked) => setTime(index, picked)}
                            />
                        </Stack>
                        {kind === 'times' && times.length > 1 && (
                            <IconButton
                                bare
                                icon="trash-outline"
                                label={t('measuring.form.remove', {
                                    place: index + 1,
                                })}
                                onPress={() =>
                                    onChange(
                                        times.filter((_, at) => at !== index),
                                    )
                                }
                            />
                        )}
                    </Inline>
                ))}
                {kind === 'times' && times.length < LIMITS.timesPerDay && (
                    <Button
                        compact
                        variant="tinted"
                        icon="add"
                        label={t('measuring.form.add')}
                        onPress={() =>
                            onChange([
                                ...times,
                                { time: PERIOD_TIMES.evening.usual },
                            ])
                        }
                    />
                )}
            </Stack>
        </Field>
    );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-end' } });
