import { currencySymbol } from './currencies';
import type { Pennies } from './decimal';
import type { DecimalMark } from './typed-numbers';

export interface MoneyStyle {
  /** Puts a plus before a gain. */
  signed?: boolean;
  mark?: DecimalMark;
}

/** "−£1,284.60". A null currency leaves the symbol out. */
export function formatMoney(
  pennies: Pennies,
  currency: string | null,
  { signed, mark = '.' }: MoneyStyle = {},
): string {
  const digits = BigInt(Math.abs(pennies)).toString().padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '.');
  const sign = pennies < 0 ? '−' : signed && pennies > 0 ? '+' : '';
  return `${sign}${currency ? currencySymbol(currency) : ''}${whole}${mark}${digits.slice(-2)}`;
}
