import { fitsCurrency, minorDigits, toMoney, type MinorUnits, toAmount } from '@payables/domain';
import { broken } from './errors.ts';
import type { CompanyScope } from './scope.ts';

/** Turns an amount from a request into money. One that would have to be rounded is refused. */
export function enteredMoney(amount: number, currency: string, field: string) {
  if (!fitsCurrency(amount, currency))
    throw broken('invalid', `${currency} amounts have ${minorDigits(currency)} decimals.`, field);
  return toMoney(amount, currency);
}

/** The `totals` of a list that is summed in the base currency. */
export const baseTotals = ({ company }: CompanyScope, { count, amount }: { count: number; amount: MinorUnits }) => ({
  count,
  amount: toAmount(amount, company.baseCurrency),
  currency: company.baseCurrency,
});
