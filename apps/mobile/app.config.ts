import type { ExpoConfig } from 'expo/config';
import {
    AndroidConfig,
    withEntitlementsPlist,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const TEAL = '#0F6E56';
const NAME = { en: 'Medication Reminder', zh: '用藥提醒' };

// Each variant has its own id, so that all three fit on one phone.
const VARIANTS: Record<string, { id: string; label: string }> = {
    development: { id: '.dev', label: ' (Dev)' },
    preview: { id: '.preview', label: ' (Preview)' },
    production: { id: '', label: '' },
};

const variantName = process.env.APP_VARIANT ?? 'development';
const variant = VARIANTS[variantName];
if (!variant)
    throw new Error(
        `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}.`,
    );
if (
    variantName !== 'development' &&
    !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')
)
    throw new Error(
        `A ${variantName} build needs an https address in EXPO_PUBLIC_SERVER_URL.`,
    );
const appId = `health.medicationreminder.app${variant.id}`;

/** What iOS shows when it asks for each permission. */
const USAGE = {
    NSCameraUsageDescription: {
        en: 'Take photos of your meals, medicines and prescriptions. They stay on this phone.',
        zh: '拍攝餐點、藥品或處方箋的照片，照片只會留在這支手機。',
    },
    NSPhotoLibraryUsageDescription: {
        en: 'Choose photos of your meals, medicines and prescriptions. They stay on this phone.',
        zh: '選擇餐點、藥品或處方箋的照片，照片只會留在這支手機。',
    },
    NSFaceIDUsageDescription: {
        en: 'Open the app with Face ID.',
        zh: '使用 Face ID 開啟 App。',
    },
    NSHealthShareUsageDescription: {
        en: 'Copy your weight, blood pressure, heart rate, blood glucose and blood oxygen into your health log.',
        zh: '將體重、血壓、心跳、血糖與血氧加入您的健康紀錄。',
    },
    NSLocationWhenInUseUsageDescription: {
        en: 'Your approximate location is used to show local weather and air quality.',
        zh: '使用您的大概位置，顯示當地天氣與空氣品質。',
    },
};

function usageIn(language: 'en' | 'zh'): Record<string, string> {
    return Object.fromEntries(
        Object.entries(USAGE).map(([key, texts]) => [key, texts[language]]),
    );
}

const HEALTH_TYPES = [
    'WEIGHT',
    'BLOOD_PRESSURE',
    'HEART_RATE',
    'BLOOD_GLUCOSE',
    'OXYGEN_SATURATION',
];

// react-native.config.js leaves the native code out by the same test.
const GOOGLE_FILES = {
    android: './google-services.json',
    ios: './GoogleService-Info.plist',
};
const hasCrashlytics = Object.values(GOOGLE_FILES).every((file) =>
    existsSync(join(__dirname, file)),
);
const google = hasCrashlytics ? GOOGLE_FILES : undefined;
const crashlyticsPlugins: Plugins = hasCrashlytics
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
    name: NAME.en + variant.label,
    slug: 'medication-reminder',
    scheme: 'medication-reminder',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
        'zh-Hant': {
            ios: {
                CFBundleDisplayName: NAME.zh + variant.label,
                ...usageIn('zh'),
            },
            android: { app_name: NAME.zh + variant.label },
        },
    },
    ios: {
        bundleIdentifier: appId,
        googleServicesFile: google?.ios,
        infoPlist: { ...usageIn('en'), NSLocationDefaultAccuracyReduced: true },
        entitlements: {
            // Lets a reminder through a Focus.
            'com.apple.developer.usernotifications.time-sensitive': true,
        },
    },
    android: {
        package: appId,
        googleServicesFile: google?.android,
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            backgroundColor: TEAL,
        },
        // A backup would hold health records and the text of reminders.
        allowBackup: false,
        permissions: [
            'POST_NOTIFICATIONS',
            'RECEIVE_BOOT_COMPLETED',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
            ...HEALTH_TYPES.map((type) => `health.READ_${type}`),
        ].map((name) => `android.permission.${name}`),
        blockedPermissions: [
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'com.google.android.c2dm.permission.RECEIVE',
        ],
    },
    web: { name: NAME.en, output: 'single', favicon: './assets/icon.png' },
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
        [
            'expo-notifications',
            { icon: './assets/notification.png', color: TEAL },
        ],
        'expo-background-task',
        ['expo-image-picker', { microphonePermission: false }],
        [
            'expo-location',
            {
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            '@kingstinct/react-native-healthkit',
            {
                background: false,
                NSHealthShareUsageDescription:
                    USAGE.NSHealthShareUsageDescription.en,
                NSHealthUpdateUsageDescription: false,
            },
        ],
        'react-native-health-connect',
        [
            'expo-build-properties',
            {
                android: { minSdkVersion: 26 },
                ios: hasCrashlytics ? { useFrameworks: 'dynamic' } : {},
            },
        ],
        ...crashlyticsPlugins,
    ],
};

/** Reminders are local, yet expo-notifications asks for remote push. */
const withoutPush: ConfigPlugin = (base) =>
    withEntitlementsPlist(base, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });

/** Android's AsyncStorage otherwise stops at 6 MB. */
const withRoomForRecords: ConfigPlugin = (base) =>
    withGradleProperties(base, (mod) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            '256',
        );
        return mod;
    });

export default withoutPush(withRoomForRecords(config));
