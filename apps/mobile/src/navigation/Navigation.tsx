import { useKeyboardControl } from '@/device/focus';
import { navigationRef } from '@/lib/navigationRef';
import { serverUrl } from '@/lib/serverUrl';
import { useColors } from '@/styles/theme';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useIsPatient } from './guards';
import { later } from './later';
import { RootStack } from './RootStack';
import { useUndoInPlace } from './useUndoInPlace';

// Off by default in a browser, where hidden tabs would stay reachable by keyboard.
enableScreens();

const Container = createStaticNavigation(RootStack);
const ReminderHost = later('ReminderHost', () => null);

const linking = {
    prefixes: [createURL('/'), serverUrl],
    // A link opens on top of the tabs, so there is always a way back.
    config: { path: 'app', initialRouteName: 'Tabs' },
};

export function Navigation(): ReactNode {
    useKeyboardControl();
    const { page, primary } = useColors();
    const isPatient = useIsPatient();
    const onStateChange = useUndoInPlace();
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background: page, primary },
        }),
        [page, primary],
    );
    return (
        <>
            <Container
                ref={navigationRef}
                linking={linking}
                theme={theme}
                onStateChange={onStateChange}
                // Each screen names the page.
                documentTitle={{ enabled: false }}
            />
            {isPatient && <ReminderHost />}
        </>
    );
}
