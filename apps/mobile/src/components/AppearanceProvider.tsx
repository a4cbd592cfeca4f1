import { browserTextScale } from '@/device/textScale';
import { useLanguage } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { AppearanceContext, type Appearance } from '@/styles/theme';
import {
    CRAMPED_WIDTH,
    LARGE_TEXT_SCALE,
    MAX_TEXT_SCALE,
} from '@/styles/tokens';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import {
    useDeferredValue,
    useMemo,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
    const [fontsLoaded, fontError] = useFonts({
        Inter_400Regular,
        Inter_700Bold,
        Inter_900Black,
        // Or else each icon is drawn empty first, and again once its font is there.
        ...Ionicons.font,
    });
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const { fontScale, width } = useWindowDimensions();
    const systemScale = Math.min(fontScale, MAX_TEXT_SCALE);
    const largeText = usePreferences((preferences) => preferences.largeText);
    const systemFont = useLanguage() === 'zh-TW';

    const appScale = useMemo(() => {
        const wanted = browserTextScale() * (largeText ? LARGE_TEXT_SCALE : 1);
        return Math.min(wanted, MAX_TEXT_SCALE / systemScale);
    }, [systemScale, largeText]);
    const cramped = width / (appScale * systemScale) < CRAMPED_WIDTH;
    const appearance = useMemo(
        (): Appearance => ({
            scheme,
            systemFont,
            systemScale,
            appScale,
            cramped,
        }),
        [scheme, systemFont, systemScale, appScale, cramped],
    );

    // Every text follows it, so the switch that changed it shows first.
    const drawn = useDeferredValue(appearance);

    // A browser swaps fonts in as they arrive; a phone would not redraw.
    if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;
    return <AppearanceContext value={drawn}>{children}</AppearanceContext>;
}
