import type { ReminderPayload } from '@/device/reminders/service';
import { ReminderEngine } from '@/reminders/reminderEngine';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

interface Stage {
    /** The patient's screens are up, so a mark and its undo can be seen. */
    shown: boolean;
    /** A notification that was tapped, and whose screen is yet to open. */
    tapped: ReminderPayload | null;
}

export const useStage = create<Stage>(() => ({ shown: false, tapped: null }));

/** Start-up connects it to the records and the device. */
export const engine = new ReminderEngine(AsyncStorage);
