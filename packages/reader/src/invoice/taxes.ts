import { roundCents } from '../values/index.ts';
import { isMoney, MOST_RATES, subsets, addUp, type Figure } from './figures.ts';
import { NO_TAX } from './vocabulary.ts';

/** A figure that may be the invoice's tax. */
export interface TaxOption {
  value: number;
  figure?: Figure;
  source: keyof typeof TAX_WEIGHTS;
}

/** How much each source speaks for an option. A difference always adds up, so it starts far behind. */
export const TAX_WEIGHTS = { labelled: 2, summed: 1.6, nearLabel: 1, none: 0.5, unlabelled: -1.5, difference: -5 };

const MOST_FIGURES = 14;
const HIGHEST_SHARE = 0.3;

/** A row of a tax table of several rates holds only a part of the invoice, so its net and gross are no sums. */
export function withoutPartSums(money: Figure[]): Figure[] {
  const isPart = (figure: Figure) =>
    figure.headed &&
    figure.role !== 'tax' &&
    money.some(
      (other) =>
        other.headed &&
        other.label === figure.label &&
        Math.abs(other.cell.row - figure.cell.row) === 1 &&
        other.value !== figure.value &&
        other.value !== 0,
    );
  return money.filter((figure) => !isPart(figure));
}

export function taxOptions(money: Figure[], total: Figure): TaxOption[] {
  const small = money.filter(({ value }) => value >= 0 && value < HIGHEST_SHARE * total.value);
  // "Including VAT" labels the total, but beside a small figure it labels the tax.
  const labelled = small.filter(({ role }) => role === 'tax' || role === 'gross').slice(-MOST_FIGURES);
  // In "VAT 20% on 100.00  20.00" the last figure is the tax.
  const taxOfRow = ({ cell: { row } }: Figure) =>
    labelled.findLast(({ cell, role, headed }) => cell.row === row && !(headed && role === 'gross'));
  const closing = labelled.filter((figure) => taxOfRow(figure) === figure);
  // The rates are listed either among the sums or in a recap at the end, and often in both.
  const charged = closing.filter(({ value }) => value > 0);
  // A hotel lists its taxes night by night.
  const rates = [...[charged.slice(0, MOST_RATES), charged.slice(-MOST_RATES)].flatMap(subsets), charged].filter(
    (some) => some.length > 1,
  );
  const isOneOfSeveral = ({ rate }: Figure) => rate && charged.some((other) => other.rate && other.rate !== rate);
  const unlabelled = small.filter(
    (figure) =>
      figure.value > 0 && isMoney(figure) && (!figure.role || figure.role === 'total') && !NO_TAX.test(figure.label),
  );
  const differences = money
    .filter(({ role }) => role === 'net' && labelled.length === 0)
    .map(({ value }) => roundCents(total.value - value));

  const options: TaxOption[] = [
    ...labelled.map((figure): TaxOption => ({
      value: figure.value,
      figure,
      source: closing.includes(figure) && isMoney(figure) && !isOneOfSeveral(figure) ? 'labelled' : 'nearLabel',
    })),
    ...rates.map((some): TaxOption => ({
      value: roundCents(addUp(some.map(({ value }) => value))),
      figure: some[0],
      source: 'summed',
    })),
    { value: 0, source: 'none' },
    ...unlabelled
      .slice(-MOST_FIGURES)
      .map((figure): TaxOption => ({ value: figure.value, figure, source: 'unlabelled' })),
    ...differences.map((value): TaxOption => ({ value, source: 'difference' })),
  ];
  return options.filter(({ value }) => value >= 0 && value < HIGHEST_SHARE * total.value);
}
