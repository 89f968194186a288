import { spellDay } from './dates.ts';
import { spellPrice, spellQty } from './money.ts';
import type { OrderChange, OrderedLine, OrderTerms } from './orders.ts';

/** What the vendor would notice between two revisions. Account codes are the buyer's own, so they never show. */
export function revisionChanges(before: OrderTerms, after: OrderTerms, currency: string): OrderChange[] {
  const priced = (line?: OrderedLine) => line && `${spellQty(line.qty)} × ${spellPrice(line.unitPrice, currency)}`;
  const [old, current] = [before, after].map(({ lines }) => new Map(lines.map((line) => [line.id, line])));
  const lineChanges = [...after.lines, ...before.lines.filter(({ id }) => !current?.has(id))].flatMap(
    ({ id, desc }) => {
      const [was, is] = [old?.get(id), current?.get(id)];
      const renamed = was && is ? [{ what: 'Description', from: was.desc, to: is.desc }] : [];
      return [...renamed, { what: desc, from: priced(was) ?? null, to: priced(is) ?? null }];
    },
  );
  return [
    { what: 'Delivery date', from: spellDay(before.deliveryDate), to: spellDay(after.deliveryDate) },
    { what: 'Delivery address', from: before.deliveryAddress, to: after.deliveryAddress },
    ...lineChanges,
    { what: 'Note', from: before.vendorNote, to: after.vendorNote },
  ].filter(({ from, to }) => from !== to);
}

export function spellChange({ from, to }: OrderChange) {
  if (from === null) return `Added: ${to}`;
  return to === null ? `Removed: ${from}` : `${from} → ${to}`;
}
