import { REMINDER_LEAD_HOURS } from '@mbt/domain';
import { useState } from 'react';
import { useSettings } from '@/services/settings';
import { Group, OptionSheet, Row, SectionTitle, SwitchRow } from '@/ui';
import { saveSettings } from './save-settings';

const LEAD_TIMES = REMINDER_LEAD_HOURS.map((hours) => ({ value: `${hours}`, label: `${hours} hours before expiry` }));

export function ReminderSettings() {
  const { notificationsOn, reminderLeadHours } = useSettings();
  const [choosing, setChoosing] = useState(false);
  const choose = (value: string) => {
    const hours = REMINDER_LEAD_HOURS.find((option) => `${option}` === value);
    if (hours) saveSettings({ reminderLeadHours: hours });
  };
  return (
    <>
      <SectionTitle small title="Free bet reminders" />
      <Group>
        <SwitchRow
          title="Notifications"
          checked={notificationsOn}
          onChange={(on) => saveSettings({ notificationsOn: on })}
        />
        <Row
          plain
          title="Reminder lead time"
          value={`${reminderLeadHours} h`}
          valueTone="brand"
          onPress={() => setChoosing(true)}
        />
      </Group>
      <OptionSheet
        open={choosing}
        title="Reminder lead time"
        options={LEAD_TIMES}
        value={`${reminderLeadHours}`}
        onChange={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
