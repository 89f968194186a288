import { roundCents } from '../values/index.ts';
import { columnAt, type TableHead } from './columns.ts';
import { isMoney, sameMoney, type Figure, type Role } from './figures.ts';
import { cellAbove, cellBelow, centre, overlap, type Cell, type Row, type Sheet } from './layout.ts';
import type { InvoiceLine } from './types.ts';

/** A row that may be a line of the invoice. */
export interface Item extends InvoiceLine {
  amount: number;
  row: Row;
  /** Its printed quantity, price and amount agree. */
  proven: boolean;
  /** Its text also reads as a label among the sums, as "Tax advice" does. */
  doubtful: boolean;
  /** Its text reads as a tax. */
  isTax: boolean;
  /** Where its description starts. */
  indent: number;
  /** The unit price without tax, where the row may print it beside the one with tax. */
  untaxed?: number;
  /** The row's only figure, where its heading leaves open whether it is the price of one or of all. */
  eachMayCost?: number;
}

type Pricing = Pick<Item, 'qty' | 'unitPrice' | 'amount' | 'proven' | 'guessed' | 'untaxed' | 'eachMayCost'> & {
  used: Figure[];
};

const SUMS: (Role | undefined)[] = ['net', 'tax', 'total', 'gross', 'due'];

const perUnit = (amount: number, qty: number) => Math.round((amount / qty) * 1e4) / 1e4;

const untaxedAmong = (figures: Figure[], price: number) =>
  figures.findLast((figure) => isMoney(figure) && figure.value < price && figure.value > price * 0.75)?.value;

/** The quantity, price and amount of a row that multiply out, with or without a discount. */
function findProduct(figures: Figure[], head?: TableHead): Pricing | undefined {
  const numbers = figures.filter(({ percent }) => !percent).slice(-8);
  const columns = new Map(numbers.map((figure) => [figure, columnAt(head, figure.box)]));
  let best: (Pricing & { score: number }) | undefined;
  for (const [at, amount] of numbers.entries()) {
    if (!amount.standsAlone && !isMoney(amount)) continue;
    if (amount.value === 0 && numbers.slice(at).some((later) => isMoney(later) && later.value !== 0)) continue;
    const earlier = numbers.slice(0, at);
    for (const [qty, price] of earlier.flatMap((a) => earlier.filter((b) => b !== a).map((b) => [a, b] as const))) {
      if (price.value === 0 && earlier.some((other) => isMoney(other) && other.value !== 0)) continue;
      if (qty.hasCurrency || qty.value === 0 || !(price.standsAlone || isMoney(price))) continue;
      const [full, printed] = [Math.abs(qty.value * price.value), Math.abs(amount.value)];
      const exact = sameMoney(full, printed, 0.0101);
      const cuts = figures
        .filter(
          (cut) =>
            ![qty, price, amount].includes(cut) && (cut.box.x > price.box.x || columnAt(head, cut.box) === 'discount'),
        )
        .map(({ value }) => Math.abs(value));
      const gives = (value: number) => sameMoney(value, printed, 0.0101);
      const isCut = cuts.some(
        (cut) => gives(full * (1 - cut / 100)) || gives(full - cut) || (cut >= 100 && gives(full / cut)),
      );
      // The last column may hold the line with its tax, which is no part of the price.
      const isTaxed = !exact && !isCut && isMoney(price) && cuts.some((tax) => tax < full * 0.3 && gives(full + tax));
      if (!exact && !isCut && !isTaxed) continue;
      const score =
        3 * Number(columns.get(qty) === 'qty') +
        2 * Number(columns.get(price) === 'price') +
        Number(columns.get(amount) === 'amount') +
        2 * Number(exact) +
        2 * Number(printed > 0) +
        Number(qty.standsAlone) +
        Number(isMoney(price)) +
        0.5 * Number(qty.box.x < price.box.x) +
        0.01 * numbers.indexOf(qty);
      if (best && best.score >= score) continue;
      const count = Math.abs(qty.value);
      const sign = amount.value < 0 ? -1 : 1;
      const unitPrice = exact || isTaxed ? Math.abs(price.value) * sign : perUnit(amount.value, count);
      const net = isTaxed ? roundCents(full * sign) : amount.value;
      const guessed = columns.get(qty) !== 'qty' && columns.get(price) !== 'price' && isMoney(qty) === isMoney(price);
      const untaxed = untaxedAmong(earlier, unitPrice);
      best = { qty: count, unitPrice, untaxed, amount: net, proven: true, guessed, used: [qty, price, amount], score };
    }
  }
  return best;
}

