import type { OrderedLine, Quantities } from '@payables/domain';
import type { InvoiceLine } from '@payables/reader';
import { likeness, skeleton } from './likeness.ts';

export interface ReadLine extends InvoiceLine {
  /** The PO line's description that people have linked this wording to before. */
  means?: string;
}

export interface OrderLines {
  lines: OrderedLine[];
  billed: Quantities;
}

/** Like wording reaches this alone, and so do an equal price and quantity together. A price alone does not. */
const MIN_FIT = 0.55;

function wordingFit(billed: string, ordered: string): number {
  const [short = '', long = ''] = [skeleton(billed), skeleton(ordered)].sort((a, b) => a.length - b.length);
  return Math.max(likeness(billed, ordered), short.length >= 4 && long.includes(short) ? 0.75 : 0);
}

/** Where the quantity was a guess, the PO's price settles it. A quantity that was read stands, so no variance is hidden. */
export function asOrdered(line: ReadLine, { unitPrice, qty: orderedQty }: OrderedLine): ReadLine {
  const amount = line.qty * line.unitPrice;
  const qty = line.qty === unitPrice ? line.unitPrice : Math.round(amount / unitPrice);
  const fits = line.guessed && qty > 0 && qty <= orderedQty && Math.abs(qty * unitPrice - amount) < 0.005;
  return fits ? { ...line, qty, unitPrice } : line;
}

function fitOf(line: ReadLine, ordered: OrderedLine, billedQty = 0): number {
  // A discount often repeats the name of its item, but bills none of it.
  if (line.unitPrice < 0) return 0;
  const priceGap = Math.abs(line.unitPrice - ordered.unitPrice);
  const price = priceGap === 0 ? 0.4 : priceGap <= ordered.unitPrice * 0.1 ? 0.15 : 0;
  const quantity = line.qty === ordered.qty || line.qty === ordered.qty - billedQty ? 0.15 : 0;
  // What a person linked outweighs any likeness.
  return (line.means === ordered.desc ? 1.5 : wordingFit(line.desc, ordered.desc)) + price + quantity;
}

/** For each line, the PO line that it bills. The best pairs are settled first. */
export function linkLines(lines: ReadLine[], order: OrderLines) {
  const pairs = lines
    .flatMap((line, index) =>
      order.lines.map((ordered) => ({ index, ordered, fit: fitOf(line, ordered, order.billed[ordered.id]) })),
    )
    .filter(({ fit }) => fit >= MIN_FIT)
    .sort((a, b) => b.fit - a.fit);

  const links: ({ ordered: OrderedLine; fit: number } | undefined)[] = lines.map(() => undefined);
  const taken = new Set<OrderedLine>();
  for (const { index, ordered, fit } of pairs) {
    if (links[index] || taken.has(ordered)) continue;
    links[index] = { ordered, fit };
    taken.add(ordered);
  }
  // One PO line may be billed in several parts, such as one for each delivery.
  for (const { index, ordered, fit } of pairs) if (fit >= 1.2) links[index] ??= { ordered, fit };
  return links;
}
