import { AboveKeyboard } from '@/components/ui/keyboard';
import { JoinScreen } from '@/screens/family/JoinScreen';
import { LockScreen } from '@/screens/lock/LockScreen';
import { PrivacyPolicyScreen } from '@/screens/settings/PrivacyPolicyScreen';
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
import { signInRoutes, welcomeRoutes } from './routes/account';
import { diaryRoutes } from './routes/diary';
import { educationRoutes } from './routes/education';
import { familyRoutes } from './routes/family';
import { medicationRoutes } from './routes/medications';
import { reminderRoutes } from './routes/reminders';
import { settingsRoutes } from './routes/settings';
import { profileRoutes, setupRoutes } from './routes/setup';
import { sharingRoutes } from './routes/sharing';
import { syncRoutes } from './routes/sync';
import { visitRoutes } from './routes/visits';
import { vitalRoutes } from './routes/vitals';
import { Tabs } from './Tabs';

// A stage opens on the first screen that its guard lets through.
export const RootStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) =>
        createElement(AboveKeyboard, null, children),
    groups: {
        SignedOut: { if: useIsSignedOut, screens: welcomeRoutes },
        Locked: { if: useIsLocked, screens: { Lock: LockScreen } },
        Setup: { if: useNeedsSetup, screens: setupRoutes },
        Member: {
            if: useHasProfile,
            screens: {
                Tabs,
                ...profileRoutes,
                ...familyRoutes,
                ...settingsRoutes,
                Join: { screen: JoinScreen, linking: 'join' },
            },
        },
        Patient: {
            if: useIsPatient,
            screens: {
                ...medicationRoutes,
                ...visitRoutes,
                ...reminderRoutes,
                ...vitalRoutes,
                ...diaryRoutes,
                ...educationRoutes,
                ...sharingRoutes,
                ...syncRoutes,
            },
        },
        SigningIn: { if: useCanSignIn, screens: signInRoutes },
        Anyone: {
            screens: {
                PrivacyPolicy: {
                    screen: PrivacyPolicyScreen,
                    linking: 'privacy',
                },
            },
        },
    },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our routes into the library's types
    interface RootNavigator extends RootStackType {}
}
