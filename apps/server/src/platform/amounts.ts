import { fitsCurrency, minorDigits, toMoney } from '@payables/domain';
import { broken } from './errors.ts';

/** Turns an amount from a request into money. One that would have to be rounded is refused. */
export function enteredMoney(amount: number, currency: string, field: string) {
  if (!fitsCurrency(amount, currency))
    throw broken('invalid', `${currency} amounts have ${minorDigits(currency)} decimals.`, field);
  return toMoney(amount, currency);
}
