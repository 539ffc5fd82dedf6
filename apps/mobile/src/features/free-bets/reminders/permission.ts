import { create } from 'zustand';
import { reminders, type ReminderPermission } from '@/services/reminders';
import { useSettings } from '@/services/settings';
import type { LocalStore } from '@/storage/local-store';
import { recall, remember } from '@/storage/remembered';

const ASKED = 'askedToRemind';

/** Unknown until the first check. */
export const useReminderPermission = create<{ permission?: ReminderPermission }>(() => ({}));

export const checkPermission = async (): Promise<void> =>
  useReminderPermission.setState({ permission: await reminders.permission() });

export const askForPermission = async (): Promise<void> =>
  useReminderPermission.setState({ permission: await reminders.requestPermission() });

/** Asks when the first free bet is added, where the reason is plain. After that only the banner asks. */
export async function askForPermissionOnce(store: LocalStore): Promise<void> {
  if (!useSettings.getState().notificationsOn || (await store.read((sql) => recall(sql, ASKED)))) return;
  await store.write((sql) => remember(sql, ASKED, true), 'quiet');
  await askForPermission();
}
