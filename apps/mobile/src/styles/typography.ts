import { use } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { AppearanceContext, type Appearance } from './theme';
import {
    interFamily,
    MAX_TEXT_SCALE,
    typeScale,
    type TextVariant,
} from './tokens';

/** These hold digits only, so they are Inter in Chinese too. */
const NUMERIC: TextVariant[] = ['number', 'figure'];

function face(variant: TextVariant, { systemFont }: Appearance): TextStyle {
    const { weight } = typeScale[variant];
    if (systemFont && !NUMERIC.includes(variant)) return { fontWeight: weight };
    // Android looks for a separate bold file if a bundled font gets a weight.
    return Platform.OS === 'web'
        ? {
              fontFamily: `${interFamily[weight]}, system-ui, sans-serif`,
              fontWeight: weight,
          }
        : { fontFamily: interFamily[weight] };
}

/** As on the phones, text that is large already grows less than the rest. */
const HEADLINE_SCALES: Partial<Record<TextVariant, number>> = {
    title: 1.35,
    number: 1.7,
    figure: 1.7,
    headline: 1.5,
    barTitle: 1.5,
};

export function maxScaleOf(variant: TextVariant): number {
    return HEADLINE_SCALES[variant] ?? MAX_TEXT_SCALE;
}

const registered: Record<string, TextStyle> = {};

/** A browser draws a registered style far faster than a new object. */
export function registeredStyle(
    key: string,
    build: () => TextStyle,
): TextStyle {
    return (registered[key] ??= StyleSheet.create({ text: build() }).text);
}

export function useTextStyle(
    variant: TextVariant,
    maxScale = maxScaleOf(variant),
): TextStyle {
    const appearance = use(AppearanceContext);
    const { size, line } = typeScale[variant];
    const room = Math.max(1, maxScale / appearance.systemScale);
    const scale = Math.min(appearance.appScale, room);
    const key = `${variant} ${scale} ${appearance.systemFont}`;
    return registeredStyle(key, () => ({
        ...face(variant, appearance),
        fontSize: size * scale,
        lineHeight: line * scale,
    }));
}
