import { chargesOf, strayCharges } from './charges.ts';
import { isMoney, sameMoney, subsets, addUp, type Figure, type Role } from './figures.ts';
import type { Item } from './items.ts';
import { indexRuns, type RunFinder } from './runs.ts';
import { TAX_WEIGHTS, taxOptions, withoutPartSums, type TaxOption } from './taxes.ts';
import type { Finding, InvoiceLine } from './types.ts';

export interface Totals {
  total?: Finding<number>;
  tax?: Finding<number>;
  /** What is left of the total after payments that the document lists. */
  amountDue?: Finding<number>;
  items: Item[];
  /** Lines printed among the sums: freight, discounts, and tax that the prices already hold. */
  adjustments: InvoiceLine[];
  /** Lines and tax add up to the total. */
  balanced: boolean;
}

interface Sums {
  subtotals: Figure[];
  /** Every choice among the freight and discount figures, since some are already in the subtotal. */
  chargeSets: InvoiceLine[][];
  strays: InvoiceLine[];
  findRun: RunFinder;
}

/** One way to read the sums, and how well the page bears it out. */
interface Reckoning {
  total: Figure;
  tax: TaxOption;
  run?: Item[];
  adjustments?: InvoiceLine[];
  addsUp: boolean;
  score: number;
}

const TOTAL_WEIGHTS: Partial<Record<Role, number>> = { gross: 5, total: 4.5, due: 3.5, paid: 1, net: 0.5 };
const CLEAR_LABEL = 2.5;
const PROOF_WEIGHT = 3;
const SURE_LEAD = 1;
const MOST_TOTALS = 14;

const labelWeight = (total: Figure) =>
  (TOTAL_WEIGHTS[total.role ?? 'other'] ?? 0) - Number(total.headed) - Number(!isMoney(total));

function reckon({ subtotals, chargeSets, strays, findRun }: Sums, total: Figure, tax: TaxOption): Reckoning {
  const less = (amount: number, charges: InvoiceLine[]) => amount - addUp(charges.map(({ unitPrice }) => unitPrice));
  const taxRow = tax.value > 0 ? (tax.figure?.cell.row ?? NaN) : NaN;
  const countsTax = (run: Item[]) =>
    run.some(({ row }) => row.index === taxRow) ||
    (tax.source !== 'summed' && run.some(({ row }) => row.index < taxRow) && run.some(({ row }) => row.index > taxRow));
  const linesFor = (amount: number) =>
    chargeSets
      .map((charges) => ({ charges, run: findRun(less(amount, charges)) }))
      .find(({ run }) => run && !countsTax(run));
  const isSubtotal = (amount: number) =>
    subtotals.some(
      (figure) =>
        figure !== total &&
        sameMoney(figure.value, amount, 0.011) &&
        (figure.role === 'net' || figure.value !== total.value),
    );
  const sumsFor = (amount: number) => chargeSets.find((charges) => isSubtotal(less(amount, charges)));

  const [netLines, netSums] = [linesFor(total.value - tax.value), sumsFor(total.value - tax.value)];
  const mayBeIncluded = tax.value > 0 && TAX_WEIGHTS[tax.source] > 0;
  const grossLines = mayBeIncluded && !netLines ? linesFor(total.value) : undefined;
  const grossSums = mayBeIncluded && !netSums ? sumsFor(total.value) : undefined;
  const lines = netLines ?? grossLines;
  const taxAdds = tax.value > 0 && Boolean(netLines ?? netSums);
  const proofs = Number(Boolean(lines)) + Number(Boolean(netSums ?? grossSums));
  const usesStray = (lines?.charges ?? netSums ?? grossSums ?? []).some((line) => strays.includes(line));
  // Without a subtotal, the last line of any invoice would pass for an unlabelled tax.
  const isGuess =
    tax.source === 'unlabelled' && !netSums && !tax.figure?.label.includes('%') && taxRow !== total.cell.row;

  return {
    total,
    tax,
    run: lines?.run,
    adjustments: grossLines
      ? [...grossLines.charges, { desc: 'Tax included in the prices', qty: 1, unitPrice: -tax.value }]
      : (netLines?.charges ?? netSums),
    addsUp: tax.source !== 'difference' && (taxAdds || (proofs > 0 && tax.value === 0) || proofs === 2),
    score: isGuess
      ? -Infinity
      : labelWeight(total) +
        TAX_WEIGHTS[tax.source] -
        Number(lines?.run?.some(({ isTax }) => isTax) ?? false) +
        PROOF_WEIGHT * proofs +
        (taxAdds ? 2.5 : 0) -
        Number(usesStray) * 2.6,
  };
}

