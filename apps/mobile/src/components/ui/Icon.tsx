import { useColors } from '@/styles/theme';
import { size as sizes, type ColorName } from '@/styles/tokens';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
    name: IconName;
    color?: ColorName;
    size?: number;
}

/** Decoration only: the control around it carries the name. */
export function Icon({
    name,
    color = 'textSecondary',
    size = sizes.icon,
}: Props): ReactNode {
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={size}
            color={useColors()[color]}
        />
    );
}
