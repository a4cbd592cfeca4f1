import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
    value: Value;
    label: string;
}

/** The props of every control that picks one of a few options. */
export interface ChoiceProps<Value> {
    /** Names the group for a screen reader. */
    label: string;
    options: readonly Option<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

interface ChipProps extends TouchableProps {
    label: string;
    selected: boolean;
}

/** A checkbox unless given another role. */
export function Chip({
    label,
    selected,
    role = 'checkbox',
    style,
    ...rest
}: ChipProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role={role}
            aria-checked={selected}
            style={[styles.chip, selected && styles.selected, style]}
            {...rest}
        >
            {selected && (
                <Icon name="checkmark" color="primary" size={size.smallIcon} />
            )}
            <Text
                variant="rowTitle"
                color={selected ? 'primary' : 'textSecondary'}
                center
            >
                {label}
            </Text>
        </Touchable>
    );
}

export function Chips<Value>({
    label,
    options,
    value,
    onChange,
}: ChoiceProps<Value>): ReactNode {
    return (
        <Inline wrap gap="sm" role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Inline>
    );
}

/** The tick has a margin of its own, so its side needs less. */
const TICK_INSET = space.xs + space.xxs;

const useStyles = createStyles((colors) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: size.target,
        minWidth: size.target,
        maxWidth: '100%',
        paddingHorizontal: space.lg,
        borderRadius: radius.sheet,
        borderWidth: size.border,
        borderColor: colors.controlBorder,
        backgroundColor: colors.card,
    },
    selected: {
        // Makes room for the tick, so that choosing moves no other chip.
        paddingLeft: TICK_INSET,
        paddingRight: 2 * space.lg - size.smallIcon - TICK_INSET,
        // Solid teal is the main button's.
        backgroundColor: colors.primaryTint,
        borderColor: colors.primary,
    },
}));
