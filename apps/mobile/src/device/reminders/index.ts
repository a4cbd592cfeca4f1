import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ExpoReminderService } from './expoService';
import { nativeAlarms } from './nativeAlarms';
import type { ReminderService } from './service';

export const reminderService: ReminderService = new ExpoReminderService(
    Notifications,
    Platform.OS === 'ios' ? 'ios' : 'android',
    () => new Date(),
    nativeAlarms,
);