/** Where nothing adds up, the table is taken to end at the first sum after its last proven row. */
function likelyItems(items: Item[], sums: Figure[]): Item[] {
  const clear = items.filter(({ doubtful }) => !doubtful);
  const anchor = (clear.findLast(({ proven }) => proven) ?? clear[0])?.row.index ?? 0;
  const end = sums.find(({ cell }) => cell.row > anchor)?.cell.row ?? Infinity;
  return clear.filter(({ row }) => row.index < end);
}

/** Chooses the total, tax and lines that are best labelled and add up. `figures` are those outside proven item rows. */
export function settleTotals(figures: Figure[], items: Item[]): Totals {
  const money = withoutPartSums(
    figures.filter((figure) => isMoney(figure) || (figure.role && !figure.percent && figure.standsAlone)),
  );
  const withRole = (...roles: Role[]) => money.filter(({ role }) => role && roles.includes(role));
  const charges = chargesOf(money);
  const strays = strayCharges(money);
  // Below the subtotal, a row that reads like tax or freight is just that.
  const firstSum =
    withRole('net', 'total', 'gross').find(({ cell }) => cell.row > (items[0]?.row.index ?? 0))?.cell.row ?? Infinity;
  const tableRows = items.filter(({ doubtful, row }) => !doubtful || row.index < firstSum);
  const sums: Sums = {
    subtotals: withRole('net', 'total'),
    chargeSets: [[], ...strays.map((stray) => [stray])].flatMap((extra) =>
      subsets(charges).map((some) => [...some, ...extra]),
    ),
    strays,
    findRun: indexRuns(tableRows),
  };
  const labelled = withRole('gross', 'total', 'due', 'net');
  const largest = money.toSorted((a, b) => b.value - a.value).slice(0, 3);
  const reckonings = [...new Set([...labelled.slice(-MOST_TOTALS), ...largest])]
    .flatMap((total) => taxOptions(money, total).map((tax) => reckon(sums, total, tax)))
    .sort((a, b) => b.score - a.score || b.total.value - a.total.value);
  const [best] = reckonings;
  if (!best) return { items: likelyItems(items, labelled), adjustments: charges, balanced: false };

  const { total, tax } = best;
  const leads = (differs: (other: Reckoning) => boolean) =>
    best.score - (reckonings.find(differs)?.score ?? 0) >= SURE_LEAD;
  const isOutdone = withRole('gross', 'total').some(({ value }) => value > total.value);
  // A larger amount due is fine only where the page says what was added to the total.
  const isOwedMore = withRole('due').some(
    ({ value }) =>
      value > total.value && !withRole('other').some((other) => sameMoney(other.value, value - total.value)),
  );
  const isRated = figures.some(
    ({ percent, value }) =>
      percent && value > 0 && sameMoney(((total.value - tax.value) * value) / 100, tax.value, 0.011),
  );
  const sure =
    (best.addsUp || (tax.source === 'labelled' && isRated)) &&
    labelWeight(total) >= CLEAR_LABEL &&
    !isOutdone &&
    !isOwedMore &&
    leads((other) => other.total.value !== total.value);
  // A charge with an unknown label may be one more tax.
  const hasStray = best.adjustments?.some((line) => strays.includes(line) && line.unitPrice > 0);
  const isPrinted = tax.figure !== undefined && TAX_WEIGHTS[tax.source] > 0;
  const left = withRole('due').findLast(({ value }) =>
    withRole('paid').some((paid) => paid.value !== 0 && sameMoney(total.value - Math.abs(paid.value), value)),
  );
  return {
    total: { value: total.value, place: total, sure },
    amountDue: left && { value: left.value, place: left, sure },
    tax: {
      value: tax.value,
      place: tax.figure,
      sure: sure && isPrinted && !hasStray && leads((other) => other.tax.value !== tax.value),
    },
    items:
      best.run ?? sums.subtotals.map(({ value }) => sums.findRun(value)).find(Boolean) ?? likelyItems(items, labelled),
    adjustments: best.adjustments ?? charges,
    balanced: best.run !== undefined && !isOutdone && tax.source !== 'difference',
  };
}
