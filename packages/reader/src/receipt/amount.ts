import type { Row, Sheet } from '../invoice/layout.ts';
import type { Finding } from '../invoice/types.ts';
import { fold, squash } from '../values/index.ts';

type Role = 'ignored' | 'change' | 'rounding' | 'subtotal' | 'final' | 'tax' | 'tip' | 'total' | 'cash' | 'card';

/** Tried in order against a row's letters, without spaces, since OCR places those badly. */
const LABELS: [Role, RegExp][] = [
  ['ignored', /saving|saved|points|reward|suggest|total(?:qty|quant|item|disc)|^discount/],
  ['change', /c[hi]{1,2}ange|ruckgeld|zuruck|rendu|arendre|cambio|devolucion|resto$|wisselgeld|terug|^cg(?:rm)?\d?$/],
  ['cash', /tender|paidamount|amountpaid|received|acc.pted|entregado|contante|^geg/],
  ['subtotal', /sub.?[ti][oau0][ti]a|soustotal|zwischensumme|excl|totalht|netto(?!ta)|before/],
  [
    'final',
    /grandtotal|nett?(?:total|amt|amount)|payable|topay|(?:total|amount|amt|balance)due|^due|rounded|after(?:round|adj)|totalround|zuzahlen|apayer|aregler|apagar|tebetalen|ttc|complessivo/,
  ],
  ['rounding', /round|arrondi|afronding/],
  ['tax', /^(?!.*(?:incl|with)).*(?:tax|gst|vat|mwst|tva|btw|\biva)|^(?:gst|vat|tax).*incl|includes/],
  ['tip', /^tip(?![a-z]{3})|gratuity|trinkgeld|pourboire|propina/],
  ['total', /[ti][oau0][ti]a[l1]|tota[ia]|summe|gesamt|betrag|montant|importe|a[mn]ount|amt|balance|^t?tl(?:rm)?\d?$/],
  ['cash', /cash(?!ier)|paid|payment|^bar|gegeben|especes|efectivo|contant/],
  [
    'card',
    /visa|master|amex|card|credit|debit|karte|carte|tarjeta|^cb|^pin|contactless|maestro|bancomat|^eft|elettronico|^sale$/,
  ],
];
const WEIGHTS: Partial<Record<Role, number>> = { final: 5, total: 3.5, card: 2.5, cash: 1, subtotal: 1, rounding: 0.5 };
const FIGURE = /(?<![\d.,/:])(\d{1,3}(?:[.,]\d{3})+|\d{0,6})(?:[.,] ?| [.,] ?)(\d\d)(?![\d/:]|[.,-]\d| ?%)/g;
/** Cash rounding moves a total by at most this many cents. */
const MAX_ROUNDING = 5;

interface Entry {
  row: Row;
  role?: Role;
  cents: number;
}

const figuresIn = ({ text }: Row) =>
  [
    ...fold(text)
      .replace(/(?<=rm|\d[.,]\d?)o|o(?=[.,]\d\d)/g, '0')
      .matchAll(FIGURE),
  ].map(([, whole = '', cents]) => Number(whole.replace(/\D/g, '') + cents));

const roleOf = ({ text }: Row) => LABELS.find(([, label]) => label.test(squash(text).replace(/\d{2,}/g, '')))?.[0];

function entriesOf({ rows }: Sheet): Entry[] {
  return rows.flatMap((row): Entry[] => {
    const figures = figuresIn(row);
    const role = roleOf(row);
    const cents = figures.at(-1);
    if (cents === undefined) {
      // Faint print loses the decimal mark, or turns it into another sign.
      const [, whole, fraction] = (role && /(?:^|[\s:])(\d{1,4})[-: ]?(\d\d)$/.exec(row.text)) || [];
      return whole && (role === 'total' || role === 'final') ? [{ row, cents: Number(`${whole}${fraction}`) }] : [];
    }
    const above = rows[row.index - 1];
    const isBare = !role && !/[a-z]{4}/i.test(row.text) && figures.length === 1;
    if (isBare && above && figuresIn(above).length === 0) return [{ row, role: roleOf(above), cents }];
    // A "total" with a net and a tax figure closes the tax summary, not the sale.
    const isTaxSummary = role === 'total' && figures.length > 1 && cents < Math.max(...figures);
    return isTaxSummary ? [{ row, cents: cents + (figures.at(-2) ?? 0) }] : [{ row, role, cents }];
  });
}

