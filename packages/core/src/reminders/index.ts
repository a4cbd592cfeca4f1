export { openBetween, testReminder } from './candidates';
export * from './outlook';
export * from './planReminders';
export * from './reminder';
export * from './travel';
export * from './unrung';
