import { useColors } from '@/styles/theme';
import { radius, size, type ColorName } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
    label: string;
    /** From 0 to 1. */
    share: number;
    color?: ColorName;
    track?: ColorName;
}

export function ProgressBar({
    label,
    share,
    color = 'primary',
    track = 'border',
}: Props): ReactNode {
    const colors = useColors();
    const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
    const bar = { height: size.bar, borderRadius: radius.pill };
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[bar, { backgroundColor: colors[track] }]}
        >
            <View
                style={[
                    bar,
                    { width: `${percent}%`, backgroundColor: colors[color] },
                ]}
            />
        </View>
    );
}
