import { CURRENCIES } from '@mbt/domain';

const EURO_AREA = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** Browsers give a region but no currency. Outside the euro area, a currency's code starts with its country's. */
export function currencyOfRegion(region: string | null): string | undefined {
  if (!region) return undefined;
  return EURO_AREA.includes(region) ? 'EUR' : Object.keys(CURRENCIES).find((code) => code.startsWith(region));
}
