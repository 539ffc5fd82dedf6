import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { FieldProps } from './field-frame';

export type DateMode = 'date' | 'datetime';

export type DateTimeFieldProps = FieldProps & {
  mode?: DateMode;
  value: Date | null | undefined;
  onChange: (value: Date) => void;
  placeholder?: string;
};

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today 15:00", "3 Feb 19:45" or "3 Feb 2025". */
export function dateLabel(date: Date, mode: DateMode, now = new Date()): string {
  const dayPattern = mode === 'datetime' && date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy';
  const day = nearDays[differenceInCalendarDays(date, now)] ?? format(date, dayPattern);
  return mode === 'date' ? day : `${day} ${format(date, 'HH:mm')}`;
}
