import { Linking, Platform } from 'react-native';
import { useSettings } from '@/services/settings';
import { Notice } from '@/ui';
import { askForPermission, useReminderPermission } from './permission';

const ASKABLE = {
  text: 'Allow notifications to be reminded before a free bet expires.',
  action: { label: 'Allow notifications', onPress: () => void askForPermission() },
};

const DENIED =
  Platform.OS === 'web'
    ? { text: 'This browser blocks notifications. Allow them in its site settings, or check this list for expiries.' }
    : {
        text: 'Notifications are blocked, so you won’t be reminded before a free bet expires.',
        action: { label: 'Open phone settings', onPress: () => void Linking.openSettings() },
      };

export function ReminderBanner({ holdsFreeBets }: { holdsFreeBets: boolean }) {
  const wanted = useSettings((settings) => settings.notificationsOn);
  const { permission } = useReminderPermission();
  const banner = permission === 'denied' ? DENIED : permission === 'askable' && holdsFreeBets ? ASKABLE : null;
  if (!wanted || !banner) return null;
  return <Notice kind="warning" icon="notifications-off-outline" title="Reminders are off" {...banner} />;
}
