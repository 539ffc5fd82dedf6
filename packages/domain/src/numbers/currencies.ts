/** The currencies offered in pickers. Any other ISO 4217 code works too, and shows as its code. */
export const CURRENCIES: Record<string, { name: string; symbol?: string }> = {
  GBP: { name: 'Pound sterling', symbol: '£' },
  EUR: { name: 'Euro', symbol: '€' },
  USD: { name: 'US dollar', symbol: '$' },
  AUD: { name: 'Australian dollar', symbol: 'A$' },
  CAD: { name: 'Canadian dollar', symbol: 'C$' },
  NZD: { name: 'New Zealand dollar', symbol: 'NZ$' },
  BRL: { name: 'Brazilian real', symbol: 'R$' },
  CHF: { name: 'Swiss franc' },
  CZK: { name: 'Czech koruna' },
  DKK: { name: 'Danish krone' },
  HUF: { name: 'Hungarian forint' },
  INR: { name: 'Indian rupee', symbol: '₹' },
  MXN: { name: 'Mexican peso', symbol: 'MX$' },
  NOK: { name: 'Norwegian krone' },
  PLN: { name: 'Polish złoty' },
  RON: { name: 'Romanian leu' },
  SEK: { name: 'Swedish krona' },
  ZAR: { name: 'South African rand' },
};

export const isCurrencyCode = (code: string): boolean => /^[A-Z]{3}$/.test(code);

export const currencySymbol = (code: string): string => CURRENCIES[code]?.symbol ?? `${code}\u00a0`;
