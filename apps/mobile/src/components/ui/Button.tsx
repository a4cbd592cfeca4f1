import { createStyles, useColors, useIsCramped } from '@/styles/theme';
import { radius, shadow, size, space, type ColorName } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
    primary: 'onSolid',
    outline: 'text',
    tinted: 'primary',
    plain: 'primary',
    quiet: 'textSecondary',
    danger: 'danger',
    onBrand: 'brand',
} satisfies Record<string, ColorName>;
export type ButtonVariant = keyof typeof INK;

interface Props extends TouchableProps {
    label: string;
    variant?: ButtonVariant;
    icon?: IconName;
    /** Shows a spinner and ignores presses. */
    busy?: boolean;
    /** For buttons inside a row or card. */
    compact?: boolean;
    /** Shares a line equally with its siblings, or wraps if there is no room. */
    grow?: boolean;
}

export function Button({
    label,
    variant = 'primary',
    icon,
    busy,
    compact,
    grow,
    disabled,
    style,
    ...rest
}: Props): ReactNode {
    const styles = useStyles();
    const colors = useColors();
    const ink = INK[variant];
    const cramped = useIsCramped();
    // A spinner beside the label would widen it, and move its neighbours.
    const noRoom = compact && !icon;
    return (
        <Touchable
            aria-busy={busy}
            disabled={disabled || busy}
            style={[
                styles.base,
                styles[variant],
                compact ? styles.compact : variant === 'primary' && styles.glow,
                grow && styles.grow,
                style,
            ]}
            {...rest}
        >
            {busy ? (
                <ActivityIndicator
                    aria-hidden
                    color={colors[ink]}
                    style={noRoom && StyleSheet.absoluteFill}
                />
            ) : (
                icon && !cramped && <Icon name={icon} color={ink} />
            )}
            <Text
                variant="rowTitle"
                color={ink}
                center
                style={busy && noRoom && styles.unseen}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    base: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: size.control,
        minWidth: size.target,
        maxWidth: '100%',
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.button,
    },
    compact: {
        minHeight: size.target,
        paddingHorizontal: space.md,
        borderRadius: radius.row,
    },
    unseen: { opacity: 0 },
    glow: { boxShadow: shadow.glow },
    grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
    primary: { backgroundColor: colors.primary },
    outline: {
        backgroundColor: colors.card,
        borderWidth: size.border,
        borderColor: colors.controlBorder,
    },
    tinted: {
        backgroundColor: colors.primaryTint,
        borderWidth: size.border,
        borderColor: colors.primaryEdge,
    },
    plain: {},
    quiet: {},
    onBrand: { backgroundColor: colors.onBrand },
    danger: {
        backgroundColor: colors.card,
        borderWidth: size.border,
        borderColor: colors.danger,
    },
}));
