import { isMoney, type Figure } from './figures.ts';
import type { InvoiceLine } from './types.ts';

const MOST_CHARGES = 4;
const MOST_STRAYS = 2;

const asLine = (label: string, unitPrice: number): InvoiceLine => ({
  desc: label.replace(/[\s:]+$/, '').replace(/^./, (letter) => letter.toUpperCase()),
  qty: 1,
  unitPrice,
});

/** Freight and discounts among the sums. */
export function chargesOf(money: Figure[]): InvoiceLine[] {
  // A heading names a charge in a row of sums, but a column in the item table.
  const isAmongSums = ({ cell }: Figure) =>
    money.some(({ cell: { row }, headed, role }) => row === cell.row && headed && (role === 'net' || role === 'due'));
  return money
    .filter(({ role, value }) => (role === 'freight' || role === 'discount') && value !== 0)
    .filter((figure) => !figure.headed || isAmongSums(figure))
    .filter(
      (figure, at, all) => all.findIndex(({ value, role }) => value === figure.value && role === figure.role) === at,
    )
    .slice(-MOST_CHARGES)
    .map(({ role, value, label }) => asLine(label, role === 'discount' ? -Math.abs(value) : value));
}

/** Figures between the subtotal and the total whose label is unknown. One counts only where it makes the sums add up. */
export function strayCharges(money: Figure[]): InvoiceLine[] {
  const from = money.find(({ role }) => role === 'net')?.cell.row ?? Infinity;
  const to = money.findLast(({ role }) => role === 'total' || role === 'gross' || role === 'due')?.cell.row ?? 0;
  return money
    .filter((figure) => !figure.role && figure.label && figure.standsAlone && isMoney(figure) && figure.value !== 0)
    .filter(({ cell }) => cell.row > from && cell.row < to)
    .slice(-MOST_STRAYS)
    .flatMap(({ label, value }) => [...new Set([value, -Math.abs(value)])].map((signed) => asLine(label, signed)));
}
