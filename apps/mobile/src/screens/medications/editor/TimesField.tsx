import { Field, PickerField } from '@/components/form';
import { Button, Chip, IconButton, Inline, Stack } from '@/components/ui';
import {
    addTime,
    removeTime,
    toggleUsualTime,
} from '@/features/medications/form/updates';
import { USUAL_TIMES } from '@/features/medications/form/values';
import { useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { LIMITS } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft, usePlanField } from './draft';

export function TimesField(): ReactNode {
    const { t } = useTranslation();
    const { ref, value: times, onChange, error } = usePlanField('times');
    const { values, update } = useDraft();
    // Columns, so that a tick moves no other preset.
    const flexBasis = size.control * 2.7 * useTextScale();
    return (
        <Field ref={ref} label={t('medications.editor.times')} error={error}>
            <Stack>
                <Inline wrap gap="sm">
                    {USUAL_TIMES.map(({ name, time }) => (
                        <Chip
                            key={name}
                            label={t(`medications.editor.presets.${name}`)}
                            selected={times.includes(time)}
                            style={[styles.preset, { flexBasis }]}
                            onPress={() =>
                                update(toggleUsualTime(values, time))
                            }
                        />
                    ))}
                </Inline>
                {times.map((time, index) => (
                    <Inline key={index} gap="xs" style={styles.time}>
                        <Stack fill>
                            <PickerField
                                mode="time"
                                label={t('medications.editor.time', {
                                    place: index + 1,
                                })}
                                value={time}
                                onChange={(picked) =>
                                    onChange(
                                        times.map((old, at) =>
                                            at === index ? picked : old,
                                        ),
                                    )
                                }
                            />
                        </Stack>
                        <IconButton
                            bare
                            icon="trash-outline"
                            color="textSecondary"
                            label={t('medications.editor.removeTime', {
                                place: index + 1,
                            })}
                            onPress={() => update(removeTime(values, index))}
                        />
                    </Inline>
                ))}
                {times.length < LIMITS.timesPerDay && (
                    <Button
                        compact
                        variant="tinted"
                        icon="add"
                        label={t('medications.editor.addTime')}
                        onPress={() => update(addTime(values, ''))}
                    />
                )}
            </Stack>
        </Field>
    );
}

const styles = StyleSheet.create({
    preset: { flexGrow: 1, paddingLeft: space.xxs, paddingRight: space.xxs },
    time: { alignItems: 'flex-end' },
});
