import * as z from 'zod';
import { addDays, type Day } from './dates.ts';

export const HORIZONS = [7, 30, 60] as const;
export type Horizon = (typeof HORIZONS)[number];

/** `list` is the API path of exactly the rows counted. */
const tile = z.object({ count: z.number(), amount: z.number(), list: z.string() });
export type Tile = z.infer<typeof tile>;

/** GET /dashboard?horizon= */
export const dashboardSchema = z.object({
  currency: z.string(),
  today: z.string(),
  due: tile,
  overdue: tile,
  scheduled: tile,
  waitingOnMe: tile,
  exceptions: tile,
  /** What is due within each of the three horizons. */
  horizons: z.array(tile.extend({ days: z.number() })),
  /** `due`, split by status. */
  dueByStatus: z.object({ awaiting: tile, approved: tile, scheduled: tile }),
  buckets: z.array(
    tile.extend({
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
