import { createStyles } from '@/styles/theme';
import { radius, shadow, size, type ColorName } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    color?: ColorName;
    /** Without the white square. */
    bare?: boolean;
}

export function IconButton({
    icon,
    label,
    color = 'text',
    bare,
    style,
    ...rest
}: Props): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            style={[styles.target, !bare && styles.square, style]}
            {...rest}
        >
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    target: {
        width: size.target,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile,
    },
    square: {
        backgroundColor: colors.card,
        borderWidth: size.border,
        borderColor: colors.border,
        boxShadow: shadow.card,
    },
}));
