import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, FORECAST_DAYS, inflowDays, type Planning, suggestPlan, tryPlan } from '../index.ts';

const today = '2027-01-06';
const day = (days: number) => addDays(today, days);

type Sketch = [id: string, dueIn: number, amount: number, discount?: [amount: number, untilIn: number]];

/** `inflows` maps days from today to amounts. */
function planning(opening: number, minimum: number, bills: Sketch[], inflows: Record<number, number> = {}): Planning {
  const changes = [...bills.map(([, dueIn, amount]) => [dueIn, -amount]), ...Object.entries(inflows)].map((pair) =>
    pair.map(Number),
  );
  return {
    today,
    minimum,
    currency: 'USD',
    isPartial: false,
    balances: Array.from({ length: FORECAST_DAYS }, (_, place) =>
      changes.reduce((sum, [when = 0, amount = 0]) => sum + (when <= place ? amount : 0), opening),
    ),
    bills: bills.map(([id, dueIn, amount, discount]) => ({
      id,
      amount,
      number: id,
      vendorName: id,
      paidIn: 'USD',
      dueDate: day(dueIn),
      discount: discount ? { amount: discount[0], until: day(discount[1]) } : null,
    })),
  };
}

test('another date moves the curve, and wins or loses the discount', () => {
  const start = planning(1000, 0, [['a', 10, 500, [10, 3]]]);
  const early = tryPlan(start, { a: day(3) });
  expect([2, 3, 10].map((place) => early.balances[place])).toEqual([1000, 510, 510]);
  expect(early).toMatchObject({ discountsWon: 10, discountsLost: 0, daysLate: 0, cash: 490 });
  const late = tryPlan(start, { a: day(14) });
  expect([13, 14].map((place) => late.balances[place])).toEqual([1000, 500]);
  expect(late).toMatchObject({ discountsWon: 0, discountsLost: 10, daysLate: 4, delayed: [{ id: 'a' }] });
});

test('a suggestion delays the one bill that bridges a dip, and takes only the discounts that it can afford', () => {
  const bills: Sketch[] = [
    ['overdue', -5, 100],
    ['small', 8, 50],
    ['bridge', 10, 400],
    ['cheap', 40, 100, [2, 5]],
    ['dear', 40, 600, [30, 5]],
  ];
  const start = planning(1000, 500, bills, { 20: 2000 });
  const payDates = suggestPlan({ ...start, minimum: 600 });
  expect(payDates).toEqual({ overdue: today, small: day(8), bridge: day(20), cheap: day(5), dear: day(40) });
  expect(tryPlan({ ...start, minimum: 600 }, payDates)).toMatchObject({
    firstUnder: null,
    discountsWon: 2,
    discountsLost: 30,
  });
});

test('a discount that ends on a Sunday is paid on the Friday', () => {
  expect(suggestPlan(planning(1000, 0, [['a', 30, 500, [10, 4]]]))).toEqual({ a: '2027-01-08' });
});

test('nothing is delayed for a dip that never ends', () => {
  const start = planning(1000, 900, [['a', 10, 500]]);
  expect(suggestPlan(start)).toEqual({ a: day(10) });
  expect(tryPlan(start, suggestPlan(start)).firstUnder).toBe(day(10));
});

test('a suggestion makes no day worse under the minimum, loses no money, and mends what delays can', () => {
  const days = (min: number) => fc.integer({ min, max: FORECAST_DAYS - 1 });
  const bill = fc.tuple(
    days(-10),
    fc.integer({ min: 100, max: 900 }),
    fc.option(fc.tuple(fc.integer({ min: 1, max: 30 }), days(0))),
  );
  const inflows = fc.array(fc.tuple(days(0), fc.integer({ min: 1, max: 3000 })), { maxLength: 5 });
  const check = fc.property(fc.array(bill, { maxLength: 12 }), inflows, fc.nat(4000), (drawn, coming, opening) => {
    const bills = drawn.map(([dueIn, amount, discount], place): Sketch => [
      `b${place}`,
      dueIn,
      amount,
      discount ?? undefined,
    ]);
    const start = planning(opening, 500, bills, Object.fromEntries(coming));
    const plan = tryPlan(start, suggestPlan(start));
    const closing = start.balances.at(-1) ?? 0;
    expect(plan.balances.every((balance, place) => balance >= Math.min(500, start.balances[place] ?? 0))).toBe(true);
    expect(plan.balances.at(-1)).toBe(closing + plan.discountsWon);
    if (opening >= 500 && closing >= 500) expect(plan.firstUnder).toBeNull();
    if (Math.min(...start.balances) >= 500) expect(plan.delayed).toEqual([]);
  });
  fc.assert(check, { seed: 13, numRuns: 200 });
});

test('a monthly inflow keeps its day, or the end of a shorter month, until its last date', () => {
  const monthly = { firstDate: '2019-01-31', repeat: 'monthly', lastDate: '2028-04-29' } as const;
  expect(inflowDays(monthly, '2028-01-31', '2028-12-31')).toEqual(['2028-01-31', '2028-02-29', '2028-03-31']);
  expect(inflowDays({ firstDate: day(-20), repeat: 'fortnightly', lastDate: null }, today, day(22))).toEqual([
    day(8),
    day(22),
  ]);
});
