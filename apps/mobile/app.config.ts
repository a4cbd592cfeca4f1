import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const TEAL = '#0F6E56';
const NAME = { en: 'Medication Reminder', zh: '用藥提醒' };

// Each variant has its own id and link scheme, so that all three fit on one phone.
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
const server = new URL(
    process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:3000',
);
const isSecure = server.protocol === 'https:';
if (variantName !== 'development' && !isSecure)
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
    // Never asked for. The libraries link both, and App Store Connect wants a text for each.
    NSHealthUpdateUsageDescription: {
        en: 'This app only reads your health data. It never adds to it or changes it.',
        zh: '本 App 只讀取您的健康資料，不會新增或修改。',
    },
    NSMotionUsageDescription: {
        en: 'This app does not use your motion or fitness activity, and works fully without it.',
        zh: '本 App 不會使用您的運動與健身資料，不允許也能使用所有功能。',
    },
};

function usageIn(language: 'en' | 'zh'): Record<string, string> {
    return Object.fromEntries(
        Object.entries(USAGE).map(([key, texts]) => [key, texts[language]]),
    );
}

/** An invite and an alert. The server's files under /.well-known vouch for them. */
const appLinks = isSecure
    ? {
          ios: [`applinks:${server.host}`],
          android: [
              {
                  action: 'VIEW',
                  autoVerify: true,
                  category: ['BROWSABLE', 'DEFAULT'],
                  data: ['/app/join', '/app/family'].map((path) => ({
                      scheme: 'https',
                      host: server.hostname,
                      path,
                  })),
              },
          ],
      }
    : undefined;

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
    scheme: `medication-reminder${variant.id.replace('.', '-')}`,
    // EAS cannot write its id into a config that is code.
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    version: '0.2.0',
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
        associatedDomains: appLinks?.ios,
        googleServicesFile: google?.ios,
        infoPlist: { ...usageIn('en'), NSLocationDefaultAccuracyReduced: true },
        entitlements: {
            // Lets a reminder through a Focus.
            'com.apple.developer.usernotifications.time-sensitive': true,
        },
    },
    android: {
        package: appId,
        intentFilters: appLinks?.android,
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
        // First, since Expo applies a file's changes from the last plugin up.
        './plugins/withRoomForRecords',
        './plugins/withLibrariesChinese',
        './plugins/withoutTransfer',
        ['./plugins/withPolicyAddress', `${server.origin}/privacy`],
        './plugins/withoutPush',
        // Its scheme is the same in every variant.
        [
            'expo-dev-client',
            { addGeneratedScheme: variantName === 'development' },
        ],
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
                motionUsagePermission: USAGE.NSMotionUsageDescription.en,
            },
        ],
        [
            '@kingstinct/react-native-healthkit',
            {
                background: false,
                NSHealthShareUsageDescription:
                    USAGE.NSHealthShareUsageDescription.en,
                NSHealthUpdateUsageDescription:
                    USAGE.NSHealthUpdateUsageDescription.en,
            },
        ],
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

export default config;