/** For a row that prints, or whose scan kept, only two of the three numbers, or only an amount. */
function inferPricing(sheet: Sheet, row: Row, figures: Figure[], head?: TableHead): Pricing | undefined {
  const numbers = figures.filter(
    (figure) =>
      !figure.percent && (figure.standsAlone || (isMoney(figure) && figure.end >= figure.cell.text.length - 1)),
  );
  const under = (role: string) => numbers.filter(({ box }) => columnAt(head, box) === role);
  const last = under('amount')[0] ?? numbers.findLast(isMoney) ?? under('price').at(-1);
  if (!last || centre(last.box) < 0.45 * (sheet.pages[row.page]?.width ?? 0)) return undefined;

  const amount = last.value;
  const qty = under('qty').find((figure) => figure !== last && figure.value !== 0);
  const others = numbers.filter(
    (figure) =>
      figure !== qty && figure.box.x < last.box.x && figure.value !== 0 && columnAt(head, figure.box) !== 'tax',
  );
  const price = others.find((figure) => under('price').includes(figure)) ?? others.find(isMoney);
  const count = price ? Math.abs(Math.round(amount / price.value)) : 0;
  if (price && count > 0 && sameMoney(Math.abs(count * price.value), Math.abs(amount))) {
    return {
      qty: count,
      unitPrice: perUnit(amount, count),
      untaxed: untaxedAmong(others, price.value),
      amount,
      proven: true,
      used: [price, last, ...(qty ? [qty] : [])],
    };
  }
  const untaxed = untaxedAmong(others, amount);
  const single = { qty: 1, unitPrice: amount, amount, untaxed, proven: false, guessed: true, used: [last] };
  if (!qty) return single;
  const units = Math.abs(qty.value);
  // OCR takes a lone 1 for a 7, which then fails to divide the amount.
  const isMisread = sheet.scanned && !sameMoney(roundCents(amount / units) * units, amount) && qty.cell.text === '7';
  if (isMisread) return { ...single, used: [qty, last] };
  const isPriceOnly =
    !price && columnAt(head, last.box) === 'price' && head?.columns.some(({ role }) => role === 'amount');
  const whole = isPriceOnly ? roundCents(units * amount) : amount;
  const each = !isPriceOnly && columnAt(head, last.box) === 'price' ? amount : undefined;
  return {
    qty: units,
    unitPrice: perUnit(whole, units),
    eachMayCost: each,
    amount: whole,
    proven: false,
    used: [qty, last],
  };
}

function describe(sheet: Sheet, row: Row, used: Figure[], head?: TableHead): { desc: string; indent: number } {
  const textOf = (cell: Cell) =>
    used
      .filter((figure) => figure.cell === cell)
      .sort((a, b) => b.start - a.start)
      .reduce((text, { start, end }) => text.slice(0, start) + text.slice(end), cell.text)
      .trim();
  const letters = (cell: Cell) => textOf(cell).match(/\p{L}/gu)?.length ?? 0;
  const [cell] = row.cells.filter((each) => letters(each) > 1).sort((a, b) => letters(b) - letters(a));
  if (cell) return { desc: textOf(cell), indent: cell.box.x };

  // The numbers of a tall row may be centred between the lines of its description.
  const column = head?.columns.findLast(({ role }) => role === 'desc')?.box;
  const [first] = row.cells;
  const box = first && column && { ...first.box, x: column.x, width: column.width };
  const near = first && box && (cellAbove(sheet, first, 1.5, box) ?? cellBelow(sheet, first, 1.5, box));
  return near && letters(near) > 1 && overlap(near.box, box) > 0
    ? { desc: near.text, indent: near.box.x }
    : { desc: '', indent: row.box.x };
}

