import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

export type SystemPage = 'notifications' | 'exactAlarms' | 'battery';

const FIRST_WITH_ALARM_PERMISSION = 31;

/** The system's settings that bear on reminders, on this device. */
export const systemPages: SystemPage[] =
    Platform.OS !== 'android'
        ? ['notifications']
        : Platform.Version >= FIRST_WITH_ALARM_PERMISSION
          ? ['notifications', 'exactAlarms', 'battery']
          : ['notifications', 'battery'];

function openOnAndroid(page: SystemPage): Promise<unknown> {
    const app = Constants.expoConfig?.android?.package;
    switch (page) {
        case 'notifications':
            return startActivityAsync(
                ActivityAction.APP_NOTIFICATION_SETTINGS,
                {
                    extra: { 'android.provider.extra.APP_PACKAGE': app },
                },
            );
        case 'exactAlarms':
            return startActivityAsync(
                ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
                { data: `package:${app}` },
            );
        case 'battery':
            return startActivityAsync(
                ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
            );
    }
}

/** On Android it resolves when the patient comes back. */
export async function openSystemPage(page: SystemPage): Promise<void> {
    if (Platform.OS !== 'android') return openSettings();
    // Some makers leave a page out. The app's own page leads to the same settings.
    await openOnAndroid(page).catch(openSettings);
}
