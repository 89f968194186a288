import { roundCents } from '../values/index.ts';
import { isMoney, sameMoney, sum, type Figure, type Role } from './figures.ts';
import type { Item } from './items.ts';
import type { Finding, InvoiceLine } from './types.ts';

export interface Totals {
  total?: Finding<number>;
  tax?: Finding<number>;
  items: Item[];
  /** Lines printed among the sums: freight, discounts, and tax that the prices already hold. */
  adjustments: InvoiceLine[];
  /** Lines and tax add up to the total. */
  balanced: boolean;
}

interface TaxOption {
  value: number;
  figure?: Figure;
  weight: number;
}

interface Run {
  items: Item[];
  amount: number;
}

const TOTAL_WEIGHTS: Partial<Record<Role, number>> = { gross: 5, total: 4.5, due: 3.5, net: 0.5 };
const MOST_CANDIDATES = 14;

const cents = (value: number) => Math.round(value * 100);
const distinct = (figures: Figure[]) =>
  figures.filter((figure, at) => figures.findIndex(({ value }) => value === figure.value) === at);
const subsets = <T>(list: T[]): T[][] =>
  list.reduce<T[][]>((all, each) => [...all.map((some) => [...some, each]), ...all], [[]]);

/** The longest unbroken stretch of rows for each sum. Sub-rows are left out by trying each indent, and the proven rows, alone. */
function runsBySum(items: Item[]): Map<number, Run> {
  const indents = [...new Set(items.map(({ indent }) => Math.round(indent)))].slice(0, 8);
  const near = (indent: number) => items.filter((item) => Math.abs(item.indent - indent) < 0.35 * item.row.box.height);
  const runs = new Map<number, Run>();
  for (const list of [items, items.filter(({ proven }) => proven), ...indents.map(near)]) {
    for (let start = 0; start < Math.min(list.length, 6); start++) {
      let amount = 0;
      for (let end = start; end < list.length; end++) {
        amount += list[end]?.amount ?? 0;
        const run = list.slice(start, end + 1);
        const leavesProven =
          items.filter(({ proven }) => proven).length > 2 * run.filter(({ proven }) => proven).length;
        if (!leavesProven && run.length > (runs.get(cents(amount))?.items.length ?? 0))
          runs.set(cents(amount), { items: run, amount });
      }
    }
  }
  return runs;
}

function taxOptions(figures: Figure[]): TaxOption[] {
  const labelled = figures.filter(({ role }) => role === 'tax').slice(-MOST_CANDIDATES);
  // In "VAT 20% on 100.00  20.00" the last figure is the tax.
  const closing = labelled.filter((figure) => labelled.findLast(({ cell }) => cell.row === figure.cell.row) === figure);
  const parts = subsets(closing.slice(0, 4)).filter((some) => some.length > 1);
  return [
    ...labelled.map((figure) => ({
      value: figure.value,
      figure,
      weight: (closing.includes(figure) ? 2 : 1) - (isMoney(figure) ? 0 : 1),
    })),
    ...parts.map((some) => ({ value: roundCents(sum(some.map(({ value }) => value))), figure: some[0], weight: 1.4 })),
    { value: 0, weight: 0.5 },
  ];
}

function adjustmentOf({ role, value, label }: Figure): InvoiceLine {
  const desc = label.replace(/[\s:]+$/, '').replace(/^./, (letter) => letter.toUpperCase());
  return { desc, qty: 1, unitPrice: role === 'discount' ? -Math.abs(value) : value };
}

