import type { ExpoConfig } from 'expo/config';

const TEAL = '#0F6E56';

const config: ExpoConfig = {
    name: 'Medication Reminder',
    slug: 'medication-reminder',
    scheme: 'medication-reminder',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: 'health.medicationreminder.app' },
    android: {
        package: 'health.medicationreminder.app',
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            backgroundColor: TEAL,
        },
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    experiments: { baseUrl: '/app' },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/mark.png',
                imageWidth: 200,
                backgroundColor: TEAL,
            },
        ],
        ['expo-localization', { supportedLocales: ['zh-Hant', 'en'] }],
    ],
};

export default config;
