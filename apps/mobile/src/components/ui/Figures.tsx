import { createStyles, useTextScale } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
    label: string;
    value: string;
    details?: string[];
    /** Read out in place of the parts. */
    spoken?: string;
    /** On a line of its own, with a larger number. */
    leads?: boolean;
}

/** A named number on a pale ground, inside `Figures`. */
export function Figure({
    label,
    value,
    details = [],
    spoken,
    leads,
}: Props): ReactNode {
    const styles = useStyles();
    const half = size.control * 2.5 * useTextScale();
    return (
        <View
            accessible
            role="group"
            aria-label={spoken}
            style={[styles.figure, { flexBasis: leads ? '100%' : half }]}
        >
            <Text variant="label" color="textSecondary">
                {label}
            </Text>
            <Text variant={leads ? 'number' : 'figure'}>{value}</Text>
            {details.length > 0 && (
                <Text variant="detail">
                    {details.join(leads ? ' · ' : '\n')}
                </Text>
            )}
        </View>
    );
}

export function Figures({ children }: PropsWithChildren): ReactNode {
    return (
        <Inline wrap gap="sm" style={useStyles().grid}>
            {children}
        </Inline>
    );
}

const useStyles = createStyles((colors) => ({
    grid: { alignItems: 'stretch' },
    figure: {
        flexGrow: 1,
        flexShrink: 1,
        padding: space.md,
        borderRadius: radius.row,
        backgroundColor: colors.inset,
        borderWidth: size.hairline,
        borderColor: colors.divider,
    },
}));
