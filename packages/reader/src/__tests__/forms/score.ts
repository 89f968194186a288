import { readInvoice } from '../../invoice/index.ts';
import { readReceipt } from '../../receipt/index.ts';
import { squash } from '../../values/index.ts';
import { BUYER, fillForm, TODAY } from './fill.ts';
import { loadForms } from './form.ts';

const same = (found: unknown, wanted: unknown) =>
  typeof wanted === 'number' ? found === wanted : squash(String(found)) === squash(String(wanted));

/** Reads each form of a family as filled in by `seeds` seeds, half of them as photos, knowing no vendor. */
export function scoreFamily(family: string, seeds: number) {
  const fields: { at: string; field: string; found: unknown; wanted: unknown; sure: boolean }[] = [];
  const tables: { at: string; right: number; all: number }[] = [];
  for (const [index, form] of loadForms(family).entries()) {
    for (let seed = 1000 * index + 1; seed <= 1000 * index + seeds; seed++) {
      const at = `${form.name}, seed ${seed}`;
      const { pages, wanted, lines } = fillForm(form, seed, { isPhoto: seed % 2 === 0 });
      const check = (reading: { evidence: Record<string, { sure: boolean }> }, values: object) => {
        const found = new Map<string, unknown>(Object.entries(reading));
        for (const [field, value] of Object.entries(values))
          fields.push({
            at,
            field,
            found: found.get(field),
            wanted: value,
            sure: reading.evidence[field]?.sure ?? false,
          });
      };
      if (family.startsWith('receipts')) {
        const { vendorName: merchant, issueDate: date, total: amount, currency } = wanted;
        check(readReceipt(pages, { country: form.locale.slice(-2), today: TODAY }), {
          merchant,
          date,
          amount,
          currency,
        });
        continue;
      }
      const reading = readInvoice(pages, { companyName: BUYER, country: 'US', today: TODAY, vendorNames: [] });
      check(reading, {
        ...wanted,
        ...(form.kind !== 'invoice' || reading.kind !== 'invoice' ? { kind: form.kind } : {}),
      });
      const left = [...reading.lines];
      const right = lines.filter(({ qty, amount }) => {
        const place = left.findIndex((line) => line.qty === qty && Math.abs(qty * line.unitPrice - amount) < 0.011);
        return place >= 0 && left.splice(place, 1);
      }).length;
      tables.push({ at, right, all: Math.max(lines.length, reading.lines.length) });
    }
  }
  const misses = fields.filter(({ found, wanted }) => !same(found, wanted));
  const sure = fields.filter((field) => field.sure).length;
  const total = (part: 'right' | 'all') => tables.reduce((sum, table) => sum + table[part], 0);
  return {
    fields: 1 - misses.length / fields.length,
    lines: total('right') / total('all'),
    sure: sure / fields.length,
    rightWhenSure: 1 - misses.filter((miss) => miss.sure).length / sure,
    misses,
    shortTables: tables.filter(({ right, all }) => right < all),
  };
}
