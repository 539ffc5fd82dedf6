import { useSettings } from '@/services/settings';
import { Button, StackScreen, Txt } from '@/ui';
import { FreeBetFields } from './free-bet-fields';
import { useFreeBetForm } from './use-free-bet-form';

export function AddFreeBetScreen() {
  const form = useFreeBetForm(null);
  const { notificationsOn, reminderLeadHours } = useSettings();
  return (
    <StackScreen
      title="Add Free Bet"
      back="cancel"
      footer={<Button label="Save free bet" busy={form.saving} onPress={form.submit} />}
    >
      <FreeBetFields form={form} />
      <Txt variant="caption" tone="secondary" align="center">
        {notificationsOn
          ? `Reminders come ${reminderLeadHours} hours before expiry. You can change that in Settings.`
          : 'Reminders are switched off in Settings.'}
      </Txt>
    </StackScreen>
  );
}
