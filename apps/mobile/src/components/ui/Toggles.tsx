import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress' | 'trailing'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A row that is one switch, so all of it can be pressed. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
    const styles = useStyles();
    return (
        <Row
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View style={[styles.track, value && styles.trackOn]}>
                    <View style={styles.thumb}>
                        {value && (
                            <Icon
                                name="checkmark"
                                color="primary"
                                size={size.smallIcon}
                            />
                        )}
                    </View>
                </View>
            }
            {...row}
        />
    );
}

/** A checkbox, or with `role="radio"` one of several choices. */
export function CheckRow({
    value,
    onChange,
    role = 'checkbox',
    ...row
}: Props): ReactNode {
    const styles = useStyles();
    const mark = (
        <View
            style={[
                styles.box,
                role === 'radio' && styles.round,
                value && styles.boxOn,
            ]}
        >
            {value && <Icon name="checkmark" color="onSolid" />}
        </View>
    );
    const placement = row.icon
        ? { trailing: mark }
        : { leading: mark, trailing: null };
    return (
        <Row
            role={role}
            aria-checked={value}
            onPress={() => onChange(!value)}
            {...placement}
            {...row}
        />
    );
}

const useStyles = createStyles((colors) => ({
    track: {
        width: size.control,
        padding: space.xxs,
        borderRadius: radius.pill,
        backgroundColor: colors.inputBorder,
    },
    trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
    thumb: {
        width: size.tick,
        height: size.tick,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
    box: {
        width: size.tick,
        height: size.tick,
        borderRadius: radius.small,
        borderWidth: size.border,
        borderColor: colors.inputBorder,
        backgroundColor: colors.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
    round: { borderRadius: radius.pill },
    boxOn: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
