// Other pay dates for approved invoices, and what they would do to the forecast.
import { cashToSettle, type Debt } from './allocation.ts';
import { addDays, type Day, daysBetween, isWeekend } from './dates.ts';
import type { Planning } from './forecast.ts';
import { type MinorUnits, NO_MONEY, subtractMoney, sumMoney, toAmount, toMoney } from './money.ts';
import { dailyBalances, notBefore, outlookOf, type Projection } from './projection.ts';

/** Pay dates by invoice id. An invoice without one stays where the forecast has it. */
export type PayDates = Record<string, Day>;

type Bill = Debt & { id: string };

/** The answer of GET /forecast/plan, in minor units. */
function exactly(planning: Planning): Projection & { bills: Bill[] } {
  const money = (amount: number) => toMoney(amount, planning.currency);
  return {
    ...planning,
    minimum: planning.minimum === null ? null : money(planning.minimum),
    balances: planning.balances.map(money),
    bills: planning.bills.map(({ id, dueDate, amount, discount }) => ({
      id,
      dueDate,
      available: money(amount),
      discount: discount && { ...discount, amount: money(discount.amount) },
    })),
  };
}

/** What paying on `payDate` takes out. The forecast itself has the whole amount on the due date. */
const outgoing = (bill: Bill, payDate: Day | undefined) => ({
  date: payDate ?? bill.dueDate,
  amount: cashToSettle([bill], payDate ?? null),
});

function afterMoves(today: Day, balances: readonly MinorUnits[], moves: { bill: Bill; from?: Day; to: Day }[]) {
  const changes = moves.flatMap(({ bill, from, to }) => {
    const { date, amount } = outgoing(bill, to);
    return [outgoing(bill, from), { date, amount: -amount }];
  });
  const shifts = dailyBalances(today, NO_MONEY, changes);
  return balances.map((balance, place) => (balance + (shifts[place] ?? 0)) as MinorUnits);
}

export function tryPlan(planning: Planning, payDates: PayDates) {
  const start = exactly(planning);
  const { today, currency } = start;
  const shown = (money: MinorUnits) => toAmount(money, currency);
  const moves = start.bills.flatMap((bill) => {
    const chosen = payDates[bill.id];
    if (!chosen) return [];
    const to = notBefore(today, chosen);
    const won = subtractMoney(bill.available, cashToSettle([bill], to));
    return [{ bill, to, won, lost: subtractMoney(bill.discount?.amount ?? NO_MONEY, won) }];
  });
  const balances = afterMoves(today, start.balances, moves);
  const payments = moves.map(({ bill, to, won, lost }) => ({
    id: bill.id,
    payDate: to,
    cash: shown(subtractMoney(bill.available, won)),
    won: shown(won),
    lost: shown(lost),
    daysLate: Math.max(0, daysBetween(bill.dueDate, to)),
    /** Later than it would leave without the plan. */
    isDelayed: to > notBefore(today, bill.dueDate),
  }));
  const discountsWon = sumMoney(moves.map(({ won }) => won));
  return {
    ...outlookOf({ ...start, balances }),
    balances: balances.map(shown),
    payments,
    delayed: payments.filter(({ isDelayed }) => isDelayed),
    cash: shown(subtractMoney(sumMoney(moves.map(({ bill }) => bill.available)), discountsWon)),
    discountsWon: shown(discountsWon),
    /** Every discount on offer that the plan does not take. */
    discountsLost: shown(
      subtractMoney(sumMoney(start.bills.map(({ discount }) => discount?.amount ?? NO_MONEY)), discountsWon),
    ),
    daysLate: payments.reduce((sum, { daysLate }) => sum + daysLate, 0),
  };
}
export type PlanOutcome = ReturnType<typeof tryPlan>;

/** When to pay for a discount: its last day, or the Friday before, since banks send nothing at the weekend. */
export const discountPayDate = (today: Day, until: Day): Day =>
  until > today && isWeekend(until) ? discountPayDate(today, addDays(until, -1)) : until;

/** A plan while it is being made. */
class Draft {
  readonly payDates: PayDates = {};
  readonly today: Day;
  readonly floor: number;
  readonly bills: Bill[];
  balances: readonly MinorUnits[];

  constructor({ today, minimum, balances, bills }: ReturnType<typeof exactly>) {
    this.today = today;
    this.floor = minimum ?? 0;
    this.bills = bills;
    this.balances = balances;
    for (const bill of bills) this.move(bill, this.onTime(bill));
  }

  onTime = (bill: Bill) => notBefore(this.today, bill.dueDate);
  dateOf = (bill: Bill) => this.payDates[bill.id] ?? this.onTime(bill);
  private after = (bill: Bill, to: Day) =>
    afterMoves(this.today, this.balances, [{ bill, from: this.payDates[bill.id], to }]);

  move(bill: Bill, to: Day) {
    this.balances = this.after(bill, to);
    this.payDates[bill.id] = to;
  }

  /** Moves it unless that takes a day under the minimum, or further under. */
  moveIfSafe(bill: Bill, to: Day) {
    const isSafe = this.after(bill, to).every((next, place) => next >= Math.min(this.floor, this.balances[place] ?? 0));
    if (isSafe) this.move(bill, to);
  }
}

/** The bill that covers a shortfall with the fewest days' delay or, where none does alone, the largest. */
function billToDelay(draft: Draft, day: Day, shortfall: number) {
  const paidByThen = draft.bills.filter((bill) => draft.dateOf(bill) <= day).sort((a, b) => b.available - a.available);
  const enough = paidByThen.filter(({ available }) => available >= shortfall);
  return enough.sort((a, b) => b.dueDate.localeCompare(a.dueDate) || a.available - b.available)[0] ?? paidByThen[0];
}

/** Puts bills off from each dip to the day that it ends. A dip that never ends needs money, and no delay mends it. */
function bridgeDips(draft: Draft) {
  for (let place = 0; place < draft.balances.length; place++) {
    while ((draft.balances[place] ?? 0) < draft.floor) {
      const end = draft.balances.findIndex((balance, later) => later > place && balance >= draft.floor);
      if (end < 0) return;
      const shortfall = draft.floor - Math.min(...draft.balances.slice(place, end));
      const bill = billToDelay(draft, addDays(draft.today, place), shortfall);
      if (!bill) break;
      draft.move(bill, addDays(draft.today, end));
    }
  }
}

/** The best return on the cash first, each on its last day. */
function takeDiscounts(draft: Draft) {
  const yieldOf = ({ discount, available }: Bill) => (discount?.amount ?? 0) / available;
  for (const bill of [...draft.bills].sort((a, b) => yieldOf(b) - yieldOf(a))) {
    if (bill.discount && bill.discount.until < draft.dateOf(bill))
      draft.moveIfSafe(bill, discountPayDate(draft.today, bill.discount.until));
  }
}

/** Takes the discounts that it can, pays the rest on their due dates, and delays only to keep above the minimum. */
export function suggestPlan(planning: Planning): PayDates {
  const draft = new Draft(exactly(planning));
  bridgeDips(draft);
  // A later delay, or a discount taken, can make an earlier delay needless.
  const undoNeedlessDelays = () => {
    for (const bill of draft.bills)
      if (draft.dateOf(bill) > draft.onTime(bill)) draft.moveIfSafe(bill, draft.onTime(bill));
  };
  undoNeedlessDelays();
  takeDiscounts(draft);
  undoNeedlessDelays();
  return draft.payDates;
}
