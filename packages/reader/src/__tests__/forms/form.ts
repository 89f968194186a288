// Layouts of invoices and till receipts, written by a model as plain text. None copies a real document.
//
// A form opens with `=== locale; currency; vendors; number pattern; date style; kind`. Two spaces part its cells,
// `{name}` is a blank and `^` starts large print. A line that starts with `*` is printed for each item and one
// with `+` under each; `<` repeats at the head of every page, and `>` closes a page that the table runs over.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Form {
  name: string;
  locale: string;
  currency: string;
  vendors: string[];
  numberPattern: string;
  dateStyle: string;
  kind: string;
  body: string;
}

export function loadForms(family: string): Form[] {
  const text = readFileSync(join(import.meta.dirname, `${family}.txt`), 'utf8');
  return text
    .split(/^=== /m)
    .slice(1)
    .map((source, index) => {
      const [head = '', ...lines] = source.trimEnd().split('\n');
      const [locale = '', currency = '', vendors = '', numberPattern = '', dateStyle = '', kind = 'invoice'] =
        head.split('; ');
      const name = `${family} ${index + 1}`;
      return {
        name,
        locale,
        currency,
        vendors: vendors.split('|'),
        numberPattern,
        dateStyle,
        kind,
        body: lines.join('\n'),
      };
    });
}

export function printDate({ locale, dateStyle }: Form, day: string): string {
  const spell = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options }).format(new Date(day));
  if (dateStyle === 'long' || dateStyle === 'medium') return spell({ dateStyle });
  const [YYYY = '', MM = '', DD = ''] = day.split('-');
  const parts: Record<string, string | number> = {
    YYYY,
    YY: YYYY.slice(2),
    MMM: spell({ month: 'short' }),
    MM,
    M: Number(MM),
    DD,
    D: Number(DD),
  };
  return dateStyle.replace(/Y+|M+|D+/g, (part) => String(parts[part]));
}
