import type { Choose } from './choices.ts';
import { KINDS, SIDES, wordsOf } from './wording.ts';

export interface Movement {
  /** With the sign that the file gives it. */
  amount: number;
  /** Such as "Debit" or "CR", where the file labels it. */
  side?: string;
  cells: string[];
}

const CLEAR_SHARE = 0.75;
/** What a few rows say holds for the file, so a long one is not read twice. */
const SAMPLE_ROWS = 2000;

/** 1 where these are clearly positive, -1 where clearly negative, and 0 where they are mixed or none. */
function leaning(movements: Movement[]) {
  const share = movements.filter(({ amount }) => amount > 0).length / movements.length;
  return share >= CLEAR_SHARE ? 1 : share <= 1 - CLEAR_SHARE ? -1 : 0;
}

/** Refunds and purchases show which sign is which. Without any, most of a statement is spending. */
function spendingSign(movements: Movement[]) {
  const moved = movements.filter(({ amount }) => amount !== 0).slice(0, SAMPLE_ROWS);
  if (moved.length === 0) return 'positive';
  const worded = moved.map((movement) => ({ ...movement, cells: movement.cells.map(wordsOf) }));
  const saying = (kind: RegExp) => worded.filter(({ cells }) => cells.some((cell) => kind.test(cell)));
  const refunds = saying(KINDS.refund);
  const purchases = saying(KINDS.purchase).filter((purchase) => !refunds.includes(purchase));
  const payments = saying(KINDS.payment);
  const isOneSign = moved.every(({ amount }) => amount > 0) || moved.every(({ amount }) => amount < 0);
  const turned = (some: Movement[]) => some.map((movement) => ({ ...movement, amount: -movement.amount }));
  const told = [...purchases, ...turned(refunds)];
  const [byCount, byPayments] = [leaning(moved), leaning(turned(payments))];
  const byHabit = byCount === -byPayments ? 0 : byCount || (payments.length * 2 <= moved.length ? byPayments : 0);
  const byWords = leaning(told);
  // A merchant's name can hold "refund", so a few such rows cannot outweigh all the rest.
  const isDisputed = byCount === -byWords && told.length * 2 < moved.length;
  // Refunds with the same sign as everything else say nothing.
  const isUnsigned = isOneSign && refunds.length > 0;
  const sign = told.length === 0 ? byHabit : isDisputed || isUnsigned ? 0 : byWords;
  return sign === 0 ? undefined : sign > 0 ? 'positive' : 'negative';
}

export const SIGN_QUESTION = 'Does this file show money spent as positive or negative amounts?';

/** Gives each amount, positive for money spent. */
export function asSpending(movements: Movement[], choose: Choose) {
  const sides = movements.map(({ side }) => wordsOf(side ?? ''));
  const [marksIn, marksOut] = [SIDES.in, SIDES.out].map((side) => sides.some((word) => side.test(word)));
  if ((marksIn || marksOut) && movements.every(({ amount }) => amount >= 0)) {
    // Some banks mark only the credits, and some only the debits.
    const ins = sides.map((word) => (marksIn ? SIDES.in.test(word) : word === ''));
    return movements.map(({ amount }, index) => (ins[index] ? 0 - amount : amount));
  }
  const spending = choose('spending', SIGN_QUESTION, spendingSign(movements));
  return movements.map(({ amount }) => (spending === 'negative' ? 0 - amount : amount));
}