/** What the other figures of the receipt say the total must be. */
function impliedTotals(entries: Entry[]) {
  const of = (...roles: Role[]) => entries.filter(({ role }) => role && roles.includes(role)).map(({ cents }) => cents);
  const combine = (a: number[], b: number[], sign: number) =>
    a.flatMap((x) => b.filter(Boolean).map((y) => x + sign * y));
  const taxed = combine(of('subtotal', 'total'), of('tax'), 1);
  return {
    tendered: combine(of('cash'), of('change'), -1),
    rounded: of('rounding').flatMap((step) => taxed.flatMap((sum) => [sum - step, sum + step])),
    taxed,
    tipped: combine(of('subtotal', 'total', 'final'), of('tip'), 1),
  };
}

/** The sum paid: the figure best backed by its label, by repetition and by the receipt's arithmetic. */
export function readAmount(sheet: Sheet): Finding<number> | undefined {
  const entries = entriesOf(sheet).filter(({ cents }) => cents > 0);
  const { tendered, rounded, taxed, tipped } = impliedTotals(entries);
  // The simplest tills print neither total nor change, only the cash that was due.
  const hasSums = sheet.rows.some((row) => roleOf(row) === 'change' || roleOf(row) === 'total');
  const largest = Math.max(
    ...entries
      .filter(({ role }) => role === undefined || (role in WEIGHTS && (role !== 'cash' || !hasSums)))
      .map(({ cents }) => cents),
  );
  const weightOf = ({ role }: Entry) => (role && WEIGHTS[role]) ?? 0;

  const ranked = [...new Set(entries.map(({ cents }) => cents))]
    .flatMap((cents) => {
      const printings = entries.filter((entry) => entry.cents === cents && entry.role !== 'ignored');
      const [best] = printings.toSorted((a, b) => weightOf(b) - weightOf(a));
      if (!best) return [];
      const unrounded = entries.filter(
        (other) =>
          other.cents !== cents && Math.abs(other.cents - cents) < MAX_ROUNDING && other.row.index < best.row.index,
      );
      const isRounded =
        cents % MAX_ROUNDING === 0 && (rounded.includes(cents) || unrounded.some((other) => weightOf(other) > 3));
      const proof =
        4 * Number(tendered.includes(cents)) + 2 * Number(taxed.includes(cents)) + 5 * Number(tipped.includes(cents));
      const paid = printings.some(({ role }) => role === 'cash' || role === 'card');
      const score =
        weightOf(best) +
        proof +
        0.7 * Math.min(3, printings.length - 1) +
        Number(paid && weightOf(best) > 3) +
        5 * Number(isRounded) +
        1.5 * Number(cents === largest);
      return [
        { cents, score, best, isChecked: tendered.includes(cents) || (weightOf(best) > 3 && (proof > 0 || paid)) },
      ];
    })
    .sort((a, b) => b.score - a.score || b.cents - a.cents);

  const [winner, runnerUp] = ranked;
  if (!winner) return undefined;
  // Where the total has faded, the subtotal and the tax under it still give it.
  const tax = entries.find(
    ({ role, row }) => role === 'tax' && row.index > winner.best.row.index && row.index <= winner.best.row.index + 3,
  );
  if (winner.best.role === 'subtotal' && tax && !/incl/i.test(tax.row.text) && winner.score < 5)
    return { value: (winner.cents + tax.cents) / 100, sure: false };
  // A tip is often added in pen, which is read badly.
  const hasOpenTip = sheet.rows.some((row) => roleOf(row) === 'tip') && !tipped.includes(winner.cents);
  const sure = winner.isChecked && !hasOpenTip && winner.score - (runnerUp?.score ?? 0) >= 2;
  return { value: winner.cents / 100, sure, place: winner.best.row };
}
