// Turns what a payer ticked into the payments of one run.
import {
  type Day,
  dayText,
  fitsCurrency,
  NO_MONEY,
  type Payable,
  type PaymentOrder,
  type Reason,
  subtractMoney,
  sumMoney,
  toAmount,
  toMoney,
} from '@payables/domain';
import { formatAmount } from '@/format';

export interface RunTerms {
  timing: 'today' | 'due' | 'discount' | 'date' | 'plan';
  date: Day;
  /** The day that the cash plan gave each invoice. */
  plan: Record<string, Day>;
  sourceAccountId: string;
  method: PaymentOrder['method'];
  chequeNumber: string;
  takeDiscounts: boolean;
}

export interface RunLine {
  payable: Payable;
  payDate: Day;
  amount: number;
  saving: number;
  isPart: boolean;
}

export interface PlannedPayment {
  order: PaymentOrder;
  payee: Payable;
  labels: string;
}

/** Reads a link's `<id>:<YYYY-MM-DD>,…`. */
export const readPlan = (text = ''): RunTerms['plan'] =>
  Object.fromEntries(
    text.split(',').flatMap((entry) => {
      const [id, day] = entry.split(':');
      return id && day && dayText.safeParse(day).success ? [[id, day]] : [];
    }),
  );

export const addUp = (amounts: number[], currency: string) =>
  toAmount(sumMoney(amounts.map((amount) => toMoney(amount, currency))), currency);
export const isWeekend = (day: Day) => [0, 6].includes(new Date(day).getUTCDay());
export const openDiscount = ({ discount }: Payable, on: Day) => (discount && on <= discount.until ? discount : null);

function payDateOf(payable: Payable, { timing, date, plan }: RunTerms, today: Day): Day {
  const { dueDate } = payable;
  const until = openDiscount(payable, today)?.until ?? dueDate;
  // Waiting for the last discount day must not make a bill late.
  const wanted = {
    today,
    date,
    plan: plan[payable.id] ?? dueDate,
    due: dueDate,
    discount: until < dueDate ? until : dueDate,
  }[timing];
  return wanted > today ? wanted : today;
}

/** A discount is earned only by paying in full. */
export function lineOf(payable: Payable, terms: RunTerms, today: Day, part?: number): RunLine {
  const { available, currency } = payable;
  const payDate = payDateOf(payable, terms, today);
  if (part !== undefined && part < available) return { payable, payDate, amount: part, saving: NO_MONEY, isPart: true };
  const saving = (terms.takeDiscounts && openDiscount(payable, payDate)?.amount) || 0;
  const amount = toAmount(subtractMoney(toMoney(available, currency), toMoney(saving, currency)), currency);
  return { payable, payDate, amount, saving, isPart: false };
}

export function obstacleOf(payable: Payable, method: RunTerms['method'], accountCurrency?: string): Reason | null {
  if (payable.obstacle) return payable.obstacle;
  if (accountCurrency && payable.currency !== accountCurrency) {
    return { code: 'currency_mismatch', message: `Pay this from an account in ${payable.currency}.` };
  }
  return method === 'transfer' ? payable.transferObstacle : null;
}

export function partProblem({ available, currency }: Payable, part?: number): string | undefined {
  if (!part || part < 0) return 'Enter an amount above 0.';
  if (part > available) return `Enter ${formatAmount(available, currency)} or less.`;
  return fitsCurrency(part, currency) ? undefined : `That has too many decimals for ${currency}.`;
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** One payment for each payee and day. A part amount goes alone, since the server fills the earliest due first. */
export function planPayments(lines: RunLine[], { method, sourceAccountId, chequeNumber }: RunTerms): PlannedPayment[] {
  const groups = groupBy(lines, ({ payable, payDate, isPart }) =>
    isPart ? payable.id : `${payable.payeeId} ${payDate}`,
  );
  return groups.map((group) => {
    const [{ payable, payDate }] = group;
    return {
      payee: payable,
      labels: group.map((line) => line.payable.label).join(', '),
      order: {
        sourceIds: group.map((line) => line.payable.id),
        amount: addUp(
          group.map(({ amount }) => amount),
          payable.currency,
        ),
        takeDiscount: group.some(({ saving }) => saving > 0),
        chequeNumber: (method === 'manual' && groups.length === 1 && chequeNumber.trim()) || undefined,
        method,
        payDate,
        sourceAccountId,
      },
    };
  });
}
