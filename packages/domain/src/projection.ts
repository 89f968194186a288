// From dated amounts to a balance for each day.
import { addDays, type Day, daysBetween } from './dates.ts';
import type { Outlook, Repeat } from './forecast.ts';
import type { Quantities } from './match.ts';
import { linesTotal, type MinorUnits, type PricedLine, sumQty, toAmount } from './money.ts';

export const FORECAST_WEEKS = 13;
export const FORECAST_DAYS = FORECAST_WEEKS * 7;

export const lastForecastDay = (today: Day) => addDays(today, FORECAST_DAYS - 1);

/** Overdue money falls on today. */
export const notBefore = (today: Day, day: Day) => (day < today ? today : day);

/** Seven days each, the first starting today. */
export const forecastWeeks = (today: Day) =>
  Array.from({ length: FORECAST_WEEKS }, (_, week) => ({
    from: addDays(today, week * 7),
    to: addDays(today, week * 7 + 6),
  }));

/** What each day closes at. Money that leaves is negative. */
export function dailyBalances(today: Day, opening: MinorUnits, changes: readonly { date: Day; amount: number }[]) {
  const byDay = new Map<number, number>();
  for (const { date, amount } of changes) {
    const place = Math.max(0, daysBetween(today, date));
    byDay.set(place, (byDay.get(place) ?? 0) + amount);
  }
  let balance: number = opening;
  return Array.from({ length: FORECAST_DAYS }, (_, place) => (balance += byDay.get(place) ?? 0) as MinorUnits);
}

export interface Projection {
  today: Day;
  currency: string;
  minimum: MinorUnits | null;
  balances: readonly MinorUnits[];
}

export function outlookOf({ today, currency, minimum, balances }: Projection): Outlook {
  const lowest = Math.min(...balances) as MinorUnits;
  const under = balances.findIndex((balance) => balance < (minimum ?? 0));
  return {
    minimum: minimum === null ? null : toAmount(minimum, currency),
    lowest: { day: addDays(today, balances.indexOf(lowest)), amount: toAmount(lowest, currency) },
    firstUnder: under < 0 ? null : addDays(today, under),
  };
}

/** The 31st falls on the last day of a shorter month. */
function monthsAfter(day: Day, months: number): Day {
  const start = new Date(day);
  const monthEnd = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
  monthEnd.setUTCDate(Math.min(start.getUTCDate(), monthEnd.getUTCDate()));
  return monthEnd.toISOString().slice(0, 10);
}

const LONGEST_GAP = { weekly: 7, fortnightly: 14, monthly: 31 };

/** The days from `from` to `to` on which an inflow comes. */
export function inflowDays(
  { firstDate, repeat, lastDate }: { firstDate: Day; repeat: Repeat; lastDate: Day | null },
  from: Day,
  to: Day,
) {
  if (repeat === 'once') return firstDate >= from && firstDate <= to ? [firstDate] : [];
  const end = lastDate && lastDate < to ? lastDate : to;
  const days: Day[] = [];
  for (let turn = Math.max(0, Math.floor(daysBetween(firstDate, from) / LONGEST_GAP[repeat])); ; turn++) {
    const day = repeat === 'monthly' ? monthsAfter(firstDate, turn) : addDays(firstDate, turn * LONGEST_GAP[repeat]);
    if (day > end) return days;
    if (day >= from) days.push(day);
  }
}

/** What a PO will still be billed for, at its own prices. */
export const unbilledValue = (lines: readonly (PricedLine & { id: string })[], billed: Quantities, currency: string) =>
  linesTotal(
    lines.map(({ id, qty, unitPrice }) => ({
      unitPrice,
      qty: billed[id] ? Math.min(qty, Math.max(0, sumQty([qty, -billed[id]]))) : qty,
    })),
    currency,
  );
