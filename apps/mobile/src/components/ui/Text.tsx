import { useColors } from '@/styles/theme';
import {
    MAX_TEXT_SCALE,
    type ColorName,
    type TextVariant,
} from '@/styles/tokens';
import { useTextStyle } from '@/styles/typography';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    center?: boolean;
}

export function Text({
    variant = 'body',
    color = variant === 'detail' ? 'textSecondary' : 'text',
    center,
    style,
    ...rest
}: Props): ReactNode {
    const face = useTextStyle(variant);
    const colors = useColors();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[
                face,
                { color: colors[color], flexShrink: 1 },
                center && { textAlign: 'center' },
                style,
            ]}
            {...rest}
        />
    );
}