/** "3 × 4.50" on a line of its own prices the row above or below it. */
function findWorking(figures: Figure[] = []) {
  const [qty, price] = figures;
  if (!qty || !price || figures.length > 2 || qty.cell !== price.cell || qty.start > 0) return undefined;
  const isTimes = /^\s*(?:\p{L}+\.?\s+)?[x×@*à]\s*$/iu.test(qty.cell.text.slice(qty.end, price.start));
  return isTimes && qty.value > 0 ? { qty: qty.value, unitPrice: price.value } : undefined;
}

/** Sums set side by side under headings, or beside a tax table, whose numbers may multiply out by chance. */
function isRowOfSums(row: Row, figures: Figure[], head?: TableHead): boolean {
  const headed = figures.filter((figure) => figure.headed && SUMS.includes(figure.role));
  if (new Set(headed.map(({ role }) => role)).size > 1 && row.index > (head?.row.index ?? 0) + 1) return true;
  if (headed.some(({ role, label }) => role === 'tax' && label) && row.index > (head?.row.index ?? Infinity) + 2)
    return true;
  const labelAt = row.cells.findIndex(({ folded }) => /[a-z]{3}/.test(folded));
  const before = figures.filter((figure) => isMoney(figure) && row.cells.indexOf(figure.cell) < labelAt);
  return before.length > 1 && SUMS.includes(figures.at(-1)?.role);
}

/** Every row under the table's heading that is priced and is no sum. */
export function findItems(sheet: Sheet, figures: Figure[][], head?: TableHead): Item[] {
  return sheet.rows.slice(head ? head.row.index + 1 : 0).flatMap((row) => {
    const numbers = figures[row.index] ?? [];
    if (isRowOfSums(row, numbers, head) || findWorking(numbers)) return [];
    const last = numbers.findLast(isMoney);
    const working = [1, -1]
      .map((step) => findWorking(figures[row.index + step]))
      .find((found) => found && last && sameMoney(found.qty * found.unitPrice, last.value, 0.0101));
    const product =
      findProduct(numbers, head) ?? (working && last && { ...working, amount: last.value, proven: true, used: [last] });
    const pricing = product ?? inferPricing(sheet, row, numbers, head);
    if (!pricing) return [];
    const { used, ...priced } = pricing;
    const { desc, indent } = describe(sheet, row, used, head);
    const role = numbers.findLast((figure) => figure.role && !figure.headed)?.role;
    const multiplies = product !== undefined && priced.amount !== 0;
    const isSum = role === 'net' || role === 'total' || role === 'gross' || role === 'due';
    const isCharge = role === 'freight' || role === 'discount';
    // Goods whose name holds a word such as "total" still have a price under the price heading.
    const hasPrice = numbers.some((figure) => isMoney(figure) && columnAt(head, figure.box) === 'price');
    const mayBeGoods = desc.split(' ').length >= 5 || (hasPrice && priced.proven && /^\S+ \S+ /.test(desc));
    // The sums of a table of one row multiply out as that row does.
    if (isSum && !mayBeGoods && (!multiplies || !desc.includes(' '))) return [];
    const isPriced = multiplies || (priced.proven && priced.amount !== 0 && (isCharge || priced.qty === 1));
    const doubtful = role ? !isPriced : (!desc && !multiplies) || (!priced.proven && priced.amount === 0);
    return [
      { ...priced, proven: priced.proven && !doubtful, desc, indent, row, doubtful, isTax: doubtful && role === 'tax' },
    ];
  });
}
