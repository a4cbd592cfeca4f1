import { useLanguage } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import { fromWallClock, toWallClock } from '@medication-reminder/core';
import DateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button, Icon, Sheet, Text, Touchable } from '../ui';
import { Field, useBoxStyles } from './Field';
import type { PickerFieldProps } from './pickerProps';

// Noon, and a day in mid-January, keep the value clear of daylight saving's gaps.
const NEUTRAL = { date: '2024-01-15', time: '12:00' };

// The pickers work in the device's zone, which Hermes's Date may lag behind.
const toDate = (clock: Partial<typeof NEUTRAL>): Date =>
    fromWallClock({ ...NEUTRAL, ...clock }, deviceTimeZone());

/** A date or a time of day, chosen with the platform's own picker. */
export function PickerField({
    mode,
    value,
    onChange,
    max,
    ...field
}: PickerFieldProps): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const box = useBoxStyles();
    const [draft, setDraft] = useState<Date | null>(null);
    const shown = value && mode === 'date' ? formatDate(value, 'full') : value;
    const maximumDate = max ? toDate({ date: max, time: '23:59' }) : undefined;

    const close = (): void => setDraft(null);
    const choose = (date: Date): void => {
        close();
        onChange(toWallClock(date, deviceTimeZone())[mode]);
    };
    const open = (): void => {
        Keyboard.dismiss();
        const start = value ? toDate({ [mode]: value }) : new Date();
        if (Platform.OS === 'ios') return setDraft(start);
        // As a component, it would jump back to `start` each time the form drew.
        DateTimePickerAndroid.open({
            mode,
            value: start,
            maximumDate,
            is24Hour: true,
            // In the app's language, which may not be the phone's.
            positiveButton: { label: t('common.ok') },
            negativeButton: { label: t('common.cancel') },
            onValueChange: (_, date) => choose(date),
        });
    };

    return (
        <Field {...field}>
            <Touchable
                aria-label={field.label}
                aria-valuetext={shown}
                accessibilityHint={field.error ?? field.hint}
                style={[box.box, !!field.error && box.invalid]}
                onPress={open}
            >
                <Icon
                    name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
                    color="hint"
                />
                <Text color={value ? 'text' : 'hint'}>
                    {shown || t('common.choose')}
                </Text>
            </Touchable>
            {draft && (
                <Sheet
                    title={field.label}
                    onClose={close}
                    footer={
                        <Button
                            grow
                            label={t('common.done')}
                            onPress={() => choose(draft)}
                        />
                    }
                >
                    <DateTimePicker
                        mode={mode}
                        value={draft}
                        display="spinner"
                        locale={language}
                        maximumDate={maximumDate}
                        style={{ alignSelf: 'center' }}
                        onValueChange={(_, date) => setDraft(date)}
                    />
                </Sheet>
            )}
        </Field>
    );
}
