import { useColors } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { useTextStyle } from '@/styles/typography';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, useBoxStyles } from './Field';
import type { PickerFieldProps } from './pickerProps';

export function PickerField({
    mode,
    value,
    onChange,
    max,
    ...field
}: PickerFieldProps): ReactNode {
    const box = useBoxStyles();
    const colors = useColors();
    const { fontSize, fontFamily = 'system-ui, sans-serif' } =
        useTextStyle('body');
    const noteId = useId();
    const [focused, setFocused] = useState(false);
    return (
        <Field {...field} noteId={noteId}>
            <View
                style={[
                    box.box,
                    focused && (field.error ? box.focusedInvalid : box.focused),
                    !!field.error && box.invalid,
                ]}
            >
                <input
                    type={mode}
                    aria-label={field.label}
                    aria-invalid={!!field.error}
                    aria-describedby={(field.error || field.hint) && noteId}
                    value={value}
                    max={max}
                    onChange={(event) => onChange(event.target.value)}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={{
                        flex: 1,
                        minWidth: 0,
                        minHeight: size.target,
                        padding: `0 ${space.sm}px 0 0`,
                        border: 0,
                        outline: 0,
                        background: 'none',
                        color: colors.text,
                        fontSize,
                        fontFamily,
                    }}
                />
            </View>
        </Field>
    );
}
