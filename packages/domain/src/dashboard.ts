import * as z from 'zod';
import { addDays, type Day } from './dates.ts';

export const HORIZONS = [7, 30, 60] as const;
export type Horizon = (typeof HORIZONS)[number];

export const LAPSING_DAYS = 7;

/** `list` is the API path of exactly the rows counted. */
export const tileSchema = z.object({ count: z.number(), amount: z.number(), list: z.string() });
export type Tile = z.infer<typeof tileSchema>;

/** GET /dashboard?horizon= */
export const dashboardSchema = z.object({
  currency: z.string(),
  today: z.string(),
  due: tileSchema,
  overdue: tileSchema,
  scheduled: tileSchema,
  /** Approved invoices that are overdue or due within `DUE_SOON_DAYS`, and not yet scheduled. */
  readyToPay: tileSchema,
  waitingOnMe: tileSchema,
  exceptions: tileSchema,
  /** Invoices that arrived and that nobody has checked, so their amounts are not known. */
  toReview: tileSchema.omit({ amount: true }),
  /** What would be saved by the discounts whose last day is within `LAPSING_DAYS`. */
  lapsingDiscounts: tileSchema,
  /** Payments that need the payer. */
  payments: z.object({ failed: tileSchema, unsent: tileSchema, unanswered: tileSchema }),
  /** What is due within each of the three horizons. */
  horizons: z.array(tileSchema.extend({ days: z.number() })),
  /** `due`, split by status. */
  dueByStatus: z.object({ awaiting: tileSchema, approved: tileSchema, scheduled: tileSchema }),
  buckets: z.array(
    tileSchema.extend({
      from: z.string(),
      to: z.string(),
      awaiting: z.number(),
      approved: z.number(),
      scheduled: z.number(),
    }),
  ),
  /** Which first steps the company has taken. */
  started: z.object({ team: z.boolean(), vendors: z.boolean(), orders: z.boolean(), invoices: z.boolean() }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const BAR_DAYS: Record<Horizon, number> = { 7: 1, 30: 7, 60: 14 };

/** The chart's bars, which cover today to today + horizon without gap or overlap. */
export function dueWindows(today: Day, horizon: Horizon) {
  const days = BAR_DAYS[horizon];
  return Array.from({ length: Math.ceil((horizon + 1) / days) }, (_, bar) => ({
    from: addDays(today, bar * days),
    to: addDays(today, Math.min((bar + 1) * days - 1, horizon)),
  }));
}
