import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useId, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../basics/button';
import { Tappable } from '../basics/tappable';
import { Sheet } from '../overlays/sheet';
import { useColors } from '../theme/colors';
import { dateLabel, type DateTimeFieldProps } from './date-label';
import { DateText } from './date-text';
import { describeField, FieldFrame, useFieldBox } from './field-frame';

export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: DateTimeFieldProps) {
  const colors = useColors();
  const messageId = useId();
  const [draft, setDraft] = useState<Date>();
  const box = useFieldBox(Boolean(draft), field.error);
  const text = value ? dateLabel(value, mode) : placeholder;

  // Android has no picker for both, so it asks for the day and then the time.
  const askAndroid = (start: Date) =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      onValueChange(_event, day) {
        onChange(day);
        if (mode === 'date') return;
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          is24Hour: true,
          onValueChange: (_timeEvent, time) => onChange(time),
        });
      },
    });

  const open = () => {
    Keyboard.dismiss();
    (Platform.OS === 'android' ? askAndroid : setDraft)(value ?? new Date());
  };

  return (
    <FieldFrame {...field} messageId={messageId}>
      <Tappable
        {...describeField(field, messageId)}
        accessibilityValue={{ text }}
        testID={field.testID}
        onPress={open}
        style={box}
      >
        <DateText text={text} empty={!value} />
      </Tappable>
      {draft && (
        <Sheet open title={field.label} onClose={() => setDraft(undefined)}>
          <DateTimePicker
            mode={mode}
            display="inline"
            value={draft}
            accentColor={colors.brand}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
          <Button
            label="Done"
            onPress={() => {
              onChange(draft);
              setDraft(undefined);
            }}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
