// Turns what a payer ticked into the credits and payments of one run.
import {
  addAmounts,
  addDays,
  type Day,
  discountOf,
  discountPayDate,
  DUE_SOON_DAYS,
  fitsCurrency,
  gatherBy,
  MAX_SOURCES,
  type Payable,
  type PaymentOrder,
  type Reason,
  type SourceAccount,
  toAmount,
  toMoney,
} from '@payables/domain';
import { formatAmount } from '@/format';

export interface RunTerms {
  /** `earlier` records a manual payment that was already made, on `paidOn`. */
  timing: 'today' | 'due' | 'discount' | 'date' | 'plan' | 'earlier';
  date: Day;
  paidOn: Day;
  /** The day that the cash plan gave each invoice. */
  plan: Record<string, Day>;
  sourceAccountId: string;
  method: PaymentOrder['method'];
  /** The first of the run's cheques. */
  chequeNumber: string;
  takeDiscounts: boolean;
}

export interface RunLine {
  payable: Payable;
  payDate: Day;
  amount: number;
  credit: number;
  saving: number;
  isPart: boolean;
}

export interface PaymentInRun {
  order: PaymentOrder;
  /** The first of what it pays. */
  payable: Payable;
}

export function openDiscount({ discount, pastDiscount }: Payable, on: Day) {
  const offer = discount ?? pastDiscount;
  return offer && on <= offer.until ? offer : null;
}

/** The bills that one tap, or a link, ticks together. */
export const PICKS = {
  due: ({ dueDate }: Payable, today: Day) => dueDate <= addDays(today, DUE_SOON_DAYS),
  discounts: (payable: Payable, today: Day) => !!openDiscount(payable, today),
  all: () => true,
};
export type PickName = keyof typeof PICKS;

function payDateOf(payable: Payable, { timing, date, plan, method }: RunTerms, today: Day): Day {
  const { id, dueDate } = payable;
  const lastDay = openDiscount(payable, today)?.until;
  const until = lastDay && method === 'transfer' ? discountPayDate(today, lastDay) : (lastDay ?? dueDate);
  // Waiting for the last discount day must not make a bill late.
  const discount = until < dueDate ? until : dueDate;
  const wanted = { today, earlier: today, date, plan: plan[id] ?? dueDate, due: dueDate, discount }[timing];
  return wanted > today ? wanted : today;
}

/** A discount is earned only by paying in full, and is taken on what credits leave. */
export function lineOf(payable: Payable, terms: RunTerms, today: Day, part?: number, credit = 0): RunLine {
  const { available, currency } = payable;
  const payDate = payDateOf(payable, terms, today);
  if (part !== undefined && part < available)
    return { payable, payDate, amount: part, credit: 0, saving: 0, isPart: true };
  const open = addAmounts([available, -credit], currency);
  const offer = terms.takeDiscounts && openDiscount(payable, terms.timing === 'earlier' ? terms.paidOn : payDate);
  const saving = offer ? toAmount(discountOf(offer.percent, toMoney(open, currency), currency), currency) : 0;
  return { payable, payDate, amount: addAmounts([open, -saving], currency), credit, saving, isPart: false };
}

/** Spends each vendor's credit notes, except those `kept`, on the payables in the order given. */
export function spreadCredits(payables: Payable[], kept: ReadonlySet<string>) {
  const spent = new Map<string, number>();
  return payables.flatMap(({ id, available, currency, creditNotes }) => {
    let open = available;
    return creditNotes.flatMap((note) => {
      const before = spent.get(note.id) ?? 0;
      const amount = kept.has(note.id) ? 0 : Math.min(open, addAmounts([note.available, -before], currency));
      if (amount <= 0) return [];
      open = addAmounts([open, -amount], currency);
      spent.set(note.id, addAmounts([before, amount], currency));
      return [{ invoiceId: id, creditNoteId: note.id, amount }];
    });
  });
}

export function obstacleOf(payable: Payable, method: RunTerms['method'], account: SourceAccount): Reason | null {
  if (payable.obstacle) return payable.obstacle;
  if (payable.currency !== account.currency)
    return { code: 'currency_mismatch', message: `Needs an account in ${payable.currency}.` };
  if (method === 'manual') return null;
  if (payable.transferObstacle || payable.rails.includes(account.rail)) return payable.transferObstacle;
  return { code: 'wrong_rail', message: `A transfer from ${account.name} cannot reach this account.` };
}

export function partProblem({ available, currency }: Payable, part?: number): string | undefined {
  if (!part || part < 0) return 'Enter an amount above 0.';
  if (part > available) return `Enter ${formatAmount(available, currency)} or less.`;
  return fitsCurrency(part, currency) ? undefined : `That has too many decimals for ${currency}.`;
}

/** The number so many cheques after `first`: 0099 is followed by 0100. */
function chequeAfter(first: string, count: number) {
  if (count === 0) return first || undefined;
  const digits = /\d{1,15}$/.exec(first)?.[0];
  return digits && first.slice(0, -digits.length) + String(Number(digits) + count).padStart(digits.length, '0');
}

/** One payment for each payee and day. A part amount goes alone, since the server fills the earliest due first. */
export function planPayments(lines: RunLine[], terms: RunTerms): PaymentInRun[] {
  const { method, sourceAccountId, chequeNumber, timing, paidOn } = terms;
  const byPayeeAndDay = gatherBy(
    lines.filter(({ amount }) => amount > 0),
    ({ payable, payDate, isPart }) => (isPart ? payable.id : `${payable.payeeId} ${payDate}`),
  );
  const groups = [...byPayeeAndDay.values()].flatMap((group) => [
    ...gatherBy(group, (_, index) => String(Math.floor(index / MAX_SOURCES))).values(),
  ]);
  return groups.map((group, index) => {
    const [{ payable, payDate }] = group;
    return {
      payable,
      order: {
        sourceIds: group.map((line) => line.payable.id),
        amount: addAmounts(
          group.map(({ amount }) => amount),
          payable.currency,
        ),
        takeDiscount: group.some(({ saving }) => saving > 0),
        chequeNumber: method === 'manual' ? chequeAfter(chequeNumber.trim(), index) : undefined,
        paidOn: timing === 'earlier' ? paidOn : undefined,
        method,
        payDate,
        sourceAccountId,
      },
    };
  });
}
