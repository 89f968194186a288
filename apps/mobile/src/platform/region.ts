import { getCalendars, getLocales } from 'expo-localization';

/** What the device says of where it is. Browsers name no currency. */
export function deviceRegion() {
  const [{ regionCode, currencyCode }] = getLocales();
  return { country: regionCode, currency: currencyCode, timeZone: getCalendars()[0].timeZone };
}
