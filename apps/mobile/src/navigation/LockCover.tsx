import { LockScreen } from '@/screens/lock/LockScreen';
import { useIsCovered } from '@/stores/session';
import { useColors } from '@/styles/theme';
import {
    createStaticNavigation,
    NavigationIndependentTree,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { publicRoutes, signInRoutes } from './routes';

// A stack of its own, since asking for the password in the app's would close the form.
const Unlocking = createStaticNavigation(
    createNativeStackNavigator({
        screenOptions: { headerShown: false },
        screens: { Lock: LockScreen, ...signInRoutes, ...publicRoutes },
    }),
);

/** Hides the screens without closing them, so that a half-typed form outlasts the lock. */
export function LockCover({ children }: PropsWithChildren): ReactNode {
    const covered = useIsCovered();
    return (
        <>
            <View aria-hidden={covered} collapsable={false} style={styles.fill}>
                {children}
            </View>
            {covered && <Cover />}
        </>
    );
}

function Cover(): ReactNode {
    const { page } = useColors();
    // The last to listen for Back hears it first, so the stack comes second.
    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
            <InputGuard />
            <NavigationIndependentTree>
                <Unlocking />
            </NavigationIndependentTree>
        </View>
    );
}

/** Keeps the keyboard and Back from the screen beneath. */
function InputGuard(): ReactNode {
    useEffect(() => {
        Keyboard.dismiss();
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            BackHandler.exitApp();
            return true;
        });
        return () => back.remove();
    }, []);
    return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
