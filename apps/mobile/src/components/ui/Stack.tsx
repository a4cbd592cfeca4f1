import { space, type Space } from '@/styles/tokens';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
    ref?: Ref<View>;
    gap?: Space;
    /** Takes the room that its siblings leave. */
    fill?: boolean;
}

const GAPS = StyleSheet.create(
    Object.fromEntries(
        Object.entries(space).map(([name, gap]) => [
            name,
            { rowGap: gap, columnGap: gap },
        ]),
    ),
);

/** Children from top to bottom. */
export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
    return <View style={[GAPS[gap], fill && styles.fill, style]} {...rest} />;
}

/** Children side by side. */
export function Inline({
    wrap,
    style,
    ...rest
}: Props & { wrap?: boolean }): ReactNode {
    return <Stack style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    fill: { flex: 1, minWidth: 0 },
    wrap: { flexWrap: 'wrap' },
});