/** Chooses the total, tax and lines that are best labelled and add up. `figures` are those outside proven item rows. */
export function settleTotals(figures: Figure[], items: Item[]): Totals {
  const money = figures.filter((figure) => isMoney(figure) || (figure.role && !figure.percent && figure.standsAlone));
  const withRole = (...roles: Role[]) => money.filter(({ role }) => role && roles.includes(role));
  const charges = distinct(withRole('freight', 'discount').filter(({ value, headed }) => value !== 0 && !headed))
    .slice(-4)
    .map(adjustmentOf);
  const chargeSets = subsets(charges).map((set) => ({ set, amount: sum(set.map(({ unitPrice }) => unitPrice)) }));
  const runs = runsBySum(items);
  const runFor = (amount: number) => [0, 1, -1].map((slack) => runs.get(cents(amount) + slack)).find(Boolean);
  const labelledTaxes = taxOptions(money);
  const largest = money.toSorted((a, b) => b.value - a.value).slice(0, 3);
  const candidates = [
    ...new Set([...withRole('gross', 'total', 'due', 'net').slice(-MOST_CANDIDATES), ...largest]),
  ].filter(({ value }) => value > 0);

  const readings = candidates.flatMap((total) => {
    const nets = money.filter((figure) => figure !== total && (figure.role === 'net' || figure.role === 'total'));
    const unlabelled = distinct(
      money.filter(
        (figure) =>
          isMoney(figure) &&
          figure.value > 0 &&
          figure.value < 0.25 * total.value &&
          (!figure.role || figure.role === 'total'),
      ),
    )
      .filter(
        (figure) =>
          !items.some(
            ({ row, amount }) =>
              row.index === figure.cell.row && amount === figure.value && row.index < total.cell.row - 4,
          ),
      )
      .slice(-MOST_CANDIDATES);
    const taxes = [...labelledTaxes, ...unlabelled.map((figure) => ({ value: figure.value, figure, weight: -1.5 }))];

    return taxes
      .filter(({ value }) => value >= 0 && value < 0.4 * total.value)
      .map((tax) => {
        const net = total.value - tax.value;
        const byLines = chargeSets
          .map(({ set, amount }) => ({ set, run: runFor(net - amount) }))
          .find(({ run }) => run?.items.every(({ row }) => row.index !== total.cell.row || items.length === 1));
        const bySums = chargeSets.find(({ amount }) =>
          nets.some(
            ({ value, role }) => sameMoney(value + amount, net, 0.011) && (role === 'net' || value !== total.value),
          ),
        );
        const taxIncluded = !byLines && tax.value > 0 && tax.weight > 0 ? runFor(total.value) : undefined;
        const linesFit = Boolean(byLines ?? taxIncluded);
        const labelWeight =
          (TOTAL_WEIGHTS[total.role ?? 'other'] ?? 0) - (total.headed ? 1 : 0) - (isMoney(total) ? 0 : 1);
        const proofs = (byLines ? 3 : taxIncluded ? 2 : 0) + (bySums ? 3 : 0);
        const score =
          labelWeight +
          tax.weight +
          proofs +
          (tax.value > 0 && (byLines ?? bySums) ? 2.5 : 0) +
          total.value / (largest[0]?.value || 1) / 2;
        const included = taxIncluded ? [{ desc: 'Tax included in the prices', qty: 1, unitPrice: -tax.value }] : [];
        const adjustments = byLines?.set ?? (taxIncluded ? included : (bySums?.set ?? charges));
        return {
          total,
          tax,
          score,
          labelWeight,
          linesFit,
          sumsFit: Boolean(bySums),
          run: byLines?.run ?? taxIncluded,
          adjustments,
          nets,
        };
      });
  });

  const [best] = readings.sort((a, b) => b.score - a.score);
  if (!best) return { items, adjustments: charges, balanced: false };

  const { total, tax, linesFit, sumsFit } = best;
  const proven = (linesFit || sumsFit) && best.labelWeight >= 2.5;
  const leads = (differs: (other: typeof best) => boolean) => best.score - (readings.find(differs)?.score ?? 0) >= 1;
  const isTopSum = !withRole('gross', 'total').some(({ value }) => value > total.value);
  const sure = proven && isTopSum && leads((other) => other.total.value !== total.value);
  const subtotalRun = best.nets.map(({ value }) => runFor(value)).find(Boolean);
  const above = items.filter(({ row }) => row.index < total.cell.row);
  return {
    total: { value: total.value, place: total, sure },
    tax: {
      value: tax.value,
      place: tax.figure,
      sure:
        sure &&
        tax.weight > 0 &&
        (tax.figure !== undefined || linesFit) &&
        leads((other) => other.tax.value !== tax.value),
    },
    items: (best.run ?? subtotalRun)?.items ?? (above.length ? above : items),
    adjustments: best.adjustments,
    balanced: linesFit,
  };
}
