import { enterSubmits } from '@/device/focus';
import { createStyles, useColors, useTextScale } from '@/styles/theme';
import { MAX_TEXT_SCALE, size, space } from '@/styles/tokens';
import { useTextStyle } from '@/styles/typography';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, IconButton, Text, type IconName } from '../ui';
import { Field, useBoxStyles, type FieldProps } from './Field';

export interface TextFieldProps
    extends FieldProps, Omit<TextInputProps, 'style'> {
    ref?: Ref<TextInput>;
    icon?: IconName;
    /** Shown in a box at the right. */
    unit?: string;
    /** Big digits, for readings. */
    large?: boolean;
}

export function TextField({
    label,
    hint,
    error,
    icon,
    unit,
    large,
    secureTextEntry,
    onFocus,
    onBlur,
    ...input
}: TextFieldProps): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const box = useBoxStyles();
    const styles = useStyles();
    const scale = useTextScale();
    // A line height shifts a single line off centre on iOS.
    const { lineHeight: _, ...face } = useTextStyle(large ? 'number' : 'body');
    const noteId = useId();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    return (
        <Field label={label} hint={hint} error={error} noteId={noteId}>
            <View
                style={[
                    box.box,
                    focused && (error ? box.focusedInvalid : box.focused),
                    !!error && box.invalid,
                ]}
            >
                {icon && <Icon name={icon} color="hint" />}
                <TextInput
                    aria-label={label}
                    aria-invalid={!!error}
                    aria-describedby={(error || hint) && noteId}
                    accessibilityHint={error ?? hint}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    // An iPhone's number pads have no key that closes them.
                    inputAccessoryViewButtonLabel={t('common.done')}
                    placeholderTextColor={colors.hint}
                    secureTextEntry={secureTextEntry && !revealed}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[
                        face,
                        styles.input,
                        input.multiline && [
                            styles.multiline,
                            { minHeight: size.target * 2 * scale },
                        ],
                    ]}
                    {...(input.enterKeyHint !== 'search' && enterSubmits)}
                    {...input}
                />
                {!!unit && (
                    <View style={styles.unit}>
                        <Text variant="label" color="textSecondary">
                            {unit}
                        </Text>
                    </View>
                )}
                {secureTextEntry && (
                    <IconButton
                        bare
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        label={t(
                            revealed
                                ? 'common.hidePassword'
                                : 'common.showPassword',
                        )}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
        </Field>
    );
}

const useStyles = createStyles((colors) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: size.target,
        alignSelf: 'stretch',
        paddingVertical: space.md,
        paddingRight: space.sm,
        color: colors.text,
        // The box around it shows the focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { textAlignVertical: 'top' },
    unit: {
        alignSelf: 'stretch',
        justifyContent: 'center',
        alignItems: 'center',
        minWidth: size.largeTile,
        paddingHorizontal: space.md,
        backgroundColor: colors.divider,
    },
}));
