// How a payment's cash is spread over what it pays.
import Big from 'big.js';
import { addDays, type Day } from './dates.ts';
import { type MinorUnits, NO_MONEY, subtractMoney, sumMoney, toAmount, toMoney } from './money.ts';
import type { Terms } from './vendors.ts';

export interface Discount {
  amount: MinorUnits;
  until: Day;
}

export interface Debt {
  dueDate: Day;
  available: MinorUnits;
  discount: Discount | null;
}

/** What `percent` takes off, unless that would leave nothing to pay. */
export function discountOf(percent: number, available: MinorUnits, currency: string): MinorUnits {
  const amount = toMoney(new Big(toAmount(available, currency)).times(percent).div(100), currency);
  return amount < available ? amount : NO_MONEY;
}

export function earlyDiscount(terms: Terms, issueDate: Day, available: MinorUnits, currency: string): Discount | null {
  if (!terms.discountPercent || terms.discountDays === undefined) return null;
  const amount = discountOf(terms.discountPercent, available, currency);
  return amount > 0 ? { amount, until: addDays(issueDate, terms.discountDays) } : null;
}

const savingOn = ({ discount }: Debt, payDate: Day | null) =>
  discount && payDate && payDate <= discount.until ? discount.amount : NO_MONEY;

/** The cash that settles these debts. `discountOn` is the pay date where discounts are taken, else null. */
export const cashToSettle = (debts: readonly Debt[], discountOn: Day | null) =>
  sumMoney(debts.map((debt) => subtractMoney(debt.available, savingOn(debt, discountOn))));

/** Earliest due first. A discount is earned only by settling its debt. Debts that the cash does not reach are left out. */
export function allocate<Item extends Debt>(cash: MinorUnits, debts: readonly Item[], discountOn: Day | null) {
  let left = cash;
  return [...debts]
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate))
    .map((debt) => {
      const needed = cashToSettle([debt], discountOn);
      const amount = left < needed ? left : needed;
      left = subtractMoney(left, amount);
      return { debt, amount, discount: amount === needed ? savingOn(debt, discountOn) : NO_MONEY };
    })
    .filter(({ amount }) => amount > 0);
}

/** An approved invoice's status follows its balance, and the part of it that is in payments not yet made. */
export const statusByBalance = (balance: MinorUnits, reserved: MinorUnits) =>
  balance <= 0 ? 'paid' : reserved >= balance ? 'scheduled' : 'approved';
