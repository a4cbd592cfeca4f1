import { createStyles } from '@/styles/theme';
import { type ColorName, type TextVariant } from '@/styles/tokens';
import { maxScaleOf, useTextStyle } from '@/styles/typography';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { withWholeDates } from './wholeDates';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    center?: boolean;
    /** For text in a box that cannot grow, such as a day of the calendar. */
    maxScale?: number;
}

export function Text({
    variant = 'body',
    color = variant === 'detail' ? 'textSecondary' : 'text',
    center,
    maxScale = maxScaleOf(variant),
    style,
    children,
    ...rest
}: Props): ReactNode {
    const face = useTextStyle(variant, maxScale);
    const inks = useInks();
    return (
        <NativeText
            maxFontSizeMultiplier={maxScale}
            style={[face, inks[color], center && styles.center, style]}
            {...rest}
        >
            {withWholeDates(children)}
        </NativeText>
    );
}

const useInks = createStyles((colors) =>
    Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [
            name,
            { color, flexShrink: 1 },
        ]),
    ),
);

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
