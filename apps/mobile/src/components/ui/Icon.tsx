import { useColors } from '@/styles/theme';
import { size as sizes, type ColorName } from '@/styles/tokens';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Capsule } from './Capsule';

export type IconName = keyof typeof Ionicons.glyphMap | 'capsule';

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
    const ink = useColors()[color];
    if (name === 'capsule') return <Capsule size={size} color={ink} />;
    return <Ionicons aria-hidden name={name} size={size} color={ink} />;
}
