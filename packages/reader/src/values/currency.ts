import { fold } from './text.ts';

const CODES = 'usd|eur|gbp|chf|cad|aud|nzd|inr|jpy|cny|sek|nok|dkk|pln|czk|huf|mxn|brl|zar|sgd|hkd|myr|aed';

/** Source of a pattern for one currency sign or code in folded text. */
export const CURRENCY_MARK = String.raw`(?:(?<![a-z])(?:us|ca|au|nz|hk|[acsr]))?\$|[€£¥₹]|(?<![a-z])(?:${CODES}|euros?|rs\.?|rm)(?![a-z])`;

const SIGNS: [RegExp, string][] = [
  [/€|\beuros?\b/g, 'EUR'],
  [/£|\bsterling\b/g, 'GBP'],
  [/₹|\brupees?\b|\brs\.? ?\d/g, 'INR'],
  [/¥/g, 'JPY'],
  [/\brm ?\d|\(rm\)/g, 'MYR'],
  [/\bus ?\$|\bu\.?s\.? dollars?/g, 'USD'],
  [/\bca?\$/g, 'CAD'],
  [/\bau?\$/g, 'AUD'],
  [/\bnz\$/g, 'NZD'],
  [/\bhk\$/g, 'HKD'],
  [/\br\$/g, 'BRL'],
];

const STATES =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';
const US_ADDRESS = new RegExp(String.raw`(?<![A-Z])(?:${STATES})[,. ]{0,2}\d{5}(?!\d)|\bU\.?S\.?A\b|United ?States`);

/** Marks of the issuer's country, the most telling first. */
const PLACES: [RegExp, string][] = [
  [/\bGSTIN\b|\b[CIS]GST\b/i, 'INR'],
  [/\bA\.?B\.?N(?![A-Z]| AMRO)|\bPty\b|\b(?:NSW|VIC|QLD) \d{4}\b/, 'AUD'],
  [/\b[HQ]ST\b|\b[A-Z]\d[A-Z] \d[A-Z]\d\b/, 'CAD'],
  [/\bCHE-?\d{3}/, 'CHF'],
  [US_ADDRESS, 'USD'],
  [/\b(?:MwSt|USt|TVA|BTW|IVA|SIRET|KvK|Rechnung|Facture|Factuur|Factura|Fattura)/i, 'EUR'],
  [/\bGB ?\d{9}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|United ?Kingdom|Sort [Cc]ode/, 'GBP'],
  [/\bAustralia\b/i, 'AUD'],
  [/\bCanada\b/i, 'CAD'],
  [/\bIndia\b|\bPvt\b/i, 'INR'],
  [/\bNew ?Zealand\b/i, 'NZD'],
  [/\bSingapore\b/i, 'SGD'],
  [/\bMalaysia\b|\bSdn\W*Bhd\b/i, 'MYR'],
];

const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
const HOME_CURRENCIES: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  CH: 'CHF',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  IN: 'INR',
  JP: 'JPY',
  SE: 'SEK',
  NO: 'NOK',
  DK: 'DKK',
  PL: 'PLN',
  MX: 'MXN',
  SG: 'SGD',
  HK: 'HKD',
  MY: 'MYR',
  ZA: 'ZAR',
};
const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];

export const hasUsAddress = (text: string): boolean => US_ADDRESS.test(text);

export const currencyOfCountry = (country: string): string | undefined =>
  EURO_COUNTRIES.includes(country) ? 'EUR' : HOME_CURRENCIES[country];

/** The currency of a document, from its signs and codes, else from its addresses, else that of the reader's country. */
export function detectCurrency(
  text: string,
  country: string,
  isScan = false,
): { code: string; sure: boolean } | undefined {
  const folded = fold(text);
  const votes = new Map<string, number>();
  const vote = (code: string, count: number) => count > 0 && votes.set(code, (votes.get(code) ?? 0) + count);
  for (const [code] of text.matchAll(new RegExp(`(?<![A-Z])(?:${CODES.toUpperCase()})(?![A-Za-z])`, 'g')))
    vote(code, 1);
  for (const [sign, code] of SIGNS) vote(code, folded.match(sign)?.length ?? 0);

  const place = PLACES.find(([pattern]) => pattern.test(text))?.[1];
  const home = currencyOfCountry(country);
  const named = [...votes.keys()];
  const dollar = [...named, place, home].find((code) => code && DOLLARS.includes(code)) ?? 'USD';
  vote(dollar, folded.match(/\$/g)?.length ?? 0);

  const [best, next] = [...votes].sort((a, b) => b[1] - a[1]);
  if (!best) {
    // A decimal comma is no habit of the lands of dollars and pounds.
    const isContinental =
      /\d,\d\d(?![\d.,])/.test(text) &&
      !/\d\.\d\d(?![\d.,])/.test(text) &&
      (!home || [...DOLLARS, 'GBP'].includes(home));
    const code = place ?? (isContinental ? 'EUR' : home);
    return code ? { code, sure: false } : undefined;
  }
  // OCR has no rupee sign, and takes it for one of these.
  if (place === 'INR' && isScan && ['GBP', 'EUR'].includes(best[0])) return { code: place, sure: false };
  const [code, count] = best;
  const isClear = count >= 3 * (next?.[1] ?? 0);
  return { code, sure: isClear && (code === place || (named.includes(code) && count > 1)) };
}
