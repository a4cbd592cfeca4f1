import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);
jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
    jest.requireActual('react-native-reanimated/mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual<any>('react-native-safe-area-context/jest/mock')
            .default,
);
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({
    ...jest.requireActual<object>('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('expo-linking', () => ({
    ...jest.requireActual<object>('expo-linking'),
    createURL: () => 'medication-reminder://',
}));
jest.mock('sonner-native', () => ({
    Toaster: () => null,
    toast: { custom: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => {
    const { NotificationCentre } = jest.requireActual<any>(
        '@/device/reminders/testing/notificationCentre',
    );
    const { OS } = jest.requireActual<any>('react-native').Platform;
    const system = new NotificationCentre(OS, new Date(0));
    return { ...system.launchApp(), system };
});
jest.mock('@/device/reminders/nativeAlarms', () => ({
    nativeAlarms: jest.requireMock<any>('expo-notifications').system.native,
}));
