import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useId, useState, type CSSProperties } from 'react';
import { useColorScheme, View } from 'react-native';
import { useColors } from '../theme/colors';
import { font, radii } from '../theme/tokens';
import { dateLabel, type DateTimeFieldProps } from './date-label';
import { DateText } from './date-text';
import { describeField, FieldFrame, useFieldBox } from './field-frame';

const formats = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The browser's own input lies unseen over the label, and shows itself only while someone types in it. */
export function DateTimeField({
  mode = 'datetime',
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: DateTimeFieldProps) {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  // A half-typed date is no date yet, but must stay in the input.
  const [typed, setTyped] = useState<string>();
  const box = useFieldBox(focused, field.error);
  const { type, pattern } = formats[mode];
  const toText = (date: Date | null | undefined) => (date ? format(date, pattern) : undefined);
  const { accessibilityHint: _phoneOnly, ...aria } = describeField(field, messageId);

  return (
    <FieldFrame {...field} messageId={messageId}>
      <View style={box}>
        <DateText text={value ? dateLabel(value, mode) : placeholder} empty={!value} />
        <input
          {...aria}
          data-testid={field.testID}
          type={type}
          value={typed ?? toText(value) ?? ''}
          max={toText(LAST_DATE)}
          onChange={({ target }) => {
            const date = parseISO(target.value);
            const complete = date.getFullYear() >= 1000;
            setTyped(complete ? undefined : target.value);
            if (complete) onChange(date);
          }}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onKeyUp={() => setTyping(true)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyping(false);
            setTyped(undefined);
          }}
          style={{ ...cover, colorScheme, color: colors.text, background: colors.field, opacity: typing ? 1 : 0 }}
        />
      </View>
    </FieldFrame>
  );
}

// Without a maximum, the browser's year takes six digits.
const LAST_DATE = new Date(9999, 11, 31);

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 6px',
  border: 0,
  borderRadius: radii.tile,
  outline: 'none',
  cursor: 'pointer',
  fontFamily: font.fontFamily,
  fontSize: 16,
};
