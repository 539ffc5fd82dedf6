import { getLocales } from 'expo-localization';
import { currencyOfRegion } from './region-currency';

/** Undefined leaves the choice to the server's default. */
export function deviceCurrency(): string | undefined {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? currencyOfRegion(regionCode);
}
