// What a patient's start opens on. A browser fetches it with the engines.
export { HomeScreen } from '@/screens/home/HomeScreen';
export { ReminderHost } from '@/screens/reminders/ReminderHost';
