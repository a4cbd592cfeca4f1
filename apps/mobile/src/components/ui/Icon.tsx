import { useColors } from '@/styles/theme';
import { size as sizes, type ColorName } from '@/styles/tokens';
import { registeredStyle } from '@/styles/typography';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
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
    // The library's component searches a browser's style sheets for its font, each time.
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            selectable={false}
            style={glyphStyle(size, ink)}
        >
            {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        </Text>
    );
}

const glyphStyle = (fontSize: number, color: string): TextStyle =>
    registeredStyle(`icon ${fontSize} ${color}`, () => ({
        fontFamily: Ionicons.getFontFamily(),
        fontWeight: 'normal',
        fontSize,
        color,
    }));
