import { useLanguage } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button, Icon, Sheet, Text, Touchable } from '../ui';
import { Field, useBoxStyles } from './Field';
import type { PickerFieldProps } from './pickerProps';

// The pickers work in the device's zone. Noon, and a day in mid-January, keep
// the value clear of daylight saving's gaps.
const MODES = {
    date: {
        icon: 'calendar-outline',
        pattern: 'yyyy-MM-dd',
        toDate: (date: string) => new Date(`${date}T12:00:00`),
    },
    time: {
        icon: 'time-outline',
        pattern: 'HH:mm',
        toDate: (time: string) => new Date(`2024-01-15T${time}:00`),
    },
} as const;

/** A date or a time of day, chosen with the platform's own picker. */
export function PickerField({
    mode,
    value,
    onChange,
    min,
    max,
    ...field
}: PickerFieldProps): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const box = useBoxStyles();
    const [draft, setDraft] = useState<Date | null>(null);
    const { icon, pattern, toDate } = MODES[mode];
    const shown = value && mode === 'date' ? formatDate(value, 'full') : value;

    const close = (): void => setDraft(null);
    const choose = (date: Date): void => {
        close();
        onChange(format(date, pattern));
    };
    const open = (): void => {
        Keyboard.dismiss();
        setDraft(value ? toDate(value) : new Date());
    };
    const bounds = {
        minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
        maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    };

    return (
        <Field {...field}>
            <Touchable
                aria-label={field.label}
                aria-valuetext={shown}
                style={[box.box, !!field.error && box.invalid]}
                onPress={open}
            >
                <Icon name={icon} color="hint" />
                <Text color={value ? 'text' : 'hint'}>
                    {shown || t('common.choose')}
                </Text>
            </Touchable>
            {draft && Platform.OS === 'android' && (
                <DateTimePicker
                    mode={mode}
                    value={draft}
                    is24Hour
                    {...bounds}
                    onValueChange={(_, date) => choose(date)}
                    onDismiss={close}
                />
            )}
            {draft && Platform.OS === 'ios' && (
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
                        {...bounds}
                        onValueChange={(_, date) => setDraft(date)}
                    />
                </Sheet>
            )}
        </Field>
    );
}
