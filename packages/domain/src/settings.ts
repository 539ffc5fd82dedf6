export const REMINDER_LEAD_HOURS = [6, 24, 48, 72] as const;
export type ReminderLeadHours = (typeof REMINDER_LEAD_HOURS)[number];

export interface Settings {
  homeCurrency: string;
  /** A fraction: "0.02" is 2%. */
  defaultCommission: string;
  reminderLeadHours: ReminderLeadHours;
  notificationsOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  homeCurrency: 'GBP',
  defaultCommission: '0.02',
  reminderLeadHours: 24,
  notificationsOn: true,
};
