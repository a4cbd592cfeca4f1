import { use } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { AppearanceContext, type Appearance } from './theme';
import { interFamily, typeScale, type TextVariant } from './tokens';

function face(variant: TextVariant, { systemFont }: Appearance): TextStyle {
    const { weight } = typeScale[variant];
    if (systemFont && variant !== 'number') return { fontWeight: weight };
    // Android looks for a separate bold file if a bundled font gets a weight.
    return Platform.OS === 'web'
        ? {
              fontFamily: `${interFamily[weight]}, system-ui, sans-serif`,
              fontWeight: weight,
          }
        : { fontFamily: interFamily[weight] };
}

export function useTextStyle(variant: TextVariant): TextStyle {
    const appearance = use(AppearanceContext);
    const { size, line } = typeScale[variant];
    return {
        ...face(variant, appearance),
        fontSize: size * appearance.appScale,
        lineHeight: line * appearance.appScale,
    };
}
