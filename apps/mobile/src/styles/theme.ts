import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Tone } from './tokens';

export type Scheme = keyof typeof palettes;

export interface Appearance {
    scheme: Scheme;
    /** What the app multiplies font sizes by. */
    appScale: number;
    /** What the phone then multiplies them by. */
    systemScale: number;
    /** Chinese is set in the system font. */
    systemFont: boolean;
    /** Text is so large for the screen that words need the room of decorations. */
    cramped: boolean;
}

export const AppearanceContext = createContext<Appearance>({
    scheme: 'light',
    appScale: 1,
    systemScale: 1,
    systemFont: false,
    cramped: false,
});

export function useColors(): Colors {
    return palettes[use(AppearanceContext).scheme];
}

/** How much larger than designed text is drawn, for layouts that must adapt. */
export function useTextScale(): number {
    const { appScale, systemScale } = use(AppearanceContext);
    return appScale * systemScale;
}

export function useIsCramped(): boolean {
    return use(AppearanceContext).cramped;
}

/** A tone's pale ground and the border that goes with it. */
export function useTint(tone: Tone): {
    backgroundColor: string;
    borderColor: string;
} {
    const colors = useColors();
    return {
        backgroundColor: colors[`${tone}Tint`],
        borderColor: colors[`${tone}Edge`],
    };
}

/** Gives a hook for the styles, which are built once for each scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (colors: Colors) => Styles,
): () => Styles {
    const built: Partial<Record<Scheme, Styles>> = {};
    const stylesFor = (scheme: Scheme): Styles =>
        (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
    return function useStyles() {
        return stylesFor(use(AppearanceContext).scheme);
    };
}
