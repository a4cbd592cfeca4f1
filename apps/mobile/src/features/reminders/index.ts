export { answerPrompt, closePrompt } from '@/device/reminders/prompts';
export { DOSE_BUTTONS, type ReminderEvent } from '@/device/reminders/service';
export { systemPages } from '@/device/reminders/systemPages';
export * from './choices';
export * from './useReminderActions';
export * from './useReminders';
export * from './useTravel';
