// From a row of a vendor list, as people write it, to a vendor.
import type { VendorCells } from '@payables/bank-files';
import { foldText, vendorBody } from '@payables/domain';

const SIGNS: Record<string, string | undefined> = { '€': 'EUR', '£': 'GBP' };
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
let countries: Map<string, string> | undefined;

function countryCodes() {
  const pairs = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  // Retired codes share their name with the current one, which is what they are made canonical to.
  const codes = pairs.filter((code) => new Intl.Locale('und', { region: code }).region === code);
  const named = ['en', 'de', 'fr', 'es', 'nl', 'it'].flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.flatMap((code) =>
      [names.of(code) ?? []]
        .flat()
        .flatMap((name) => [name, code])
        .map((name) => [foldText(name), code] as const),
    );
  });
  return new Map([...named, ['usa', 'US'], ['united states of america', 'US'], ['uk', 'GB']]);
}

/** Such as 30, Net 30, 2/10 net 30 and Due on receipt. Anything else is left as text, for the schema to refuse. */
function termsFrom(text: string) {
  if (/^(due )?(up)?on receipt$/i.test(text)) return { netDays: 0 };
  const parts = /^(?:(\d+(?:[.,]\d+)?) ?%?[ /]+(\d+),? +(?=n))?(?:net|n\/?)? ?(\d+)(?:[.,]0+)?(?: days| tage)?$/i.exec(
    text,
  );
  if (!parts) return text;
  const [, percent, days, netDays] = parts;
  const discount = percent && { discountPercent: Number(percent.replace(',', '.')), discountDays: Number(days) };
  return { netDays: Number(netDays), ...discount };
}

export function vendorFrom(cells: VendorCells, baseCurrency: string) {
  const { name, email, currency, town, country, terms } = cells;
  if (name && !/[\p{L}\d]/u.test(name)) return { fault: 'This is not a name.' };
  // Total is also a company, which can be added by hand.
  if (name && /^(grand |sub)?totals?:?( \d+.*)?$|^summe$/i.test(name) && !email)
    return { fault: 'This looks like a total.' };
  const { data, error } = vendorBody.safeParse({
    name: name?.replace(/\s+/g, ' '),
    email: email || null,
    currency: currency ? (SIGNS[currency] ?? currency.toUpperCase()) : baseCurrency,
    town,
    country: country ? ((countries ??= countryCodes()).get(foldText(country).replaceAll('.', '')) ?? '?') : null,
    terms: terms ? termsFrom(terms) : null,
  });
  if (!error) return { vendor: data };
  const [issue] = error.issues;
  const column = issue?.path[0] as keyof VendorCells;
  const advice = column === 'terms' ? 'Write terms as 30, Net 30 or 2/10 net 30.' : issue?.message;
  return { fault: cells[column] ? `“${cells[column].slice(0, 60)}”: ${advice}` : 'This row has no name.' };
}
