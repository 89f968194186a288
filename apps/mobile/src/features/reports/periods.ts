import { addDays, lastMonthEnd, monthStart, type Day } from '@payables/domain';
import { formatFullDate } from '@/format';

export type Period = { from: Day; to: Day };

export function periodsUpTo(today: Day) {
  const yearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4, 7)}-01`;
  return {
    thisMonth: { from: monthStart(today), to: today },
    lastMonth: { from: monthStart(lastMonthEnd(today)), to: lastMonthEnd(today) },
    year: { from: monthStart(addDays(yearAgo, 31)), to: today },
  } satisfies Record<string, Period>;
}

/** The part of a month, given as YYYY-MM, that lies in the period. */
export function monthWithin(month: string, { from, to }: Period): Period {
  const [first, last] = [`${month}-01`, lastMonthEnd(addDays(`${month}-01`, 31))];
  return { from: first > from ? first : from, to: last < to ? last : to };
}

export const describePeriod = ({ from, to }: Period) => `${formatFullDate(from)} – ${formatFullDate(to)}`;
