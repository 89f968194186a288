import { addDays, roundCents } from '../../values/index.ts';
import { dice } from './dice.ts';
import { printDate, type Form } from './form.ts';
import { photograph } from './photograph.ts';
import { setPages } from './set-pages.ts';

export const BUYER = 'Northfield Works Ltd';
export const TODAY = '2027-01-06';
const GOODS = [
  'Steel bracket 40 mm',
  'Copy paper A4',
  'Cable ties, pack of 100',
  'Toner TN-2420',
  'Service visit',
  'Delivery pallet',
  'Tax guide 2026',
  'Hex bolt M8 x 1.25',
  'Total care plan',
  'Primer 2.5 l',
];
const SHOPPING = ['Coffee', 'Cashew nuts', 'Bar soap', 'Card stock', 'Water 0.75L', 'Sandwich', 'AA battery'];

/** Fills a form in. `wanted` holds only what the form prints. */
export function fillForm(form: Form, seed: number, { isPhoto = false } = {}) {
  const throws = dice(seed);
  const { between, chance, pick } = throws;
  const has = (blank: string) => form.body.includes(`{${blank}}`);
  const isTill = form.name.startsWith('receipts');
  const money = new Intl.NumberFormat(form.locale, { minimumFractionDigits: 2, useGrouping: chance(0.8) }).format;
  const rate = has('tax') ? pick([5, 7, 10, 19, 21]) : 0;

  const count = /^</m.test(form.body) && chance(0.25) ? between(45, 80) : between(1, 5);
  const items = Array.from({ length: count }, () => {
    const qty = has('q') ? pick(isTill ? [1, 1, 2] : [1, 1, 2, 3, 12, 2.5]) : 1;
    const price = isTill ? between(90, 1900) / 100 : chance(0.3) ? 5 * between(1, 60) : between(50, 20_000) / 50;
    const cut = has('disc') ? pick([0, 5, 10]) : 0;
    const amount = roundCents(qty * price * (1 - cut / 100));
    return { desc: pick(isTill ? SHOPPING : GOODS), qty, price, cut, amount, tax: roundCents((amount * rate) / 100) };
  });
  const sumOf = (values: number[]) => roundCents(values.reduce((sum, value) => sum + value, 0));
  const sub = sumOf(items.map(({ amount }) => amount));
  const ship = has('ship') ? between(500, 4000) / 100 : 0;
  const off = has('off') ? roundCents(sub / 20) : 0;
  const net = sumOf([sub, ship, -off]);
  const tax = has('lg') ? sumOf(items.map((item) => item.tax)) : roundCents((net * rate) / 100);
  const total = sumOf([net, tax]);
  const [prev, paid, tip, tax1] = [
    between(2000, 90_000) / 100,
    roundCents(total * pick([0, 0.3])),
    between(2, 9),
    roundCents(tax / 2),
  ];
  const cash = Math.ceil(total / 10) * 10;
  const sums = {
    sub,
    ship,
    off,
    net,
    tax,
    total,
    prev,
    paid,
    tip,
    cash,
    tax1,
    tax2: tax - tax1,
    owed: total + prev,
    rest: total - paid,
    tipped: total + tip,
    change: cash - total,
  };

  const issueDate = addDays(TODAY, -between(1, 400));
  const days = pick([14, 30, 60]);
  const fields = {
    vendorName: pick(form.vendors),
    number: form.numberPattern.replace(/#/g, () => String(between(1, 9))),
    issueDate,
    currency: form.currency,
    total: has('tipped') ? roundCents(total + tip) : total,
    ...(has('tax') && { tax }),
    ...(has('due') && { dueDate: addDays(issueDate, days) }),
    ...(has('po') && { poNumber: `${pick(['PO-', '45000'])}${between(1000, 9999)}` }),
  };
  const blanks = {
    ...Object.fromEntries(Object.entries(sums).map(([name, value]) => [name, money(roundCents(value))])),
    vendor: fields.vendorName,
    buyer: BUYER,
    no: fields.number,
    po: fields.poNumber ?? '',
    date: printDate(form, issueDate),
    due: printDate(form, addDays(issueDate, days)),
    other: printDate(form, addDays(issueDate, -between(2, 20))),
    days: String(days),
    rate: String(rate),
  };
  const rows = items.map((item, index) => ({
    d: item.desc,
    q: item.qty.toLocaleString(form.locale),
    p: money(item.price),
    a: money(item.amount),
    lt: money(item.tax),
    lg: money(roundCents(item.amount + item.tax)),
    disc: String(item.cut),
    pos: String(index + 1),
    sku: `${pick(['', 'K-', 'AX'])}${between(1000, 99_999)}`,
    carry: money(sumOf(items.slice(0, index + 1).map(({ amount }) => amount))),
  }));

  const pages = setPages(form.body, blanks, rows, isTill);
  const lines = [...items, ...[ship, -off].filter(Boolean).map((amount) => ({ qty: 1, amount }))];
  return { pages: isPhoto ? pages.map((page) => photograph(page, throws)) : pages, wanted: fields, lines };
}
