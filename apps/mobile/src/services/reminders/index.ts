export { reminders } from './device-reminders';
export type { ReminderPermission, ReminderService } from './reminder-service';
