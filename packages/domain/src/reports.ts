// Month-end reports. They read the ledger, whose entries are dated on the day they were recorded and never change.
import * as z from 'zod';
import { addDays, type Day } from './dates.ts';
import { dayText, idText, pageOf } from './fields.ts';

/** Each band of lateness, with the most days past due that it holds. */
export const AGE_BANDS = { current: 0, upTo30: 30, upTo60: 60, upTo90: 90 } as const;
/** `credit` is what the vendor owes: an unapplied credit note, or an invoice paid beyond its total. */
export const AGES = ['current', 'upTo30', 'upTo60', 'upTo90', 'over90', 'credit'] as const;
export type Age = (typeof AGES)[number];

export const AGE_LABELS: Record<Age, string> = {
  current: 'Not overdue',
  upTo30: '1–30 days late',
  upTo60: '31–60 days late',
  upTo90: '61–90 days late',
  over90: 'Over 90 days late',
  credit: 'Unapplied credits',
};

export const MOVEMENTS = ['invoices', 'credits', 'discounts', 'payments'] as const;
export type Movement = (typeof MOVEMENTS)[number];

export const MOVEMENT_OF = {
  invoice: 'invoices',
  credit_note: 'credits',
  /** Moves a credit note's balance to an invoice: the pair cancels, but for a difference in their rates. */
  credit_applied: 'credits',
  discount: 'discounts',
  payment: 'payments',
} as const satisfies Record<string, Movement>;
export type EntryType = keyof typeof MOVEMENT_OF;
export const ENTRY_TYPES = Object.keys(MOVEMENT_OF) as EntryType[];

/** An invoice adds to what is owed and all else takes from it, so the other sign undoes an earlier entry. */
export function describeEntry({ type, amount }: { type: EntryType; amount: number }) {
  const [usual, opposite] = {
    invoice: ['Invoice', 'Invoice withdrawn'],
    credit_note: ['Credit note', 'Credit note voided'],
    credit_applied: ['Credit moved here', 'Credit moved away'],
    discount: ['Discount', 'Discount lost'],
    payment: ['Payment', 'Payment returned'],
  }[type] as [string, string];
  return amount > 0 === (type === 'invoice') ? usual : opposite;
}

export const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;
export const lastMonthEnd = (day: Day) => addDays(monthStart(day), -1);

/** In base currency, with the parts of it that are in other currencies. */
const figure = z.object({
  amount: z.number(),
  foreign: z.array(z.object({ currency: z.string(), amount: z.number() })),
});
export type Figure = z.infer<typeof figure>;

const party = { vendorId: z.string(), vendorName: z.string() };
const bothCurrencies = { currency: z.string(), amount: z.number(), baseAmount: z.number() };
const document = { invoiceId: z.string(), number: z.string(), issueDate: z.string(), dueDate: z.string() };
const listOf = <Item extends z.ZodType>(item: Item) => pageOf(item).extend({ currency: z.string(), total: figure });

/** Today where it is left out. */
export const asOfQuery = z.object({ asOf: dayText.optional() });
export const openItemsQuery = asOfQuery.extend({ vendorId: idText.optional(), age: z.enum(AGES).optional() });
export type OpenItemsFilter = z.infer<typeof openItemsQuery>;

/** `to` is today, and `from` the first of its month, where they are left out. */
export const periodQuery = z.object({ from: dayText.optional(), to: dayText.optional(), vendorId: idText.optional() });
export type ReportPeriodFilter = z.infer<typeof periodQuery>;

export const entriesQuery = periodQuery.extend({
  /** `spend` is invoices and credit notes whose issue date falls in the period, whenever they were recorded. */
  movement: z.enum([...MOVEMENTS, 'spend']).optional(),
});
export type EntriesFilter = z.infer<typeof entriesQuery>;

const ages = z.record(z.enum(AGES), z.number());

/** GET /reports/aging */
export const agingSchema = z.object({
  currency: z.string(),
  asOf: z.string(),
  total: figure,
  ages,
  vendors: z.array(z.object({ ...party, total: figure, ages })),
});
export type Aging = z.infer<typeof agingSchema>;

/** GET /reports/open-items */
export const openItemsSchema = listOf(z.object({ ...party, ...document, ...bothCurrencies, age: z.enum(AGES) }));
export type OpenItems = z.infer<typeof openItemsSchema>;

/** GET /reports/unbilled: goods received and not yet invoiced, at PO prices. */
export const unbilledSchema = listOf(
  z.object({
    ...party,
    ...bothCurrencies,
    poId: z.string(),
    number: z.string(),
    lines: z.array(z.object({ desc: z.string(), qty: z.number(), unitPrice: z.number() })),
  }),
);
export type Unbilled = z.infer<typeof unbilledSchema>;

/** GET /reports/roll-forward: opening + invoices − credits − discounts − payments = closing. */
export const rollForwardSchema = z.object({
  currency: z.string(),
  from: z.string(),
  to: z.string(),
  opening: figure,
  invoices: figure,
  credits: figure,
  discounts: figure,
  payments: figure,
  closing: figure,
});
export type RollForward = z.infer<typeof rollForwardSchema>;

/** GET /reports/entries, oldest first. An amount is positive where it adds to what is owed. */
export const entriesSchema = listOf(
  z.object({
    ...party,
    ...document,
    ...bothCurrencies,
    id: z.string(),
    day: z.string(),
    type: z.enum(ENTRY_TYPES),
    paymentId: z.string().nullable(),
  }),
);
export type Entries = z.infer<typeof entriesSchema>;

const months = z.array(z.object({ month: z.string(), total: figure }));

/** GET /reports/spend: invoices less credit notes, tax included, by the month of their issue date. */
export const spendSchema = z.object({
  currency: z.string(),
  from: z.string(),
  to: z.string(),
  total: figure,
  months,
  vendors: z.array(z.object({ ...party, total: figure, months })),
});
export type Spend = z.infer<typeof spendSchema>;

export const EXPORTS = [
  'aging',
  'open-items',
  'unbilled',
  'roll-forward',
  'entries',
  'spend',
  'invoice-lines',
  'payments',
] as const;
export type ExportName = (typeof EXPORTS)[number];

/** GET /exports/:name. A decimal comma brings semicolons between cells, as spreadsheets in those countries expect. */
export const exportQuery = z.object({
  ...openItemsQuery.shape,
  ...entriesQuery.shape,
  decimal: z.enum(['point', 'comma']).default('point'),
});
export type ExportFilter = z.infer<typeof exportQuery>;
