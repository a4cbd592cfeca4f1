import { BrowserReminderService } from './browserService';
import type { ReminderService } from './service';

export const reminderService: ReminderService = new BrowserReminderService();
