import * as z from 'zod';
import { tileSchema } from './dashboard.ts';
import { amountFigure, dayText, idText, nameText, pageOf, pageQuery, listTotals } from './fields.ts';

/** The parts of what will leave, surest first. */
export const LAYERS = ['scheduled', 'approved', 'awaiting', 'ordered', 'expenses'] as const;
export type Layer = (typeof LAYERS)[number];
/** `sent` and `received` lie between a balance's date and today. */
export const FLOWS = [...LAYERS, 'inflow', 'sent', 'received'] as const;
export type FlowKind = (typeof FLOWS)[number];

export const REPEATS = ['once', 'weekly', 'fortnightly', 'monthly'] as const;
export type Repeat = (typeof REPEATS)[number];

/** POST /inflows and PUT /inflows/:id, in the account's currency. DELETE /inflows/:id removes one. */
export const inflowBody = z
  .object({
    name: nameText,
    sourceAccountId: idText,
    amount: amountFigure.positive('Enter an amount above 0.'),
    firstDate: dayText,
    repeat: z.enum(REPEATS, 'Choose how often it comes.'),
    lastDate: dayText.nullish(),
  })
  .refine(({ repeat, firstDate, lastDate }) => repeat === 'once' || !lastDate || lastDate >= firstDate, {
    path: ['lastDate'],
    message: 'End on or after the first date.',
  });
export type InflowBody = z.infer<typeof inflowBody>;
export const inflowSchema = z.object({
  id: z.string(),
  name: z.string(),
  sourceAccountId: z.string(),
  amount: z.number(),
  currency: z.string(),
  firstDate: z.string(),
  repeat: z.enum(REPEATS),
  lastDate: z.string().nullable(),
});
export type ExpectedInflow = z.infer<typeof inflowSchema>;

/** One account in its own currency or, without `accountId`, all of them in the base currency. */
export const forecastQuery = z.object({ accountId: idText.optional() });
export type ForecastQuery = z.infer<typeof forecastQuery>;

/** PUT /forecast/minimum. Null removes it. */
export const minimumBody = forecastQuery.extend({ minimum: amountFigure.nullable() });
export type MinimumBody = z.infer<typeof minimumBody>;

const outlookSchema = z.object({
  minimum: z.number().nullable(),
  lowest: z.object({ day: z.string(), amount: z.number() }),
  /** The first day that closes under the minimum, or under zero where none is set. */
  firstUnder: z.string().nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;

const periodSchema = z.object({
  from: z.string(),
  to: z.string(),
  outflow: tileSchema,
  layers: z.record(z.enum(LAYERS), tileSchema),
  inflow: tileSchema,
  closing: z.number(),
});
export type ForecastPeriod = z.infer<typeof periodSchema>;

/** GET /forecast */
export const forecastSchema = outlookSchema.extend({
  currency: z.string(),
  today: z.string(),
  /** As entered. For all accounts, `balanceDate` is the oldest of their dates. Null with no account. */
  balance: z.number(),
  balanceDate: z.string().nullable(),
  sent: tileSchema,
  received: tileSchema,
  /** balance − sent + received */
  opening: z.number(),
  /** What each day closes at, from today. */
  balances: z.array(z.number()),
  /** What goes out up to the lowest point. */
  untilLowest: tileSchema,
  whole: periodSchema,
  weeks: z.array(periodSchema),
  /** Every account, each in its own currency. Without a `rate` to the base currency it is left out of the total. */
  accounts: z.array(
    outlookSchema.extend({
      id: z.string(),
      name: z.string(),
      currency: z.string(),
      rate: z.number().nullable(),
      balance: z.number(),
      balanceDate: z.string(),
    }),
  ),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** GET /forecast/entries: what a figure sums, oldest first. Without `flow`, every layer of outflow. */
export const cashEntryQuery = pageQuery.extend({
  ...forecastQuery.shape,
  flow: z.enum(FLOWS).optional(),
  from: dayText.optional(),
  to: dayText.optional(),
});
export type CashEntryQuery = z.infer<typeof cashEntryQuery>;

export const cashEntrySchema = z.object({
  id: z.string(),
  flow: z.enum(FLOWS),
  refType: z.enum(['invoice', 'payment', 'purchase_order', 'expense', 'inflow']),
  refId: z.string(),
  name: z.string(),
  label: z.string(),
  /** The forecast counts an earlier date than today on today. */
  date: z.string(),
  /** In the currency of the page's `totals`. */
  amount: z.number(),
  /** The same in its own currency, where that differs. */
  original: z.object({ amount: z.number(), currency: z.string() }).nullable(),
});
export type CashEntry = z.infer<typeof cashEntrySchema>;

/** Also GET /discounts, where `amount` is the saving and `date` its last day. `totals` covers all pages. */
export const cashEntryPage = pageOf(cashEntrySchema).extend({
  totals: listTotals,
});
export type CashEntryPage = z.infer<typeof cashEntryPage>;

/** GET /forecast/plan: the approved invoices that a plan can move, and the forecast that it starts from. */
export const planningSchema = z.object({
  currency: z.string(),
  today: z.string(),
  minimum: z.number().nullable(),
  balances: z.array(z.number()),
  bills: z.array(
    z.object({
      id: z.string(),
      vendorName: z.string(),
      number: z.string(),
      dueDate: z.string(),
      /** The invoice's own currency. A payment run has only one. */
      paidIn: z.string(),
      amount: z.number(),
      discount: z.object({ amount: z.number(), until: z.string() }).nullable(),
    }),
  ),
  /** There are more approved invoices than `bills`, which has the best discounts and the largest. */
  isPartial: z.boolean(),
});
export type Planning = z.infer<typeof planningSchema>;

/** GET /forecast/plan/suggestion */
export const suggestionSchema = outlookSchema.extend({
  currency: z.string(),
  payDates: z.record(z.string(), z.string()),
  discountsWon: z.number(),
  discountsLost: z.number(),
  delayed: z.array(z.object({ id: z.string(), payDate: z.string(), daysLate: z.number() })),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
