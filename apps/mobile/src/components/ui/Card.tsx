import { createStyles, useColors, useTint } from '@/styles/theme';
import { radius, shadow, size, space, type Tone } from '@/styles/tokens';
import {
    Children,
    Fragment,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { groupNamed } from './groupNamed';
import { Touchable } from './Touchable';

interface Props extends Pick<
    ViewProps,
    'children' | 'style' | 'aria-label' | 'testID'
> {
    /** Tints the whole card. */
    tone?: Tone;
    /** A coloured stripe down the left edge. */
    stripe?: Tone;
    onPress?: () => void;
}

export function Card({
    tone,
    stripe,
    onPress,
    style,
    children,
    'aria-label': label,
    ...rest
}: Props): ReactNode {
    const styles = useStyles();
    const colors = useColors();
    const tint = useTint(tone ?? 'neutral');
    const look = [styles.surface, styles.card, tone && tint, style];
    const content = (
        <>
            {stripe && (
                <View
                    style={[styles.stripe, { backgroundColor: colors[stripe] }]}
                />
            )}
            {children}
        </>
    );
    return onPress ? (
        <Touchable aria-label={label} style={look} onPress={onPress} {...rest}>
            {content}
        </Touchable>
    ) : (
        <View {...groupNamed(label)} style={look} {...rest}>
            {content}
        </View>
    );
}

/** One card of rows, with a line between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.surface, styles.group]}>
            {Children.map(Children.toArray(children), (row, index) => (
                <Fragment>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}

export function Divider(): ReactNode {
    return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
    surface: {
        backgroundColor: colors.card,
        borderWidth: size.border,
        borderColor: colors.border,
        boxShadow: shadow.card,
        overflow: 'hidden',
    },
    card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
    group: { borderRadius: radius.group, paddingHorizontal: space.lg },
    stripe: {
        position: 'absolute',
        left: 0,
        top: 0,
        bottom: 0,
        width: space.xs,
    },
    divider: { height: size.hairline, backgroundColor: colors.border },
}));
