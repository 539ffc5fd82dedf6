import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, "2027-01-31". It has no time zone, and sorts as text. */
export type Day = string;
/** "2027-01" */
export type Month = string;

/** Both ends count. A missing end is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

/** The day on which an instant falls in the device's time zone. */
export const localDay = (instant: Date): Day => lightFormat(instant, 'yyyy-MM-dd');
/** Local midnight at the start of a day or a month. */
export const startOf = (period: Day | Month): Date => parseISO(period);
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const shiftDay = (day: Day, days: number): Day => localDay(addDays(startOf(day), days));
export const shiftMonth = (month: Month, months: number): Month => monthOf(localDay(addMonths(startOf(month), months)));

export function daysOfMonth(month: Month): Required<DayRange> {
  return { from: `${month}-01`, to: shiftDay(`${shiftMonth(month, 1)}-01`, -1) };
}

export const YEARS = { first: 2000, last: 2099 } as const;

export function dayProblem(day: Day): string | null {
  const year = Number(day.slice(0, 4));
  return year >= YEARS.first && year <= YEARS.last ? null : `The date must be from ${YEARS.first} to ${YEARS.last}`;
}
