import { daysOfMonth, monthOf, startOf, type Day, type DayRange, type Month } from '@mbt/domain';
import { format } from 'date-fns/format';

export const periodName = (period: Day | Month, pattern: string): string => format(startOf(period), pattern);
export const dayName = (day: Day): string => periodName(day, 'd MMM yyyy');
export const monthName = (month: Month): string => periodName(month, 'MMMM yyyy');

/** "All time", "March 2027" or "3 Mar – 9 Apr 2027". */
export function rangeName({ from, to }: DayRange): string {
  if (!from) return to ? `Up to ${dayName(to)}` : 'All time';
  if (!to) return `From ${dayName(from)}`;
  if (from === to) return dayName(from);
  const month = daysOfMonth(monthOf(from));
  if (from === month.from && to === month.to) return monthName(monthOf(from));
  return `${from.slice(0, 4) === to.slice(0, 4) ? periodName(from, 'd MMM') : dayName(from)} – ${dayName(to)}`;
}
