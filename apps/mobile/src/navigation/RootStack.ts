import { LockScreen } from '@/screens/lock/LockScreen';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement } from 'react';
import {
    useCanSignIn,
    useHasProfile,
    useIsLocked,
    useIsPatient,
    useIsSignedOut,
    useNeedsSetup,
} from './guards';
import { RouteBoundary } from './RouteBoundary';
import {
    memberRoutes,
    patientRoutes,
    publicRoutes,
    setupRoutes,
    signInRoutes,
    welcomeRoutes,
} from './routes';
import { Tabs } from './Tabs';

// A stage opens on the first screen that its guard lets through.
export const RootStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) =>
        createElement(RouteBoundary, null, children),
    groups: {
        SignedOut: { if: useIsSignedOut, screens: welcomeRoutes },
        Locked: { if: useIsLocked, screens: { Lock: LockScreen } },
        Setup: { if: useNeedsSetup, screens: setupRoutes },
        Member: { if: useHasProfile, screens: { Tabs, ...memberRoutes } },
        Patient: { if: useIsPatient, screens: patientRoutes },
        SigningIn: { if: useCanSignIn, screens: signInRoutes },
        Anyone: { screens: publicRoutes },
    },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our routes into the library's types
    interface RootNavigator extends RootStackType {}
}
