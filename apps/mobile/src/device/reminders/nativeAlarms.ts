import { requireOptionalNativeModule } from 'expo';
import type { NativeAlarms } from './androidAlarms';

/** `modules/reminder-alarms`, which only an Android build has. */
export const nativeAlarms: NativeAlarms | null =
    requireOptionalNativeModule<NativeAlarms>('ReminderAlarms');
