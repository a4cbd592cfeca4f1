import { space, type Space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
    gap?: Space;
    /** Takes the room that its siblings leave. */
    fill?: boolean;
}

const FILL = { flex: 1, minWidth: 0 };

/** Children from top to bottom. */
export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
    return (
        <View style={[{ gap: space[gap] }, fill && FILL, style]} {...rest} />
    );
}

/** Children side by side. */
export function Inline({
    wrap,
    style,
    ...rest
}: Props & { wrap?: boolean }): ReactNode {
    return (
        <Stack
            style={[
                {
                    flexDirection: 'row',
                    alignItems: 'center',
                    maxWidth: '100%',
                },
                wrap && { flexWrap: 'wrap' },
                style,
            ]}
            {...rest}
        />
    );
}
