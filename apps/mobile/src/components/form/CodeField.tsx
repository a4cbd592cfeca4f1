import { createStyles } from '@/styles/theme';
import { radius, size, space, typeScale } from '@/styles/tokens';
import { useId, useState, type ReactNode } from 'react';
import {
    Platform,
    StyleSheet,
    TextInput,
    View,
    type TextInputProps,
} from 'react-native';
import { Inline, Text } from '../ui';
import { Field, useBoxStyles, type FieldProps } from './Field';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
    length: number;
    value: string;
}

/** One box per character over a single input, so paste and autofill work. */
export function CodeField({
    label,
    hint,
    error,
    length,
    value,
    ...input
}: Props): ReactNode {
    const box = useBoxStyles();
    const styles = useStyles();
    const noteId = useId();
    const [focused, setFocused] = useState(false);
    const active = Math.min(value.length, length - 1);
    return (
        <Field label={label} hint={hint} error={error} noteId={noteId}>
            <View>
                <Inline aria-hidden gap="xs">
                    {Array.from({ length }, (_, index) => (
                        <View
                            key={index}
                            style={[
                                box.box,
                                styles.cell,
                                index === length / 2 && styles.secondHalf,
                                focused &&
                                    index === active &&
                                    (error ? box.focusedInvalid : box.focused),
                                !!error && box.invalid,
                            ]}
                        >
                            <Text variant="headline" maxScale={1}>
                                {value[index]}
                            </Text>
                        </View>
                    ))}
                </Inline>
                <TextInput
                    aria-label={label}
                    aria-invalid={!!error}
                    aria-describedby={(error || hint) && noteId}
                    accessibilityHint={error ?? hint}
                    blurOnSubmit={Platform.OS !== 'web'}
                    value={value}
                    caretHidden
                    autoCorrect={false}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[StyleSheet.absoluteFill, styles.input]}
                    {...input}
                />
            </View>
        </Field>
    );
}

const useStyles = createStyles(() => ({
    cell: {
        flex: 1,
        justifyContent: 'center',
        minHeight: size.control + space.sm,
        paddingLeft: 0,
        borderRadius: radius.small,
    },
    secondHalf: { marginLeft: space.sm },
    // iOS gives no touches to a view under 0.01 opacity.
    input: {
        opacity: 0.02,
        color: 'transparent',
        fontSize: typeScale.body.size,
    },
}));
